import { getDayRange } from '@/domain/sleep/days';
import { RETRY_DELAY_MS } from '@/services/storage/writeQueue';
import { buildEvent, parseTime } from '@/test/domain/sleep/sleepBuilders';

import {
  getTimeAfter,
  KEY_PREFIX,
  launchSleep,
  NIGHT,
  readNight,
  recordSession,
  recordTicks,
  START_AT,
  useFakeRetryTimer,
  waitForWrites,
} from './sleepHarness';

const DAMAGED_JSON = '[{"id":';
const MONTH_KEY = `${KEY_PREFIX}sessions/2027-01`;
const OPEN_KEY = `${KEY_PREFIX}sessions/open`;

beforeEach(useFakeRetryTimer);

function launchWithDamagedKeys(...keys: string[]) {
  return launchSleep(new Map(keys.map((key) => [key, DAMAGED_JSON])));
}

describe('while writes fail', () => {
  async function recordWithFailingWrites() {
    const app = await launchSleep();
    app.keyValueStorage.remainingWriteCount = 0;
    await recordSession(app.sleep, START_AT, getTimeAfter(5));
    return app;
  }

  test('the failure is reported', async () => {
    expect((await recordWithFailingWrites()).storage.store.getState().hasUnsavedWrites).toBe(true);
  });

  test('the session still opens', async () => {
    expect(await readNight((await recordWithFailingWrites()).sleep)).toMatchObject([{ trendPoints: { length: 5 } }]);
  });

  test('the retry saves the session', async () => {
    const { keyValueStorage, values } = await recordWithFailingWrites();
    keyValueStorage.remainingWriteCount = Infinity;
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);
    expect(await readNight((await launchSleep(values)).sleep)).toMatchObject([
      { session: { state: 'ended', asleepMinutes: 5 } },
    ]);
  });
});

describe.each([
  ['the month', [MONTH_KEY]],
  ['the month and its fallback', [MONTH_KEY, `${MONTH_KEY}.fallback`]],
  ['the open list', [OPEN_KEY]],
  ['the open list and its fallback', [OPEN_KEY, `${OPEN_KEY}.fallback`]],
  ['the month and the open list', [MONTH_KEY, OPEN_KEY]],
])('with %s unreadable', (_, keys) => {
  async function recordTonight() {
    const app = await launchWithDamagedKeys(...keys);
    await recordSession(app.sleep, START_AT, getTimeAfter(5));
    return app;
  }

  test('a new session opens after a relaunch', async () => {
    const { sleep } = await launchSleep((await recordTonight()).values);
    expect(await readNight(sleep)).toMatchObject([{ session: { state: 'ended', asleepMinutes: 5 } }]);
  });

  test('the unreadable values are left untouched', async () => {
    const { values } = await recordTonight();
    expect(keys.map((key) => values.get(key))).toEqual(keys.map(() => DAMAGED_JSON));
  });

  test('the unreadable keys are reported', async () => {
    const { unreadableKeys } = (await recordTonight()).storage.store.getState();
    expect(unreadableKeys.map((key) => KEY_PREFIX + key).sort()).toEqual([...keys].sort());
  });
});

test('with the open list unreadable, a killed session is still recovered', async () => {
  const { sleep, values } = await launchWithDamagedKeys(OPEN_KEY);
  sleep.startSession({ at: START_AT, matId: 'mat' });
  await recordTicks(sleep, START_AT, getTimeAfter(3));
  expect((await launchSleep(values)).sleep.getAbandonedSessionEndAt()).toBe(getTimeAfter(3));
});

test('a range with an unreadable month lists the other month and is marked incomplete', async () => {
  const { sleep } = await launchWithDamagedKeys(`${KEY_PREFIX}sessions/2026-12`);
  await recordSession(sleep, START_AT, getTimeAfter(5));
  expect(await sleep.readSessions(getDayRange(parseTime('2027-01-11T12:00'), 30))).toMatchObject({
    sessions: { length: 1 },
    isComplete: false,
  });
});

test('a month that becomes readable again lists its sessions and those saved meanwhile', async () => {
  const { sleep, values } = await launchSleep();
  await recordSession(sleep, START_AT, getTimeAfter(5));
  const monthJson = values.get(MONTH_KEY);
  values.set(MONTH_KEY, DAMAGED_JSON);
  await recordSession(sleep, getTimeAfter(10), getTimeAfter(15));
  values.set(MONTH_KEY, monthJson);
  expect(await sleep.readSessions(NIGHT)).toMatchObject({ sessions: { length: 2 }, isComplete: true });
});

test('a session with unreadable trend points opens with its other parts', async () => {
  const { sleep, values } = await launchSleep();
  const apnea = buildEvent('apnea', getTimeAfter(2));
  const reference = await recordSession(sleep, START_AT, getTimeAfter(5), [apnea]);
  values.set(`${KEY_PREFIX}trend/${reference.sessionId}`, DAMAGED_JSON);
  expect(await sleep.readSession(reference)).toMatchObject({ isComplete: false, trendPoints: [], events: [apnea] });
});

test('resuming a session with unreadable segments keeps its totals and records into a new session', async () => {
  const killed = await launchSleep();
  killed.sleep.startSession({ at: START_AT, matId: 'mat' });
  await recordTicks(killed.sleep, START_AT, getTimeAfter(3));
  const [{ session }] = await readNight(killed.sleep);
  const { sleep } = await launchSleep(killed.values.set(`${KEY_PREFIX}segments/${session.id}`, DAMAGED_JSON));
  sleep.resumeAbandonedSession(getTimeAfter(4));
  await waitForWrites();
  expect((await sleep.readSessions(NIGHT)).sessions).toMatchObject([
    { state: 'interrupted', asleepMinutes: 3 },
    { state: 'active', startAt: getTimeAfter(3) },
  ]);
});

describe('with one invalid session in a month', () => {
  async function recordAndDamageMonth() {
    const app = await launchSleep();
    const reference = await recordSession(app.sleep, START_AT, getTimeAfter(5));
    const invalidSession = { startAt: parseTime('2027-01-02T13:00'), recordedUntilAt: parseTime('2027-01-02T14:00') };
    const monthJson = JSON.stringify([invalidSession, ...JSON.parse(app.values.get(MONTH_KEY))]);
    app.values.set(MONTH_KEY, monthJson);
    return { ...app, reference, monthJson };
  }

  test('the other days open', async () => {
    expect(await readNight((await recordAndDamageMonth()).sleep)).toMatchObject([{ session: { asleepMinutes: 5 } }]);
  });

  test('a new session is listed and the month is left untouched', async () => {
    const { sleep, values, monthJson } = await recordAndDamageMonth();
    await recordSession(sleep, getTimeAfter(10), getTimeAfter(15));
    expect(await readNight((await launchSleep(values)).sleep)).toHaveLength(2);
    expect(values.get(MONTH_KEY)).toBe(monthJson);
  });

  test('deleting one of its sessions is refused and loses nothing', async () => {
    const { sleep, reference } = await recordAndDamageMonth();
    await expect(sleep.deleteSession(reference)).rejects.toThrow('is not writable');
    expect(await readNight(sleep)).toMatchObject([{ trendPoints: { length: 5 } }]);
  });
});
