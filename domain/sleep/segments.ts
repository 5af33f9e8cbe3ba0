import { MINUTE_MS } from '@/domain/time';

import type { AsleepSpan, SegmentKind, SleepSegment, TimeRange } from './types';

export function getDurationMs({ startAt, endAt }: TimeRange): number {
  return endAt - startAt;
}

export function sumDurationMs(segments: readonly SleepSegment[], kind: SegmentKind): number {
  return segments.reduce((sum, segment) => (segment.kind === kind ? sum + getDurationMs(segment) : sum), 0);
}

/** Moves the end of the last segment to `endAt`. `segments` is not empty. */
export function setLastSegmentEnd(segments: readonly SleepSegment[], endAt: number): SleepSegment[] {
  return [...segments.slice(0, -1), { ...segments[segments.length - 1], endAt }];
}

/** Drops everything from `endAt` on. The first segment always stays, possibly with no duration. */
export function truncateSegments(segments: readonly SleepSegment[], endAt: number): SleepSegment[] {
  const keptSegments = segments.filter((segment, index) => index === 0 || segment.startAt < endAt);
  return setLastSegmentEnd(keptSegments, endAt);
}

/** Adds `next` in place of everything from its start on. It is merged into a preceding segment of equal kind and cause. */
export function appendSegment(segments: readonly SleepSegment[], next: SleepSegment): SleepSegment[] {
  if (next.startAt <= segments[0].startAt) return [{ ...next, startAt: segments[0].startAt }];
  const keptSegments = truncateSegments(segments, next.startAt);
  const previous = keptSegments[keptSegments.length - 1];
  const isContinuation = previous.kind === next.kind && previous.cause === next.cause;
  return isContinuation ? setLastSegmentEnd(keptSegments, next.endAt) : [...keptSegments, next];
}

/** Counts the changes from asleep to awake. A gap inside one awake period does not add an awakening. */
export function countAwakenings(segments: readonly SleepSegment[]): number {
  const kinds = segments.map(({ kind }) => kind).filter((kind) => kind === 'asleep' || kind === 'awake');
  return kinds.filter((kind, index) => kind === 'awake' && kinds[index - 1] !== 'awake').length;
}

/** Merging limits the spans to one a minute, so that a flapping link cannot inflate the month that stores them. */
export function getAsleepSpans(segments: readonly SleepSegment[]): AsleepSpan[] {
  const spans: AsleepSpan[] = [];
  for (const segment of segments.filter(({ kind }) => kind === 'asleep')) {
    const previous: AsleepSpan | undefined = spans[spans.length - 1];
    if (previous && segment.startAt - previous.endAt < MINUTE_MS) {
      previous.endAt = segment.endAt;
      previous.asleepMs += getDurationMs(segment);
    } else {
      spans.push({ startAt: segment.startAt, endAt: segment.endAt, asleepMs: getDurationMs(segment) });
    }
  }
  return spans;
}
