import { PermissionsAndroid } from 'react-native';

import { advanceTime, ble, createLink, grantedPermissions } from './bleSupport';

describe('on iOS', () => {
  test('creating the link and adding listeners creates no manager, which would prompt', () => {
    const link = createLink('ios');
    link.onBluetoothStateChange(jest.fn());
    link.onBreathSamples(jest.fn());
    link.onDisconnect(jest.fn());
    link.stopScan();
    void link.disconnect();
    expect(ble.restoreIdentifiers).toEqual([]);
  });

  test('one manager is created, with a restore identifier', async () => {
    const link = createLink('ios');
    await link.requestPermission();
    await link.getBluetoothState();
    expect(ble.restoreIdentifiers).toEqual(['lulltide-mat-link']);
  });

  test.each([
    ['PoweredOn', 'ready'],
    ['PoweredOff', 'off'],
    ['Unauthorized', 'denied'],
    ['Unsupported', 'unsupported'],
  ])('requestPermission waits for the answer %s and resolves with %s', async (nativeState, expectedState) => {
    ble.state = 'Unknown';
    const result = createLink('ios').requestPermission();
    await advanceTime(60_000);
    ble.setState(nativeState);
    expect(await result).toBe(expectedState);
  });

  test('changes of the state are reported', async () => {
    const link = createLink('ios');
    const listener = jest.fn();
    link.onBluetoothStateChange(listener);
    await link.getBluetoothState();
    ble.setState('Resetting');
    ble.setState('PoweredOn');
    await advanceTime();
    expect(listener.mock.calls).toEqual([['off'], ['ready']]);
  });
});

describe('on Android', () => {
  test.each([
    [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
    [30, ['android.permission.ACCESS_FINE_LOCATION']],
  ])('API level %i requests %j', async (apiLevel, expectedPermissions) => {
    await createLink('android', apiLevel).requestPermission();
    expect([...grantedPermissions]).toEqual(expectedPermissions);
  });

  test('the state is denied while one permission is missing, although the adapter is on', async () => {
    grantedPermissions.add('android.permission.BLUETOOTH_SCAN');
    expect(await createLink('android').getBluetoothState()).toBe('denied');
  });

  test('a granted request resolves with ready', async () => {
    expect(await createLink('android').requestPermission()).toBe('ready');
  });

  test('a refused request resolves with denied', async () => {
    jest.mocked(PermissionsAndroid.requestMultiple).mockResolvedValue({} as never);
    expect(await createLink('android').requestPermission()).toBe('denied');
  });
});
