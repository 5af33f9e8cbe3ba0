import type { EventType, SignalLossCause } from '@/domain/sleep/types';

export type MonitorStatus = 'finding' | 'normal' | 'slow' | 'fast' | 'apnea' | 'awake' | 'offMat' | 'noSignal';

/** A reading is null whenever it is unknown or stale. */
export interface MonitorReadings {
  bpm: number | null;
  soundDb: number | null;
  tempC: number | null;
  matBatteryPercent: number | null;
}

export type BatterySource = 'mat' | 'phone';

/** One episode of an alarm condition. Times are Unix milliseconds. */
export interface Alarm {
  id: string;
  type: EventType;
  /** When the condition began; for apnea, the last breath. */
  startAt: number;
  raisedAt: number;
  acknowledgedAt: number | null;
  clearedAt: number | null;
  isSounding: boolean;
  /** When an acknowledged alarm sounds again, or null if it does not or the countdown is suspended. */
  realarmAt: number | null;
  minBpm: number | null;
  maxBpm: number | null;
  /** Set for `disconnect`. */
  cause: SignalLossCause | null;
  /** Set for `battery`. */
  batterySource: BatterySource | null;
}

export type Notice = 'matBatteryLow' | 'phoneBatteryLow' | 'roomCold' | 'roomWarm' | 'offMat';

export type PreflightProblem =
  | 'notificationsDenied'
  | 'alarmPermissionDenied'
  | 'alarmRouteExternal'
  | 'alarmVolumeLow'
  | 'matBatteryLow'
  | 'phoneBatteryLow';
