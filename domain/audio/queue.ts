export const MAX_QUEUE_LENGTH = 100;

/** Returns `queue` with `trackId` at `index`, whether or not it was queued before. */
export function insertTrackId(queue: readonly string[], trackId: string, index: number): string[] {
  const otherIds = queue.filter((id) => id !== trackId);
  otherIds.splice(Math.max(0, index), 0, trackId);
  return otherIds;
}

interface AdjacentTrackQuery {
  queue: readonly string[];
  currentTrackId: string | null;
  unavailableTrackIds: readonly string[];
  direction: 'next' | 'previous';
  /** Continues from the other end of the queue, up to and including the current track. */
  shouldWrap: boolean;
}

/** Returns the nearest available track in `direction`, or null if there is none. */
export function findAdjacentTrackId(query: AdjacentTrackQuery): string | null {
  const orderedIds = query.direction === 'next' ? query.queue : [...query.queue].reverse();
  const startIndex = orderedIds.findIndex((id) => id === query.currentTrackId) + 1;
  const candidateIds = [...orderedIds.slice(startIndex), ...(query.shouldWrap ? orderedIds.slice(0, startIndex) : [])];
  return candidateIds.find((id) => !query.unavailableTrackIds.includes(id)) ?? null;
}
