import { SAMPLE_BYTE_COUNT, SOUND_SCALE, STATUS_BYTE_COUNT, STATUS_OFFSETS, TEMPERATURE_SCALE } from './gattProfile';
import type { MatStatus } from './types';

function readUint16(bytes: Uint8Array, offset: number): number {
  return bytes[offset] | (bytes[offset + 1] << 8);
}

function readInt16(bytes: Uint8Array, offset: number): number {
  const value = readUint16(bytes, offset);
  return value < 0x8000 ? value : value - 0x10000;
}

/** Returns null if `bytes` is empty or has an odd length. */
export function decodeBreathPacket(bytes: Uint8Array): number[] | null {
  if (bytes.length === 0 || bytes.length % SAMPLE_BYTE_COUNT !== 0) return null;
  const samples: number[] = [];
  for (let offset = 0; offset < bytes.length; offset += SAMPLE_BYTE_COUNT) samples.push(readInt16(bytes, offset));
  return samples;
}

/** Returns null if `bytes` is too short, presence is above 1 or battery is above 100. */
export function decodeStatusPacket(bytes: Uint8Array): MatStatus | null {
  if (bytes.length < STATUS_BYTE_COUNT) return null;
  const presence = bytes[STATUS_OFFSETS.presence];
  const batteryPercent = bytes[STATUS_OFFSETS.battery];
  if (presence > 1 || batteryPercent > 100) return null;
  return {
    isPresent: presence === 1,
    motionLevel: bytes[STATUS_OFFSETS.motion],
    soundDb: readUint16(bytes, STATUS_OFFSETS.sound) / SOUND_SCALE,
    tempC: readInt16(bytes, STATUS_OFFSETS.temperature) / TEMPERATURE_SCALE,
    batteryPercent,
  };
}
