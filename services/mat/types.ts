import type { StoreApi } from 'zustand/vanilla';

import type { BluetoothState } from '@/adapters/matLink/types';
import type { Unsubscribe } from '@/domain/emitter';
import type { Mat, MatStatus } from '@/domain/mat/types';

export interface MatState {
  mat: Mat | null;
  connectionState: 'disconnected' | 'connecting' | 'connected';
  bluetoothState: BluetoothState;
  /** The latest status packet, or null if there has been none for 3 s. Not updated while monitoring. */
  status: MatStatus | null;
}

export interface MatService {
  store: StoreApi<MatState>;
  /** Reads the paired mat and starts connecting to it. Does not wait for the connection. */
  load(): Promise<void>;
  /** While active, the link is kept and restored in the background too. */
  setMonitoringActive(isActive: boolean): void;
  requestPermission(): Promise<void>;
  forgetMat(): Promise<void>;
  onBreathSamples(listener: (samples: readonly number[]) => void): Unsubscribe;
  onStatus(listener: (status: MatStatus) => void): Unsubscribe;
}
