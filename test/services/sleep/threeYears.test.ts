import { createSampleHistory } from '@/dev/sampleHistory/sampleHistory';
import { getDayRange } from '@/domain/sleep/days';
import { isBreathingAlarm } from '@/domain/sleep/events';
import { createSessionRecord } from '@/domain/sleep/session';
import { MINUTE_MS } from '@/domain/time';

import { getTimeAfter, launchSleep, recordTicks, START_AT } from './sleepHarness';

const DAY_COUNT = 3 * 365;
const WHOLE_HISTORY = getDayRange(START_AT, DAY_COUNT + 1);

let storedValues: Map<string, string>;

beforeAll(async () => {
  const { storage, values } = await launchSleep();
  await storage.replaceAll(createSampleHistory({ dayCount: DAY_COUNT, endAt: START_AT }));
  storedValues = values;
});

function countKeys(collectionName: string): number {
  return [...storedValues.keys()].filter((key) => key.includes(`:${collectionName}/`)).length;
}

test('the sample history has about 16 h of sleep a day', async () => {
  const { sessions } = await (await launchSleep(storedValues)).sleep.readSessions(WHOLE_HISTORY);
  expect(sessions.reduce((sum, session) => sum + session.asleepMinutes, 0) / 60 / DAY_COUNT).toBeCloseTo(16, 0);
});

test('every session reads back with children that give its stored totals', async () => {
  const { sleep } = await launchSleep(storedValues);
  const { sessions } = await sleep.readSessions(WHOLE_HISTORY);
  let waveformCount = 0;
  for (const session of sessions) {
    const detail = await sleep.readSessionDetail(session);
    expect(createSessionRecord(session, detail).session).toEqual(session);
    const waveforms = await Promise.all(detail.events.filter(isBreathingAlarm).map(({ id }) => sleep.readWaveform(id)));
    waveformCount += waveforms.filter(Boolean).length;
  }
  expect([sessions.length, waveformCount]).toEqual([countKeys('segments'), countKeys('waveforms')]);
});

test('no stored value is above 256 KB', () => {
  expect(Math.max(...[...storedValues.values()].map((json) => Buffer.byteLength(json)))).toBeLessThanOrEqual(256_000);
});

test('loading, a week of the log and one report read 11 keys and list none', async () => {
  const { sleep, keyValueStorage } = await launchSleep(storedValues);
  const getItem = jest.spyOn(keyValueStorage, 'getItem');
  const getAllKeys = jest.spyOn(keyValueStorage, 'getAllKeys');
  await sleep.load();
  const [session] = (await sleep.readSessions(getDayRange(START_AT, 7))).sessions;
  await sleep.readSession({ sessionId: session.id, startAt: session.startAt });
  expect([getItem.mock.calls.length, getAllKeys.mock.calls.length]).toEqual([11, 0]);
});

test('the last minute of a 16 h session writes at most 30 KB', async () => {
  const { sleep, keyValueStorage } = await launchSleep(storedValues);
  const endAt = getTimeAfter(16 * 60);
  sleep.startSession({ at: START_AT, matId: 'mat' });
  await recordTicks(sleep, START_AT, endAt - MINUTE_MS);
  keyValueStorage.writtenByteCount = 0;
  await recordTicks(sleep, endAt - MINUTE_MS, endAt);
  expect(keyValueStorage.writtenByteCount).toBeLessThanOrEqual(30_000);
});
