import { readFileSync } from 'node:fs';
import path from 'node:path';

import { ALARM_SOUNDS, type SoundName } from '@/domain/settings/settings';
import { COMPOSITIONS } from '@/scripts/sounds/compositions';

const SOUND_NAMES = Object.keys(COMPOSITIONS) as SoundName[];

function readSound(name: SoundName) {
  const file = readFileSync(path.join(__dirname, `../../assets/sounds/${name}.wav`));
  const samples = Array.from(
    { length: file.readUInt32LE(40) / 2 },
    (_, index) => file.readInt16LE(44 + 2 * index) / 32_768,
  );
  const meanSquare = samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length;
  return { samples, seconds: samples.length / file.readUInt32LE(24), rmsDbfs: 10 * Math.log10(meanSquare) };
}

it.each(SOUND_NAMES)('%s is shorter than the iOS limit of 30 s', (name) => {
  expect(readSound(name).seconds).toBeLessThan(30);
});

it.each(SOUND_NAMES)('%s matches its composition', (name) => {
  const { samples } = readSound(name);
  const composition = COMPOSITIONS[name]();
  expect(composition.every((sample, index) => Math.abs(sample - samples[index]) < 0.001)).toBe(true);
});

it.each(SOUND_NAMES)('%s has no step at the loop point larger than its own slope', (name) => {
  const { samples } = readSound(name);
  const adjacentSlope = Math.max(Math.abs(samples[1] - samples[0]), Math.abs(samples.at(-1)! - samples.at(-2)!));
  expect(Math.abs(samples[0] - samples.at(-1)!)).toBeLessThan(1.5 * adjacentSlope + 0.005);
});

it.each(ALARM_SOUNDS)('%s has an RMS level above -7 dBFS', (name) => {
  expect(readSound(name).rmsDbfs).toBeGreaterThan(-7);
});

it.each(['wake', 'notice'] as const)('%s has an RMS level below -17 dBFS', (name) => {
  expect(readSound(name).rmsDbfs).toBeLessThan(-17);
});
