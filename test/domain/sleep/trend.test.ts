import { getTrendRuns } from '@/domain/sleep/trend';
import type { TimeRange } from '@/domain/sleep/types';
import { MINUTE_MS } from '@/domain/time';

import { READING } from './sleepBuilders';

function getRunMinutes(points: { minute: number; bpm?: null }[], gaps: TimeRange[] = []): number[][] {
  const trendPoints = points.map(({ minute, ...changes }) => ({ ...READING, ...changes, at: minute * MINUTE_MS }));
  return getTrendRuns(trendPoints, 'bpm', gaps).map((run) => run.map(({ at }) => at / MINUTE_MS));
}

const FOUR_MINUTES = [1, 2, 3, 4].map((minute) => ({ minute }));

test('consecutive minutes form one run', () => {
  expect(getRunMinutes(FOUR_MINUTES)).toEqual([[1, 2, 3, 4]]);
});

test('a run ends at a missing minute', () => {
  expect(getRunMinutes([{ minute: 1 }, { minute: 2 }, { minute: 4 }])).toEqual([[1, 2], [4]]);
});

test('a run ends at an unknown value', () => {
  expect(getRunMinutes([{ minute: 1 }, { minute: 2, bpm: null }, { minute: 3 }])).toEqual([[1], [3]]);
});

test('a run ends at a gap between two points', () => {
  expect(getRunMinutes(FOUR_MINUTES, [{ startAt: 2.2 * MINUTE_MS, endAt: 2.3 * MINUTE_MS }])).toEqual([
    [1, 2],
    [3, 4],
  ]);
});

test('a point inside a gap is left out', () => {
  expect(getRunMinutes(FOUR_MINUTES, [{ startAt: 1.5 * MINUTE_MS, endAt: 2.5 * MINUTE_MS }])).toEqual([[1], [3, 4]]);
});
