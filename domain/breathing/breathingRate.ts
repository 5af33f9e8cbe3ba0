export const RATE_WINDOW_SEC = 30;
const MINIMUM_BREATH_COUNT = 3;

export interface BreathingRate {
  /** `confirmedSec` is when the detector confirmed the breath, so that its latency does not shorten the window. */
  addBreath(confirmedSec: number): void;
  /** Breaths per minute at `timeSec`, which never decreases, or null before the third breath. */
  getBpm(timeSec: number): number | null;
  isWindowFull(timeSec: number): boolean;
}

/** Counts the breaths of the last 30 s. Until 30 s after the first breath, the rate comes from the intervals so far. */
export function createBreathingRate(): BreathingRate {
  const windowTimesSec: number[] = [];
  let firstBreathSec = Infinity;
  let lastBreathSec = 0;
  let breathCount = 0;

  function isWindowFull(timeSec: number): boolean {
    return timeSec - firstBreathSec >= RATE_WINDOW_SEC;
  }

  function dropExpiredBreaths(timeSec: number): void {
    while (windowTimesSec.length > 0 && windowTimesSec[0] <= timeSec - RATE_WINDOW_SEC) windowTimesSec.shift();
  }

  function computeIntervalBpm(timeSec: number): number {
    const closedIntervalRate = (breathCount - 1) / (lastBreathSec - firstBreathSec);
    // An overdue breath lowers the rate as if it came now.
    const openIntervalRate = breathCount / (timeSec - firstBreathSec);
    return Math.round(60 * Math.min(closedIntervalRate, openIntervalRate));
  }

  return {
    addBreath(confirmedSec) {
      firstBreathSec = Math.min(firstBreathSec, confirmedSec);
      lastBreathSec = confirmedSec;
      breathCount += 1;
      dropExpiredBreaths(confirmedSec);
      windowTimesSec.push(confirmedSec);
    },
    getBpm(timeSec) {
      if (breathCount < MINIMUM_BREATH_COUNT) return null;
      if (!isWindowFull(timeSec)) return computeIntervalBpm(timeSec);
      dropExpiredBreaths(timeSec);
      return (windowTimesSec.length * 60) / RATE_WINDOW_SEC;
    },
    isWindowFull,
  };
}
