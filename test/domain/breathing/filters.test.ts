import { createHighPassFilter, createLowPassFilter, getLowPassDelaySec, type Filter } from '@/domain/breathing/filters';
import { SAMPLE_RATE_HZ } from '@/domain/mat/types';

/** Returns the output for 100 s of a unit cosine that has a peak at 90 s. */
function filterCosine(filter: Filter, frequencyHz: number): number[] {
  return Array.from({ length: 100 * SAMPLE_RATE_HZ }, (_, index) =>
    filter.apply(Math.cos(2 * Math.PI * frequencyHz * (index / SAMPLE_RATE_HZ - 90))),
  );
}

function measureGain(filter: Filter, frequencyHz: number): number {
  return Math.max(...filterCosine(filter, frequencyHz).slice(80 * SAMPLE_RATE_HZ));
}

describe('low-pass filter', () => {
  it.each([
    [0.2, 1],
    [1, Math.SQRT1_2],
    [3, 0.1],
  ])('with a 1 Hz cutoff passes %d Hz at a gain of %d', (frequencyHz, expectedGain) => {
    expect(measureGain(createLowPassFilter(1), frequencyHz)).toBeCloseTo(expectedGain, 1);
  });

  it('delays a peak in the passband by getLowPassDelaySec', () => {
    const output = filterCosine(createLowPassFilter(0.6), 0.1).slice(90 * SAMPLE_RATE_HZ, 95 * SAMPLE_RATE_HZ);
    expect(output.indexOf(Math.max(...output)) / SAMPLE_RATE_HZ).toBeCloseTo(getLowPassDelaySec(0.6), 1);
  });

  it('has no transient after reset', () => {
    const filter = createLowPassFilter(1);
    filter.apply(5000);
    filter.reset(0);
    expect(filter.apply(0)).toBe(0);
  });
});

describe('high-pass filter', () => {
  it('passes 8 BPM with a 0.05 Hz cutoff', () => {
    expect(measureGain(createHighPassFilter(0.05), 8 / 60)).toBeGreaterThan(0.9);
  });

  it('removes a constant offset', () => {
    expect(measureGain(createHighPassFilter(0.05), 0)).toBeCloseTo(0);
  });

  it('has no transient after reset to the next sample', () => {
    const filter = createHighPassFilter(0.05);
    filter.reset(20_000);
    expect(filter.apply(20_000)).toBe(0);
  });
});
