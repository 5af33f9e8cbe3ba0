// Usage: npm run --silent replay -- FILE.i16...
// Streams each recording through the app's breathing monitor and prints one line of JSON per file.
import { readFileSync } from 'node:fs';

import { replaySamples } from '@/scripts/replaySamples';

const BYTES_PER_SAMPLE = 2;

function readSamples(path: string): Int16Array {
  const bytes = readFileSync(path);
  if (bytes.length === 0) throw new Error('the file is empty');
  if (bytes.length % BYTES_PER_SAMPLE !== 0) {
    throw new Error(`expected int16 samples, but the length is odd (${bytes.length} bytes)`);
  }
  return Int16Array.from({ length: bytes.length / BYTES_PER_SAMPLE }, (_, index) =>
    bytes.readInt16LE(index * BYTES_PER_SAMPLE),
  );
}

const paths = process.argv.slice(2);
if (paths.length === 0) {
  console.error('Usage: npm run --silent replay -- FILE.i16...');
  process.exitCode = 1;
}
for (const path of paths) {
  try {
    console.log(JSON.stringify({ file: path, ...replaySamples(readSamples(path)) }));
  } catch (error) {
    console.error(`Cannot replay ${path}: ${error instanceof Error ? error.message : String(error)}`);
    process.exitCode = 1;
  }
}
