import type { StoreApi } from 'zustand/vanilla';

import type { Alarm, Notice } from '@/domain/monitoring/types';
import type { AlarmSound } from '@/domain/settings/settings';

export interface AlarmTestState {
  /** The sound of the running test or preview, or null. */
  testSound: AlarmSound | null;
}

export interface AlarmService {
  store: StoreApi<AlarmTestState>;
  /** Sounds `sound` on the real alarm path for a few seconds. Ignored during a real alarm, which also replaces it. */
  startTest(sound: AlarmSound): void;
  stopTest(): void;

  // The methods below are for the monitoring service.

  /** Sounds `alarm` in place of any other, or stops the sound for null. */
  setSoundingAlarm(alarm: Alarm | null): void;
  /** Posts one notification for each new notice and withdraws those of the notices that have ended. */
  setNotices(notices: readonly Notice[]): void;
  /** Hands the disconnect alarm to the OS, in case the process is suspended before it is due. Null takes it back. */
  scheduleDisconnectAlarm(delayMs: number | null): void;
  /** This and `repeatNotificationIfDue` are called about once a second while monitoring runs. */
  postponeWatchdogIfDue(): void;
  repeatNotificationIfDue(): void;
  /** Stops the sound and withdraws every alarm and notice except the watchdog, also those of an earlier process. */
  cancelAlarms(): void;
  cancelWatchdog(): void;
}
