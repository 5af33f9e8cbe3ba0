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

/**
 * Splits a metric into runs that can be drawn as lines: none crosses a gap, an unknown value or a missing minute.
 * `points` and `gaps` are oldest first.
 */
export function getTrendRuns(
  points: readonly TrendPoint[],
  metric: TrendMetric,
  gaps: readonly TimeRange[],
): SeriesPoint[][] {
  const runs: SeriesPoint[][] = [];
  let previousAt = -Infinity;
  let gapIndex = 0;
  for (const { at, [metric]: value } of points) {
    while (gapIndex < gaps.length && gaps[gapIndex].endAt <= at) {
      gapIndex += 1;
      previousAt = -Infinity;
    }
    const isInGap = gapIndex < gaps.length && gaps[gapIndex].startAt < at;
    if (value === null || isInGap) {
      previousAt = -Infinity;
      continue;
    }
    if (at - previousAt >= MAX_POINT_INTERVAL_MS) runs.push([]);
    runs[runs.length - 1].push({ at, value });
    previousAt = at;
  }
  return runs;
}
