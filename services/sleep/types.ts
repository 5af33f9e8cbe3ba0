import type { StoreApi } from 'zustand/vanilla';

import type {
  BreathEvent,
  EventWaveform,
  SegmentKind,
  SessionRecord,
  SignalLossCause,
  SleepSegment,
  SleepSession,
  TimeRange,
  TrendPoint,
} from '@/domain/sleep/types';

/**
 * What monitoring reports about the active session. Every method returns at once and never throws; without an active
 * session the `record` methods do nothing. Times are Unix milliseconds and do not jump within a session.
 */
export interface SessionRecorder {
  /** Starts a session whose first segment is `asleep`. */
  startSession(options: { at: number; matId: string }): void;
  /** The end of what is saved of a session that an earlier process left active, or null if there is none. */
  getAbandonedSessionEndAt(): number | null;
  /**
   * Continues the abandoned session. The time up to `at` becomes a `noSignal` segment caused by `appStopped`, which
   * lasts until the next `recordSegment`.
   */
  resumeAbandonedSession(at: number): void;
  /** Ends the abandoned session as `interrupted` at its last save. */
  closeAbandonedSession(): void;
  /** Starts a segment. `startAt` may be in the past, and then replaces what was recorded since. */
  recordSegment(segment: { kind: SegmentKind; cause: SignalLossCause | null; startAt: number }): void;
  /** Called about once a second. `reading` is null without signal. Drives the trend points and the periodic save. */
  recordTick(at: number, reading: Omit<TrendPoint, 'at'> | null): void;
  /** `at` is the time of the last of `samples`. */
  recordSamples(samples: readonly number[], at: number): void;
  /** Adds the event, or updates the one with the same id, also in the previous session, and saves it at once. */
  recordEvent(event: Omit<BreathEvent, 'note'>): void;
  /** `at` may be in the past; later segments and trend points are dropped. */
  endSession(at: number, state: 'ended' | 'interrupted'): void;
}

/** Locates a session: `startAt` selects the month that lists it. */
export interface SessionReference {
  sessionId: string;
  startAt: number;
}

export interface SessionList {
  /** Oldest first. */
  sessions: SleepSession[];
  /** False if a stored value was unreadable, so that sessions may be missing. */
  isComplete: boolean;
}

export interface SessionDetail extends SessionRecord {
  /** False if the segments, events or trend points were unreadable. An unreadable part is empty. */
  isComplete: boolean;
}

export interface SleepState {
  /** The segments of the active session, or null without one. Published on each new segment and once a minute. */
  activeSegments: SleepSegment[] | null;
  /** Increases whenever a read method may give a new result. */
  revision: number;
}

export interface SleepService extends SessionRecorder {
  store: StoreApi<SleepState>;
  load(): Promise<void>;
  /** The sessions that overlap `range`, including the active one. Reads only that range's months. Never rejects. */
  readSessions(range: TimeRange): Promise<SessionList>;
  /** Resolves with null if no readable month lists the session. Never rejects. */
  readSession(reference: SessionReference): Promise<SessionDetail | null>;
  /** Reads the children of a session from `readSessions`, without reading its month again. Never rejects. */
  readSessionDetail(session: SleepSession): Promise<SessionDetail>;
  /** Resolves with null if the event has no waveform. Rejects if it is unreadable. */
  readWaveform(eventId: string): Promise<EventWaveform | null>;
  /** Rejects if `note` is longer than `MAX_NOTE_LENGTH` or the session's events are unreadable. */
  saveEventNote(sessionId: string, eventId: string, note: string): Promise<void>;
  /** Removes the session with its children and waveforms. Rejects for the active session. A repeated call does nothing. */
  deleteSession(reference: SessionReference): Promise<void>;
  /** Writes back the session that was deleted last, if there is one. */
  undoDeleteSession(): Promise<void>;
}
