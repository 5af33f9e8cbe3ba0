import type { BreathEvent, SessionChildren, SleepSession } from '@/domain/sleep/types';
import { readPagedList, writePagedList } from '@/services/storage/pagedList';
import type { StorageService } from '@/services/storage/storageService';

import {
  decodeSegments,
  decodeTrendPoints,
  encodeSegment,
  encodeTrendPoint,
  eventsCollection,
  segmentsCollection,
  trendCollection,
} from './sleepRepository';
import type { SessionDetail } from './types';

export const NO_CHILDREN: SessionChildren = { segments: [], events: [], trendPoints: [] };

export async function readChildren(storage: StorageService, session: SleepSession): Promise<SessionDetail> {
  const [segments, events, trend] = await Promise.all([
    readPagedList(storage, segmentsCollection, session.id).catch(() => null),
    readPagedList(storage, eventsCollection, session.id).catch(() => null),
    readPagedList(storage, trendCollection, session.id).catch(() => null),
  ]);
  return {
    session,
    segments: decodeSegments(session, segments ?? []),
    events: events ?? [],
    trendPoints: decodeTrendPoints(session, trend ?? []),
    isComplete: segments !== null && events !== null && trend !== null,
  };
}

export function writeEvents(
  storage: StorageService,
  sessionId: string,
  previousItems: readonly BreathEvent[],
  items: readonly BreathEvent[],
): void {
  writePagedList(storage, eventsCollection, { listId: sessionId, previousItems, items, encodeItem: (event) => event });
}

/** Queues the writes that turn the stored children of `session`, which are `previous`, into `next`. */
export function writeChildren(
  storage: StorageService,
  session: SleepSession,
  previous: SessionChildren,
  next: SessionChildren,
): void {
  // Recovery takes the session's end from the segments, so they go first: no other child lies beyond them.
  writePagedList(storage, segmentsCollection, {
    listId: session.id,
    previousItems: previous.segments,
    items: next.segments,
    encodeItem: encodeSegment,
  });
  writeEvents(storage, session.id, previous.events, next.events);
  writePagedList(storage, trendCollection, {
    listId: session.id,
    previousItems: previous.trendPoints,
    items: next.trendPoints,
    encodeItem: (point) => encodeTrendPoint(session, point),
  });
}
