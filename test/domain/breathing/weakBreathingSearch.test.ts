import { createWeakBreathingSearch } from '@/domain/breathing/weakBreathingSearch';
import { SAMPLE_RATE_HZ } from '@/domain/mat/types';

import { synthesizeSignal, type Segment } from './syntheticSignal';

function hasBreathing(segments: Segment[], search = createWeakBreathingSearch()): boolean {
  return synthesizeSignal(segments).some((sample, index) => search.push(sample, index / SAMPLE_RATE_HZ));
}

it.each([10, 30, 50])('finds breathing of 1,000 counts at %d BPM', (bpm) => {
  expect(hasBreathing([{ durationSec: 40, bpm, amplitude: 1000 }])).toBe(true);
});

it.each([60, 100, 160])('ignores a rhythm of %d a minute', (bpm) => {
  expect(hasBreathing([{ durationSec: 60, bpm, amplitude: 4000 }])).toBe(false);
});

it('ignores slow cycles of 400 counts', () => {
  expect(hasBreathing([{ durationSec: 60, bpm: 40, amplitude: 400 }])).toBe(false);
});

it('ignores single cycles 20 s apart', () => {
  const gasp: Segment[] = [
    { durationSec: 1, bpm: 40, amplitude: 1000 },
    { durationSec: 19, bpm: 0 },
  ];
  expect(hasBreathing(Array<Segment[]>(6).fill(gasp).flat())).toBe(false);
});

it('discards the earlier cycles on reset', () => {
  const search = createWeakBreathingSearch();
  const threeBreaths = [{ durationSec: 4.5, bpm: 40, amplitude: 1000 }];
  hasBreathing(threeBreaths, search);
  search.reset();
  expect(hasBreathing(threeBreaths, search)).toBe(false);
});
