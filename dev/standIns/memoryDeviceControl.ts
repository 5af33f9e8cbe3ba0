import type { DeviceControl, DeviceLocale, PhoneBattery } from '@/adapters/deviceControl/types';
import { createEmitter } from '@/domain/emitter';

export interface MemoryDeviceControl extends DeviceControl {
  battery: PhoneBattery;
  locale: DeviceLocale;
  /** While false, `startBackgroundMonitoring` resolves with false. */
  canRunInBackground: boolean;
  isBackgroundMonitoring: boolean;
  /** The text of the ongoing notification. */
  backgroundStatus: string | null;
  openedSettings: ('app' | 'bluetooth')[];
  dialledNumbers: string[];
  setBattery(changes: Partial<PhoneBattery>): void;
  /** Notifies the listeners if the value changes. */
  setForeground(isForeground: boolean): void;
}

/** A charging phone in the foreground that records what the app asks of it. */
export function createMemoryDeviceControl(locale: DeviceLocale): MemoryDeviceControl {
  const foregroundChanges = createEmitter<boolean>();
  let isForeground = true;

  const control: MemoryDeviceControl = {
    battery: { percent: 90, isCharging: true },
    locale,
    canRunInBackground: true,
    isBackgroundMonitoring: false,
    backgroundStatus: null,
    openedSettings: [],
    dialledNumbers: [],
    setBattery(changes) {
      control.battery = { ...control.battery, ...changes };
    },
    setForeground(value) {
      if (value === isForeground) return;
      isForeground = value;
      foregroundChanges.emit(value);
    },
    getBattery: async () => control.battery,
    getLocale: () => control.locale,
    isForeground: () => isForeground,
    onForegroundChange: foregroundChanges.subscribe,
    async startBackgroundMonitoring() {
      control.isBackgroundMonitoring = control.canRunInBackground;
      return control.isBackgroundMonitoring;
    },
    setBackgroundStatus(text) {
      control.backgroundStatus = text;
    },
    async stopBackgroundMonitoring() {
      control.isBackgroundMonitoring = false;
      control.backgroundStatus = null;
    },
    async openAppSettings() {
      control.openedSettings.push('app');
    },
    async openBluetoothSettings() {
      control.openedSettings.push('bluetooth');
    },
    async openDialler(phoneNumber) {
      control.dialledNumbers.push(phoneNumber);
    },
  };
  return control;
}
