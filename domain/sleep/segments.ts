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

/** Returns the start of each awake period. A gap inside one does not split it. */
export function getAwakeningTimes(segments: readonly SleepSegment[]): number[] {
  const watchedSegments = segments.filter(({ kind }) => kind === 'asleep' || kind === 'awake');
  return watchedSegments
    .filter(({ kind }, index) => kind === 'awake' && watchedSegments[index - 1]?.kind !== 'awake')
    .map(({ startAt }) => startAt);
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
