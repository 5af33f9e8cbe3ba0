import type { Unsubscribe } from '@/domain/emitter';
import type { SoundName } from '@/domain/settings/settings';

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

/** Selects the Android channel and the iOS interruption level. */
export type NotificationKind = 'alarm' | 'notice' | 'reminder';

export interface NotificationRequest {
  id: string;
  kind: NotificationKind;
  /** Unix time in milliseconds, or null to deliver now. A past time also delivers now. */
  at: number | null;
  title: string;
  body: string;
  /** Null posts the notification without a sound. */
  sound: SoundName | null;
  /** Repeats, until cancelled, at the interval from now to `at`. iOS requires at least 60 s. */
  isRepeating?: boolean;
}

export interface NotificationTap {
  id: string;
  kind: NotificationKind;
}

export interface Notifier {
  /** Also `denied` if the user has muted an Android alarm channel, or the app's sounds on iOS. */
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /**
   * Replaces a pending notification that has the same id, and for an alarm a delivered one too. Resolves with false if
   * the permission is not granted.
   */
  schedule(request: NotificationRequest): Promise<boolean>;
  /** Cancels the notification if it is pending and dismisses it if it was delivered. */
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  getPendingIds(): Promise<string[]>;
  /** A new listener at once receives the latest tap, such as the one that launched the app. */
  onTap(listener: (tap: NotificationTap) => void): Unsubscribe;
}
