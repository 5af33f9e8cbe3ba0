import { addDays, differenceInCalendarDays, eachDayOfInterval, startOfDay } from 'date-fns';

import { MINUTE_MS } from '@/domain/time';

import { getDurationMs } from './segments';
import { isSessionInRange } from './session';
import type { AsleepSpan, SleepSession, TimeRange } from './types';

/** One calendar day in the phone's time zone. It lasts 23, 24 or 25 hours. */
export interface SleepDay extends TimeRange {
  asleepMinutes: number;
  /** A session that crosses midnight is in both days. */
  sessions: SleepSession[];
}

/** The `dayCount` calendar days that end with the day of `lastDayAt`. */
export function getDayRange(lastDayAt: number, dayCount = 1): TimeRange {
  return {
    startAt: startOfDay(addDays(lastDayAt, 1 - dayCount)).getTime(),
    endAt: startOfDay(addDays(lastDayAt, 1)).getTime(),
  };
}

/** Divides the days up to today into periods of `dayCount` days, and returns the one that contains `dayAt`. */
export function getPeriodRange(dayAt: number, dayCount: number, now: number): TimeRange {
  const periodIndex = Math.floor(Math.max(0, differenceInCalendarDays(now, dayAt)) / dayCount);
  return getDayRange(addDays(now, -periodIndex * dayCount).getTime(), dayCount);
}

function getAsleepMsBefore(span: AsleepSpan, at: number): number {
  if (at >= span.endAt) return span.asleepMs;
  if (at <= span.startAt) return 0;
  return (span.asleepMs * (at - span.startAt)) / getDurationMs(span);
}

function getAsleepMinutesBefore(session: SleepSession, at: number): number {
  if (at >= session.recordedUntilAt) return session.asleepMinutes;
  return Math.round(session.asleepSpans.reduce((sum, span) => sum + getAsleepMsBefore(span, at), 0) / MINUTE_MS);
}

/** The running total is rounded, not each part, so the minutes of adjacent ranges add up to `asleepMinutes`. */
export function getAsleepMinutesInRange(session: SleepSession, range: TimeRange): number {
  return getAsleepMinutesBefore(session, range.endAt) - getAsleepMinutesBefore(session, range.startAt);
}

/** One entry for each calendar day of `range`, oldest first, including days without a session. */
export function getSleepDays(sessions: readonly SleepSession[], range: TimeRange): SleepDay[] {
  return eachDayOfInterval({ start: range.startAt, end: range.endAt - 1 }).map((date) => {
    const day = getDayRange(date.getTime());
    const daySessions = sessions.filter((session) => isSessionInRange(session, day));
    const asleepMinutes = daySessions.reduce((sum, session) => sum + getAsleepMinutesInRange(session, day), 0);
    return { ...day, asleepMinutes, sessions: daySessions };
  });
}

/** The mean of the days that have a session. A day that is not over at `now` counts only if it is the only one. */
export function getDailyAverageMinutes(days: readonly SleepDay[], now: number): number | null {
  const recordedDays = days.filter((day) => day.sessions.length > 0);
  const completeDays = recordedDays.filter((day) => day.endAt <= now);
  const countedDays = completeDays.length > 0 ? completeDays : recordedDays;
  if (countedDays.length === 0) return null;
  return countedDays.reduce((sum, day) => sum + day.asleepMinutes, 0) / countedDays.length;
}

export function getLongestSpanMinutes(sessions: readonly SleepSession[]): number | null {
  const spans = sessions.flatMap((session) => session.asleepSpans);
  return spans.length === 0 ? null : spans.reduce((max, span) => Math.max(max, span.asleepMs), 0) / MINUTE_MS;
}
