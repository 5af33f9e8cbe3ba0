import { createSimulatedMat, SIMULATED_MAT, type SimulatedMatOptions } from '@/dev/mat/simulatedMat';
import { RECONNECT_DELAY_MS } from '@/services/mat/matConnection';
import { matCollection } from '@/services/mat/matRepository';
import { createMatService, PAIRING_TIMEOUT_MS, SCAN_TIMEOUT_MS } from '@/services/mat/matService';
import { STALE_TIMEOUT_MS, STALL_TIMEOUT_MS } from '@/services/mat/signalWatcher';
import { createStorageService } from '@/services/storage/storageService';
import { createFakeDeviceControl } from '@/test/fakes/fakeDeviceControl';
import { createFakeStorage } from '@/test/fakes/fakeStorage';

const CANDIDATE = { id: SIMULATED_MAT.id, name: SIMULATED_MAT.name, rssi: -50 };
const UNREACHABLE_CANDIDATE = { id: 'other', name: 'Other mat', rssi: -90 };
const STREAMS = ['breath', 'status'] as const;

const advanceTime = (durationMs: number) => jest.advanceTimersByTimeAsync(durationMs);

async function loadService({ isPaired = true, ...options }: SimulatedMatOptions & { isPaired?: boolean } = {}) {
  const simulatedMat = createSimulatedMat(options);
  const keyValueStorage = createFakeStorage();
  const storage = createStorageService({ keyValueStorage });
  await storage.open();
  if (isPaired) await storage.write(matCollection, SIMULATED_MAT);

  const deviceControl = createFakeDeviceControl();
  async function setForeground(isForeground: boolean) {
    deviceControl.setForeground(isForeground);
    await advanceTime(0);
  }

  const getBluetoothState = jest.spyOn(simulatedMat.link, 'getBluetoothState');
  const service = createMatService({ matLink: simulatedMat.link, deviceControl, storage });
  await service.load();
  await advanceTime(0);
  const { getState } = service.store;
  return { service, getState, simulatedMat, storage, keyValueStorage, setForeground, getBluetoothState };
}

async function loadUnpairedService(options: SimulatedMatOptions = {}) {
  const context = await loadService({ isPaired: false, ...options });
  await context.service.requestPermission();
  return context;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('load', () => {
  test('connects to the paired mat', async () => {
    const { getState } = await loadService();
    expect(getState()).toMatchObject({ connectionState: 'connected', status: { batteryPercent: 82 } });
  });

  test('does not read the Bluetooth state before a mat is paired, since that prompts on iOS', async () => {
    const { getBluetoothState, setForeground } = await loadService({ isPaired: false });
    await setForeground(true);
    expect(getBluetoothState).not.toHaveBeenCalled();
  });

  test('drops the link after the data is deleted', async () => {
    const { service, storage, simulatedMat } = await loadService();
    await storage.clear();
    await service.load();
    expect(simulatedMat.isConnected()).toBe(false);
  });

  test('resolves without a mat if the stored value is unreadable', async () => {
    const { service, getState, keyValueStorage } = await loadService();
    keyValueStorage.areReadsFailing = true;
    await service.load();
    expect(getState().mat).toBeNull();
  });
});

describe('reconnection', () => {
  test('starts without a timer after the link drops', async () => {
    const { getState, simulatedMat } = await loadService();
    simulatedMat.dropLink();
    jest.clearAllTimers();
    await advanceTime(0);
    expect(getState().connectionState).toBe('connected');
  });

  test('is attempted every 5 s while it fails', async () => {
    const { simulatedMat } = await loadService();
    simulatedMat.setPower(false);
    await advanceTime(0);
    const initialCount = simulatedMat.getConnectCount();
    await advanceTime(4 * RECONNECT_DELAY_MS);
    expect(simulatedMat.getConnectCount() - initialCount).toBe(4);
  });

  test('succeeds within 5 s of the power returning', async () => {
    const { getState, simulatedMat } = await loadService();
    simulatedMat.setPower(false);
    await advanceTime(60_000);
    simulatedMat.setPower(true);
    await advanceTime(RECONNECT_DELAY_MS);
    expect(getState().connectionState).toBe('connected');
  });

  test('leaves a pending connect alone', async () => {
    const { simulatedMat } = await loadService({ keepsConnectPending: true });
    simulatedMat.setPower(false);
    await advanceTime(3_600_000);
    expect(simulatedMat.getConnectCount()).toBe(2);
  });

  test('starts at once when Bluetooth returns', async () => {
    const { getState, simulatedMat } = await loadService();
    simulatedMat.setBluetoothState('off');
    await advanceTime(1000);
    simulatedMat.setBluetoothState('ready');
    await advanceTime(0);
    expect(getState().connectionState).toBe('connected');
  });

  test('starts on the return to the foreground if the permission was granted without an event', async () => {
    const { getState, simulatedMat, setForeground, getBluetoothState } = await loadService({
      bluetoothState: 'denied',
    });
    await setForeground(false);
    getBluetoothState.mockResolvedValue('ready');
    await setForeground(true);
    expect([getState().bluetoothState, simulatedMat.getConnectCount()]).toEqual(['ready', 1]);
  });

  test('is not attempted while Bluetooth is off', async () => {
    const { simulatedMat } = await loadService();
    simulatedMat.setBluetoothState('off');
    await advanceTime(60_000);
    expect(simulatedMat.getConnectCount()).toBe(1);
  });

  test.each(STREAMS)('replaces a link whose %s stream is silent', async (stream) => {
    const { simulatedMat } = await loadService();
    simulatedMat.setStreamSilent(stream, true);
    await advanceTime(STALL_TIMEOUT_MS);
    expect(simulatedMat.getConnectCount()).toBe(2);
  });

  test('replaces a link with one silent stream although no timer fires', async () => {
    const { simulatedMat } = await loadService();
    jest.clearAllTimers();
    await advanceTime(STALL_TIMEOUT_MS);
    simulatedMat.sendPacket('breath', new Uint8Array(2));
    await advanceTime(0);
    expect(simulatedMat.getConnectCount()).toBe(2);
  });

  test('does not wait for a late disconnect event', async () => {
    const { simulatedMat } = await loadService();
    simulatedMat.setPower(false, 20_000);
    await advanceTime(STALL_TIMEOUT_MS);
    expect(simulatedMat.getConnectCount()).toBe(2);
  });

  test('leaves a healthy link alone', async () => {
    const { simulatedMat } = await loadService();
    await advanceTime(120_000);
    expect(simulatedMat.getConnectCount()).toBe(1);
  });
});

describe('the status', () => {
  test('is cleared when the link drops', async () => {
    const { getState, simulatedMat } = await loadService();
    simulatedMat.setPower(false);
    expect(getState().status).toBeNull();
  });

  test.each(STREAMS)('is cleared after 3 s of silence on the %s stream', async (stream) => {
    const { getState, simulatedMat } = await loadService();
    simulatedMat.setStreamSilent(stream, true);
    await advanceTime(STALE_TIMEOUT_MS);
    expect(getState()).toMatchObject({ status: null, connectionState: 'connecting' });
  });

  test('is cleared by malformed packets as by silence', async () => {
    const { getState, simulatedMat } = await loadService();
    simulatedMat.setStreamMalformed('status', true);
    await advanceTime(STALE_TIMEOUT_MS);
    expect(getState().status).toBeNull();
  });

  test('never reads connected while a silent mat accepts connects', async () => {
    const { service, simulatedMat } = await loadService();
    STREAMS.forEach((stream) => simulatedMat.setStreamSilent(stream, true));
    await advanceTime(STALE_TIMEOUT_MS);
    const connectionStates = new Set<string>();
    service.store.subscribe((state) => connectionStates.add(state.connectionState));
    await advanceTime(60_000);
    expect([...connectionStates]).toEqual(['disconnected']);
  });

  test('is not published while monitoring', async () => {
    const { service } = await loadService();
    service.setMonitoringActive(true);
    const listener = jest.fn();
    service.store.subscribe(listener);
    await advanceTime(30_000);
    expect(listener).not.toHaveBeenCalled();
  });

  test('is current as soon as monitoring stops', async () => {
    const { service, getState, simulatedMat } = await loadService();
    service.setMonitoringActive(true);
    simulatedMat.setTemperature(23);
    await advanceTime(1000);
    service.setMonitoringActive(false);
    expect(getState().status?.tempC).toBe(23);
  });

  test('saves a changed battery level', async () => {
    const { storage, simulatedMat } = await loadService();
    simulatedMat.setBattery(41);
    await advanceTime(1000);
    expect(await storage.read(matCollection)).toMatchObject({ lastBattery: 41, lastSeenAt: Date.now() });
  });
});

describe('in the background', () => {
  test('an idle link is dropped', async () => {
    const { simulatedMat, setForeground } = await loadService();
    await setForeground(false);
    expect(simulatedMat.isConnected()).toBe(false);
  });

  test('an idle link is restored on the return to the foreground', async () => {
    const { getState, setForeground } = await loadService();
    await setForeground(false);
    await setForeground(true);
    expect(getState().connectionState).toBe('connected');
  });

  test('a lost link is restored while monitoring', async () => {
    const { service, simulatedMat, setForeground } = await loadService();
    service.setMonitoringActive(true);
    await setForeground(false);
    simulatedMat.dropLink();
    await advanceTime(0);
    expect(simulatedMat.isConnected()).toBe(true);
  });
});

describe('a scan', () => {
  test('lists a mat once however often it advertises', async () => {
    const { service, simulatedMat } = await loadUnpairedService();
    const onChange = jest.fn();
    void service.scanForMats(onChange);
    await advanceTime(0);
    simulatedMat.setOtherMats([UNREACHABLE_CANDIDATE]);
    await advanceTime(0);
    expect(onChange).toHaveBeenLastCalledWith([expect.objectContaining({ id: CANDIDATE.id }), UNREACHABLE_CANDIDATE]);
  });

  test('ends after 15 s', async () => {
    const { service } = await loadUnpairedService();
    const startAt = Date.now();
    const endAt = service.scanForMats(jest.fn()).then(() => Date.now());
    await advanceTime(2 * SCAN_TIMEOUT_MS);
    expect((await endAt) - startAt).toBe(15_000);
  });
});

describe('pairing', () => {
  test('saves the mat with its firmware and battery level', async () => {
    const { service, storage } = await loadUnpairedService();
    await service.pairMat(CANDIDATE);
    expect(await storage.read(matCollection)).toEqual({ ...SIMULATED_MAT, lastSeenAt: Date.now() });
  });

  test('keeps the link that it opened', async () => {
    const { service, simulatedMat } = await loadUnpairedService();
    await service.pairMat(CANDIDATE);
    await advanceTime(10_000);
    expect([simulatedMat.isConnected(), simulatedMat.getConnectCount()]).toEqual([true, 1]);
  });

  test('is not retried after a failure', async () => {
    const { service, simulatedMat } = await loadUnpairedService();
    await service.pairMat(UNREACHABLE_CANDIDATE);
    await advanceTime(60_000);
    expect(simulatedMat.getConnectCount()).toBe(1);
  });

  test('returns to the earlier mat after a failure', async () => {
    const { service, getState } = await loadService();
    await service.pairMat(UNREACHABLE_CANDIDATE);
    await advanceTime(0);
    expect(getState()).toMatchObject({ mat: { id: SIMULATED_MAT.id }, connectionState: 'connected' });
  });

  test('fails after 15 s if the connect stays pending', async () => {
    const { service, simulatedMat } = await loadUnpairedService({ keepsConnectPending: true });
    simulatedMat.setPower(false);
    const result = service.pairMat(CANDIDATE);
    await advanceTime(PAIRING_TIMEOUT_MS);
    expect(await result).toBe(false);
  });

  test('saves nothing after it is cancelled', async () => {
    const { service, getState } = await loadUnpairedService({ latencyMs: 1000 });
    void service.pairMat(CANDIDATE);
    await advanceTime(500);
    service.cancelPairing();
    await advanceTime(1000);
    expect(getState().mat).toBeNull();
  });

  test('succeeds for the mat that is already connected', async () => {
    const { service } = await loadService();
    expect(await service.pairMat(CANDIDATE)).toBe(true);
  });
});

describe('forgetMat', () => {
  test('removes the record and drops the link', async () => {
    const { service, storage, simulatedMat } = await loadService();
    await service.forgetMat();
    expect([await storage.read(matCollection), simulatedMat.isConnected()]).toEqual([null, false]);
  });

  test('is refused while monitoring', async () => {
    const { service } = await loadService();
    service.setMonitoringActive(true);
    await expect(service.forgetMat()).rejects.toThrow('while monitoring is active');
  });
});
