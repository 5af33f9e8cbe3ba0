import { BatteryState, getPowerStateAsync } from 'expo-battery';
import { AppState, Linking, Platform } from 'react-native';

import { getDeviceLocale } from './expoLocale';
import { type BackgroundMonitoring, createForegroundService } from './foregroundService';
import type { DeviceControl } from './types';

/** `NOT_CHARGING` is a plugged-in Android phone at its charge limit. */
const PLUGGED_IN_STATES = [BatteryState.CHARGING, BatteryState.FULL, BatteryState.NOT_CHARGING];

/** iOS has no service to start: the `bluetooth-central` background mode wakes the app for each packet. */
const IOS_BACKGROUND_MONITORING: BackgroundMonitoring = {
  startBackgroundMonitoring: async () => true,
  setBackgroundStatus: () => {},
  stopBackgroundMonitoring: async () => {},
};

export function createExpoDeviceControl(): DeviceControl {
  const isAndroid = Platform.OS === 'android';

  return {
    ...(isAndroid ? createForegroundService() : IOS_BACKGROUND_MONITORING),
    getLocale: getDeviceLocale,
    async getBattery() {
      const { batteryLevel, batteryState } = await getPowerStateAsync();
      return {
        percent: batteryLevel < 0 ? null : Math.round(batteryLevel * 100),
        isCharging: PLUGGED_IN_STATES.includes(batteryState),
      };
    },
    isForeground: () => AppState.currentState === 'active',
    onForegroundChange(listener) {
      // iOS passes through `inactive` on its way to `background`.
      let wasForeground = AppState.currentState === 'active';
      const subscription = AppState.addEventListener('change', (state) => {
        const isForeground = state === 'active';
        if (isForeground === wasForeground) return;
        wasForeground = isForeground;
        listener(isForeground);
      });
      return () => subscription.remove();
    },
    openAppSettings: () => Linking.openSettings(),
    // iOS has no public link to its Bluetooth settings.
    openBluetoothSettings: () =>
      isAndroid ? Linking.sendIntent('android.settings.BLUETOOTH_SETTINGS') : Linking.openSettings(),
    openDialler: (phoneNumber) => Linking.openURL(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`),
  };
}
