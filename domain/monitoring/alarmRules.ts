import type { EventType } from '@/domain/sleep/types';

import type { Alarm } from './types';

interface AlarmRule {
  /** 1 is the highest. */
  priority: number;
  /** Sounds again if the condition outlasts Acknowledge. */
  isRepeating: boolean;
}

export const ALARM_RULES: Record<EventType, AlarmRule> = {
  apnea: { priority: 1, isRepeating: true },
  disconnect: { priority: 2, isRepeating: true },
  slow: { priority: 3, isRepeating: true },
  fast: { priority: 3, isRepeating: true },
  battery: { priority: 4, isRepeating: false },
  wake: { priority: 5, isRepeating: false },
};

/** Orders by priority, then newest first. */
export function compareAlarms(first: Alarm, second: Alarm): number {
  return ALARM_RULES[first.type].priority - ALARM_RULES[second.type].priority || second.raisedAt - first.raisedAt;
}

/** Returns the alarm that is heard and shown. `alarms` is ordered by `compareAlarms`. */
export function getSoundingAlarm(alarms: readonly Alarm[]): Alarm | null {
  return alarms.find((alarm) => alarm.isSounding) ?? null;
}
