import { fromByteArray } from 'base64-js';
import { DeviceEventEmitter, Platform } from 'react-native';

import { BREATH_CHARACTERISTIC_UUID, MAT_SERVICE_UUID, STATUS_CHARACTERISTIC_UUID } from '@/domain/mat/gattProfile';

export const DEVICE_ID = 'mat-1';

const ERROR_CODES = {
  cancelled: 2,
  timedOut: 3,
  poweredOff: 102,
  disconnected: 201,
  notConnected: 205,
  notDiscovered: 303,
  notFound: 404,
};
const ANDROID_SCAN_LIMIT = 5;
const ANDROID_SCAN_WINDOW_MS = 30_000;

interface Deferred {
  resolve(value: unknown): void;
  reject(error: Error): void;
}

function createError(name: keyof typeof ERROR_CODES): Error {
  return new Error(JSON.stringify({ errorCode: ERROR_CODES[name] }));
}

/**
 * The native half of react-native-ble-plx, with one mat. Assign `module` to `NativeModules.BlePlx` and the library's
 * own JavaScript runs on top of it, with its singleton, its Android reconnect and its subscription errors.
 */
export function createFakeBleModule() {
  const device = { id: DEVICE_ID };
  const monitors = new Map<string, Deferred & { uuid: string }>();
  let pendingConnect: Deferred | null = null;
  let isDiscovered = false;

  function emitEvent(name: string, value: unknown): void {
    DeviceEventEmitter.emit(name, value);
  }

  function failPendingConnect(name: keyof typeof ERROR_CODES): void {
    if (!pendingConnect) return;
    pendingConnect.reject(createError(name));
    pendingConnect = null;
    if (Platform.OS === 'android') emitEvent('DisconnectionEvent', [null, device]);
  }

  function completePendingConnect(): void {
    if (!pendingConnect || !fake.isInRange) return;
    fake.isConnected = true;
    pendingConnect.resolve(device);
    pendingConnect = null;
  }

  function endMonitor(transactionId: string, name: keyof typeof ERROR_CODES): void {
    monitors.get(transactionId)?.reject(createError(name));
    monitors.delete(transactionId);
  }

  function assertDiscovered(): void {
    if (!fake.isConnected) throw createError('notConnected');
    if (!isDiscovered) throw createError('notDiscovered');
  }

  const module = {
    ScanEvent: 'ScanEvent',
    ReadEvent: 'ReadEvent',
    StateChangeEvent: 'StateChangeEvent',
    RestoreStateEvent: 'RestoreStateEvent',
    DisconnectionEvent: 'DisconnectionEvent',
    addListener: () => undefined,
    removeListeners: () => undefined,
    createClient: (restoreIdentifier: string | null) => void fake.restoreIdentifiers.push(restoreIdentifier),
    destroyClient: async () => undefined,
    state: async () => fake.state,
    isDeviceConnected: async () => fake.isConnected,
    servicesForDevice: async () => [{ uuid: MAT_SERVICE_UUID }],
    cancelTransaction: async (transactionId: string) => endMonitor(transactionId, 'cancelled'),

    async startDeviceScan(serviceUuids: string[]) {
      const recentCount = fake.scanStartTimes.filter((at) => Date.now() - at < ANDROID_SCAN_WINDOW_MS).length;
      if (Platform.OS === 'android' && recentCount >= ANDROID_SCAN_LIMIT) return;
      fake.scanStartTimes.push(Date.now());
      fake.scannedUuids = serviceUuids;
    },
    stopDeviceScan: async () => void (fake.scannedUuids = null),

    async connectToDevice(_id: string, options?: { timeout?: number }) {
      if (fake.state !== 'PoweredOn') throw createError('poweredOff');
      failPendingConnect('cancelled');
      fake.connectCount += 1;
      return new Promise((resolve, reject) => {
        const attempt = { resolve, reject };
        pendingConnect = attempt;
        completePendingConnect();
        if (options?.timeout === undefined) return;
        setTimeout(() => pendingConnect === attempt && failPendingConnect('timedOut'), options.timeout);
      });
    },

    async cancelDeviceConnection() {
      if (fake.unresponsiveCall === 'cancel') await new Promise(() => undefined);
      failPendingConnect('cancelled');
      if (!fake.isConnected) throw createError('notConnected');
      fake.dropLink();
      return device;
    },

    async discoverAllServicesAndCharacteristicsForDevice() {
      if (fake.unresponsiveCall === 'discover') await new Promise(() => undefined);
      if (!fake.isConnected) throw createError('notConnected');
      isDiscovered = true;
      return device;
    },

    async characteristicsForDevice() {
      assertDiscovered();
      return fake.characteristicUuids.map((uuid) => ({ uuid }));
    },

    async readCharacteristicForDevice() {
      assertDiscovered();
      if (fake.firmware === null) throw createError('notFound');
      return { value: Buffer.from(fake.firmware).toString('base64') };
    },

    async monitorCharacteristicForDevice(_id: string, _serviceUuid: string, uuid: string, transactionId: string) {
      assertDiscovered();
      await new Promise((resolve, reject) => monitors.set(transactionId, { uuid, resolve, reject }));
    },
  };

  function getInitialState() {
    return {
      state: 'PoweredOn',
      isInRange: true,
      isConnected: false,
      firmware: '2.1.0' as string | null,
      characteristicUuids: [BREATH_CHARACTERISTIC_UUID, STATUS_CHARACTERISTIC_UUID],
      /** The native call that never settles. */
      unresponsiveCall: null as 'discover' | 'cancel' | null,
      /** One entry for each native client that was created. */
      restoreIdentifiers: [] as (string | null)[],
      /** The filter of the running scan. */
      scannedUuids: null as string[] | null,
      scanStartTimes: [] as number[],
      connectCount: 0,
    };
  }

  const fake = {
    ...getInitialState(),
    module,
    getMonitoredUuids: () => [...monitors.values()].map(({ uuid }) => uuid),

    reset(): void {
      Object.assign(fake, getInitialState());
      monitors.clear();
      pendingConnect = null;
      isDiscovered = false;
    },

    setState(state: string): void {
      fake.state = state;
      emitEvent('StateChangeEvent', state);
      if (state === 'PoweredOn') return;
      failPendingConnect('cancelled');
      fake.dropLink();
    },

    setInRange(isInRange: boolean): void {
      fake.isInRange = isInRange;
      if (isInRange) completePendingConnect();
      else fake.dropLink();
    },

    /** The disconnect event carries a null error. */
    dropLink(): void {
      if (!fake.isConnected) return;
      fake.isConnected = false;
      isDiscovered = false;
      fake.failMonitors();
      emitEvent('DisconnectionEvent', [null, device]);
    },

    failMonitors(): void {
      [...monitors.keys()].forEach((transactionId) => endMonitor(transactionId, 'disconnected'));
    },

    /** Null `bytes` is a notification without a value. */
    sendNotification(uuid: string, bytes: Uint8Array | null): void {
      monitors.forEach((monitor, transactionId) => {
        if (monitor.uuid === uuid)
          emitEvent('ReadEvent', [null, { value: bytes && fromByteArray(bytes) }, transactionId]);
      });
    },

    sendAdvertisement(fields: { localName: string | null; name: string | null; rssi: number | null }): void {
      if (fake.scannedUuids) emitEvent('ScanEvent', [null, { ...device, ...fields }]);
    },

    failScan: () => emitEvent('ScanEvent', [createError('cancelled').message, null]),

    /** iOS relaunches the app with the link still up. */
    restoreLink(): void {
      fake.isConnected = true;
      emitEvent('RestoreStateEvent', { connectedPeripherals: [device] });
    },
  };
  return fake;
}
