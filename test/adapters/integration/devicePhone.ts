import { AppState, type AppStateStatus, PermissionsAndroid, Vibration } from 'react-native';

import { createDeviceAlarmOutput } from '@/adapters/alarmOutput/deviceAlarmOutput';
import { createExpoAudioPlayer } from '@/adapters/audioPlayer/expoAudioPlayer';
import { createExpoDeviceControl } from '@/adapters/deviceControl/expoDeviceControl';
import { createExpoNotifier } from '@/adapters/notifier/expoNotifier';
import { encodeBreathPacket, encodeStatusPacket } from '@/dev/mat/packetEncoder';
import { createSimulatedSensors } from '@/dev/mat/simulatedSensors';
import { createEmitter } from '@/domain/emitter';
import { BREATH_CHARACTERISTIC_UUID, STATUS_CHARACTERISTIC_UUID } from '@/domain/mat/gattProfile';
import { SAMPLE_RATE_HZ } from '@/domain/mat/types';
import { SECOND_MS } from '@/domain/time';
import { type AndroidAlarmModule, type IosAlarmModule, loadAlarmModule } from '@/modules/alarm-output';
import { createServices } from '@/services/createServices';
import { DEVICE_ID } from '@/test/fakes/fakeBleModule';
import { createFakeFileAccess } from '@/test/fakes/fakeFileAccess';
import { createFakeStorage } from '@/test/fakes/fakeStorage';

import { audioState } from '../audioPlayer/expoAudioMock';
import { resetService } from '../deviceControl/backgroundActionsMock';
import { advanceTime, ble, createLink, grantedPermissions, type PLATFORMS } from '../matLink/bleSupport';
import { resetLibrary } from '../notifier/expoNotificationsMock';

jest.mock('expo-audio', () => jest.requireActual('../audioPlayer/expoAudioMock'));
jest.mock('expo-notifications', () => jest.requireActual('../notifier/expoNotificationsMock'));
jest.mock('react-native-background-actions', () => jest.requireActual('../deviceControl/backgroundActionsMock'));
jest.mock('expo-battery', () => ({
  BatteryState: { CHARGING: 2 },
  getPowerStateAsync: async () => ({ batteryLevel: 0.9, batteryState: 2 }),
}));
jest.mock('@/modules/alarm-output');

const WARM_UP_SEC = 15;

/** Runs the real services on the real adapters over the library mocks, and resolves with a locked, monitoring phone. */
export async function startLockedPhone(
  platform: (typeof PLATFORMS)[number],
  nativeModule: AndroidAlarmModule | IosAlarmModule | null,
) {
  resetLibrary();
  resetService();
  audioState.players.length = 0;
  jest.mocked(loadAlarmModule).mockReturnValue(nativeModule);
  jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
  grantedPermissions.add(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT);

  const appStateChanges = createEmitter<AppStateStatus>();
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_type, listener) => ({ remove: appStateChanges.subscribe(listener) }));
  function setAppState(state: AppStateStatus): void {
    AppState.currentState = state;
    appStateChanges.emit(state);
  }
  setAppState('active');

  const sensors = createSimulatedSensors(1);
  /** The mat sends one packet a second on each stream while it is subscribed to. */
  async function advanceSeconds(secondCount: number): Promise<void> {
    for (let index = 0; index < secondCount; index += 1) {
      await advanceTime(SECOND_MS);
      ble.sendNotification(STATUS_CHARACTERISTIC_UUID, encodeStatusPacket(sensors.readStatus()));
      ble.sendNotification(BREATH_CHARACTERISTIC_UUID, encodeBreathPacket(sensors.readSamples(SAMPLE_RATE_HZ)));
    }
  }

  const matLink = createLink(platform);
  const notifier = createExpoNotifier();
  const services = createServices({
    matLink,
    notifier,
    alarmOutput: createDeviceAlarmOutput({ notifier }),
    audioPlayer: createExpoAudioPlayer(),
    deviceControl: createExpoDeviceControl(),
    fileAccess: createFakeFileAccess(),
    keyValueStorage: createFakeStorage(),
  });
  await services.load();
  await services.mat.requestPermission();
  await services.mat.pairMat({ id: DEVICE_ID, name: 'Mat', rssi: -50 });
  services.monitoring.start();
  await advanceSeconds(WARM_UP_SEC);
  setAppState('background');
  return { services, baby: sensors.controls, advanceSeconds };
}
