import type { PacketReceiver } from '@/domain/mat/packetReceiver';
import { SAMPLE_RATE_HZ } from '@/domain/mat/types';
import { SECOND_MS } from '@/domain/time';

import { encodeBreathPacket, encodeStatusPacket } from './packetEncoder';
import type { SimulatedSensors } from './simulatedSensors';

type StreamName = 'breath' | 'status';

export interface StreamControls {
  /** The link stays connected, and `stream` sends nothing. */
  setStreamSilent(stream: StreamName, isSilent: boolean): void;
  /** Every packet of `stream` loses its last byte. */
  setStreamMalformed(stream: StreamName, isMalformed: boolean): void;
  /** Sends `bytes` as one extra packet of `stream`, if the link is up. */
  sendPacket(stream: StreamName, bytes: Uint8Array): void;
}

export interface SimulatedStreams {
  controls: StreamControls;
  /** Sends the first packet of both streams at once. */
  start(): void;
  stop(): void;
}

export function createSimulatedStreams(
  sensors: SimulatedSensors,
  receiver: PacketReceiver,
  samplesPerPacket: number,
): SimulatedStreams {
  const isSilent = { breath: false, status: false };
  const isMalformed = { breath: false, status: false };
  let timer: ReturnType<typeof setInterval> | null = null;
  let samplesUntilStatus = 0;

  function sendPacket(stream: StreamName, bytes: Uint8Array): void {
    if (timer === null || isSilent[stream]) return;
    const sentBytes = isMalformed[stream] ? bytes.subarray(0, -1) : bytes;
    if (stream === 'breath') receiver.receiveBreathPacket(sentBytes);
    else receiver.receiveStatusPacket(sentBytes);
  }

  function sendDuePackets(): void {
    if (samplesUntilStatus <= 0) {
      samplesUntilStatus += SAMPLE_RATE_HZ;
      sendPacket('status', encodeStatusPacket(sensors.readStatus()));
    }
    samplesUntilStatus -= samplesPerPacket;
    sendPacket('breath', encodeBreathPacket(sensors.readSamples(samplesPerPacket)));
  }

  function stop(): void {
    if (timer !== null) clearInterval(timer);
    timer = null;
  }

  return {
    controls: {
      sendPacket,
      setStreamSilent: (stream, value) => void (isSilent[stream] = value),
      setStreamMalformed: (stream, value) => void (isMalformed[stream] = value),
    },
    stop,
    start() {
      stop();
      samplesUntilStatus = 0;
      timer = setInterval(sendDuePackets, (samplesPerPacket * SECOND_MS) / SAMPLE_RATE_HZ);
      sendDuePackets();
    },
  };
}
