import { PermissionsAndroid, Platform, type Permission } from 'react-native';
import { State, type BleManager } from 'react-native-ble-plx';

import type { BluetoothState } from './types';

const ANDROID_12_API_LEVEL = 31;

const BLUETOOTH_STATES: Record<State, BluetoothState> = {
  [State.Unknown]: 'undetermined',
  [State.Resetting]: 'off',
  [State.Unsupported]: 'unsupported',
  [State.Unauthorized]: 'denied',
  [State.PoweredOff]: 'off',
  [State.PoweredOn]: 'ready',
};

/** The library requests none of these. On iOS the list is empty: creating the manager prompts. */
function getRequiredPermissions(): Permission[] {
  if (Platform.OS !== 'android') return [];
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  return Platform.Version >= ANDROID_12_API_LEVEL ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION];
}

/** Combines the manager's `state` with Android's runtime permissions, which `state` does not reflect. */
export async function resolveBluetoothState(state: State): Promise<BluetoothState> {
  const grants = await Promise.all(getRequiredPermissions().map((permission) => PermissionsAndroid.check(permission)));
  return grants.includes(false) && state !== State.Unsupported ? 'denied' : BLUETOOTH_STATES[state];
}

/** On iOS the state stays `Unknown` until the user answers the prompt. */
function waitForKnownState(manager: BleManager): Promise<State> {
  return new Promise((resolve) => {
    const subscription = manager.onStateChange((state) => {
      if (state === State.Unknown) return;
      subscription.remove();
      resolve(state);
    }, true);
  });
}

export async function requestBluetoothPermission(manager: BleManager): Promise<BluetoothState> {
  if (Platform.OS === 'android') await PermissionsAndroid.requestMultiple(getRequiredPermissions());
  return resolveBluetoothState(await waitForKnownState(manager));
}
