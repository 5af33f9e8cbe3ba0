import { isBreathingAlarm } from '@/domain/sleep/events';
import type { EventType, SignalLossCause } from '@/domain/sleep/types';
import { SECOND_MS } from '@/domain/time';

import { ALARM_RULES, compareAlarms, getSoundingAlarm } from './alarmRules';
import type { Alarm, BatterySource, SavedAlarm } from './types';

const REALARM_DELAY_MS = 60 * SECOND_MS;
const ACKNOWLEDGE_GUARD_MS = SECOND_MS;

/** What an alarm is raised for. Each condition has at most one alarm at a time. */
export type Condition = Exclude<EventType, 'battery'> | `${BatterySource}Battery`;

export interface AlarmOnset {
  startAt: number;
  bpm?: number | null;
  cause?: SignalLossCause;
}

export interface AlarmTracker {
  /** Highest priority first. The array is replaced on every change. */
  getAlarms(): Alarm[];
  /** Whether each condition is raised and has not ended. */
  readonly isActive: Readonly<Record<Condition, boolean>>;
  raise(condition: Condition, now: number, onset: AlarmOnset): void;
  /** Sounds an alarm of an earlier process until Acknowledge. Its condition is not active. */
  restore(alarm: SavedAlarm): void;
  clear(condition: Condition, now: number): void;
  /** Ends a condition whose outcome is unknown. An alarm that is sounding goes on, and is never marked as cleared. */
  abandon(condition: Condition): void;
  acknowledge(now: number): void;
  /** Runs the countdowns of acknowledged alarms. `isWatching` is true with signal and presence. */
  updateCountdowns(now: number, isWatching: boolean): void;
  /** Widens the rate range of the active breathing alarms. */
  recordRate(bpm: number): void;
  setDisconnectCause(cause: SignalLossCause): void;
}

export interface AlarmTrackerOptions {
  createId(): string;
  /** Called when an alarm is raised, first acknowledged or cleared. */
  onEvent(alarm: Alarm): void;
}

function getIdentity(condition: Condition): Pick<Alarm, 'type' | 'batterySource'> {
  if (condition === 'matBattery') return { type: 'battery', batterySource: 'mat' };
  if (condition === 'phoneBattery') return { type: 'battery', batterySource: 'phone' };
  return { type: condition, batterySource: null };
}

export function createAlarmTracker({ createId, onEvent }: AlarmTrackerOptions): AlarmTracker {
  const isActive: Record<Condition, boolean> = {
    apnea: false,
    disconnect: false,
    slow: false,
    fast: false,
    matBattery: false,
    phoneBattery: false,
    wake: false,
  };
  const alarmsByCondition = new Map<Condition, Alarm>();
  /** The time left of each countdown that is suspended. */
  const suspendedCountdownsMs = new Map<Condition, number>();
  let alarms: Alarm[] = [];
  let guardEndAt = -Infinity;

  /** Keeps `alarm` for as long as it sounds or its condition is active. */
  function storeAlarm(condition: Condition, alarm: Alarm): void {
    if (alarm.isSounding || isActive[condition]) alarmsByCondition.set(condition, alarm);
    else alarmsByCondition.delete(condition);
    alarms = [...alarmsByCondition.values()].sort(compareAlarms);
  }

  function soundAlarm(condition: Condition, alarm: Alarm, now: number): void {
    const shownAlarm = getSoundingAlarm(alarms);
    // A tap meant for the alarm that was shown must not silence one that nobody has seen.
    if (shownAlarm !== null && ALARM_RULES[alarm.type].priority <= ALARM_RULES[shownAlarm.type].priority) {
      guardEndAt = now + ACKNOWLEDGE_GUARD_MS;
    }
    storeAlarm(condition, { ...alarm, isSounding: true, realarmAt: null });
  }

  function deactivate(condition: Condition): Alarm | undefined {
    if (!isActive[condition]) return undefined;
    isActive[condition] = false;
    suspendedCountdownsMs.delete(condition);
    return alarmsByCondition.get(condition);
  }

  function updateCountdown(condition: Condition, alarm: Alarm, now: number, isRunning: boolean): void {
    const remainingMs = suspendedCountdownsMs.get(condition);
    if (isRunning && remainingMs !== undefined) {
      suspendedCountdownsMs.delete(condition);
      storeAlarm(condition, { ...alarm, realarmAt: now + remainingMs });
    } else if (!isRunning && alarm.realarmAt !== null) {
      suspendedCountdownsMs.set(condition, Math.max(0, alarm.realarmAt - now));
      storeAlarm(condition, { ...alarm, realarmAt: null });
    } else if (alarm.realarmAt !== null && now >= alarm.realarmAt) {
      soundAlarm(condition, alarm, now);
    }
  }

  return {
    isActive,

    getAlarms: () => alarms,

    raise(condition, now, { startAt, bpm = null, cause }) {
      const alarm: Alarm = {
        ...getIdentity(condition),
        id: createId(),
        startAt,
        raisedAt: now,
        acknowledgedAt: null,
        clearedAt: null,
        isSounding: true,
        realarmAt: null,
        minBpm: bpm,
        maxBpm: bpm,
        cause: cause ?? null,
      };
      isActive[condition] = true;
      soundAlarm(condition, alarm, now);
      onEvent(alarm);
    },

    restore: (alarm) =>
      storeAlarm(alarm.type, { ...alarm, isSounding: true, realarmAt: null, cause: null, batterySource: null }),

    clear(condition, now) {
      const alarm = deactivate(condition);
      if (alarm === undefined) return;
      const isSounding = alarm.isSounding && isBreathingAlarm(alarm);
      const clearedAlarm = { ...alarm, isSounding, clearedAt: now, realarmAt: null };
      storeAlarm(condition, clearedAlarm);
      onEvent(clearedAlarm);
    },

    abandon(condition) {
      const alarm = deactivate(condition);
      if (alarm !== undefined) storeAlarm(condition, alarm);
    },

    acknowledge(now) {
      if (now < guardEndAt) return;
      alarmsByCondition.forEach((alarm, condition) => {
        if (!alarm.isSounding) return;
        const realarmAt = isActive[condition] && ALARM_RULES[alarm.type].isRepeating ? now + REALARM_DELAY_MS : null;
        const silencedAlarm = { ...alarm, isSounding: false, realarmAt, acknowledgedAt: alarm.acknowledgedAt ?? now };
        storeAlarm(condition, silencedAlarm);
        if (alarm.acknowledgedAt === null) onEvent(silencedAlarm);
      });
    },

    updateCountdowns(now, isWatching) {
      if (alarms.length === 0) return;
      alarmsByCondition.forEach((alarm, condition) =>
        updateCountdown(condition, alarm, now, isWatching || !isBreathingAlarm(alarm)),
      );
    },

    recordRate(bpm) {
      alarmsByCondition.forEach((alarm, condition) => {
        if (!isActive[condition] || !isBreathingAlarm(alarm)) return;
        const minBpm = Math.min(alarm.minBpm ?? bpm, bpm);
        const maxBpm = Math.max(alarm.maxBpm ?? bpm, bpm);
        if (minBpm !== alarm.minBpm || maxBpm !== alarm.maxBpm) storeAlarm(condition, { ...alarm, minBpm, maxBpm });
      });
    },

    setDisconnectCause(cause) {
      const alarm = alarmsByCondition.get('disconnect');
      if (alarm !== undefined && alarm.cause !== cause) storeAlarm('disconnect', { ...alarm, cause });
    },
  };
}
