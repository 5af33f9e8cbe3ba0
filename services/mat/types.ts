import type { StoreApi } from 'zustand/vanilla';

import type { BluetoothState, DiscoveredMat } from '@/adapters/matLink/types';
import type { Unsubscribe } from '@/domain/emitter';
import type { Mat, MatStatus } from '@/domain/mat/types';

export interface MatState {
  mat: Mat | null;
  /** `connected` needs packets on both streams. `disconnected` follows a failed attempt too, while retries go on. */
  connectionState: 'disconnected' | 'connecting' | 'connected';
  /** `undetermined` until a mat is paired or `requestPermission` is called, since reading it prompts on iOS. */
  bluetoothState: BluetoothState;
  /** The latest status packet. Null if either stream has been silent for 3 s, and null while monitoring. */
  status: MatStatus | null;
}

export interface MatService {
  store: StoreApi<MatState>;
  /** Reads the paired mat and starts connecting to it. Does not wait for the connection. */
  load(): Promise<void>;
  /** While active, the link is kept and restored in the background too. Otherwise only in the foreground. */
  setMonitoringActive(isActive: boolean): void;
  /** Prompts if the OS still allows it, and updates `bluetoothState`. */
  requestPermission(): Promise<void>;
  /** Scans for 15 s or until `stopScan`, and reports the mats found so far. Rejects if the scan fails. */
  scanForMats(onChange: (mats: DiscoveredMat[]) => void): Promise<void>;
  stopScan(): void;
  /** Connects to `candidate` and saves it. Resolves with false, keeping the earlier mat, on a failure or after 15 s. */
  pairMat(candidate: DiscoveredMat): Promise<boolean>;
  /** Makes a pending `pairMat` resolve with false. */
  cancelPairing(): void;
  /** Rejects while monitoring. */
  forgetMat(): Promise<void>;
  onBreathSamples(listener: (samples: readonly number[]) => void): Unsubscribe;
  onStatus(listener: (status: MatStatus) => void): Unsubscribe;
}
