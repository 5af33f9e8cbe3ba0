import { z } from 'zod';

import { isSessionInRange } from '@/domain/sleep/session';
import {
  breathEventSchema,
  eventWaveformSchema,
  sleepSegmentSchema,
  sleepSessionSchema,
  type EventWaveform,
  type SleepSegment,
  type SleepSession,
  type TimeRange,
  type TrendPoint,
} from '@/domain/sleep/types';
import { SECOND_MS } from '@/domain/time';
import type { Collection } from '@/services/storage/collection';
import { createPagedCollection } from '@/services/storage/pagedList';

/** End time, kind and cause. A segment starts where the previous one ends. */
const segmentTupleSchema = z.tuple([z.number(), sleepSegmentSchema.shape.kind, sleepSegmentSchema.shape.cause]);
type SegmentTuple = z.infer<typeof segmentTupleSchema>;

/** `offsetSec` is in whole seconds since the session's start. */
type TrendTuple = [offsetSec: number, bpm: number | null, soundDb: number, tempC: number];

function isTrendTuple(value: unknown): value is TrendTuple {
  return (
    Array.isArray(value) &&
    value.length === 4 &&
    typeof value[0] === 'number' &&
    (value[1] === null || typeof value[1] === 'number') &&
    typeof value[2] === 'number' &&
    typeof value[3] === 'number'
  );
}

// Three years have a million trend points, and `z.tuple` is many times slower than a type guard.
const trendSchema = z.custom<TrendTuple[]>((value) => Array.isArray(value) && value.every(isTrendTuple));

/** Partitions: `open` and one per UTC month, each with a `.fallback` partition (see sessionListRepository.ts). */
export const sessionsCollection: Collection<SleepSession[]> = { name: 'sessions', schema: z.array(sleepSessionSchema) };
// These three have one list per session id. A full page has at most about 4 KB.
export const segmentsCollection = createPagedCollection('segments', z.array(segmentTupleSchema), 40);
export const eventsCollection = createPagedCollection('events', z.array(breathEventSchema), 10);
export const trendCollection = createPagedCollection('trend', trendSchema, 240);
/** The session whose keys are being removed. The next launch completes a deletion that was interrupted. */
export const pendingDeletionCollection: Collection<SleepSession> = {
  name: 'pendingDeletion',
  schema: sleepSessionSchema,
};
/** One partition per event id. */
export const waveformsCollection: Collection<EventWaveform> = { name: 'waveforms', schema: eventWaveformSchema };

const sessionTimesSchema = z.custom<Pick<SleepSession, 'startAt' | 'recordedUntilAt'>>(
  (value) =>
    typeof value === 'object' &&
    value !== null &&
    'startAt' in value &&
    typeof value.startAt === 'number' &&
    'recordedUntilAt' in value &&
    typeof value.recordedUntilAt === 'number',
);

/** For reading only: `sessionsCollection` without the sessions outside `range`, which are not validated further. */
export function createSessionsInRangeCollection(range: TimeRange): Collection<SleepSession[]> {
  const schema = z
    .array(sessionTimesSchema)
    .transform((sessions): unknown => sessions.filter((session) => isSessionInRange(session, range)))
    .pipe(sessionsCollection.schema);
  return { name: sessionsCollection.name, schema };
}

/** The collections of the history, children before the lists that refer to them. All are partitioned. */
export const SLEEP_COLLECTIONS: readonly Collection[] = [
  waveformsCollection,
  eventsCollection,
  trendCollection,
  segmentsCollection,
  sessionsCollection,
];

/** The partition of `sessionsCollection` with the active session and any ended one that no month lists yet. */
export const OPEN_PARTITION = 'open';

export function encodeSegment({ endAt, kind, cause }: SleepSegment): SegmentTuple {
  return [endAt, kind, cause];
}

export function decodeSegments(session: SleepSession, tuples: readonly SegmentTuple[]): SleepSegment[] {
  return tuples.map(([endAt, kind, cause], index) => ({
    kind,
    cause,
    startAt: index === 0 ? session.startAt : tuples[index - 1][0],
    endAt,
  }));
}

export function encodeTrendPoint(session: SleepSession, { at, bpm, soundDb, tempC }: TrendPoint): TrendTuple {
  return [Math.round((at - session.startAt) / SECOND_MS), bpm, soundDb, tempC];
}

export function decodeTrendPoints(session: SleepSession, tuples: readonly TrendTuple[]): TrendPoint[] {
  return tuples.map(([offsetSec, bpm, soundDb, tempC]) => ({
    at: session.startAt + offsetSec * SECOND_MS,
    bpm,
    soundDb,
    tempC,
  }));
}
