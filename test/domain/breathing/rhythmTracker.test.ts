import { createRhythmTracker } from '@/domain/breathing/rhythmTracker';

const MINIMUM_INTERVAL_SEC = 2;

function trackIntervals(intervalsSec: number[], isClear = true) {
  const tracker = createRhythmTracker(MINIMUM_INTERVAL_SEC);
  let timeSec = 0;
  for (const intervalSec of [0, ...intervalsSec]) {
    timeSec += intervalSec;
    tracker.addPeak(timeSec, timeSec, isClear);
  }
  return { isLockedAfter: (elapsedSec: number) => tracker.isLocked(timeSec + elapsedSec) };
}

function repeatIntervals(pattern: number[], count: number): number[] {
  return Array.from({ length: count }, () => pattern).flat();
}

it('locks on the third equal interval', () => {
  expect(trackIntervals([4, 4]).isLockedAfter(0)).toBe(false);
  expect(trackIntervals([4, 4, 4]).isLockedAfter(0)).toBe(true);
});

it.each([
  ['irregular intervals', [2, 5]],
  ['intervals below minimumIntervalSec', [1.5]],
  ['intervals longer than the slowest breath', [20]],
])('does not lock on %s', (_, pattern) => {
  expect(trackIntervals(repeatIntervals(pattern, 20)).isLockedAfter(0)).toBe(false);
});

it('does not lock on peaks that barely pass the threshold', () => {
  expect(trackIntervals(repeatIntervals([4], 20), false).isLockedAfter(0)).toBe(false);
});

it('keeps the lock through one irregular interval', () => {
  expect(trackIntervals([...repeatIntervals([4], 10), 7]).isLockedAfter(0)).toBe(true);
});

it('suspends the lock when the next peak is 2 s late', () => {
  const { isLockedAfter } = trackIntervals(repeatIntervals([4], 10));
  expect([isLockedAfter(5.9), isLockedAfter(6)]).toEqual([true, false]);
});
