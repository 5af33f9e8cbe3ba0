import { encodeBreathPacket, encodeStatusPacket } from '@/dev/mat/packetEncoder';
import { BREATH_CHARACTERISTIC_UUID, STATUS_CHARACTERISTIC_UUID } from '@/domain/mat/gattProfile';
import { createMatService } from '@/services/mat/matService';
import { createStorageService } from '@/services/storage/storageService';
import { DEVICE_ID } from '@/test/fakes/fakeBleModule';
import { createFakeDeviceControl } from '@/test/fakes/fakeDeviceControl';
import { createFakeStorage } from '@/test/fakes/fakeStorage';

import { advanceTime, ble, createLink, PLATFORMS } from './bleSupport';

const STATUS = { isPresent: true, motionLevel: 7, soundDb: 34.5, tempC: 19.25, batteryPercent: 64 };
const BOTH_STREAMS = [BREATH_CHARACTERISTIC_UUID, STATUS_CHARACTERISTIC_UUID];

function startConnect(platform: (typeof PLATFORMS)[number]) {
  const link = createLink(platform);
  const listeners = { onBreathSamples: jest.fn(), onStatus: jest.fn(), onDisconnect: jest.fn() };
  link.onBreathSamples(listeners.onBreathSamples);
  link.onStatus(listeners.onStatus);
  link.onDisconnect(listeners.onDisconnect);
  const attempt: { outcome: unknown } = { outcome: 'pending' };
  link.connect(DEVICE_ID).then(
    (result) => (attempt.outcome = result),
    () => (attempt.outcome = 'rejected'),
  );
  return { link, attempt, ...listeners };
}

describe.each(PLATFORMS)('on %s', (platform) => {
  async function connectLink() {
    const context = startConnect(platform);
    await advanceTime();
    return context;
  }

  test('connect resolves with the firmware revision, without padding', async () => {
    ble.firmware = '2.1.0\0\0';
    expect((await connectLink()).attempt.outcome).toEqual({ firmware: '2.1.0' });
  });

  test('connect succeeds without a firmware characteristic', async () => {
    ble.firmware = null;
    expect((await connectLink()).attempt.outcome).toEqual({ firmware: null });
  });

  test('connect rejects and drops a device that lacks a stream', async () => {
    ble.characteristicUuids = [BREATH_CHARACTERISTIC_UUID];
    const { attempt } = await connectLink();
    expect([attempt.outcome, ble.isConnected]).toEqual(['rejected', false]);
  });

  test('connect rejects and drops the link if discovery takes 10 s', async () => {
    ble.unresponsiveCall = 'discover';
    const { attempt } = await connectLink();
    await advanceTime(10_000);
    expect([attempt.outcome, ble.isConnected]).toEqual(['rejected', false]);
  });

  test('breath packets are decoded from base64', async () => {
    const { onBreathSamples } = await connectLink();
    ble.sendNotification(BREATH_CHARACTERISTIC_UUID, encodeBreathPacket([-2000, 0, 1500]));
    expect(onBreathSamples.mock.calls).toEqual([[[-2000, 0, 1500]]]);
  });

  test('status packets are decoded from base64', async () => {
    const { onStatus } = await connectLink();
    ble.sendNotification(STATUS_CHARACTERISTIC_UUID, encodeStatusPacket(STATUS));
    expect(onStatus.mock.calls).toEqual([[STATUS]]);
  });

  test.each([null, new Uint8Array(3)])('the malformed packet %j is dropped and the link stays up', async (bytes) => {
    const { onBreathSamples, onStatus } = await connectLink();
    BOTH_STREAMS.forEach((uuid) => ble.sendNotification(uuid, bytes));
    expect([onBreathSamples.mock.calls, onStatus.mock.calls, ble.isConnected]).toEqual([[], [], true]);
  });

  test('a lost link is reported once, although both subscriptions fail too', async () => {
    const { onDisconnect } = await connectLink();
    ble.dropLink();
    await advanceTime();
    expect(onDisconnect).toHaveBeenCalledTimes(1);
  });

  test('a failed subscription is reported as a lost link and drops it', async () => {
    const { onDisconnect } = await connectLink();
    ble.failMonitors();
    await advanceTime();
    expect([onDisconnect.mock.calls.length, ble.isConnected]).toEqual([1, false]);
  });

  test('disconnect is not reported as a lost link', async () => {
    const { link, onDisconnect } = await connectLink();
    await link.disconnect();
    await advanceTime();
    expect([onDisconnect.mock.calls.length, ble.isConnected]).toEqual([0, false]);
  });

  test('disconnect cancels a pending connect', async () => {
    ble.isInRange = false;
    const { link, attempt } = await connectLink();
    await link.disconnect();
    ble.setInRange(true);
    await advanceTime();
    expect([attempt.outcome, ble.isConnected]).toEqual(['rejected', false]);
  });

  test.each([0, 1, 2, 4, 8, 16, 32])('disconnect %i microtasks into a connect leaves no link', async (taskCount) => {
    const { link } = startConnect(platform);
    for (let taskIndex = 0; taskIndex < taskCount; taskIndex += 1) await Promise.resolve();
    await link.disconnect();
    await advanceTime();
    expect([ble.isConnected, ble.getMonitoredUuids()]).toEqual([false, []]);
  });

  test('a second connect leaves one subscription for each stream', async () => {
    const { link } = await connectLink();
    await link.connect(DEVICE_ID);
    await advanceTime();
    expect(ble.getMonitoredUuids()).toEqual(BOTH_STREAMS);
  });

  test('a cancel that never settles delays the next connect by 2 s', async () => {
    const { link } = await connectLink();
    ble.unresponsiveCall = 'cancel';
    ble.dropLink();
    link.connect(DEVICE_ID).catch(() => undefined);
    await advanceTime(2000);
    expect(ble.getMonitoredUuids()).toEqual(BOTH_STREAMS);
  });

  describe('under the mat service', () => {
    async function pairMat() {
      const storage = createStorageService({ keyValueStorage: createFakeStorage() });
      await storage.open();
      const service = createMatService({
        matLink: createLink(platform),
        deviceControl: createFakeDeviceControl(),
        storage,
      });
      await service.requestPermission();
      await service.pairMat({ id: DEVICE_ID, name: 'Mat', rssi: -50 });
      const listener = jest.fn();
      service.onBreathSamples(listener);
      return function countDeliveries(): number {
        ble.sendNotification(BREATH_CHARACTERISTIC_UUID, encodeBreathPacket([1]));
        return listener.mock.calls.length;
      };
    }

    test('50 flaps leave one subscription for each stream', async () => {
      const countDeliveries = await pairMat();
      for (let flapIndex = 0; flapIndex < 50; flapIndex += 1) {
        ble.dropLink();
        await advanceTime(100);
      }
      expect([ble.getMonitoredUuids(), countDeliveries(), ble.connectCount]).toEqual([BOTH_STREAMS, 1, 51]);
    });

    test('a Bluetooth toggle leaves one subscription for each stream', async () => {
      const countDeliveries = await pairMat();
      ble.setState('PoweredOff');
      await advanceTime(1000);
      ble.setState('PoweredOn');
      await advanceTime();
      expect([ble.getMonitoredUuids(), countDeliveries()]).toEqual([BOTH_STREAMS, 1]);
    });

    test('the link returns within 5 s of the mat, after 10 min out of range', async () => {
      const countDeliveries = await pairMat();
      ble.setInRange(false);
      await advanceTime(612_000);
      ble.setInRange(true);
      await advanceTime(5000);
      expect(countDeliveries()).toBe(1);
    });
  });
});

test('on iOS a connect stays pending until the mat is in range', async () => {
  ble.isInRange = false;
  const { attempt } = startConnect('ios');
  await advanceTime(3_600_000);
  ble.setInRange(true);
  await advanceTime();
  expect(attempt.outcome).toEqual({ firmware: '2.1.0' });
});

test('on Android a connect fails after 10 s, and its disconnect event is not reported', async () => {
  ble.isInRange = false;
  const { attempt, onDisconnect } = startConnect('android');
  await advanceTime(10_000);
  expect([attempt.outcome, onDisconnect.mock.calls.length]).toEqual(['rejected', 0]);
});

describe('a link that iOS restored', () => {
  async function restoreLink() {
    const link = createLink('ios');
    await link.getBluetoothState();
    ble.restoreLink();
    return link;
  }

  test('is taken over by connect', async () => {
    const link = await restoreLink();
    await link.connect(DEVICE_ID);
    await advanceTime(60_000);
    expect(ble.getMonitoredUuids()).toEqual(BOTH_STREAMS);
  });

  test('is dropped after 10 s without a connect', async () => {
    await restoreLink();
    await advanceTime(10_000);
    expect(ble.isConnected).toBe(false);
  });
});
