import { MINUTE_MS } from '@/domain/time';

import type { TimeRange, TrendPoint } from './types';

export type TrendMetric = Exclude<keyof TrendPoint, 'at'>;

export interface SeriesPoint {
  at: number;
  value: number;
}

// Points are a minute apart, so a longer step means that one is missing.
const MAX_POINT_INTERVAL_MS = 2 * MINUTE_MS;

function getMean(values: readonly number[], fractionDigitCount: number): number {
  const scale = 10 ** fractionDigitCount;
  return Math.round((scale * values.reduce((sum, value) => sum + value, 0)) / values.length) / scale;
}

/** The known values of `metric`. */
export function getTrendValues(points: readonly TrendPoint[], metric: TrendMetric): number[] {
  return points.map((point) => point[metric]).filter((value) => value !== null);
}

export function getAverageBpm(points: readonly TrendPoint[]): number | null {
  const values = getTrendValues(points, 'bpm');
  return values.length === 0 ? null : getMean(values, 0);
}

/** Averages one minute's `readings`, which is not empty, into a point at the time of the last one. */
export function averageReadings(readings: readonly TrendPoint[]): TrendPoint {
  return {
    at: readings[readings.length - 1].at,
    bpm: getAverageBpm(readings),
    soundDb: getMean(getTrendValues(readings, 'soundDb'), 0),
    tempC: getMean(getTrendValues(readings, 'tempC'), 1),
  };
}

/** Splits a metric into runs that can be drawn as lines: none crosses one of `gaps`, an unknown value or a missing minute. */
export function getTrendRuns(
  points: readonly TrendPoint[],
  metric: TrendMetric,
  gaps: readonly TimeRange[],
): SeriesPoint[][] {
  const runs: SeriesPoint[][] = [];
  let previousAt = -Infinity;
  for (const { at, [metric]: value } of points) {
    if (value === null || gaps.some((gap) => gap.startAt < at && at < gap.endAt)) {
      previousAt = -Infinity;
      continue;
    }
    const isAfterGap = gaps.some((gap) => gap.startAt < at && gap.endAt > previousAt);
    if (isAfterGap || at - previousAt >= MAX_POINT_INTERVAL_MS) runs.push([]);
    runs[runs.length - 1].push({ at, value });
    previousAt = at;
  }
  return runs;
}
