import { createStore } from 'zustand/vanilla';

import type { DeviceControl } from '@/adapters/deviceControl/types';
import type { BluetoothState, DiscoveredMat, MatLink } from '@/adapters/matLink/types';
import { getSignalStrength } from '@/domain/mat/signalStrength';
import type { Mat, MatStatus } from '@/domain/mat/types';
import { MINUTE_MS } from '@/domain/time';
import type { StorageService } from '@/services/storage/storageService';

import { createMatConnection } from './matConnection';
import { matCollection } from './matRepository';
import { createSignalWatcher } from './signalWatcher';
import type { MatService, MatState } from './types';

export const SCAN_TIMEOUT_MS = 15_000;
export const PAIRING_TIMEOUT_MS = 15_000;

interface MatDependencies {
  matLink: MatLink;
  deviceControl: Pick<DeviceControl, 'isForeground' | 'onForegroundChange'>;
  storage: StorageService;
}

interface Pairing {
  candidate: DiscoveredMat;
  timer: ReturnType<typeof setTimeout>;
  resolve(isPaired: boolean): void;
}

export function createMatService({ matLink, deviceControl, storage }: MatDependencies): MatService {
  const store = createStore<MatState>(() => ({
    mat: null,
    connectionState: 'disconnected',
    bluetoothState: 'undetermined',
    status: null,
  }));
  let isLoading = false;
  let isMonitoring = false;
  let hasAttemptFailed = false;
  let liveStatus: MatStatus | null = null;
  let pairing: Pairing | null = null;

  const signalWatcher = createSignalWatcher(matLink, {
    onStatusChange(status) {
      liveStatus = status;
      if (status) {
        hasAttemptFailed = false;
        saveLastSeen(status);
      }
      publishConnection();
    },
    onStall() {
      hasAttemptFailed = true;
      connection.reconnect();
      publishConnection();
    },
  });

  const connection = createMatConnection(matLink, {
    onOpen(firmware) {
      const { mat } = store.getState();
      if (pairing) {
        const { id, name } = pairing.candidate;
        saveMat({ id, name, firmware, lastBattery: null, lastSeenAt: Date.now() });
      } else if (mat && firmware !== null && firmware !== mat.firmware) {
        saveMat({ ...mat, firmware });
      }
      signalWatcher.start();
      finishPairing(true);
    },
    onClose: signalWatcher.stop,
    onFailure() {
      hasAttemptFailed = true;
      finishPairing(false);
      publishConnection();
    },
  });

  function getTargetId(): string | null {
    const { mat, bluetoothState } = store.getState();
    if (isLoading || bluetoothState !== 'ready') return null;
    if (pairing) return pairing.candidate.id;
    // An idle link in the background would drain both batteries.
    return mat && (isMonitoring || deviceControl.isForeground()) ? mat.id : null;
  }

  function getConnectionState(): MatState['connectionState'] {
    if (liveStatus) return 'connected';
    return getTargetId() === null || hasAttemptFailed ? 'disconnected' : 'connecting';
  }

  function publishConnection(): void {
    const connectionState = getConnectionState();
    const status = isMonitoring ? null : liveStatus;
    const state = store.getState();
    if (connectionState === state.connectionState && status === state.status) return;
    store.setState({ connectionState, status });
  }

  function updateTarget(): void {
    const targetId = getTargetId();
    if (targetId === null) hasAttemptFailed = false;
    connection.setTarget(targetId);
    publishConnection();
  }

  function saveMat(mat: Mat): void {
    store.setState({ mat });
    void storage.write(matCollection, mat);
  }

  function saveLastSeen({ batteryPercent }: MatStatus): void {
    const { mat } = store.getState();
    const now = Date.now();
    if (!mat || (batteryPercent === mat.lastBattery && Math.abs(now - mat.lastSeenAt) < MINUTE_MS)) return;
    saveMat({ ...mat, lastBattery: batteryPercent, lastSeenAt: now });
  }

  function finishPairing(isPaired: boolean): void {
    if (!pairing) return;
    clearTimeout(pairing.timer);
    pairing.resolve(isPaired);
    pairing = null;
    updateTarget();
  }

  function setBluetoothState(bluetoothState: BluetoothState): void {
    if (bluetoothState === store.getState().bluetoothState) return;
    store.setState({ bluetoothState });
    if (bluetoothState !== 'ready') finishPairing(false);
    updateTarget();
  }

  /** Android reports no event for a permission that is granted in the system settings. */
  async function refreshBluetoothState(): Promise<void> {
    const { mat, bluetoothState } = store.getState();
    if (mat === null && bluetoothState === 'undetermined') return;
    const currentState = await matLink.getBluetoothState();
    // iOS reads `undetermined` at launch, and the event with the real state can overtake that result.
    if (currentState !== 'undetermined') setBluetoothState(currentState);
  }

  matLink.onBluetoothStateChange(setBluetoothState);
  deviceControl.onForegroundChange((isForeground) => {
    updateTarget();
    if (isForeground) void refreshBluetoothState();
  });

  return {
    store,
    onBreathSamples: matLink.onBreathSamples,
    onStatus: matLink.onStatus,
    stopScan: matLink.stopScan,
    cancelPairing: () => finishPairing(false),

    async load() {
      isLoading = true;
      finishPairing(false);
      updateTarget();
      store.setState({ mat: await storage.read(matCollection).catch(() => null) });
      await refreshBluetoothState();
      isLoading = false;
      updateTarget();
    },

    setMonitoringActive(isActive) {
      isMonitoring = isActive;
      updateTarget();
    },

    async requestPermission() {
      setBluetoothState(await matLink.requestPermission());
    },

    scanForMats(onChange) {
      // A Map keeps the order of discovery, so that a row never moves under the user's finger.
      const matsById = new Map<string, DiscoveredMat>();
      return matLink.scan(SCAN_TIMEOUT_MS, (mat) => {
        const known = matsById.get(mat.id);
        if (known?.name === mat.name && getSignalStrength(known.rssi) === getSignalStrength(mat.rssi)) return;
        matsById.set(mat.id, mat);
        onChange([...matsById.values()]);
      });
    },

    async pairMat(candidate) {
      if (isMonitoring) throw new Error(`Mat "${candidate.id}" cannot be paired while monitoring is active.`);
      finishPairing(false);
      matLink.stopScan();
      if (store.getState().bluetoothState !== 'ready') return false;
      return new Promise((resolve) => {
        pairing = { candidate, resolve, timer: setTimeout(() => finishPairing(false), PAIRING_TIMEOUT_MS) };
        // The candidate may be the mat that is already the target.
        connection.setTarget(null);
        updateTarget();
      });
    },

    async forgetMat() {
      if (isMonitoring) throw new Error('The mat cannot be forgotten while monitoring is active.');
      store.setState({ mat: null });
      updateTarget();
      await storage.remove(matCollection);
    },
  };
}
