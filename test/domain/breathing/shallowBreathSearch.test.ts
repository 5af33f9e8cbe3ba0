import { createShallowBreathSearch } from '@/domain/breathing/shallowBreathSearch';

/** Searches an interval that follows 20 s at 60 BPM. Times are relative to its start. */
function searchInterval(intervalSec: number, candidatesSec: number[]): number | null {
  const search = createShallowBreathSearch();
  for (let peakSec = -20; peakSec <= 0; peakSec += 1) search.closeInterval(peakSec);
  candidatesSec.forEach((candidateSec) => search.addCandidate(candidateSec));
  return search.closeInterval(intervalSec);
}

it('returns the most central candidate of a doubled interval', () => {
  expect(searchInterval(2, [0.5, 1.1, 2])).toBe(1.1);
});

it('returns nothing from an interval of the usual length', () => {
  expect(searchInterval(1.2, [0.6])).toBeNull();
});

it('returns nothing from an interval long enough to be slow breathing', () => {
  expect(searchInterval(3, [1, 2])).toBeNull();
});

it('ignores a candidate next to a full breath', () => {
  expect(searchInterval(2, [0.3, 1.8])).toBeNull();
});
