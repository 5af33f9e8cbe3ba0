import { createPeakFinder } from './peakFinder';

/** In counts. The weakest median breath of the mat protocol is 1,000. */
const MINIMUM_RISE = 600;
/** A heartbeat near the threshold loses beats and looks slow. At this threshold, one of `MINIMUM_RISE` loses none. */
const SEARCH_THRESHOLD = MINIMUM_RISE / 2;
/** A heartbeat is at least 60 a minute. The margin covers the error of a peak's time. */
const MINIMUM_INTERVAL_SEC = 1.1;
/** Breathing is this many slow cycles within `WINDOW_SEC`, which holds them at 8 BPM. */
const MINIMUM_CYCLE_COUNT = 3;
const WINDOW_SEC = 30;

export interface WeakBreathingSearch {
  /** Consumes the next value. Returns true once the recent cycles cannot all be a heartbeat. */
  push(value: number, timeSec: number): boolean;
  /** Discards every cycle seen so far. */
  reset(): void;
}

/** Looks for cycles slower than a heartbeat, at a fixed threshold that does not depend on the amplitude reference. */
export function createWeakBreathingSearch(): WeakBreathingSearch {
  const peakFinder = createPeakFinder();
  let lastPeakSec: number | null = null;
  let slowPeaksSec: number[] = [];

  return {
    push(value, timeSec) {
      const peakSec = peakFinder.push(value, timeSec, SEARCH_THRESHOLD);
      if (peakSec === null) return false;
      const intervalSec = peakSec - (lastPeakSec ?? peakSec);
      lastPeakSec = peakSec;
      if (intervalSec < MINIMUM_INTERVAL_SEC || peakFinder.getRise() < MINIMUM_RISE) return false;
      slowPeaksSec = [...slowPeaksSec.filter((slowSec) => peakSec - slowSec <= WINDOW_SEC), peakSec];
      return slowPeaksSec.length >= MINIMUM_CYCLE_COUNT;
    },
    reset() {
      peakFinder.reset();
      lastPeakSec = null;
      slowPeaksSec = [];
    },
  };
}
