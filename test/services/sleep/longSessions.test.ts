import { createSessionRecord } from '@/domain/sleep/session';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';
import type { SleepService } from '@/services/sleep/types';
import { buildEvent, READING } from '@/test/domain/sleep/sleepBuilders';

import { getTimeAfter, launchSleep, readNight, START_AT, useFakeRetryTimer, waitForWrites } from './sleepHarness';

const DROP_INTERVAL_MS = 30 * SECOND_MS;

beforeEach(useFakeRetryTimer);

/** Reports a link that drops for 6 s, which raises the disconnect alarm, in each `DROP_INTERVAL_MS`. */
async function recordLinkDrops(sleep: SleepService, startAt: number, endAt: number): Promise<void> {
  for (let at = startAt; at < endAt; at += DROP_INTERVAL_MS) {
    const alarm = buildEvent('disconnect', at + 25 * SECOND_MS);
    sleep.recordSegment({ kind: 'noSignal', cause: 'linkLost', startAt: at + 20 * SECOND_MS });
    sleep.recordEvent(alarm);
    await waitForWrites();
    sleep.recordSegment({ kind: 'asleep', cause: null, startAt: at + 26 * SECOND_MS });
    sleep.recordEvent({ ...alarm, endAt: at + 26 * SECOND_MS });
    await waitForWrites();
    sleep.recordTick(at + DROP_INTERVAL_MS, READING);
    await waitForWrites();
  }
}

async function launchWithLinkDrops(hourCount: number) {
  const app = await launchSleep();
  const endAt = START_AT + hourCount * HOUR_MS;
  app.sleep.startSession({ at: START_AT, matId: 'mat' });
  await recordLinkDrops(app.sleep, START_AT, endAt);
  const [{ session }] = await readNight(app.sleep);
  return { ...app, endAt, reference: { sessionId: session.id, startAt: START_AT } };
}

describe('a link that drops twice a minute for 16 h', () => {
  let app: Awaited<ReturnType<typeof launchWithLinkDrops>>;

  beforeAll(async () => {
    app = await launchWithLinkDrops(16);
  }, 60_000);

  test('writes at most 30 KB in each further minute', async () => {
    for (let at = app.endAt; at < app.endAt + HOUR_MS; at += MINUTE_MS) {
      app.keyValueStorage.writtenByteCount = 0;
      await recordLinkDrops(app.sleep, at, at + MINUTE_MS);
      expect(app.keyValueStorage.writtenByteCount).toBeLessThanOrEqual(30_000);
    }
  });

  test('stores no value above 256 KB', () => {
    expect(Math.max(...[...app.values.values()].map((json) => Buffer.byteLength(json)))).toBeLessThanOrEqual(256_000);
  });

  test('reads back whole after a relaunch', async () => {
    expect(await readNight((await launchSleep(app.values)).sleep)).toEqual(await readNight(app.sleep));
  });
});

describe('a session with several pages', () => {
  test('continues its pages when it is resumed', async () => {
    const { values, endAt } = await launchWithLinkDrops(1);
    const resumed = await launchSleep(values);
    resumed.sleep.resumeAbandonedSession(endAt + MINUTE_MS);
    await recordLinkDrops(resumed.sleep, endAt + MINUTE_MS, endAt + HOUR_MS);
    expect(await readNight((await launchSleep(resumed.values)).sleep)).toEqual(await readNight(resumed.sleep));
  });

  test('loses the pages after a backdated end', async () => {
    const { sleep, values } = await launchWithLinkDrops(1);
    sleep.endSession(getTimeAfter(1), 'ended');
    await waitForWrites();
    expect([...values.keys()].filter((key) => key.includes(':segments/'))).toHaveLength(1);
  });

  test('keeps a note on its last event', async () => {
    const { sleep, reference, endAt } = await launchWithLinkDrops(1);
    sleep.endSession(endAt, 'ended');
    const { events } = await sleep.readSession(reference);
    await sleep.saveEventNote(reference.sessionId, events.at(-1).id, 'Phone in the kitchen');
    expect((await sleep.readSession(reference)).events.at(-1).note).toBe('Phone in the kitchen');
  });

  test('leaves no key when it is deleted', async () => {
    const { sleep, values, reference, endAt } = await launchWithLinkDrops(1);
    sleep.endSession(endAt, 'ended');
    await sleep.deleteSession(reference);
    expect([...values.keys()]).toEqual(['lulltide:pointer']);
  });

  test('has children that give its totals after Undo', async () => {
    const { sleep, reference, endAt } = await launchWithLinkDrops(1);
    sleep.endSession(endAt, 'ended');
    await sleep.deleteSession(reference);
    await sleep.undoDeleteSession();
    const detail = await sleep.readSession(reference);
    expect(createSessionRecord(detail.session, detail).session).toEqual(detail.session);
  });
});
