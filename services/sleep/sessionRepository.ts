import { createSerialQueue } from '@/domain/serialQueue';
import { applyEventChanges, isBreathingAlarm, type EventChanges } from '@/domain/sleep/events';
import { getSessionRange, isSessionInRange } from '@/domain/sleep/session';
import type { BreathEvent, EventWaveform, SessionRecord, SleepSession, TimeRange } from '@/domain/sleep/types';
import { getMonthPartitions } from '@/services/storage/monthPartitions';
import type { StorageService } from '@/services/storage/storageService';

import { createSessionListRepository, mergeSessions } from './sessionListRepository';
import {
  decodeSegments,
  decodeTrendPoints,
  encodeSegments,
  encodeTrendPoints,
  eventsCollection,
  OPEN_PARTITION,
  segmentsCollection,
  trendCollection,
  waveformsCollection,
} from './sleepRepository';
import type { SessionDetail, SessionList } from './types';

/** Stored sessions. The asynchronous methods run one at a time in call order, so a read sees every earlier change. */
export interface SessionRepository {
  /** Resets the in-memory state. Resolves with the sessions that an earlier process left in the open list. */
  load(): Promise<SleepSession[]>;
  readSessions(range: TimeRange): Promise<SessionList>;
  readDetail(session: SleepSession): Promise<SessionDetail>;
  readWaveform(eventId: string): Promise<EventWaveform | null>;
  /** Writes the children and then the session. */
  saveRecord(record: SessionRecord): Promise<void>;
  /** Writes the session to the open list and, once it has ended, moves it to each month that it touches. */
  saveSession(session: SleepSession): Promise<void>;
  saveEvents(sessionId: string, events: BreathEvent[]): void;
  saveWaveform(eventId: string, waveform: EventWaveform): void;
  /** Changes a stored event, if it exists. Rejects if the session's events are unreadable. */
  updateEvent(sessionId: string, changes: EventChanges): Promise<void>;
  /** Unlists the session and then removes its children. Rejects, keeping them, if a month cannot be changed. */
  deleteRecord(record: SessionRecord): Promise<void>;
}

export function createSessionRepository(storage: StorageService): SessionRepository {
  const lists = createSessionListRepository(storage);
  /** Sessions that are not yet saved in their months. Held here too, in case the open list cannot be written. */
  const openSessions = new Map<string, SleepSession>();
  const enqueue = createSerialQueue();

  function runInOrder<Result>(operation: () => Promise<Result>): Promise<Result> {
    return enqueue('sessions', operation);
  }

  /** A session whose month cannot be saved stays open, and the next call tries again. */
  async function moveEndedSessionsToMonths(): Promise<void> {
    for (const session of [...openSessions.values()].filter(({ state }) => state !== 'active')) {
      const months = getMonthPartitions(getSessionRange(session));
      const results = await Promise.all(months.map((month) => lists.putSession(month, session)));
      if (!results.every(Boolean)) continue;
      await lists.removeSession(OPEN_PARTITION, session.id);
      openSessions.delete(session.id);
    }
  }

  function saveSession(session: SleepSession): Promise<void> {
    return runInOrder(async () => {
      openSessions.set(session.id, session);
      await lists.putSession(OPEN_PARTITION, session);
      await moveEndedSessionsToMonths();
    });
  }

  function saveEvents(sessionId: string, events: BreathEvent[]): void {
    void storage.write(eventsCollection, events, sessionId);
  }

  return {
    saveSession,
    saveEvents,
    saveWaveform: (eventId, waveform) => void storage.write(waveformsCollection, waveform, eventId),
    readWaveform: (eventId) => storage.read(waveformsCollection, eventId),

    load: () =>
      runInOrder(async () => {
        const { sessions } = await lists.readLists([OPEN_PARTITION]);
        openSessions.clear();
        sessions.forEach((session) => openSessions.set(session.id, session));
        return sessions;
      }),

    readSessions: (range) =>
      runInOrder(async () => {
        const { sessions, isComplete } = await lists.readLists(getMonthPartitions(range), range);
        const allSessions = mergeSessions([...sessions, ...openSessions.values()]);
        return { sessions: allSessions.filter((session) => isSessionInRange(session, range)), isComplete };
      }),

    readDetail: (session) =>
      runInOrder(async () => {
        let isComplete = true;
        function markIncomplete(): null {
          isComplete = false;
          return null;
        }
        const [segments, events, trend] = await Promise.all([
          storage.read(segmentsCollection, session.id).catch(markIncomplete),
          storage.read(eventsCollection, session.id).catch(markIncomplete),
          storage.read(trendCollection, session.id).catch(markIncomplete),
        ]);
        return {
          session,
          segments: decodeSegments(session, segments ?? []),
          events: events ?? [],
          trendPoints: decodeTrendPoints(session, trend ?? []),
          isComplete,
        };
      }),

    saveRecord(record) {
      const { session, events } = record;
      // Recovery takes the session's end from the segments, so they go first: no other child lies beyond them.
      void storage.write(segmentsCollection, encodeSegments(record), session.id);
      if (events.length > 0) saveEvents(session.id, events);
      void storage.write(trendCollection, encodeTrendPoints(record), session.id);
      return saveSession(session);
    },

    updateEvent: (sessionId, changes) =>
      runInOrder(async () => {
        const events = await storage.read(eventsCollection, sessionId);
        if (events) saveEvents(sessionId, applyEventChanges(events, changes));
      }),

    deleteRecord: ({ session, events }) =>
      runInOrder(async () => {
        if (openSessions.delete(session.id)) await lists.removeSession(OPEN_PARTITION, session.id);
        const range = getSessionRange(session);
        // The first month goes last, because a session is looked up there.
        const months = getMonthPartitions(range).reverse();
        for (const month of months) await lists.removeSession(month, session.id);
        // A month with one invalid session still lists the others, but cannot be written.
        const { sessions } = await lists.readLists(months, { ...range, endAt: range.endAt + 1 });
        if (sessions.some(({ id }) => id === session.id))
          throw new Error(`A month of session "${session.id}" is not writable.`);
        await Promise.all([
          ...[trendCollection, eventsCollection, segmentsCollection].map((collection) =>
            storage.remove(collection, session.id),
          ),
          ...events.filter(isBreathingAlarm).map((event) => storage.remove(waveformsCollection, event.id)),
        ]);
      }),
  };
}
