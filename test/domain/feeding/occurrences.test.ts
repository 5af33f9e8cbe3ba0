import { addDays, format } from 'date-fns';
import * as fc from 'fast-check';

import { getOccurrences, sortByNextOccurrence } from '@/domain/feeding/occurrences';
import type { ReminderRule } from '@/domain/feeding/types';
import { HOUR_MS } from '@/domain/time';
import { createFixedReminder, createIntervalReminder } from '@/test/fixtures/reminders';

const NOW = Date.parse('2027-01-11T09:00');

function getClockTimes(rule: ReminderRule, after: string, until: string): string[] {
  return getOccurrences(rule, Date.parse(after), Date.parse(until)).map((at) => format(at, 'HH:mm'));
}

describe('getOccurrences', () => {
  it('restarts an interval series each day at its start time', () => {
    const reminder = createIntervalReminder({ intervalHours: 5 });

    const times = getClockTimes(reminder, '2027-01-11T07:00', '2027-01-12T13:00');

    expect(times).toEqual(['08:00', '13:00', '18:00', '23:00', '04:00', '08:00', '13:00']);
  });

  it("continues the previous day's series before the start time", () => {
    const reminder = createIntervalReminder({ intervalHours: 5 });

    expect(getClockTimes(reminder, '2027-01-11T01:00', '2027-01-11T08:00')).toEqual(['04:00', '08:00']);
  });

  it('supports a fractional interval', () => {
    const reminder = createIntervalReminder({ intervalHours: 2.5 });

    expect(getClockTimes(reminder, '2027-01-11T08:00', '2027-01-11T13:00')).toEqual(['10:30', '13:00']);
  });

  it('fires a time that daylight saving skips once, an hour later', () => {
    const reminder = createFixedReminder({ times: ['01:30'] });

    expect(getClockTimes(reminder, '2027-03-28T00:00', '2027-03-28T23:00')).toEqual(['02:30']);
  });

  it('fires a time that daylight saving repeats once', () => {
    const reminder = createFixedReminder({ times: ['01:30'] });

    expect(getClockTimes(reminder, '2027-10-31T00:00', '2027-10-31T23:00')).toEqual(['01:30']);
  });

  it('merges a skipped time with the time that it moves onto', () => {
    const reminder = createIntervalReminder({ intervalHours: 0.5 });

    const times = getClockTimes(reminder, '2027-03-28T00:00', '2027-03-28T03:00');

    expect(times).toEqual(['00:30', '02:00', '02:30', '03:00']);
  });

  it.each(['2027-03-28', '2027-10-31'])('keeps the wall-clock times after the change on %s', (date) => {
    const times = getClockTimes(createIntervalReminder(), `${date}T00:00`, `${date}T12:00`);

    expect(times).toEqual(['02:00', '05:00', '08:00', '11:00']);
  });

  it('never leaves a gap longer than the interval plus a daylight-saving hour', () => {
    const startTimes = fc
      .integer({ min: 0, max: 1439 })
      .map((minute) => format(new Date(2027, 0, 1, 0, minute), 'HH:mm'));
    const days = fc.constantFrom('2027-01-10', '2027-03-27', '2027-10-30').map((date) => Date.parse(`${date}T00:00`));

    fc.assert(
      fc.property(fc.integer({ min: 30, max: 720 }), startTimes, days, (intervalMinutes, startTime, startAt) => {
        const reminder = createIntervalReminder({ intervalHours: intervalMinutes / 60, startTime });

        const occurrences = getOccurrences(reminder, startAt, addDays(startAt, 3).getTime());

        const gaps = occurrences.map((at, index) => at - (occurrences[index - 1] ?? startAt));
        expect(Math.min(...gaps)).toBeGreaterThan(0);
        expect(Math.max(...gaps)).toBeLessThanOrEqual(intervalMinutes * 60_000 + HOUR_MS);
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});

describe('sortByNextOccurrence', () => {
  it('puts the soonest reminder first', () => {
    const reminders = [
      createFixedReminder({ id: 'tomorrow', times: ['07:00'] }),
      createFixedReminder({ id: 'tonight', times: ['22:30'] }),
      createIntervalReminder({ id: 'soon' }),
    ];

    const ids = sortByNextOccurrence(reminders, NOW).map(({ reminder }) => reminder.id);

    expect(ids).toEqual(['soon', 'tonight', 'tomorrow']);
  });

  it('puts disabled reminders last', () => {
    const reminders = [
      createIntervalReminder({ id: 'disabled', enabled: false }),
      createFixedReminder({ id: 'enabled' }),
    ];

    expect(sortByNextOccurrence(reminders, NOW).map(({ reminder }) => reminder.id)).toEqual(['enabled', 'disabled']);
  });

  it('finds a daily time across a 25-hour day', () => {
    const [{ nextAt }] = sortByNextOccurrence(
      [createFixedReminder({ times: ['12:00'] })],
      Date.parse('2027-10-30T12:00'),
    );

    expect(nextAt).toBe(Date.parse('2027-10-31T12:00'));
  });
});
