import {
  SAMPLE_BYTE_COUNT,
  SOUND_SCALE,
  STATUS_BYTE_COUNT,
  STATUS_OFFSETS,
  TEMPERATURE_SCALE,
} from '@/domain/mat/gattProfile';
import type { MatStatus } from '@/domain/mat/types';

const INT16_MIN = -0x8000;
const INT16_MAX = 0x7fff;

function writeInt16(bytes: Uint8Array, offset: number, value: number): void {
  const integer = Math.round(value);
  bytes[offset] = integer & 0xff;
  bytes[offset + 1] = (integer >> 8) & 0xff;
}

/** Samples outside the int16 range saturate, as in a sensor. */
export function encodeBreathPacket(samples: readonly number[]): Uint8Array {
  const bytes = new Uint8Array(samples.length * SAMPLE_BYTE_COUNT);
  for (let index = 0; index < samples.length; index += 1) {
    writeInt16(bytes, index * SAMPLE_BYTE_COUNT, Math.min(INT16_MAX, Math.max(INT16_MIN, samples[index])));
  }
  return bytes;
}

export function encodeStatusPacket(status: MatStatus): Uint8Array {
  const bytes = new Uint8Array(STATUS_BYTE_COUNT);
  bytes[STATUS_OFFSETS.presence] = status.isPresent ? 1 : 0;
  bytes[STATUS_OFFSETS.motion] = status.motionLevel;
  writeInt16(bytes, STATUS_OFFSETS.sound, status.soundDb * SOUND_SCALE);
  writeInt16(bytes, STATUS_OFFSETS.temperature, status.tempC * TEMPERATURE_SCALE);
  bytes[STATUS_OFFSETS.battery] = status.batteryPercent;
  return bytes;
}
