import type { SleepSession, TimeRange } from '@/domain/sleep/types';
import type { Collection } from '@/services/storage/collection';
import type { StorageService } from '@/services/storage/storageService';

import { createSessionsInRangeCollection, sessionsCollection } from './sleepRepository';
import type { SessionList } from './types';

/**
 * The lists of sessions. Storage never overwrites an unreadable key, so each list has a fallback key that takes its writes
 * while the primary key is unreadable. A list is the union of the two. Callers run one change at a time.
 */
export interface SessionListRepository {
  /** With `range`, only the sessions that overlap it. */
  readLists(partitions: readonly string[], range?: TimeRange): Promise<SessionList>;
  /** Adds the session or replaces the one with its id. Resolves with whether the list is saved yet. */
  putSession(partition: string, session: SleepSession): Promise<boolean>;
  removeSession(partition: string, sessionId: string): Promise<boolean>;
}

interface Slot {
  partition: string;
  /** Null if the key is unreadable. */
  sessions: SleepSession[] | null;
}

/** Sorts by start time. Of sessions with the same id, the last one is kept. */
export function mergeSessions(sessions: readonly SleepSession[]): SleepSession[] {
  const sessionsById = new Map(sessions.map((session) => [session.id, session]));
  return [...sessionsById.values()].sort((first, second) => first.startAt - second.startAt);
}

function mergeSlots(slots: readonly Slot[]): SleepSession[] {
  return mergeSessions([...slots].reverse().flatMap(({ sessions }) => sessions ?? []));
}

export function createSessionListRepository(storage: StorageService): SessionListRepository {
  async function readSlot(collection: Collection<SleepSession[]>, partition: string): Promise<Slot> {
    const sessions = await storage.read(collection, partition).then(
      (value) => value ?? [],
      () => null,
    );
    return { partition, sessions };
  }

  function readSlots(partitions: readonly string[], range?: TimeRange): Promise<Slot[]> {
    const collection = range ? createSessionsInRangeCollection(range) : sessionsCollection;
    const slotPartitions = partitions.flatMap((partition) => [partition, `${partition}.fallback`]);
    return Promise.all(slotPartitions.map((partition) => readSlot(collection, partition)));
  }

  function writeSlot({ partition }: Slot, sessions: SleepSession[]): Promise<boolean> {
    return sessions.length === 0
      ? storage.remove(sessionsCollection, partition)
      : storage.write(sessionsCollection, sessions, partition);
  }

  async function updateList(partition: string, update: (sessions: SleepSession[]) => SleepSession[]): Promise<boolean> {
    const readableSlots = (await readSlots([partition])).filter(({ sessions }) => sessions !== null);
    if (readableSlots.length === 0) return false;
    const [targetSlot, ...otherSlots] = readableSlots;
    const results = await Promise.all([
      writeSlot(targetSlot, update(mergeSlots(readableSlots))),
      ...otherSlots.filter(({ sessions }) => sessions?.length).map((slot) => writeSlot(slot, [])),
    ]);
    return results.every(Boolean);
  }

  return {
    async readLists(partitions, range) {
      const slots = await readSlots(partitions, range);
      return { sessions: mergeSlots(slots), isComplete: slots.every(({ sessions }) => sessions !== null) };
    },
    putSession: (partition, session) => updateList(partition, (sessions) => mergeSessions([...sessions, session])),
    removeSession: (partition, sessionId) =>
      updateList(partition, (sessions) => sessions.filter(({ id }) => id !== sessionId)),
  };
}
