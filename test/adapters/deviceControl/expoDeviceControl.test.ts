import { BatteryState, getPowerStateAsync } from 'expo-battery';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState, type AppStateStatus, Linking, PermissionsAndroid, Platform } from 'react-native';

import { createExpoDeviceControl } from '@/adapters/deviceControl/expoDeviceControl';
import { START_TIMEOUT_MS } from '@/adapters/deviceControl/foregroundService';
import type { DeviceControl } from '@/adapters/deviceControl/types';

import { resetService, service, SERVICE_START_MS } from './backgroundActionsMock';

jest.mock('react-native-background-actions', () => jest.requireActual('./backgroundActionsMock'));
jest.mock('expo-battery', () => ({ ...jest.requireActual('expo-battery'), getPowerStateAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  resetService();
});

afterEach(() => jest.restoreAllMocks());

describe('the Android foreground service', () => {
  let control: DeviceControl;

  async function startService() {
    const result = control.startBackgroundMonitoring();
    await jest.advanceTimersByTimeAsync(START_TIMEOUT_MS);
    return result;
  }

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
    control = createExpoDeviceControl();
  });

  it('keeps running with the type connectedDevice', async () => {
    expect(await startService()).toBe(true);
    expect(service).toMatchObject({ phase: 'foreground', options: { foregroundServiceType: ['connectedDevice'] } });
  });

  it.each(['refusal', 'rejection'] as const)('reports failure after a %s', async (startOutcome) => {
    service.startOutcome = startOutcome;
    expect(await startService()).toBe(false);
  });

  it('starts on a retry after a refusal', async () => {
    service.startOutcome = 'refusal';
    await startService();
    service.startOutcome = 'success';
    expect(await startService()).toBe(true);
  });

  it('is not started on Android 14 without the Bluetooth permission', async () => {
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
    expect(await startService()).toBe(false);
    expect(service.startCount).toBe(0);
  });

  it('starts on Android 11, which has no runtime Bluetooth permission', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(30);
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
    expect(await startService()).toBe(true);
  });

  it('is not restarted by a second start', async () => {
    void control.startBackgroundMonitoring();
    expect(await startService()).toBe(true);
    expect(service.startCount).toBe(1);
  });

  it('defers a stop until a pending start has finished', async () => {
    void control.startBackgroundMonitoring();
    await jest.advanceTimersByTimeAsync(SERVICE_START_MS / 2);
    void control.stopBackgroundMonitoring();
    await jest.advanceTimersByTimeAsync(SERVICE_START_MS);
    expect(service).toMatchObject({ phase: 'stopped', wasStoppedWhileStarting: false });
  });

  it('runs after start, stop and start in one tick', async () => {
    void control.startBackgroundMonitoring();
    void control.stopBackgroundMonitoring();
    await startService();
    expect(service.phase).toBe('foreground');
  });

  it('shows a status that was set during the start', async () => {
    void control.startBackgroundMonitoring();
    await jest.advanceTimersByTimeAsync(SERVICE_START_MS / 2);
    control.setBackgroundStatus('No signal');
    await jest.advanceTimersByTimeAsync(SERVICE_START_MS);
    expect(service.notificationText).toBe('No signal');
  });

  it('gives Android no status to show when it restarts the service after a crash', async () => {
    control.setBackgroundStatus('Normal');
    await startService();
    expect(service).toMatchObject({ options: { taskDesc: 'Starting…' }, notificationText: 'Normal' });
  });

  it('posts no status after the stop', async () => {
    await startService();
    void control.stopBackgroundMonitoring();
    control.setBackgroundStatus('Normal');
    await jest.advanceTimersByTimeAsync(0);
    expect(service.notificationText).toBeNull();
  });

  it('does not start with the status of the previous run', async () => {
    await startService();
    control.setBackgroundStatus('Normal');
    await control.stopBackgroundMonitoring();
    await startService();
    expect(service.notificationText).toBe('Starting…');
  });
});

it('starts no service on iOS', async () => {
  expect(await createExpoDeviceControl().startBackgroundMonitoring()).toBe(true);
  expect(service.startCount).toBe(0);
});

it.each([
  ['an unplugged phone', 0.346, BatteryState.UNPLUGGED, { percent: 35, isCharging: false }],
  ['a full phone', 1, BatteryState.FULL, { percent: 100, isCharging: true }],
  ['a phone at its charge limit', 0.8, BatteryState.NOT_CHARGING, { percent: 80, isCharging: true }],
  ['a device that reports no level', -1, BatteryState.UNKNOWN, { percent: null, isCharging: false }],
])('reads the battery of %s', async (_name, batteryLevel, batteryState, expectedBattery) => {
  jest.mocked(getPowerStateAsync).mockResolvedValue({ batteryLevel, batteryState, lowPowerMode: false });
  expect(await createExpoDeviceControl().getBattery()).toEqual(expectedBattery);
});

it('reads the region, clock format and temperature unit', () => {
  (getLocales as jest.Mock).mockReturnValue([{ regionCode: 'US', temperatureUnit: 'fahrenheit' }]);
  (getCalendars as jest.Mock).mockReturnValue([{ uses24hourClock: false }]);
  expect(createExpoDeviceControl().getLocale()).toEqual({ regionCode: 'US', uses24HourClock: false, tempUnit: 'F' });
});

it('reports one change for the iOS sequence inactive, background', () => {
  AppState.currentState = 'active';
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const listener = jest.fn();
  createExpoDeviceControl().onForegroundChange(listener);

  const states: AppStateStatus[] = ['inactive', 'background', 'active'];
  states.forEach((state) => addEventListener.mock.lastCall![1](state));

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('dials a number without its separators', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL');
  await createExpoDeviceControl().openDialler('+44 (20) 7946-0000');
  expect(openUrl).toHaveBeenCalledWith('tel:+442079460000');
});

it('opens the Bluetooth settings on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const sendIntent = jest.spyOn(Linking, 'sendIntent');
  await createExpoDeviceControl().openBluetoothSettings();
  expect(sendIntent).toHaveBeenCalledWith('android.settings.BLUETOOTH_SETTINGS');
});
