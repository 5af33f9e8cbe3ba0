import { getRelativeDifference } from './statistics';

// Irregularity is a moving average of the relative difference between consecutive intervals.
const AVERAGING_WEIGHT = 0.1;
/** The most that one interval contributes, and the contribution of one that cannot belong to the band's rhythm. */
const MAXIMUM_IRREGULARITY = 0.4;
const LOCK_IRREGULARITY = 0.175;
const UNLOCK_IRREGULARITY = 0.28;
/** Two regular intervals away from the lock. */
const INITIAL_IRREGULARITY = 0.2;

/** A little longer than a breath at 8 BPM. */
const MAXIMUM_INTERVAL_SEC = 8;
/** How late the next peak may be before the lock is suspended. */
const MAXIMUM_LATENESS_SEC = 2;

export interface RhythmTracker {
  /** `isClear` is false for a peak that barely passed the threshold, whose neighbours may have been missed. */
  addPeak(peakSec: number, confirmedSec: number, isClear: boolean): void;
  isRegular(): boolean;
  /** True while the rhythm is regular and its next peak is not overdue. */
  isLocked(timeSec: number): boolean;
}

/** Tracks whether clear peaks arrive regularly and at least `minimumIntervalSec` apart. */
export function createRhythmTracker(minimumIntervalSec: number): RhythmTracker {
  let irregularity = INITIAL_IRREGULARITY;
  let isRegular = false;
  let lastPeakSec: number | null = null;
  let lastIntervalSec = 0;
  let lockedUntilSec = 0;

  return {
    addPeak(peakSec, confirmedSec, isClear) {
      const intervalSec = peakSec - (lastPeakSec ?? peakSec);
      if (lastIntervalSec > 0) {
        const isReliable = isClear && intervalSec <= MAXIMUM_INTERVAL_SEC;
        const isEligible = isReliable && intervalSec >= minimumIntervalSec;
        const difference = isEligible ? getRelativeDifference(intervalSec, lastIntervalSec) : MAXIMUM_IRREGULARITY;
        irregularity += AVERAGING_WEIGHT * (Math.min(difference, MAXIMUM_IRREGULARITY) - irregularity);
        isRegular = irregularity < (isRegular ? UNLOCK_IRREGULARITY : LOCK_IRREGULARITY);
        if (isReliable) lockedUntilSec = confirmedSec + Math.min(intervalSec, lastIntervalSec) + MAXIMUM_LATENESS_SEC;
      }
      lastPeakSec = peakSec;
      lastIntervalSec = intervalSec;
    },
    isRegular: () => isRegular,
    isLocked: (timeSec) => isRegular && timeSec < lockedUntilSec,
  };
}
