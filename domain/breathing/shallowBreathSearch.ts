/** An interval is searched when it exceeds the average by this ratio. */
const GAP_RATIO = 1.5;
/** A longer interval may be slow breathing or a pause, where small peaks are heartbeats. */
const MAXIMUM_GAP_SEC = 2.5;
const MINIMUM_DISTANCE_SEC = 0.4;
const AVERAGING_WEIGHT = 0.2;

export interface ShallowBreathSearch {
  addCandidate(peakSec: number): void;
  /** Ends an interval with the full breath at `peakSec`. Returns the time of a shallow breath within it, if any. */
  closeInterval(peakSec: number): number | null;
}

/**
 * Recovers one shallow breath from a short gap in the rhythm. It is reported only with the full breath that follows, so it
 * cannot postpone an apnea alarm.
 */
export function createShallowBreathSearch(): ShallowBreathSearch {
  let candidatesSec: number[] = [];
  let startSec = -Infinity;
  let averageIntervalSec = 1;

  function findCentralCandidate(endSec: number): number | null {
    let bestSec: number | null = null;
    let bestDistanceSec = MINIMUM_DISTANCE_SEC;
    for (const candidateSec of candidatesSec) {
      const distanceSec = Math.min(candidateSec - startSec, endSec - candidateSec);
      if (distanceSec > bestDistanceSec) {
        bestSec = candidateSec;
        bestDistanceSec = distanceSec;
      }
    }
    return bestSec;
  }

  return {
    addCandidate(peakSec) {
      if (peakSec - startSec < MAXIMUM_GAP_SEC) candidatesSec.push(peakSec);
    },
    closeInterval(peakSec) {
      const intervalSec = peakSec - startSec;
      const isGap = intervalSec > GAP_RATIO * averageIntervalSec && intervalSec < MAXIMUM_GAP_SEC;
      const shallowSec = isGap ? findCentralCandidate(peakSec) : null;
      averageIntervalSec += AVERAGING_WEIGHT * (Math.min(intervalSec, MAXIMUM_GAP_SEC) - averageIntervalSec);
      candidatesSec = [];
      startSec = peakSec;
      return shallowSec;
    },
  };
}
