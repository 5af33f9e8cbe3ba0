import type { SignalLossCause, SleepSegment, SleepSession, TimeRange } from './types';

export type GapCause = SignalLossCause | 'offMat';

/** A part of a session in which breathing was not watched. */
export interface Gap extends TimeRange {
  cause: GapCause;
}

export function getGaps(segments: readonly SleepSegment[]): Gap[] {
  return segments
    .filter(({ kind }) => kind === 'offMat' || kind === 'noSignal')
    .map(({ kind, cause, startAt, endAt }) => ({
      startAt,
      endAt,
      cause: kind === 'offMat' ? 'offMat' : (cause ?? 'linkLost'),
    }));
}

export function getUnwatchedMs(session: SleepSession): number {
  return session.offMatMs + session.noSignalMs;
}

/** Rounded down, so that only a time without a gap gives 100. */
export function calculateWatchedPercent(watchedMs: number, totalMs: number): number {
  return watchedMs > 0 ? Math.floor((100 * watchedMs) / totalMs) : 0;
}

/** The share of the sessions' time outside gaps. */
export function getWatchedPercent(sessions: readonly SleepSession[]): number {
  const totalMs = sessions.reduce((sum, session) => sum + (session.recordedUntilAt - session.startAt), 0);
  const unwatchedMs = sessions.reduce((sum, session) => sum + getUnwatchedMs(session), 0);
  return calculateWatchedPercent(totalMs - unwatchedMs, totalMs);
}
