import { createSessionRecord } from '@/domain/sleep/session';
import type { BreathEvent, SegmentKind, SleepSegment, SleepSession } from '@/domain/sleep/types';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';

export type SegmentPlan = [kind: SegmentKind, minuteCount: number][];

export const HEADER = {
  id: 'session',
  babyId: 'baby',
  matId: 'mat',
  limits: { slowBpm: 20, fastBpm: 70, apneaSeconds: 20 },
};
export const READING = { bpm: 36, soundDb: 33, tempC: 19.5 };

/** `localTime` is an ISO time without an offset. */
export function parseTime(localTime: string): number {
  return new Date(localTime).getTime();
}

export function buildSegments(startAt: number, plan: SegmentPlan): SleepSegment[] {
  let endAt = startAt;
  return plan.map(([kind, minuteCount]) => ({
    kind,
    cause: kind === 'noSignal' ? 'linkLost' : null,
    startAt: endAt,
    endAt: (endAt += minuteCount * MINUTE_MS),
  }));
}

export function buildSession(startAt: number, plan: SegmentPlan, events: BreathEvent[] = []): SleepSession {
  const segments = buildSegments(startAt, plan);
  return createSessionRecord(
    { ...HEADER, id: `session-${startAt}`, state: 'ended' },
    { segments, events, trendPoints: [] },
  ).session;
}

export function buildEvent(type: BreathEvent['type'], raisedAt = 0): BreathEvent {
  return {
    id: `${type}-${raisedAt}`,
    type,
    startAt: raisedAt - 20 * SECOND_MS,
    raisedAt,
    endAt: null,
    minBpm: null,
    maxBpm: null,
    acknowledgedAt: null,
    note: '',
  };
}
