import { MINUTE_MS } from '@/domain/time';

import { countEventsByType } from './events';
import { getQualityScore } from './qualityScore';
import { getAsleepSpans, getAwakeningTimes, sumDurationMs } from './segments';
import { getAverageBpm } from './trend';
import type { SessionChildren, SessionRecord, SleepSession, TimeRange } from './types';

export type SessionHeader = Pick<SleepSession, 'id' | 'babyId' | 'matId' | 'state' | 'limits'>;

/** Derives the session's times and totals from `children`, which has at least one segment. */
export function createSessionRecord(header: SessionHeader, children: SessionChildren): SessionRecord {
  const { segments, events, trendPoints } = children;
  const recordedUntilAt = segments[segments.length - 1].endAt;
  const scoreInputs = {
    awakenings: getAwakeningTimes(segments).length,
    eventCounts: countEventsByType(events),
    offMatMs: sumDurationMs(segments, 'offMat'),
  };
  const session: SleepSession = {
    ...header,
    ...scoreInputs,
    startAt: segments[0].startAt,
    endAt: header.state === 'active' ? null : recordedUntilAt,
    recordedUntilAt,
    asleepMinutes: Math.round(sumDurationMs(segments, 'asleep') / MINUTE_MS),
    asleepSpans: getAsleepSpans(segments),
    noSignalMs: sumDurationMs(segments, 'noSignal'),
    avgBpm: getAverageBpm(trendPoints),
    qualityScore: getQualityScore(scoreInputs),
  };
  return { session, segments, events, trendPoints };
}

/** Ends an active session at its last save. Any other session is returned unchanged. */
export function interruptSession(session: SleepSession): SleepSession {
  return session.state === 'active' ? { ...session, state: 'interrupted', endAt: session.recordedUntilAt } : session;
}

export function getSessionRange(session: SleepSession): TimeRange {
  return { startAt: session.startAt, endAt: session.recordedUntilAt };
}

/** A session without duration is in the range that contains its start. */
export function isSessionInRange(
  session: Pick<SleepSession, 'startAt' | 'recordedUntilAt'>,
  range: TimeRange,
): boolean {
  return session.startAt < range.endAt && (session.recordedUntilAt > range.startAt || session.startAt >= range.startAt);
}
