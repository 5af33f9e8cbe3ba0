import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { buildEvent } from '@/test/domain/sleep/sleepBuilders';

import {
  getTimeAfter,
  launchSleep,
  readNight,
  recordSession,
  recordTicks,
  START_AT,
  useFakeRetryTimer,
  waitForWrites,
} from './sleepHarness';

const APNEA = buildEvent('apnea', getTimeAfter(1.5));

beforeEach(useFakeRetryTimer);

async function relaunchAfterKill(killAt: number) {
  const { sleep, values } = await launchSleep();
  sleep.startSession({ at: START_AT, matId: 'mat' });
  await recordTicks(sleep, START_AT, killAt);
  return launchSleep(values);
}

describe('a session that a killed app left active', () => {
  test('ends at its last saved minute', async () => {
    const { sleep } = await relaunchAfterKill(getTimeAfter(5.5));
    expect(sleep.getAbandonedSessionEndAt()).toBe(getTimeAfter(5));
  });

  test('is closed as interrupted', async () => {
    const { sleep } = await relaunchAfterKill(getTimeAfter(5.5));
    sleep.closeAbandonedSession();
    expect(await readNight(sleep)).toMatchObject([
      { session: { state: 'interrupted', endAt: getTimeAfter(5), asleepMinutes: 5 } },
    ]);
  });

  test('is resumed with a gap for the time that the app was not running', async () => {
    const { sleep } = await relaunchAfterKill(getTimeAfter(5.5));
    sleep.resumeAbandonedSession(getTimeAfter(8));
    sleep.recordSegment({ kind: 'asleep', cause: null, startAt: getTimeAfter(8) });
    await recordTicks(sleep, getTimeAfter(8), getTimeAfter(10));
    sleep.endSession(getTimeAfter(10), 'ended');
    expect(await readNight(sleep)).toMatchObject([
      {
        session: { asleepMinutes: 7 },
        segments: [
          { kind: 'asleep' },
          { kind: 'noSignal', cause: 'appStopped', startAt: getTimeAfter(5), endAt: getTimeAfter(8) },
          { kind: 'asleep' },
        ],
        trendPoints: { length: 7 },
      },
    ]);
  });

  test('is closed when another session starts', async () => {
    const { sleep } = await relaunchAfterKill(getTimeAfter(5.5));
    sleep.startSession({ at: getTimeAfter(30), matId: 'mat' });
    expect((await readNight(sleep)).map(({ session }) => session.state)).toEqual(['interrupted', 'active']);
  });
});

/** Records two adjacent sessions and returns the stored values and the time after each write. */
async function collectWriteSnapshots() {
  const { sleep, keyValueStorage, values } = await launchSleep();
  const snapshots: { at: number; values: Map<string, string> }[] = [];
  let at = START_AT;
  const { setItem, multiRemove } = keyValueStorage;
  const takeSnapshot = () => void snapshots.push({ at, values: new Map(values) });
  keyValueStorage.setItem = (key, value) => setItem(key, value).then(takeSnapshot);
  keyValueStorage.multiRemove = (keys) => multiRemove(keys).then(takeSnapshot);

  sleep.startSession({ at, matId: 'mat' });
  await waitForWrites();
  while (at < getTimeAfter(6)) {
    at += SECOND_MS;
    await recordTicks(sleep, at - SECOND_MS, at);
    if (at === APNEA.raisedAt) sleep.recordEvent(APNEA);
    if (at === getTimeAfter(3.5)) sleep.startSession({ at, matId: 'mat' });
    await waitForWrites();
  }
  sleep.endSession(at, 'ended');
  await waitForWrites();
  return snapshots;
}

describe('a kill between any two writes', () => {
  async function recoverEachSnapshot() {
    const snapshots = await collectWriteSnapshots();
    expect(snapshots.length).toBeGreaterThan(30);
    return Promise.all(
      snapshots.map(async ({ at, values }) => {
        const { sleep } = await launchSleep(values);
        sleep.closeAbandonedSession();
        return { at, sleep, details: await readNight(sleep) };
      }),
    );
  }

  test('loses at most the last minute', async () => {
    for (const { at, details } of await recoverEachSnapshot()) {
      const savedMs = details.reduce((sum, { session }) => sum + session.endAt - session.startAt, 0);
      expect(at - START_AT - savedMs).toBeLessThanOrEqual(MINUTE_MS);
    }
  });

  test('leaves sessions that end where their segments end', async () => {
    for (const { session, segments } of (await recoverEachSnapshot()).flatMap(({ details }) => details)) {
      expect(segments[segments.length - 1].endAt).toBe(session.endAt);
    }
  });

  test('keeps an earlier alarm and its waveform', async () => {
    for (const { sleep, details } of (await recoverEachSnapshot()).filter(({ at }) => at > APNEA.raisedAt)) {
      expect(details[0].events).toEqual([APNEA]);
      expect(await sleep.readWaveform(APNEA.id)).not.toBeNull();
    }
  });
});

describe('a kill during a deletion', () => {
  async function relaunchAfterKilledDeletion(writeCount: number) {
    const { sleep, keyValueStorage, values } = await launchSleep();
    const reference = await recordSession(sleep, START_AT, getTimeAfter(3), [APNEA]);
    const valuesBefore = new Map(values);
    keyValueStorage.remainingWriteCount = writeCount;
    await sleep.deleteSession(reference);
    return { valuesBefore, valuesAfter: (await launchSleep(values)).values };
  }

  test('leaves the session whole if nothing was written', async () => {
    const { valuesBefore, valuesAfter } = await relaunchAfterKilledDeletion(0);
    expect(valuesAfter).toEqual(valuesBefore);
  });

  test.each([1, 2, 3, 4, 5, 6])('after %i writes is completed by the next launch', async (writeCount) => {
    const { valuesAfter } = await relaunchAfterKilledDeletion(writeCount);
    expect([...valuesAfter.keys()]).toEqual(['lulltide:pointer']);
  });
});
