import type { BreathEvent, SegmentKind, SignalLossCause, TrendPoint } from '@/domain/sleep/types';

/**
 * What monitoring reports about the active session. Every method returns at once and never throws; without an active
 * session the `record` methods do nothing. Times are Unix milliseconds and do not jump within a session.
 */
export interface SessionRecorder {
  /** Starts a session whose first segment is `asleep`. */
  startSession(options: { at: number; matId: string }): void;
  /** The end of what is saved of a session that an earlier process left active, or null if there is none. */
  getAbandonedSessionEndAt(): number | null;
  /** Continues the abandoned session. The time up to `at` becomes a `noSignal` segment caused by `appStopped`. */
  resumeAbandonedSession(at: number): void;
  /** Ends the abandoned session as `interrupted` at its last save. */
  closeAbandonedSession(): void;
  /** Starts a segment. `startAt` may be in the past, and then replaces what was recorded since. */
  recordSegment(segment: { kind: SegmentKind; cause: SignalLossCause | null; startAt: number }): void;
  /** Called about once a second. `reading` is null without signal. Drives the trend points and the periodic save. */
  recordTick(at: number, reading: Omit<TrendPoint, 'at'> | null): void;
  /** `at` is the time of the last of `samples`. */
  recordSamples(samples: readonly number[], at: number): void;
  /** Adds the event, or updates the one with the same id, and saves it at once. */
  recordEvent(event: Omit<BreathEvent, 'note'>): void;
  /** `at` may be in the past; later segments and trend points are dropped. */
  endSession(at: number, state: 'ended' | 'interrupted'): void;
}
