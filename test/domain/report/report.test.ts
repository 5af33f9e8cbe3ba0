import { createReport } from '@/domain/report/report';
import type { ReportSource } from '@/domain/report/types';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings';
import { getSessionRange } from '@/domain/sleep/session';
import type { SessionRecord } from '@/domain/sleep/types';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { createAlarm, createRecord } from '@/test/fixtures/reportRecords';

const NOW = Date.parse('2027-01-11T12:00');

function createWeekReport(records: SessionRecord[], changes: Partial<ReportSource> = {}) {
  return createReport({
    scope: 'days',
    range: { startAt: Date.parse('2027-01-05T00:00'), endAt: NOW },
    createdAt: NOW,
    baby: null,
    currentLimits: DEFAULT_SETTINGS,
    records,
    feeds: [],
    isComplete: true,
    ...changes,
  });
}

describe('sleep per day', () => {
  it('splits a session at midnight and leaves other days unknown, not zero', () => {
    const { days } = createWeekReport([createRecord('2027-01-06T23:30', '2027-01-07T01:10')]);

    expect(days.map(({ asleepMinutes }) => asleepMinutes)).toEqual([null, 30, 70, null, null, null, null]);
  });

  it('counts only the part of a session within the range', () => {
    const { period } = createWeekReport([createRecord('2027-01-04T22:00', '2027-01-05T01:00')]);

    expect(period.watchedMs).toBe(HOUR_MS);
  });

  it('gives the day on which daylight saving ends 25 hours', () => {
    const range = { startAt: Date.parse('2027-10-31T00:00'), endAt: Date.parse('2027-11-01T00:00') };

    expect(createWeekReport([], { range }).days).toMatchObject([{ unmonitoredMs: 25 * HOUR_MS }]);
  });
});

describe('awakenings', () => {
  it('add up those of the sessions when one ends awake and the next starts awake', () => {
    const { period, sessions } = createWeekReport([
      createRecord('2027-01-06T20:00', '2027-01-06T23:00', { changes: [['2027-01-06T22:55', 'awake']] }),
      createRecord('2027-01-06T23:30', '2027-01-07T01:00', { changes: [['2027-01-06T23:30', 'awake']] }),
    ]);

    expect(period.awakenings).toBe(sessions[0].awakenings + sessions[1].awakenings);
  });

  it('leave out one that began before the range', () => {
    const record = createRecord('2027-01-04T22:00', '2027-01-05T01:00', { changes: [['2027-01-04T23:00', 'awake']] });

    expect(createWeekReport([record]).period.awakenings).toBe(0);
  });
});

describe('the usual breathing rate', () => {
  it('leaves out the lowest and highest tenth', () => {
    const bpms = [5, ...Array.from({ length: 18 }, (_, index) => 30 + index), 110];

    const { period } = createWeekReport([createRecord('2027-01-06T20:00', '2027-01-06T21:00', { bpms })]);

    expect(period.bpmPercentiles).toEqual({ low: 30, median: 38, high: 46 });
  });

  it('is unknown if no minute has a rate', () => {
    const { period } = createWeekReport([createRecord('2027-01-06T20:00', '2027-01-06T21:00', { bpms: [null] })]);

    expect(period.bpmPercentiles).toBeNull();
  });
});

describe('time not watched', () => {
  const record = createRecord('2027-01-06T20:00', '2027-01-06T23:00', {
    changes: [
      ['2027-01-06T20:10', 'offMat'],
      ['2027-01-06T20:12', 'asleep'],
      ['2027-01-06T21:00', 'noSignal', 'bluetoothOff'],
      ['2027-01-06T21:08', 'awake'],
      ['2027-01-06T22:57', 'offMat'],
    ],
  });

  it('is totalled by cause, longest first', () => {
    expect(createWeekReport([record]).gapTotals).toEqual([
      { cause: 'bluetoothOff', count: 1, totalMs: 8 * MINUTE_MS, longestMs: 8 * MINUTE_MS },
      { cause: 'offMat', count: 2, totalMs: 5 * MINUTE_MS, longestMs: 3 * MINUTE_MS },
    ]);
  });

  it('adds up with the time watched to the whole period', () => {
    const { period } = createWeekReport([record]);

    expect(period.watchedMs + 13 * MINUTE_MS + period.unmonitoredMs).toBe(period.endAt - period.startAt);
  });
});

describe('breathing alarms', () => {
  it('exclude other events', () => {
    const events = [
      createAlarm('2027-01-06T20:10', { type: 'wake' }),
      createAlarm('2027-01-06T20:20', { type: 'slow' }),
    ];

    const { period } = createWeekReport([createRecord('2027-01-06T20:00', '2027-01-06T21:00', { events })]);

    expect(period.breathingAlarms).toMatchObject([{ type: 'slow' }]);
  });

  it('exclude one from before the range', () => {
    const events = [createAlarm('2027-01-04T23:59'), createAlarm('2027-01-05T00:01', { id: 'inside' })];

    const { period } = createWeekReport([createRecord('2027-01-04T22:00', '2027-01-05T01:00', { events })]);

    expect(period.breathingAlarms).toMatchObject([{ id: 'inside' }]);
  });

  it('include one that was raised after the last save of its session', () => {
    const record = createRecord('2027-01-06T20:00', '2027-01-06T21:00', {
      events: [createAlarm('2027-01-06T21:00:30')],
    });

    const { period } = createWeekReport([record], { scope: 'session', range: getSessionRange(record.session) });

    expect(period.breathingAlarms).toHaveLength(1);
  });
});

describe('limits', () => {
  it('start a new period only where they change', () => {
    const { limitsPeriods } = createWeekReport([
      createRecord('2027-01-06T20:00', '2027-01-06T21:00'),
      createRecord('2027-01-07T20:00', '2027-01-07T21:00'),
      createRecord('2027-01-08T20:00', '2027-01-08T21:00', { slowBpm: 15 }),
    ]);

    expect(limitsPeriods).toMatchObject([
      { endAt: Date.parse('2027-01-07T21:00'), limits: { slowBpm: 20 } },
      { startAt: Date.parse('2027-01-08T20:00'), limits: { slowBpm: 15 } },
    ]);
  });
});
