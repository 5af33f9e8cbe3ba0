import { toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import type { BleManager, Subscription } from 'react-native-ble-plx';

import { createEmitter } from '@/domain/emitter';
import {
  BREATH_CHARACTERISTIC_UUID,
  DEVICE_INFORMATION_SERVICE_UUID,
  FIRMWARE_REVISION_CHARACTERISTIC_UUID,
  MAT_SERVICE_UUID,
  STATUS_CHARACTERISTIC_UUID,
} from '@/domain/mat/gattProfile';
import type { PacketReceiver } from '@/domain/mat/packetReceiver';

import type { MatLink } from './types';

const ANDROID_CONNECT_TIMEOUT_MS = 10_000;
const SETUP_TIMEOUT_MS = 10_000;
const CANCEL_TIMEOUT_MS = 2000;

/** One call of `connect`, from the attempt to the end of its link. */
interface Connection {
  id: string;
  isEstablished: boolean;
  subscriptions: Subscription[];
}

export interface BleConnector extends Pick<MatLink, 'connect' | 'disconnect' | 'onDisconnect'> {
  /** Drops the native link to `id`, unless the current connection uses it. */
  releaseUnusedLink(id: string): void;
}

function applyTimeout<Value>(promise: Promise<Value>, timeoutMs: number): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`The Bluetooth operation exceeded ${timeoutMs} ms.`)), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

async function readFirmware(manager: BleManager, id: string): Promise<string | null> {
  // The characteristic is optional.
  const characteristic = await manager
    .readCharacteristicForDevice(id, DEVICE_INFORMATION_SERVICE_UUID, FIRMWARE_REVISION_CHARACTERISTIC_UUID)
    .catch(() => null);
  const text = new TextDecoder().decode(toByteArray(characteristic?.value ?? ''));
  return text.replace(/\0/g, '').trim() || null;
}

export function createBleConnector(getManager: () => BleManager, receiver: PacketReceiver): BleConnector {
  const disconnectEmitter = createEmitter();
  const packetHandlers = {
    [BREATH_CHARACTERISTIC_UUID]: receiver.receiveBreathPacket,
    [STATUS_CHARACTERISTIC_UUID]: receiver.receiveStatusPacket,
  };
  let currentConnection: Connection | null = null;
  let lastCancel: Promise<unknown> = Promise.resolve();

  function releaseUnusedLink(id: string): void {
    if (currentConnection?.id === id) return;
    // The library rejects if there is no link, and on iOS also when it cancels a pending connect.
    lastCancel = applyTimeout(getManager().cancelDeviceConnection(id), CANCEL_TIMEOUT_MS).catch(() => undefined);
  }

  function closeConnection(): void {
    const connection = currentConnection;
    if (!connection) return;
    // Cleared first, because removing a subscription calls its listener with an error.
    currentConnection = null;
    connection.subscriptions.forEach((subscription) => subscription.remove());
    releaseUnusedLink(connection.id);
  }

  function handleLinkLoss(connection: Connection): void {
    if (connection !== currentConnection) return;
    closeConnection();
    if (connection.isEstablished) disconnectEmitter.emit();
  }

  function assertCurrent(connection: Connection): void {
    if (connection !== currentConnection) throw new Error(`The connect to mat "${connection.id}" was interrupted.`);
  }

  function subscribeToStreams(connection: Connection): Subscription[] {
    return Object.entries(packetHandlers).map(([uuid, handlePacket]) =>
      getManager().monitorCharacteristicForDevice(connection.id, MAT_SERVICE_UUID, uuid, (error, characteristic) => {
        if (error) handleLinkLoss(connection);
        else if (connection === currentConnection) handlePacket(toByteArray(characteristic?.value ?? ''));
      }),
    );
  }

  /** Discovery and subscriptions do not outlast a link, so every connect repeats them. */
  async function setUpLink(connection: Connection): Promise<string | null> {
    const manager = getManager();
    const { id, subscriptions } = connection;
    // Registered after the connect, because the event also fires for failed attempts.
    subscriptions.push(manager.onDeviceDisconnected(id, () => handleLinkLoss(connection)));
    await manager.discoverAllServicesAndCharacteristicsForDevice(id);
    const uuids = (await manager.characteristicsForDevice(id, MAT_SERVICE_UUID)).map(({ uuid }) => uuid);
    const missingUuid = Object.keys(packetHandlers).find((uuid) => !uuids.includes(uuid));
    if (missingUuid) throw new Error(`Mat "${id}" lacks characteristic ${missingUuid}.`);
    assertCurrent(connection);
    subscriptions.push(...subscribeToStreams(connection));
    return readFirmware(manager, id);
  }

  return {
    releaseUnusedLink,
    onDisconnect: disconnectEmitter.subscribe,

    async connect(id) {
      closeConnection();
      const connection: Connection = { id, isEstablished: false, subscriptions: [] };
      currentConnection = connection;
      try {
        await lastCancel;
        assertCurrent(connection);
        // iOS completes a connect without a timeout even while the app is suspended.
        await getManager().connectToDevice(
          id,
          Platform.OS === 'android' ? { timeout: ANDROID_CONNECT_TIMEOUT_MS } : {},
        );
        assertCurrent(connection);
        const firmware = await applyTimeout(setUpLink(connection), SETUP_TIMEOUT_MS);
        assertCurrent(connection);
        connection.isEstablished = true;
        return { firmware };
      } catch (error) {
        // A connect can complete natively after it was cancelled.
        if (connection === currentConnection) closeConnection();
        else releaseUnusedLink(id);
        throw error;
      }
    },

    async disconnect() {
      closeConnection();
      await lastCancel;
    },
  };
}
