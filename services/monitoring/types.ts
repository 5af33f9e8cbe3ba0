import type { StoreApi } from 'zustand/vanilla';

import type { AlarmOutputStatus } from '@/adapters/alarmOutput/types';
import type { PhoneBattery } from '@/adapters/deviceControl/types';
import type { PermissionStatus } from '@/adapters/notifier/types';
import type { Unsubscribe } from '@/domain/emitter';
import type { Alarm, MonitorReadings, MonitorStatus, Notice, PreflightProblem } from '@/domain/monitoring/types';

/** Published once a second, and at once when the status or an alarm changes. */
export interface MonitoringState {
  isMonitoring: boolean;
  /** The time of this state, on the clock of the alarms' times. Elapsed times and countdowns derive from it. */
  now: number;
  status: MonitorStatus;
  readings: MonitorReadings;
  /** Alarms that are sounding or whose condition continues, highest priority first. */
  alarms: Alarm[];
  notices: Notice[];
  /** False if Android's foreground service did not start. */
  canRunInBackground: boolean;
  /** When an earlier process stopped monitoring without a Stop, until the parent dismisses it. */
  interruptedAt: number | null;
}

export interface MonitoringService {
  store: StoreApi<MonitoringState>;
  /** Resumes or closes what an earlier process left running. Called after the other services have loaded. */
  load(): Promise<void>;
  start(): void;
  stop(): void;
  acknowledge(): void;
  dismissInterruption(): void;
  /** Delivers the samples to draw: only while monitoring with the baby on the mat. */
  onWaveformSamples(listener: (samples: readonly number[]) => void): Unsubscribe;
}

export interface PhoneReadiness {
  notificationPermission: PermissionStatus;
  alarmOutput: AlarmOutputStatus;
  phoneBattery: PhoneBattery;
}

export interface PreflightState {
  /** Null until the first check. */
  readiness: PhoneReadiness | null;
  matBatteryPercent: number | null;
  /** Most serious first. */
  problems: PreflightProblem[];
}

export interface PreflightService {
  store: StoreApi<PreflightState>;
  /** Reads the phone's state again. Also runs on every return to the foreground. */
  check(): Promise<PreflightProblem[]>;
  /** Prompts if the permission is undetermined and opens the app's settings otherwise, then checks again. */
  requestNotificationPermission(): Promise<void>;
  requestAlarmPermission(): Promise<void>;
}
