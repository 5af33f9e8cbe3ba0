import type { Unsubscribe } from '@/domain/emitter';
import type { MatStatus } from '@/domain/mat/types';

export type BluetoothState = 'ready' | 'off' | 'undetermined' | 'denied' | 'unsupported';

export interface DiscoveredMat {
  id: string;
  name: string;
  rssi: number;
}

export interface MatLink {
  /** On iOS the first call shows the permission prompt. */
  getBluetoothState(): Promise<BluetoothState>;
  requestPermission(): Promise<BluetoothState>;
  onBluetoothStateChange(listener: (state: BluetoothState) => void): Unsubscribe;
  /** Reports each advertisement of a mat. Resolves after `timeoutMs` or on `stopScan`; rejects if the scan fails. */
  scan(timeoutMs: number, onDiscover: (mat: DiscoveredMat) => void): Promise<void>;
  stopScan(): void;
  /** Resolves once both streams are subscribed. On iOS it stays pending until the mat is in range. */
  connect(id: string): Promise<{ firmware: string | null }>;
  /** Drops the link or cancels a pending `connect`. */
  disconnect(): Promise<void>;
  /** Delivers the int16 samples of each valid breath packet, oldest first. */
  onBreathSamples(listener: (samples: readonly number[]) => void): Unsubscribe;
  onStatus(listener: (status: MatStatus) => void): Unsubscribe;
  /** Reports the loss of an established link, but not a failed `connect` or a `disconnect`. */
  onDisconnect(listener: () => void): Unsubscribe;
}
