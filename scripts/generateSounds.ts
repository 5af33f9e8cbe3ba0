import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { COMPOSITIONS } from './sounds/compositions';
import { SAMPLE_RATE_HZ } from './sounds/synthesis';
import { encodeWav } from './sounds/wav';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/sounds');

for (const [name, composeSound] of Object.entries(COMPOSITIONS)) {
  const samples = composeSound();
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.wav`), encodeWav(samples, SAMPLE_RATE_HZ));
  const meanSquare = samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length;
  console.log(
    `${name}.wav: ${samples.length / SAMPLE_RATE_HZ} s, RMS ${(10 * Math.log10(meanSquare)).toFixed(1)} dBFS`,
  );
}
