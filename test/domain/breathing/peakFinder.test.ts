import { createPeakFinder } from '@/domain/breathing/peakFinder';

const THRESHOLD = 100;

function findPeaks(values: number[], stepSec = 0.5, finder = createPeakFinder()): number[] {
  return values.flatMap((value, index) => finder.push(value, index * stepSec, THRESHOLD) ?? []);
}

it('reports the time of the maximum once the value has fallen by the threshold', () => {
  expect(findPeaks([0, 150, 300, 250, 150])).toEqual([1]);
});

it('ignores swings within the threshold', () => {
  expect(findPeaks([0, 90, 0, 90, 0, 90, 0])).toEqual([]);
});

it('counts a notched peak once', () => {
  expect(findPeaks([0, 280, 200, 300, 0])).toEqual([1.5]);
});

it('does not count a signal that starts on a peak', () => {
  expect(findPeaks([300, 150, 0])).toEqual([]);
});

it('accepts a partial rise before a quick fall', () => {
  expect(findPeaks([0, 80, -50])).toEqual([0.5]);
});

it('rejects a partial rise before a gradual fall', () => {
  expect(findPeaks([0, 80, 0, 70, -10, 60, -30])).toEqual([]);
});

it('rejects a fall that takes more than 5 s', () => {
  expect(findPeaks([0, 300, 260, 220, 180], 2)).toEqual([]);
});

it('discards the rise on reset', () => {
  const finder = createPeakFinder();
  findPeaks([0, 300], 0.5, finder);
  finder.reset();
  expect(findPeaks([300, 0], 0.5, finder)).toEqual([]);
});
