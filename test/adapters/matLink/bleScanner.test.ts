import type { MatLink } from '@/adapters/matLink/types';
import { MAT_SERVICE_UUID } from '@/domain/mat/gattProfile';
import { DEVICE_ID } from '@/test/fakes/fakeBleModule';

import { advanceTime, ble, createLink } from './bleSupport';

const TIMEOUT_MS = 15_000;
const ADVERTISEMENT = { localName: 'Mat 12', name: 'Cached name', rssi: -60 };

async function startScan(link: MatLink = createLink('ios')) {
  const onDiscover = jest.fn();
  const outcome = link.scan(TIMEOUT_MS, onDiscover).then(
    () => 'resolved',
    () => 'rejected',
  );
  await advanceTime();
  return { link, onDiscover, outcome };
}

test('a scan filters by the mat service', async () => {
  await startScan();
  expect(ble.scannedUuids).toEqual([MAT_SERVICE_UUID]);
});

test('a mat is reported with its advertised name and RSSI', async () => {
  const { onDiscover } = await startScan();
  ble.sendAdvertisement(ADVERTISEMENT);
  expect(onDiscover).toHaveBeenCalledWith({ id: DEVICE_ID, name: 'Mat 12', rssi: -60 });
});

test('a mat without a name or an RSSI gets defaults', async () => {
  const { onDiscover } = await startScan();
  ble.sendAdvertisement({ localName: null, name: null, rssi: 127 });
  expect(onDiscover).toHaveBeenCalledWith({ id: DEVICE_ID, name: 'Sensor mat', rssi: -100 });
});

test('the timeout ends the native scan', async () => {
  const { outcome } = await startScan();
  await advanceTime(TIMEOUT_MS);
  expect([await outcome, ble.scannedUuids]).toEqual(['resolved', null]);
});

test('stopScan ends the native scan', async () => {
  const { link, outcome } = await startScan();
  link.stopScan();
  expect([await outcome, ble.scannedUuids]).toEqual(['resolved', null]);
});

test('a scan error rejects', async () => {
  const { outcome } = await startScan();
  ble.failScan();
  expect(await outcome).toBe('rejected');
});

test('a new scan takes over the advertisements', async () => {
  const first = await startScan();
  const second = await startScan(first.link);
  ble.sendAdvertisement(ADVERTISEMENT);
  expect([first.onDiscover.mock.calls.length, second.onDiscover.mock.calls.length]).toEqual([0, 1]);
});

test('the sixth scan within 30 s waits for the Android throttle instead of finding nothing', async () => {
  const link = createLink('android');
  for (let scanIndex = 0; scanIndex < 5; scanIndex += 1) await startScan(link);
  const { onDiscover } = await startScan(link);
  await advanceTime(30_000);
  ble.sendAdvertisement(ADVERTISEMENT);
  expect(onDiscover).toHaveBeenCalledTimes(1);
});
