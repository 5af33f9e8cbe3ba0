import { DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform } from 'react-native';

import type { MatLink } from '@/adapters/matLink/types';
import { createFakeBleModule } from '@/test/fakes/fakeBleModule';

export const PLATFORMS = ['ios', 'android'] as const;

export const ble = createFakeBleModule();
export const grantedPermissions = new Set<string>();

// The library reads its native module on import, so both modules are loaded after this assignment.
NativeModules.BlePlx = ble.module;
const { BleManager } = jest.requireActual<typeof import('react-native-ble-plx')>('react-native-ble-plx');
const { createBleMatLink } = jest.requireActual<typeof import('@/adapters/matLink/bleMatLink')>(
  '@/adapters/matLink/bleMatLink',
);

export function createLink(platform: (typeof PLATFORMS)[number], apiLevel = 34): MatLink {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  return createBleMatLink();
}

export function advanceTime(durationMs = 0): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs);
}

beforeEach(() => {
  jest.useFakeTimers();
  ble.reset();
  grantedPermissions.clear();
  jest.spyOn(PermissionsAndroid, 'check').mockImplementation(async (permission) => grantedPermissions.has(permission));
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation(async (permissions) => {
    permissions.forEach((permission) => grantedPermissions.add(permission));
    return {} as never;
  });
});

afterEach(async () => {
  await new BleManager().destroy();
  await advanceTime();
  // A mat service reconnects after the manager is destroyed, and would receive the next test's events.
  DeviceEventEmitter.removeAllListeners();
  jest.clearAllTimers();
  jest.restoreAllMocks();
});
