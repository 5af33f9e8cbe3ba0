import type { EventType, SignalLossCause, SleepSegment } from '@/domain/sleep/types';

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

/** What a later process needs to sound a breathing alarm again. */
export type SavedAlarm = Omit<Alarm, 'isSounding' | 'realarmAt' | 'cause' | 'batterySource'> & {
  type: 'apnea' | 'slow' | 'fast';
};

export const NOTICES = ['matBatteryLow', 'phoneBatteryLow', 'roomCold', 'roomWarm', 'offMat'] as const;
export type Notice = (typeof NOTICES)[number];

export type PreflightProblem =
  | 'notificationsDenied'
  | 'alarmPermissionDenied'
  | 'alarmRouteExternal'
  | 'alarmVolumeLow'
  | 'matBatteryLow'
  | 'phoneBatteryLow';

export type SegmentStart = Omit<SleepSegment, 'endAt'>;

export interface SessionEnd {
  at: number;
  state: 'ended' | 'interrupted';
}

/** What the monitor reports for the sleep log. */
export type RecorderCommand =
  | { kind: 'start'; at: number }
  | { kind: 'segment'; segment: SegmentStart }
  | { kind: 'event'; alarm: Alarm }
  | { kind: 'end'; end: SessionEnd };
