import type { PermissionStatus } from '@/adapters/notifier/types';
import type { SoundName } from '@/domain/settings/settings';

export interface AlarmRequest {
  title: string;
  sound: SoundName;
  /** Raises the phone speaker's alarm volume until `stopAlarm`, where the platform allows it. */
  shouldRaiseVolume: boolean;
}

export interface ScheduledAlarmRequest {
  id: string;
  /** Unix time in milliseconds. */
  at: number;
  title: string;
  body: string;
  sound: SoundName;
  /** Its notification repeats, until cancelled, at the interval from now to `at`. */
  isRepeating?: boolean;
}

export interface AlarmOutputStatus {
  /** Where an alarm started now would sound. */
  alarmRoute: 'phoneSpeaker' | 'external' | 'unknown';
  /** The system volume that applies to alarms, from 0 to 1, or null if it cannot be read. */
  volume: number | null;
  canRaiseVolume: boolean;
  /** AlarmKit on iOS, exact alarms on Android. `unavailable` on older iOS and without the native module. */
  permission: PermissionStatus | 'unavailable';
  /** Where media plays. `name` is the one that the OS reports. */
  mediaOutput: { kind: 'phoneSpeaker' | 'bluetooth' | 'wired' | 'unknown'; name: string | null };
}

/** No method rejects: a failure of the native module selects the fallback path. */
export interface AlarmOutput {
  /** Loops the sound and vibrates until `stopAlarm`. Replaces an alarm that is sounding. */
  startAlarm(request: AlarmRequest): Promise<void>;
  stopAlarm(): Promise<void>;
  /** True while the alarm plays on the phone's speaker and a notification's sound would also reach a Bluetooth one. */
  shouldMuteNotification(): boolean;
  /** Hands an alarm to the OS, replacing a pending or sounding one with the same id. */
  scheduleAlarm(request: ScheduledAlarmRequest): Promise<void>;
  /** Cancels or silences the alarm, including one scheduled by an earlier process. */
  cancelAlarm(id: string): Promise<void>;
  getStatus(): Promise<AlarmOutputStatus>;
  /** Shows the AlarmKit prompt on iOS, or Settings once it was denied. Opens the exact-alarm setting on Android. */
  requestPermission(): Promise<void>;
}
