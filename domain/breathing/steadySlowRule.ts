const MINIMUM_DURATION_SEC = 10;
const MINIMUM_INTERVAL_COUNT = 2;
/** Largest difference between consecutive intervals, as a fraction of the longer one. */
const INTERVAL_TOLERANCE = 0.15;

export interface SteadySlowRule {
  addBreath(peakSec: number, slowBpm: number): void;
  /** Returns the rate of steady slow breathing at `timeSec`, or null if breathing is not steady and slow. */
  evaluate(timeSec: number, slowBpm: number): number | null;
}

/**
 * Recognises slow breathing before the 30 s rate does: a run of intervals that are each longer than `60 / slowBpm` seconds
 * and of about equal length. A single pause and periodic breathing contain no such run.
 */
export function createSteadySlowRule(): SteadySlowRule {
  let lastPeakSec: number | null = null;
  let lastIntervalSec = 0;
  let runStartSec = 0;
  let runIntervalCount = 0;
  let isSteadySlow = false;

  return {
    addBreath(peakSec, slowBpm) {
      const intervalSec = peakSec - (lastPeakSec ?? peakSec);
      const isSimilar =
        Math.abs(intervalSec - lastIntervalSec) <= INTERVAL_TOLERANCE * Math.max(intervalSec, lastIntervalSec);
      if (intervalSec <= 60 / slowBpm) {
        runIntervalCount = 0;
        isSteadySlow = false;
      } else if (runIntervalCount > 0 && isSimilar) {
        runIntervalCount += 1;
      } else {
        runStartSec = peakSec - intervalSec;
        runIntervalCount = 1;
      }
      lastPeakSec = peakSec;
      lastIntervalSec = intervalSec;
    },
    evaluate(timeSec, slowBpm) {
      if (lastPeakSec === null || lastIntervalSec <= 60 / slowBpm) return null;
      isSteadySlow ||=
        runIntervalCount >= MINIMUM_INTERVAL_COUNT &&
        timeSec - runStartSec >= MINIMUM_DURATION_SEC &&
        timeSec - lastPeakSec >= 60 / slowBpm;
      // Rounding must not lift the rate to slowBpm.
      return isSteadySlow ? Math.min(Math.round(60 / lastIntervalSec), slowBpm - 1) : null;
    },
  };
}
