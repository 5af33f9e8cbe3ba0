import { runInThisContext } from 'node:vm';

import { format } from 'date-fns';
import * as fc from 'fast-check';

import { getOccurrences } from '@/domain/feeding/occurrences';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { createFakeNotifier, type FakeNotifier } from '@/test/fakes/fakeNotifier';
import { createFixedReminder, createIntervalReminder } from '@/test/fixtures/reminders';

import { launchFeeding } from './feedingHarness';

const NOW = Date.parse('2027-01-11T09:00');
const HALF_HOURLY = createIntervalReminder({ intervalHours: 0.5 });
const WATCHDOG = { id: 'watchdog', kind: 'alarm', title: 'Monitoring has stopped', body: '', sound: 'pulse' } as const;

/** Jest gives tests a copy of `process`, and only the original's `TZ` changes the time zone of `Date`. */
function setTimeZone(timeZone: string): void {
  const hostProcess: NodeJS.Process = runInThisContext('process');
  hostProcess.env.TZ = timeZone;
}

function getPendingTimes(notifier: FakeNotifier): string[] {
  return notifier.pending.map(({ at }) => format(at, 'd HH:mm'));
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => {
  jest.useRealTimers();
  setTimeZone('Europe/London');
});

describe('scheduling', () => {
  it('schedules the next 48 hours', async () => {
    const { feeding, notifier } = await launchFeeding();

    await feeding.saveReminder(createFixedReminder());

    expect(getPendingTimes(notifier)).toEqual(['11 22:30', '12 22:30']);
  });

  it('asks the parent to open the app in the last notification only', async () => {
    const { feeding, notifier } = await launchFeeding();

    await feeding.saveReminder(createFixedReminder());

    expect(notifier.pending.map(({ body }) => body)).toEqual([
      'Time for a feed.',
      'Time for a feed. Open Lulltide so that your reminders continue.',
    ]);
  });

  it('gives reminders with the same time one notification', async () => {
    const { feeding, notifier } = await launchFeeding();

    await feeding.saveReminder(createFixedReminder());
    await feeding.saveReminder(createFixedReminder({ id: 'other', label: 'Vitamin D' }));

    expect(notifier.pending.map(({ title }) => title)).toEqual(['Dream feed, Vitamin D', 'Dream feed, Vitamin D']);
  });

  it('cancels the notifications of a deleted reminder', async () => {
    const { feeding, notifier } = await launchFeeding();
    await feeding.saveReminder(HALF_HOURLY);

    await feeding.deleteReminder(HALF_HOURLY.id);

    expect(notifier.pending).toEqual([]);
  });

  it('refuses an interval of zero and keeps the stored reminder', async () => {
    const { feeding } = await launchFeeding();
    await feeding.saveReminder(HALF_HOURLY);

    await expect(feeding.saveReminder({ ...HALF_HOURLY, intervalHours: 0 })).rejects.toThrow('intervalHours');

    expect(feeding.store.getState().reminders).toEqual([HALF_HOURLY]);
  });
});

describe('a 0.5 h reminder', () => {
  it('never has more than 50 notifications pending, even during an edit', async () => {
    const { feeding, notifier } = await launchFeeding();
    const { schedule } = notifier;
    const pendingCounts: number[] = [];
    notifier.schedule = (request) => schedule(request).finally(() => pendingCounts.push(notifier.pending.length));

    await feeding.saveReminder(HALF_HOURLY);
    await feeding.saveReminder({ ...HALF_HOURLY, startTime: '08:10' });
    await jest.advanceTimersByTimeAsync(24 * HOUR_MS);

    expect(Math.max(...pendingCounts)).toBe(50);
  });

  it('never displaces the watchdog', async () => {
    const { feeding, notifier } = await launchFeeding();
    // It is due after every reminder, so iOS would drop it first.
    await notifier.schedule({ ...WATCHDOG, at: NOW + 100 * HOUR_MS });

    await feeding.saveReminder(HALF_HOURLY);
    await feeding.saveReminder({ ...HALF_HOURLY, startTime: '08:10' });
    await feeding.deleteReminder(HALF_HOURLY.id);

    expect(await notifier.getPendingIds()).toEqual(['watchdog']);
  });

  it('fires every occurrence once for a week while the app runs', async () => {
    const { feeding, notifier } = await launchFeeding();
    await feeding.saveReminder(HALF_HOURLY);

    await jest.advanceTimersByTimeAsync(7 * 24 * HOUR_MS);

    const expectedTimes = Array.from({ length: 7 * 48 }, (_, index) => NOW + (index + 1) * 30 * MINUTE_MS);
    expect(notifier.deliveryHistory.map(({ at }) => at)).toEqual(expectedTimes);
  });
});

describe('rapid edits', () => {
  it('leave exactly the notifications of the last edit, however the calls to the OS interleave', async () => {
    const edits = fc.record({
      enabled: fc.boolean(),
      intervalHours: fc.constantFrom(0.5, 2.5, 3, 12),
      startTime: fc.constantFrom('08:00', '08:15', '21:40'),
      delayMs: fc.integer({ min: 0, max: 120 }),
    });

    await fc.assert(
      fc.asyncProperty(fc.array(edits, { minLength: 2, maxLength: 8 }), async (changes) => {
        jest.clearAllTimers();
        jest.setSystemTime(NOW);
        const { feeding, notifier } = await launchFeeding();
        const { schedule } = notifier;
        notifier.schedule = (request) => new Promise((resolve) => setTimeout(() => resolve(schedule(request)), 3));

        for (const { delayMs, ...change } of changes) {
          void feeding.saveReminder(createIntervalReminder(change));
          await jest.advanceTimersByTimeAsync(delayMs);
        }
        await jest.advanceTimersByTimeAsync(1000);

        const lastEdit = createIntervalReminder(changes.at(-1));
        const expectedTimes = lastEdit.enabled ? getOccurrences(lastEdit, NOW, NOW + 48 * HOUR_MS).slice(0, 50) : [];
        expect(notifier.pending.map(({ at }) => at)).toEqual(expectedTimes);
      }),
      { seed: 1, numRuns: 20 },
    );
  });
});

describe('rescheduling', () => {
  it('runs on launch', async () => {
    const { feeding, keyValueStorage } = await launchFeeding();
    await feeding.saveReminder(createFixedReminder());
    jest.setSystemTime(NOW + 72 * HOUR_MS);

    const { notifier } = await launchFeeding({ keyValueStorage });

    expect(getPendingTimes(notifier)).toEqual(['14 22:30', '15 22:30']);
  });

  it('runs on returning to the foreground, after the permission was granted', async () => {
    const { feeding, notifier, deviceControl } = await launchFeeding();
    notifier.setPermission('denied');
    await feeding.saveReminder(createFixedReminder());

    deviceControl.setForeground(false);
    notifier.setPermission('granted');
    deviceControl.setForeground(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(getPendingTimes(notifier)).toEqual(['11 22:30', '12 22:30']);
  });

  it('keeps the wall-clock time across daylight saving', async () => {
    jest.setSystemTime(Date.parse('2027-03-27T09:00'));
    const { feeding, notifier } = await launchFeeding();

    await feeding.saveReminder(createFixedReminder());

    expect(notifier.pending.map(({ at }) => at)).toEqual([
      Date.parse('2027-03-27T22:30Z'),
      Date.parse('2027-03-28T21:30Z'),
    ]);
  });

  it('moves notifications to the new time zone', async () => {
    const { feeding, notifier, deviceControl } = await launchFeeding();
    await feeding.saveReminder(createFixedReminder());

    deviceControl.setForeground(false);
    setTimeZone('Asia/Kolkata');
    deviceControl.setForeground(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(notifier.pending.map(({ at }) => at)).toEqual([
      Date.parse('2027-01-11T22:30+05:30'),
      Date.parse('2027-01-12T22:30+05:30'),
    ]);
  });

  it('cancels reminder notifications that no stored reminder explains', async () => {
    const { feeding, notifier, storage } = await launchFeeding();
    await feeding.saveReminder(HALF_HOURLY);

    await storage.clear();
    await feeding.load();
    await jest.advanceTimersByTimeAsync(0);

    expect(notifier.pending).toEqual([]);
  });

  it('leaves alone a notification that the OS is delivering late', async () => {
    const { feeding, notifier } = await launchFeeding();
    await feeding.saveReminder(createFixedReminder({ times: ['09:10'] }));
    const pendingIds = await notifier.getPendingIds();
    notifier.getPendingIds = async () => pendingIds;
    jest.setSystemTime(NOW + 15 * MINUTE_MS);

    await feeding.rescheduleReminders();

    expect(notifier.delivered.map(({ at }) => at)).toEqual([NOW + 10 * MINUTE_MS]);
  });
});

describe('failures', () => {
  it('reports that the OS refused to schedule', async () => {
    const { feeding, notifier } = await launchFeeding();
    jest.spyOn(notifier, 'schedule').mockRejectedValueOnce(new Error('Simulated scheduling failure.'));

    await feeding.saveReminder(HALF_HOURLY);

    expect(feeding.store.getState().hasSchedulingFailed).toBe(true);
  });

  it('recovers from a scheduling failure within an hour', async () => {
    const { feeding, notifier } = await launchFeeding();
    jest.spyOn(notifier, 'schedule').mockRejectedValueOnce(new Error('Simulated scheduling failure.'));
    await feeding.saveReminder(HALF_HOURLY);

    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(notifier.pending).toHaveLength(50);
    expect(feeding.store.getState().hasSchedulingFailed).toBe(false);
  });

  it('schedules a reminder whose write failed', async () => {
    const { feeding, notifier, keyValueStorage } = await launchFeeding();
    keyValueStorage.remainingWriteCount = 0;

    await feeding.saveReminder(createFixedReminder());

    expect(notifier.pending).toHaveLength(2);
  });

  it('keeps pending notifications while the reminders are unreadable', async () => {
    const notifier = createFakeNotifier();
    const { feeding, keyValueStorage } = await launchFeeding({ notifier });
    await feeding.saveReminder(createFixedReminder());
    keyValueStorage.values.set('lulltide:1:reminders', '{');

    await launchFeeding({ keyValueStorage, notifier });

    expect(notifier.pending).toHaveLength(2);
  });

  it('refuses an edit while the reminders are unreadable', async () => {
    const { feeding, keyValueStorage } = await launchFeeding();
    keyValueStorage.values.set('lulltide:1:reminders', '{');
    await feeding.load();

    await expect(feeding.saveReminder(HALF_HOURLY)).rejects.toThrow('unreadable');
  });
});
