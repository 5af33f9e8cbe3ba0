import { z } from 'zod';

import type { BreathEvent, EventType, SleepSession } from './types';

export const MAX_NOTE_LENGTH = 140;

export const BREATHING_ALARM_TYPES: readonly EventType[] = ['apnea', 'slow', 'fast'];

/** Every type but `wake`, which is reported as an awakening. Most serious first. */
export const ALARM_TYPES: readonly EventType[] = [...BREATHING_ALARM_TYPES, 'disconnect', 'battery'];

export const eventNoteSchema = z.string().trim().max(MAX_NOTE_LENGTH, `Use ${MAX_NOTE_LENGTH} characters or fewer.`);

/** Breathing alarms are the events that have a waveform. */
export function isBreathingAlarm({ type }: { type: EventType }): boolean {
  return BREATHING_ALARM_TYPES.includes(type);
}

export function countEventsByType(events: readonly BreathEvent[]): SleepSession['eventCounts'] {
  const counts: SleepSession['eventCounts'] = {};
  for (const { type } of events) counts[type] = (counts[type] ?? 0) + 1;
  return counts;
}

export function sumEventCount(sessions: readonly SleepSession[], type: EventType): number {
  return sessions.reduce((sum, session) => sum + (session.eventCounts[type] ?? 0), 0);
}

export type EventChanges = Partial<BreathEvent> & Pick<BreathEvent, 'id'>;

export function applyEventChanges(events: readonly BreathEvent[], changes: EventChanges): BreathEvent[] {
  return events.map((event) => (event.id === changes.id ? { ...event, ...changes } : event));
}
