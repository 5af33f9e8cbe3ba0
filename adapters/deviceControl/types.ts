import type { Unsubscribe } from '@/domain/emitter';

export interface PhoneBattery {
  /** Null if the phone does not report it. */
  percent: number | null;
  isCharging: boolean;
}

export interface DeviceLocale {
  regionCode: string | null;
  uses24HourClock: boolean;
  tempUnit: 'C' | 'F';
}

export interface DeviceControl {
  getBattery(): Promise<PhoneBattery>;
  getLocale(): DeviceLocale;
  isForeground(): boolean;
  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe;
  /** Starts Android's foreground service. Resolves with whether the app can run in the background. */
  startBackgroundMonitoring(): Promise<boolean>;
  /** Sets the text of Android's ongoing notification. */
  setBackgroundStatus(text: string): void;
  stopBackgroundMonitoring(): Promise<void>;
  openAppSettings(): Promise<void>;
  openBluetoothSettings(): Promise<void>;
  /** Rejects on a device that cannot make calls. */
  openDialler(phoneNumber: string): Promise<void>;
}
