import type { AlarmOutputStatus, AlarmRequest, ScheduledAlarmRequest } from './types';

/** Alarms that the OS sounds by itself. No method rejects. */
export interface SystemAlarms {
  /** Replaces the alarm with the same id. Resolves with false if the OS holds none. */
  schedule(request: Omit<ScheduledAlarmRequest, 'body'>): Promise<boolean>;
  cancel(id: string): Promise<void>;
}

/** One platform's way to sound an alarm. `start`, `sustain` and `stop` never throw. */
export interface AlarmPath {
  /** Replaces the sounding alarm. */
  start(request: AlarmRequest): void;
  /** Called periodically from `start` until `stop`, to restart whatever the OS has stopped. */
  sustain(request: AlarmRequest): void;
  stop(): Promise<void>;
  getStatus(): AlarmOutputStatus;
  requestPermission(): Promise<void>;
  shouldMuteNotification?(): boolean;
  systemAlarms?: SystemAlarms;
}
