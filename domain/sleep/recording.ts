import { MINUTE_MS } from '@/domain/time';

import { applyEventChanges, type EventChanges } from './events';
import { appendSegment, setLastSegmentEnd, truncateSegments } from './segments';
import { createSessionRecord, type SessionHeader } from './session';
import { averageReadings } from './trend';
import type { BreathEvent, SessionRecord, SleepSegment, SleepSession, TrendPoint } from './types';

/** The mutable state of the active session. A segment, event or trend point keeps its identity until it changes. */
export interface Recording {
  readonly sessionId: string;
  startSegment(segment: Omit<SleepSegment, 'endAt'>): void;
  /** Extends the session to `at`. Returns true if `at` is the first time in a new minute of the session. */
  addReading(at: number, reading: Omit<TrendPoint, 'at'> | null): boolean;
  hasEvent(eventId: string): boolean;
  addEvent(event: BreathEvent): void;
  updateEvent(changes: EventChanges): void;
  setLimits(limits: SleepSession['limits']): void;
  getSegments(): SleepSegment[];
  getRecord(): SessionRecord;
  /** Returns the final record, without the segments and readings after `at`. */
  end(at: number, state: 'ended' | 'interrupted'): SessionRecord;
}

export function startRecording(header: Omit<SessionHeader, 'state'>, startAt: number): Recording {
  const segments: SleepSegment[] = [{ kind: 'asleep', cause: null, startAt, endAt: startAt }];
  return resumeRecording(
    createSessionRecord({ ...header, state: 'active' }, { segments, events: [], trendPoints: [] }),
  );
}

/** Continues `record` from the end of its last segment. */
export function resumeRecording(record: SessionRecord): Recording {
  let { session, segments, events, trendPoints } = record;
  let recordedUntilAt = segments[segments.length - 1].endAt;
  let minuteIndex = getMinuteIndex(recordedUntilAt);
  let minuteReadings: TrendPoint[] = [];

  function getMinuteIndex(at: number): number {
    return Math.floor((at - session.startAt) / MINUTE_MS);
  }

  function extendTo(at: number): void {
    recordedUntilAt = Math.max(recordedUntilAt, at);
  }

  function completeTrendPoint(): void {
    if (minuteReadings.length > 0) trendPoints = [...trendPoints, averageReadings(minuteReadings)];
    minuteReadings = [];
  }

  function getSegments(): SleepSegment[] {
    return setLastSegmentEnd(segments, recordedUntilAt);
  }

  return {
    sessionId: session.id,
    getSegments,
    getRecord: () => createSessionRecord(session, { segments: getSegments(), events, trendPoints }),
    hasEvent: (eventId) => events.some(({ id }) => id === eventId),

    startSegment({ kind, cause, startAt }) {
      extendTo(startAt);
      segments = appendSegment(segments, { kind, cause, startAt, endAt: recordedUntilAt });
    },

    addReading(at, reading) {
      extendTo(at);
      const isNewMinute = getMinuteIndex(at) > minuteIndex;
      if (isNewMinute) {
        minuteIndex = getMinuteIndex(at);
        completeTrendPoint();
      }
      if (reading) minuteReadings.push({ at, bpm: reading.bpm, soundDb: reading.soundDb, tempC: reading.tempC });
      return isNewMinute;
    },

    addEvent(event) {
      extendTo(event.raisedAt);
      events = [...events, event];
    },

    updateEvent(changes) {
      events = applyEventChanges(events, changes);
    },

    setLimits(limits) {
      session = { ...session, limits };
    },

    end(at, state) {
      const endAt = Math.max(at, session.startAt);
      minuteReadings = minuteReadings.filter((reading) => reading.at < endAt);
      completeTrendPoint();
      return createSessionRecord(
        { ...session, state },
        {
          segments: truncateSegments(segments, endAt),
          events,
          trendPoints: trendPoints.filter((point) => point.at <= endAt),
        },
      );
    },
  };
}
