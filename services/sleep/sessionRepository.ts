import { createSerialQueue } from '@/domain/serialQueue';
import { applyEventChanges, isBreathingAlarm, type EventChanges } from '@/domain/sleep/events';
import { getSessionRange, isSessionInRange } from '@/domain/sleep/session';
import type { EventWaveform, SessionRecord, SleepSession, TimeRange } from '@/domain/sleep/types';
import { getMonthPartitions } from '@/services/storage/monthPartitions';
import { readPagedList } from '@/services/storage/pagedList';
import type { StorageService } from '@/services/storage/storageService';

import { NO_CHILDREN, readChildren, writeChildren, writeEvents } from './sessionChildrenRepository';
import { createSessionListRepository, mergeSessions } from './sessionListRepository';
import { eventsCollection, OPEN_PARTITION, pendingDeletionCollection, waveformsCollection } from './sleepRepository';
import type { SessionDetail, SessionList } from './types';

/** Stored sessions. The asynchronous methods run one at a time in call order, so a read sees every earlier change. */
export interface SessionRepository {
  /** Completes an interrupted deletion. Resolves with the sessions that an earlier process left in the open list. */
  load(): Promise<SleepSession[]>;
  readSessions(range: TimeRange): Promise<SessionList>;
  readDetail(session: SleepSession): Promise<SessionDetail>;
  readWaveform(eventId: string): Promise<EventWaveform | null>;
  /** Writes the children and then the session. After the first save of an active session, only what changed. */
  saveRecord(record: SessionRecord): Promise<void>;
  /** Writes the session to the open list and, once it has ended, moves it to each month that it touches. */
  saveSession(session: SleepSession): Promise<void>;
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
  let savedActiveRecord: SessionRecord | null = null;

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

  /** Resolves with false if a month still lists the session. */
  async function unlistSession(session: SleepSession): Promise<boolean> {
    if (openSessions.delete(session.id)) await lists.removeSession(OPEN_PARTITION, session.id);
    const range = getSessionRange(session);
    // The first month goes last, because a session is looked up there.
    const months = getMonthPartitions(range).reverse();
    for (const month of months) await lists.removeSession(month, session.id);
    // A month with one invalid session still lists the others, but cannot be written.
    const { sessions } = await lists.readLists(months, { ...range, endAt: range.endAt + 1 });
    return sessions.every(({ id }) => id !== session.id);
  }

  /** Resolves with false, keeping the children, if the session cannot be unlisted. */
  async function removeRecord(record: SessionRecord): Promise<boolean> {
    const { session, events } = record;
    await storage.write(pendingDeletionCollection, session);
    const isUnlisted = await unlistSession(session);
    if (isUnlisted) {
      // The waveforms go first, because only the events refer to them.
      events.filter(isBreathingAlarm).forEach(({ id }) => void storage.remove(waveformsCollection, id));
      writeChildren(storage, session, record, NO_CHILDREN);
    }
    await storage.remove(pendingDeletionCollection);
    return isUnlisted;
  }

  return {
    saveSession,
    saveWaveform: (eventId, waveform) => void storage.write(waveformsCollection, waveform, eventId),
    readWaveform: (eventId) => storage.read(waveformsCollection, eventId),
    readDetail: (session) => runInOrder(() => readChildren(storage, session)),

    load: () =>
      runInOrder(async () => {
        const [{ sessions }, deletedSession] = await Promise.all([
          lists.readLists([OPEN_PARTITION]),
          storage.read(pendingDeletionCollection).catch(() => null),
        ]);
        savedActiveRecord = null;
        openSessions.clear();
        sessions.forEach((session) => openSessions.set(session.id, session));
        if (deletedSession) await removeRecord(await readChildren(storage, deletedSession));
        return [...openSessions.values()];
      }),

    readSessions: (range) =>
      runInOrder(async () => {
        const { sessions, isComplete } = await lists.readLists(getMonthPartitions(range), range);
        const allSessions = mergeSessions([...sessions, ...openSessions.values()]);
        return { sessions: allSessions.filter((session) => isSessionInRange(session, range)), isComplete };
      }),

    saveRecord(record) {
      const { session } = record;
      const previous = savedActiveRecord?.session.id === session.id ? savedActiveRecord : NO_CHILDREN;
      writeChildren(storage, session, previous, record);
      if (session.state === 'active') savedActiveRecord = record;
      else if (previous === savedActiveRecord) savedActiveRecord = null;
      return saveSession(session);
    },

    updateEvent: (sessionId, changes) =>
      runInOrder(async () => {
        const events = await readPagedList(storage, eventsCollection, sessionId);
        writeEvents(storage, sessionId, events, applyEventChanges(events, changes));
      }),

    async deleteRecord(record) {
      const isRemoved = await runInOrder(() => removeRecord(record));
      if (!isRemoved) throw new Error(`A month of session "${record.session.id}" is not writable.`);
    },
  };
}
