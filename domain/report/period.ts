import type { FeedLog } from '@/domain/feeding/types';
import { isBreathingAlarm } from '@/domain/sleep/events';
import { getGaps } from '@/domain/sleep/gaps';
import { getAwakeningTimes, getDurationMs, sumDurationMs } from '@/domain/sleep/segments';
import { getSessionRange } from '@/domain/sleep/session';
import { getTrendValues } from '@/domain/sleep/trend';
import type { SessionRecord, TimeRange } from '@/domain/sleep/types';

import type { ReportPeriod, Percentiles } from './types';

/** Returns the part of `range` within `bounds`. Its duration is not positive if they do not overlap. */
export function clipRange<Range extends TimeRange>(range: Range, bounds: TimeRange): Range {
  return { ...range, startAt: Math.max(range.startAt, bounds.startAt), endAt: Math.min(range.endAt, bounds.endAt) };
}

function isInRange(at: number, { startAt, endAt }: TimeRange): boolean {
  return at >= startAt && at < endAt;
}

/** Uses nearest-rank percentiles, so each figure is one of `values`. Returns null without values. */
function getPercentiles(values: readonly number[]): Percentiles | null {
  if (values.length === 0) return null;
  const sortedValues = Float64Array.from(values).sort();
  const getPercentile = (percent: number): number => sortedValues[Math.ceil((percent * values.length) / 100) - 1];
  return { low: getPercentile(10), median: getPercentile(50), high: getPercentile(90) };
}

export function summarizePeriod(
  range: TimeRange,
  records: readonly SessionRecord[],
  feeds: readonly FeedLog[],
): ReportPeriod {
  const segments = records
    .flatMap((record) => record.segments.map((segment) => clipRange(segment, range)))
    .filter((segment) => getDurationMs(segment) > 0);
  // A trend point has the time at which its minute ends.
  const trendPoints = records.flatMap((record) => record.trendPoints.filter(({ at }) => isInRange(at - 1, range)));
  const monitoredMs = records.reduce(
    (sum, { session }) => sum + Math.max(0, getDurationMs(clipRange(getSessionRange(session), range))),
    0,
  );

  return {
    startAt: range.startAt,
    endAt: range.endAt,
    segments,
    trendPoints,
    gaps: getGaps(segments),
    awakenings: records.flatMap((record) => getAwakeningTimes(record.segments)).filter((at) => isInRange(at, range))
      .length,
    breathingAlarms: records
      .flatMap(({ events, session }) =>
        // An alarm can be raised after the last save of a session that was killed, and must still be reported.
        events.filter(({ raisedAt }) => isInRange(Math.min(raisedAt, session.recordedUntilAt - 1), range)),
      )
      .filter(isBreathingAlarm),
    feeds: feeds.filter(({ at }) => isInRange(at, range)),
    watchedMs: sumDurationMs(segments, 'asleep') + sumDurationMs(segments, 'awake'),
    unmonitoredMs: Math.max(0, getDurationMs(range) - monitoredMs),
    bpmPercentiles: getPercentiles(getTrendValues(trendPoints, 'bpm')),
    tempCPercentiles: getPercentiles(getTrendValues(trendPoints, 'tempC')),
  };
}
