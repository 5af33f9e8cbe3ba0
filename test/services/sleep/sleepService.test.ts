import { getDayRange } from '@/domain/sleep/days';
import { MAX_NOTE_LENGTH } from '@/domain/sleep/events';
import { buildEvent, parseTime } from '@/test/domain/sleep/sleepBuilders';

import {
  getTimeAfter,
  launchSleep,
  NIGHT,
  readNight,
  recordSession,
  recordTicks,
  START_AT,
  waitForWrites,
} from './sleepHarness';

const APNEA = buildEvent('apnea', getTimeAfter(2));

async function launchWithActiveApnea() {
  const app = await launchSleep();
  app.sleep.startSession({ at: START_AT, matId: 'mat' });
  await recordTicks(app.sleep, START_AT, APNEA.raisedAt);
  app.sleep.recordEvent(APNEA);
  const [{ session }] = await readNight(app.sleep);
  return { ...app, reference: { sessionId: session.id, startAt: session.startAt } };
}

async function launchWithEndedApnea() {
  const app = await launchSleep();
  return { ...app, reference: await recordSession(app.sleep, START_AT, getTimeAfter(10), [APNEA]) };
}

describe('recording', () => {
  test('an ended session opens after a relaunch with its children', async () => {
    const { values } = await launchWithEndedApnea();
    const [detail] = await readNight((await launchSleep(values)).sleep);
    expect(detail).toMatchObject({
      session: {
        state: 'ended',
        startAt: START_AT,
        endAt: getTimeAfter(10),
        asleepMinutes: 10,
        avgBpm: 36,
        qualityScore: 90,
      },
      segments: [{ kind: 'asleep', startAt: START_AT, endAt: getTimeAfter(10) }],
      events: [APNEA],
      trendPoints: { length: 10 },
    });
  });

  test('the active session is listed with its minutes so far', async () => {
    const { sleep } = await launchWithActiveApnea();
    expect((await sleep.readSessions(NIGHT)).sessions).toMatchObject([
      { state: 'active', endAt: null, asleepMinutes: 2 },
    ]);
  });

  test('a new segment is published at once', async () => {
    const { sleep } = await launchWithActiveApnea();
    sleep.recordSegment({ kind: 'awake', cause: null, startAt: getTimeAfter(1) });
    expect(sleep.store.getState().activeSegments.map(({ kind }) => kind)).toEqual(['asleep', 'awake']);
  });

  test('a session stores the limits in use', async () => {
    const { sleep, settings } = await launchWithActiveApnea();
    await settings.updateSettings({ slowBpm: 15 });
    await recordTicks(sleep, getTimeAfter(2), getTimeAfter(3));
    expect((await readNight(sleep))[0].session.limits.slowBpm).toBe(15);
  });

  test('nothing is recorded without a session', async () => {
    const { sleep, values } = await launchSleep();
    sleep.recordEvent(APNEA);
    await recordTicks(sleep, START_AT, getTimeAfter(2));
    expect([...values.keys()]).toEqual(['lulltide:pointer']);
  });

  test('an alarm acknowledged during the next session is updated in its own session', async () => {
    const { sleep } = await launchWithEndedApnea();
    sleep.startSession({ at: getTimeAfter(11), matId: 'mat' });
    sleep.recordEvent({ ...APNEA, acknowledgedAt: getTimeAfter(12) });
    expect((await readNight(sleep)).map(({ events }) => events)).toEqual([
      [{ ...APNEA, acknowledgedAt: getTimeAfter(12) }],
      [],
    ]);
  });

  test('a session that crosses the end of a month is found from the second month alone', async () => {
    const { sleep } = await launchSleep();
    await recordSession(sleep, parseTime('2027-01-31T23:50'), parseTime('2027-02-01T00:10'));
    expect((await sleep.readSessions(getDayRange(parseTime('2027-02-01T12:00')))).sessions).toHaveLength(1);
  });

  test('a session that crosses the end of a month is listed once in a range of both', async () => {
    const { sleep } = await launchSleep();
    await recordSession(sleep, parseTime('2027-01-31T23:50'), parseTime('2027-02-01T00:10'));
    expect((await sleep.readSessions(getDayRange(parseTime('2027-02-01T12:00'), 7))).sessions).toHaveLength(1);
  });
});

describe('waveforms', () => {
  test('the 60 s before an alarm are saved at its onset', async () => {
    const { sleep } = await launchWithActiveApnea();
    expect((await sleep.readWaveform(APNEA.id)).runs[0].samples).toHaveLength(60 * 25 + 1);
  });

  test('the 30 s after an alarm are added', async () => {
    const { sleep } = await launchWithEndedApnea();
    expect((await sleep.readWaveform(APNEA.id)).runs[0].samples).toHaveLength(90 * 25);
  });

  test('a session that ends soon after an alarm keeps the samples up to its end', async () => {
    const { sleep } = await launchSleep();
    await recordSession(sleep, START_AT, APNEA.raisedAt + 10_000, [APNEA]);
    expect((await sleep.readWaveform(APNEA.id)).runs[0].samples).toHaveLength(70 * 25 + 1);
  });

  test('a wake alert has none', async () => {
    const { sleep } = await launchSleep();
    const wake = buildEvent('wake', getTimeAfter(2));
    await recordSession(sleep, START_AT, getTimeAfter(3), [wake]);
    expect(await sleep.readWaveform(wake.id)).toBeNull();
  });
});

describe('notes', () => {
  test('a note is trimmed and opens after a relaunch', async () => {
    const { sleep, reference, values } = await launchWithEndedApnea();
    await sleep.saveEventNote(reference.sessionId, APNEA.id, ' Had rolled over ');
    await waitForWrites();
    expect((await readNight((await launchSleep(values)).sleep))[0].events[0].note).toBe('Had rolled over');
  });

  test('a note in the active session survives an update of its event', async () => {
    const { sleep, reference } = await launchWithActiveApnea();
    await sleep.saveEventNote(reference.sessionId, APNEA.id, 'Had rolled over');
    const { note: _note, ...update } = { ...APNEA, endAt: getTimeAfter(2.5) };
    sleep.recordEvent(update);
    sleep.endSession(getTimeAfter(3), 'ended');
    expect((await readNight(sleep))[0].events).toEqual([{ ...update, note: 'Had rolled over' }]);
  });

  test('a note above the maximum length is refused', async () => {
    const { sleep, reference } = await launchWithEndedApnea();
    await expect(sleep.saveEventNote(reference.sessionId, APNEA.id, 'a'.repeat(MAX_NOTE_LENGTH + 1))).rejects.toThrow(
      '140 characters',
    );
  });
});

describe('deleting', () => {
  test('removes every key of the session', async () => {
    const { sleep, reference, values } = await launchWithEndedApnea();
    await sleep.deleteSession(reference);
    expect([...values.keys()]).toEqual(['lulltide:pointer']);
  });

  test('keeps the other sessions of the month', async () => {
    const { sleep, reference } = await launchWithEndedApnea();
    const other = await recordSession(sleep, getTimeAfter(20), getTimeAfter(25));
    await sleep.deleteSession(reference);
    expect((await sleep.readSessions(NIGHT)).sessions.map(({ id }) => id)).toEqual([other.sessionId]);
  });

  test('is refused for the active session', async () => {
    const { sleep, reference } = await launchWithActiveApnea();
    await expect(sleep.deleteSession(reference)).rejects.toThrow('is active');
  });

  test('is undone to the same stored values', async () => {
    const { sleep, reference, values } = await launchWithEndedApnea();
    const parseValues = () => new Map([...values].map(([key, json]) => [key, JSON.parse(json)]));
    const expectedValues = parseValues();
    await sleep.deleteSession(reference);
    await sleep.undoDeleteSession();
    expect(parseValues()).toEqual(expectedValues);
  });

  test('is undone whole after a second call at any point of the first', async () => {
    for (let delayCount = 0; delayCount < 100; delayCount += 5) {
      const { sleep, reference } = await launchWithEndedApnea();
      const expectedNight = await readNight(sleep);
      const firstCall = sleep.deleteSession(reference);
      for (let index = 0; index < delayCount; index += 1) await Promise.resolve();
      await Promise.all([firstCall, sleep.deleteSession(reference)]);
      await sleep.undoDeleteSession();
      expect(await readNight(sleep)).toEqual(expectedNight);
    }
  });

  test('cannot be undone after all data has been deleted', async () => {
    const { sleep, storage, reference } = await launchWithEndedApnea();
    await sleep.deleteSession(reference);
    await storage.clear();
    await sleep.load();
    await sleep.undoDeleteSession();
    expect(await readNight(sleep)).toEqual([]);
  });
});
