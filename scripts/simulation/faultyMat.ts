import type { MatLink } from '@/adapters/matLink/types';
import { createRandom } from '@/dev/mat/random';
import type { MatControls } from '@/dev/mat/scenarios';
import { createSimulatedRadio } from '@/dev/mat/simulatedRadio';
import { createSimulatedSensors } from '@/dev/mat/simulatedSensors';
import { createSimulatedStreams } from '@/dev/mat/simulatedStreams';
import { createEmitter, type Unsubscribe } from '@/domain/emitter';
import { createPacketReceiver } from '@/domain/mat/packetReceiver';
import type { MatStatus } from '@/domain/mat/types';

import type { VirtualTime } from './virtualTime';

export interface ChannelFaults {
  /** The share of breath packets that is lost, from 0 to 1. */
  lossRate: number;
  /** Packets are held and delivered together at this interval. 0 delivers each at once. */
  burstIntervalMs: number;
  /** Drops every packet, as for a suspended app. */
  isBlocked: boolean;
  /** The status reports an empty mat while the baby is still on it. */
  isPresenceMissed: boolean;
}

/** The simulated mat behind a radio channel with faults. It keeps sending while the app's timers are stopped. */
export interface FaultyMat extends MatControls {
  link: MatLink;
  channel: ChannelFaults;
  /** Reports each valid packet after the app has handled it: a status, or null for breath samples. */
  onDelivered(listener: (status: MatStatus | null) => void): Unsubscribe;
}

export interface FaultyMatOptions {
  seed?: number;
  /** Whether a connect to an unpowered mat stays pending, as on iOS. */
  keepsConnectPending?: boolean;
}

export function createFaultyMat(time: VirtualTime, { seed = 1, keepsConnectPending }: FaultyMatOptions): FaultyMat {
  const channel: ChannelFaults = { lossRate: 0, burstIntervalMs: 0, isBlocked: false, isPresenceMissed: false };
  const getRandom = createRandom(seed);
  const receiver = createPacketReceiver();
  const breathPackets = createEmitter<readonly number[]>();
  const statusPackets = createEmitter<MatStatus>();
  const deliveries = createEmitter<MatStatus | null>();
  let heldDeliveries: (() => void)[] = [];
  let nextBurstMs = 0;

  function deliverSamples(samples: readonly number[]): void {
    breathPackets.emit(samples);
    deliveries.emit(null);
  }

  function deliverStatus(status: MatStatus): void {
    statusPackets.emit(status);
    deliveries.emit(status);
  }

  function transmit<Packet>(deliver: (packet: Packet) => void, packet: Packet): void {
    if (channel.isBlocked) return;
    if (channel.burstIntervalMs === 0 && heldDeliveries.length === 0) return deliver(packet);
    heldDeliveries.push(() => deliver(packet));
    if (time.getElapsedMs() < nextBurstMs) return;
    nextBurstMs = time.getElapsedMs() + channel.burstIntervalMs;
    heldDeliveries.splice(0).forEach((deliverHeld) => deliverHeld());
  }

  receiver.onBreathSamples((samples) => {
    if (channel.lossRate === 0 || getRandom() >= channel.lossRate) transmit(deliverSamples, samples);
  });
  receiver.onStatus((status) =>
    transmit(deliverStatus, channel.isPresenceMissed ? { ...status, isPresent: false } : status),
  );

  const sensors = createSimulatedSensors(seed);
  const streams = createSimulatedStreams(sensors, receiver, 5);
  const radio = createSimulatedRadio(
    {
      controls: streams.controls,
      start: () => time.runOutsideApp(streams.start),
      stop() {
        heldDeliveries = [];
        streams.stop();
      },
    },
    { keepsConnectPending },
  );

  return {
    ...sensors.controls,
    ...streams.controls,
    ...radio.controls,
    channel,
    link: { ...radio.link, onBreathSamples: breathPackets.subscribe, onStatus: statusPackets.subscribe },
    onDelivered: deliveries.subscribe,
  };
}
