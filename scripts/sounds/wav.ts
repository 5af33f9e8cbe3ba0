const HEADER_BYTE_COUNT = 44;
const BYTES_PER_SAMPLE = 2;
const PCM_FORMAT = 1;
const CHANNEL_COUNT = 1;
const INT16_MAX = 32_767;

/** Encodes `samples` (-1 to 1) as mono 16-bit PCM, which both platforms accept as a notification sound. */
export function encodeWav(samples: Float64Array, sampleRateHz: number): Buffer {
  const dataByteCount = samples.length * BYTES_PER_SAMPLE;
  const file = Buffer.alloc(HEADER_BYTE_COUNT + dataByteCount);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16);
  file.writeUInt16LE(PCM_FORMAT, 20);
  file.writeUInt16LE(CHANNEL_COUNT, 22);
  file.writeUInt32LE(sampleRateHz, 24);
  file.writeUInt32LE(sampleRateHz * BYTES_PER_SAMPLE, 28);
  file.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  file.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  file.write('data', 36);
  file.writeUInt32LE(dataByteCount, 40);
  samples.forEach((sample, index) =>
    file.writeInt16LE(Math.round(sample * INT16_MAX), HEADER_BYTE_COUNT + index * BYTES_PER_SAMPLE),
  );
  return file;
}
