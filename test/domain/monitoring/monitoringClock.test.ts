import { createMonitoringClock, type MonitoringClock } from '@/domain/monitoring/monitoringClock';
import { HOUR_MS } from '@/domain/time';

const START_AT = 1_800_000_000_000;

function createClock(): MonitoringClock {
  return createMonitoringClock(START_AT, { monotonicMs: 0, wallClockAt: START_AT });
}

it.each([-HOUR_MS, HOUR_MS])('ignores a change of the wall clock by %i ms', (offsetMs) => {
  expect(createClock().advance(200, START_AT + offsetMs)).toBe(START_AT + 200);
});

it('counts the system sleep that the monotonic clock missed during a suspension', () => {
  expect(createClock().advance(10_000, START_AT + HOUR_MS)).toBe(START_AT + HOUR_MS);
});

it('advances when the wall clock was set back during a suspension', () => {
  expect(createClock().advance(10_000, START_AT - HOUR_MS)).toBe(START_AT + 10_000);
});
