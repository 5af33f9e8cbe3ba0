import { createEmitter, type Unsubscribe } from '@/domain/emitter';

import { decodeBreathPacket, decodeStatusPacket } from './packetDecoder';
import type { MatStatus } from './types';

export interface PacketReceiver {
  receiveBreathPacket(bytes: Uint8Array): void;
  receiveStatusPacket(bytes: Uint8Array): void;
  onBreathSamples(listener: (samples: readonly number[]) => void): Unsubscribe;
  onStatus(listener: (status: MatStatus) => void): Unsubscribe;
}

/** Decodes the packets of both streams for its listeners. A malformed packet reaches no listener. */
export function createPacketReceiver(): PacketReceiver {
  const breathEmitter = createEmitter<readonly number[]>();
  const statusEmitter = createEmitter<MatStatus>();
  return {
    onBreathSamples: breathEmitter.subscribe,
    onStatus: statusEmitter.subscribe,
    receiveBreathPacket(bytes) {
      const samples = decodeBreathPacket(bytes);
      if (samples) breathEmitter.emit(samples);
    },
    receiveStatusPacket(bytes) {
      const status = decodeStatusPacket(bytes);
      if (status) statusEmitter.emit(status);
    },
  };
}
