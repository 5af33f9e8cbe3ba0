import { BleManager, type BleRestoredState } from 'react-native-ble-plx';

import { createEmitter } from '@/domain/emitter';
import { createPacketReceiver } from '@/domain/mat/packetReceiver';

import { requestBluetoothPermission, resolveBluetoothState } from './bleBluetoothState';
import { createBleConnector } from './bleConnector';
import { createBleScanner } from './bleScanner';
import type { BluetoothState, MatLink } from './types';

const RESTORE_STATE_IDENTIFIER = 'lulltide-mat-link';
/** The time that resumed monitoring has to take over a link that iOS restored. */
const RESTORED_LINK_TIMEOUT_MS = 10_000;

export function createBleMatLink(): MatLink {
  const stateEmitter = createEmitter<BluetoothState>();
  const receiver = createPacketReceiver();
  const connector = createBleConnector(getManager, receiver);
  let manager: BleManager | null = null;

  /** iOS has relaunched the app with its link intact. `connect` takes the link over; an unused one is dropped. */
  function handleRestoredState(restoredState: BleRestoredState | null): void {
    restoredState?.connectedPeripherals.forEach(({ id }) => {
      setTimeout(() => connector.releaseUnusedLink(id), RESTORED_LINK_TIMEOUT_MS);
    });
  }

  /** Created on first use, because creating the manager shows the iOS permission prompt. */
  function getManager(): BleManager {
    if (!manager) {
      manager = new BleManager({
        restoreStateIdentifier: RESTORE_STATE_IDENTIFIER,
        restoreStateFunction: handleRestoredState,
      });
      manager.onStateChange((state) => void resolveBluetoothState(state).then(stateEmitter.emit));
    }
    return manager;
  }

  return {
    ...createBleScanner(getManager),
    connect: connector.connect,
    disconnect: connector.disconnect,
    onDisconnect: connector.onDisconnect,
    onBreathSamples: receiver.onBreathSamples,
    onStatus: receiver.onStatus,
    onBluetoothStateChange: stateEmitter.subscribe,
    getBluetoothState: async () => resolveBluetoothState(await getManager().state()),
    requestPermission: () => requestBluetoothPermission(getManager()),
  };
}
