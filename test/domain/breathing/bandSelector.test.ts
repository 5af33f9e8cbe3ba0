import { createBandSelector } from '@/domain/breathing/bandSelector';
import { SAMPLE_RATE_HZ } from '@/domain/mat/types';

import { synthesizeSignal } from './syntheticSignal';

const THRESHOLD = 1000;

function findPeaks(samples: number[]): number[] {
  const selector = createBandSelector();
  return samples.flatMap((sample, index) => selector.push(sample, index / SAMPLE_RATE_HZ, THRESHOLD) ?? []);
}

it.each([10, 15, 20, 30, 40, 60, 120])('reports each breath at %d BPM once while the bands lock', (bpm) => {
  const samples = synthesizeSignal([
    { durationSec: 59.9, bpm },
    { durationSec: 5, bpm: 0 },
  ]);
  expect(findPeaks(samples)).toHaveLength(bpm);
});

it('compensates the delay of the narrowest band', () => {
  const peaksSec = findPeaks(synthesizeSignal([{ durationSec: 60, bpm: 15 }]));
  expect(peaksSec.at(-1)).toBeCloseTo(58, 1);
});

it('does not count a heartbeat above the threshold between slow breaths', () => {
  const samples = synthesizeSignal([{ durationSec: 120, bpm: 15 }], { heartbeat: { bpm: 80, amplitude: 2500 } });
  expect(findPeaks(samples).filter((peakSec) => peakSec > 60)).toHaveLength(15);
});
