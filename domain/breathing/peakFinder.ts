/** A slower fall is baseline drift. Half a cycle at 8 BPM takes 3.75 s. */
const MAXIMUM_FALL_SEC = 5;
/** On a falling baseline a breath rises less than it falls, so this fraction of the threshold is enough... */
const PARTIAL_RISE_RATIO = 0.7;
/** ...if the fall takes at most this long, which is too short for drift to add much to a heartbeat. */
const PARTIAL_RISE_MAXIMUM_FALL_SEC = 0.7;

export interface PeakFinder {
  /** Consumes the next value. Returns the time of a peak once the value has risen and fallen by `threshold`. */
  push(value: number, timeSec: number, threshold: number): number | null;
  /** Returns the rise to the latest confirmed peak. */
  getRise(): number;
  /** Discards the cycle in progress. */
  reset(): void;
}

export function createPeakFinder(): PeakFinder {
  let hasRisen = false;
  let troughValue = Infinity;
  let peakValue = 0;
  let peakSec = 0;
  let rise = 0;

  return {
    push(value, timeSec, threshold) {
      if (!hasRisen && value - troughValue <= PARTIAL_RISE_RATIO * threshold) {
        if (value < troughValue) troughValue = value;
        return null;
      }
      if (!hasRisen || value > peakValue) {
        hasRisen = true;
        peakValue = value;
        peakSec = timeSec;
      }
      if (peakValue - value <= threshold) return null;

      rise = peakValue - troughValue;
      const maximumFallSec = rise > threshold ? MAXIMUM_FALL_SEC : PARTIAL_RISE_MAXIMUM_FALL_SEC;
      hasRisen = false;
      troughValue = value;
      return timeSec - peakSec <= maximumFallSec ? peakSec : null;
    },
    getRise: () => rise,
    reset() {
      hasRisen = false;
      troughValue = Infinity;
    },
  };
}
