import * as fc from 'fast-check';

import {
  getDailyAverageMinutes,
  getDayRange,
  getLongestSpanMinutes,
  getPeriodRange,
  getSleepDays,
} from '@/domain/sleep/days';
import type { SleepSession } from '@/domain/sleep/types';
import { HOUR_MS } from '@/domain/time';

import { buildSession, parseTime, type SegmentPlan } from './sleepBuilders';

function getDays(sessions: SleepSession[], lastDay: string, dayCount: number) {
  return getSleepDays(sessions, getDayRange(parseTime(`${lastDay}T12:00`), dayCount));
}

function buildUnbrokenSession(start: string, end: string): SleepSession {
  return buildSession(parseTime(start), [['asleep', (parseTime(end) - parseTime(start)) / 60_000]]);
}

describe('getSleepDays', () => {
  test.each([
    ['an ordinary night', '2027-01-10T23:30', '2027-01-11T01:10', [30, 70]],
    ['the night the clocks go forward', '2027-03-27T20:00', '2027-03-28T07:00', [240, 360]],
    ['the night the clocks go back', '2026-10-24T20:00', '2026-10-25T07:00', [240, 480]],
  ])('splits %s at midnight by elapsed time', (_, start, end, expectedMinutes) => {
    const days = getDays([buildUnbrokenSession(start, end)], end.slice(0, 10), 2);
    expect(days.map((day) => day.asleepMinutes)).toEqual(expectedMinutes);
  });

  test.each([
    ['2027-03-28', 23],
    ['2026-10-25', 25],
  ])('gives %s %i hours', (date, expectedHours) => {
    const [day] = getDays([], date, 1);
    expect((day.endAt - day.startAt) / HOUR_MS).toBe(expectedHours);
  });

  test('counts only asleep segments', () => {
    const plan: SegmentPlan = [
      ['asleep', 30],
      ['awake', 5],
      ['offMat', 3],
      ['noSignal', 7],
      ['asleep', 20],
    ];
    expect(getDays([buildSession(parseTime('2027-01-11T13:00'), plan)], '2027-01-11', 1)[0].asleepMinutes).toBe(50);
  });

  test('lists a session that crosses midnight on both days', () => {
    const days = getDays([buildUnbrokenSession('2027-01-10T23:30', '2027-01-11T01:10')], '2027-01-12', 3);
    expect(days.map((day) => day.sessions.length)).toEqual([1, 1, 0]);
  });

  test('lists a session that ends at midnight on one day', () => {
    const days = getDays([buildUnbrokenSession('2027-01-10T23:00', '2027-01-11T00:00')], '2027-01-11', 2);
    expect(days.map((day) => day.sessions.length)).toEqual([1, 0]);
  });

  test('gives daily minutes that add up to asleepMinutes for any session', () => {
    const kind = fc.constantFrom('asleep', 'awake', 'offMat', 'noSignal');
    const minuteCount = fc.integer({ min: 1, max: 400_000 }).map((count) => count / 1000);
    const startAt = fc.integer({ min: parseTime('2027-03-26T00:00'), max: parseTime('2027-03-29T00:00') });
    const property = fc.property(
      startAt,
      fc.array(fc.tuple(kind, minuteCount), { minLength: 1, maxLength: 12 }),
      (at, plan) => {
        const session = buildSession(at, plan);
        const totalMinutes = getDays([session], '2027-04-03', 10).reduce((sum, day) => sum + day.asleepMinutes, 0);
        expect(totalMinutes).toBe(session.asleepMinutes);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

describe('getDailyAverageMinutes', () => {
  const now = parseTime('2027-01-11T15:00');
  const todaysNap = buildUnbrokenSession('2027-01-11T13:00', '2027-01-11T13:20');

  test('leaves out today and the days without a session', () => {
    const sessions = [
      buildUnbrokenSession('2027-01-07T13:00', '2027-01-07T14:00'),
      buildUnbrokenSession('2027-01-09T13:00', '2027-01-09T15:00'),
      todaysNap,
    ];
    expect(getDailyAverageMinutes(getDays(sessions, '2027-01-11', 7), now)).toBe(90);
  });

  test('uses today when no other day has a session', () => {
    expect(getDailyAverageMinutes(getDays([todaysNap], '2027-01-11', 7), now)).toBe(20);
  });

  test('is null without a session', () => {
    expect(getDailyAverageMinutes(getDays([], '2027-01-11', 7), now)).toBeNull();
  });
});

test('the longest stretch continues across a gap of less than a minute, without counting it', () => {
  const session = buildSession(0, [
    ['asleep', 60],
    ['noSignal', 0.5],
    ['asleep', 60],
    ['awake', 5],
    ['asleep', 100],
  ]);
  expect(getLongestSpanMinutes([session])).toBe(120);
});

test.each([
  ['2027-01-11', '2027-01-11'],
  ['2027-01-05', '2027-01-11'],
  ['2027-01-04', '2027-01-04'],
])('on 11 January, the 7-day period of %s ends on %s', (day, expectedLastDay) => {
  const range = getPeriodRange(parseTime(`${day}T00:00`), 7, parseTime('2027-01-11T15:00'));
  expect(range).toEqual(getDayRange(parseTime(`${expectedLastDay}T12:00`), 7));
});
