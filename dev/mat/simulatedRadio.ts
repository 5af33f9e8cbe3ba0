import type { BluetoothState, DiscoveredMat, MatLink } from '@/adapters/matLink/types';
import { createEmitter } from '@/domain/emitter';
import type { Mat } from '@/domain/mat/types';

import { DEFAULT_BATTERY_PERCENT } from './simulatedSensors';
import type { SimulatedStreams } from './simulatedStreams';

/** The record of the simulated mat. Store it in `matCollection` to start already paired. */
export const SIMULATED_MAT: Mat = {
  id: 'C4:7F:51:0A:3B:92',
  name: 'Lulltide Mat 3B92',
  firmware: '1.0.0',
  lastBattery: DEFAULT_BATTERY_PERCENT,
  lastSeenAt: 0,
};
const SIMULATED_RSSI = -52;

export interface RadioOptions {
  /** The default is `ready`. Pass `undetermined` for a fresh install. */
  bluetoothState?: BluetoothState;
  /** The time that discovery and a connect take. The default of 0 needs no timer. */
  latencyMs?: number;
  /** Whether a connect to an unpowered mat stays pending, as on iOS. By default it fails. */
  keepsConnectPending?: boolean;
}

export interface RadioControls {
  /** Off ends the packets and the advertising. The disconnect event follows after `eventDelayMs`. */
  setPower(isOn: boolean, eventDelayMs?: number): void;
  /** Drops the link once. The mat stays available. */
  dropLink(): void;
  setConnectFailing(isFailing: boolean): void;
  setBluetoothState(state: BluetoothState): void;
  /** Sets the answer to `requestPermission` in the state `undetermined`. The default is granted. */
  setPermissionGranted(isGranted: boolean): void;
  /** Sets further mats that a scan reports. A connect to them fails. */
  setOtherMats(mats: DiscoveredMat[]): void;
  isConnected(): boolean;
  getConnectCount(): number;
}

export interface SimulatedRadio {
  controls: RadioControls;
  link: Omit<MatLink, 'onBreathSamples' | 'onStatus'>;
}

export function createSimulatedRadio(streams: SimulatedStreams, options: RadioOptions): SimulatedRadio {
  const { latencyMs = 0, keepsConnectPending = false } = options;
  const stateEmitter = createEmitter<BluetoothState>();
  const disconnectEmitter = createEmitter();
  /** Emits whenever a pending scan or connect must be evaluated again. */
  const changeEmitter = createEmitter();
  let bluetoothState = options.bluetoothState ?? 'ready';
  let isPermissionGranted = true;
  let isPowered = true;
  let isConnectFailing = false;
  let isConnected = false;
  let otherMats: DiscoveredMat[] = [];
  let connectCount = 0;
  let pendingConnectNumber: number | null = null;
  let dropTimer: ReturnType<typeof setTimeout> | undefined;
  let finishScan: (() => void) | undefined;

  async function waitForLatency(): Promise<void> {
    if (latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, latencyMs));
  }

  function waitForChange(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = changeEmitter.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  function closeLink(): void {
    clearTimeout(dropTimer);
    isConnected = false;
    pendingConnectNumber = null;
    streams.stop();
    changeEmitter.emit();
  }

  function dropLink(): void {
    if (!isConnected) return;
    closeLink();
    disconnectEmitter.emit();
  }

  function setBluetoothState(state: BluetoothState): void {
    bluetoothState = state;
    stateEmitter.emit(state);
    changeEmitter.emit();
    if (state !== 'ready') dropLink();
  }

  async function connect(id: string): Promise<{ firmware: string | null }> {
    closeLink();
    connectCount += 1;
    const connectNumber = connectCount;
    pendingConnectNumber = connectNumber;
    const isActive = (): boolean => pendingConnectNumber === connectNumber && bluetoothState === 'ready';
    while (keepsConnectPending && !isPowered && isActive()) await waitForChange();
    await waitForLatency();
    if (!isActive() || !isPowered || isConnectFailing || id !== SIMULATED_MAT.id) {
      throw new Error(`The connect to mat "${id}" failed.`);
    }
    isConnected = true;
    streams.start();
    return { firmware: SIMULATED_MAT.firmware };
  }

  async function scan(timeoutMs: number, onDiscover: (mat: DiscoveredMat) => void): Promise<void> {
    finishScan?.();
    if (bluetoothState !== 'ready') throw new Error(`A scan cannot start in Bluetooth state "${bluetoothState}".`);
    let isScanning = true;
    const timer = setTimeout(() => finishScan?.(), timeoutMs);
    finishScan = () => {
      isScanning = false;
      clearTimeout(timer);
      changeEmitter.emit();
    };
    await waitForLatency();
    while (isScanning) {
      const change = waitForChange();
      if (isPowered) onDiscover({ id: SIMULATED_MAT.id, name: SIMULATED_MAT.name, rssi: SIMULATED_RSSI });
      otherMats.forEach((mat) => onDiscover(mat));
      await change;
    }
  }

  return {
    link: {
      connect,
      scan,
      stopScan: () => finishScan?.(),
      disconnect: async () => closeLink(),
      onDisconnect: disconnectEmitter.subscribe,
      onBluetoothStateChange: stateEmitter.subscribe,
      getBluetoothState: async () => bluetoothState,
      async requestPermission() {
        if (bluetoothState === 'undetermined') setBluetoothState(isPermissionGranted ? 'ready' : 'denied');
        return bluetoothState;
      },
    },
    controls: {
      dropLink,
      setBluetoothState,
      setPower(isOn, eventDelayMs = 0) {
        if (isOn === isPowered) return;
        isPowered = isOn;
        streams.stop();
        // A mat that restarts has lost its link, whether or not the phone has noticed.
        if (isOn || eventDelayMs === 0) dropLink();
        else dropTimer = setTimeout(dropLink, eventDelayMs);
        changeEmitter.emit();
      },
      setOtherMats(mats) {
        otherMats = mats;
        changeEmitter.emit();
      },
      setConnectFailing: (isFailing) => void (isConnectFailing = isFailing),
      setPermissionGranted: (isGranted) => void (isPermissionGranted = isGranted),
      isConnected: () => isConnected,
      getConnectCount: () => connectCount,
    },
  };
}
