import type { BreathingLimits } from '@/domain/breathing/types';
import { getDailyAverageMinutes, getSleepDays } from '@/domain/sleep/days';
import type { Gap } from '@/domain/sleep/gaps';
import { getDurationMs } from '@/domain/sleep/segments';
import { getSessionRange } from '@/domain/sleep/session';
import type { SleepSession } from '@/domain/sleep/types';

import { clipRange, summarizePeriod } from './period';
import type { GapTotal, LimitsPeriod, Report, ReportSource } from './types';

/** One entry per cause, longest total first. */
function getGapTotals(gaps: readonly Gap[]): GapTotal[] {
  return [...new Set(gaps.map(({ cause }) => cause))]
    .map((cause) => {
      const durations = gaps.filter((gap) => gap.cause === cause).map(getDurationMs);
      return {
        cause,
        count: durations.length,
        totalMs: durations.reduce((sum, durationMs) => sum + durationMs),
        longestMs: durations.reduce((max, durationMs) => Math.max(max, durationMs)),
      };
    })
    .sort((first, second) => second.totalMs - first.totalMs);
}

function areLimitsEqual(first: BreathingLimits, second: BreathingLimits): boolean {
  return (
    first.slowBpm === second.slowBpm && first.fastBpm === second.fastBpm && first.apneaSeconds === second.apneaSeconds
  );
}

function getLimitsPeriods(sessions: readonly SleepSession[]): LimitsPeriod[] {
  const periods: LimitsPeriod[] = [];
  for (const session of sessions) {
    const previous = periods.at(-1);
    if (previous && areLimitsEqual(previous.limits, session.limits)) previous.endAt = session.recordedUntilAt;
    else periods.push({ ...getSessionRange(session), limits: session.limits });
  }
  return periods;
}

export function createReport({ range, records, feeds, ...details }: ReportSource): Report {
  const sessions = records.map(({ session }) => session);
  const period = summarizePeriod(range, records, feeds);
  const sleepDays = getSleepDays(sessions, range);
  const days = sleepDays.map((day) => {
    const dayRecords = records.filter(({ session }) => day.sessions.includes(session));
    return {
      ...summarizePeriod(clipRange(day, range), dayRecords, feeds),
      asleepMinutes: dayRecords.length === 0 ? null : day.asleepMinutes,
    };
  });

  return {
    ...details,
    period,
    days,
    sessions,
    dailyAverageMinutes: getDailyAverageMinutes(sleepDays, details.createdAt),
    gapTotals: getGapTotals(period.gaps),
    limitsPeriods: getLimitsPeriods(sessions).map((limitsPeriod) => clipRange(limitsPeriod, range)),
  };
}
