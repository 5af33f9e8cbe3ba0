import { createSlidingQuantile, getRelativeDifference } from './statistics';

// Amplitudes are in counts, peak to peak. The mat protocol puts a median breath between 1,000 and 8,000.
const MINIMUM_AMPLITUDE = 750;
const MAXIMUM_AMPLITUDE = 8000;
/** The reference before the first breath. Its threshold lies well above sensor noise and below the weakest breath. */
const INITIAL_AMPLITUDE = 2500;

/** About 10 min of breathing, so that a burst of movement or a shallow stretch stays a minority. */
const LONG_WINDOW_SIZE = 400;
/** Below the median, because movement adds only large cycles. */
const LONG_QUANTILE = 0.45;
/** A cycle enters the long window at no more than this multiple of the reference. */
const MAXIMUM_GROWTH_RATIO = 3;

const STEADY_WINDOW_SIZE = 60;
/** A cycle is steady when it and the two before it each matched their predecessor in amplitude and interval. */
const STEADY_MATCH_COUNT = 3;
const STEADY_TOLERANCE = 0.35;
/** Movement yields a few steady cycles by chance, so the steady median applies only from this many. */
const MINIMUM_STEADY_COUNT = 30;

/** Longer than a breath at 8 BPM and shorter than the shortest apnea delay. */
const UNVERIFIED_TIMEOUT_SEC = 8;

export interface AmplitudeReference {
  addBreath(amplitude: number, intervalSec: number): void;
  /** Returns the amplitude of this baby's typical breath, `elapsedSec` after the latest one. */
  getAmplitude(elapsedSec: number): number;
}

/**
 * The larger of a long quantile of all cycles, which resists movement and shallow stretches, and a short median of steady
 * cycles, which follows a stronger signal within a minute. Only breaths update either, so nothing decays during a pause.
 */
export function createAmplitudeReference(): AmplitudeReference {
  const steadyMedian = createSlidingQuantile(STEADY_WINDOW_SIZE, 0.5);
  let longQuantile = createSlidingQuantile(LONG_WINDOW_SIZE, LONG_QUANTILE);
  let reference = INITIAL_AMPLITUDE;
  let lastAmplitude = 0;
  let lastIntervalSec = 0;
  let matchCount = 0;

  function isVerified(): boolean {
    return steadyMedian.getCount() >= MINIMUM_STEADY_COUNT;
  }

  return {
    addBreath(amplitude, intervalSec) {
      const isMatch =
        getRelativeDifference(amplitude, lastAmplitude) <= STEADY_TOLERANCE &&
        getRelativeDifference(intervalSec, lastIntervalSec) <= STEADY_TOLERANCE;
      matchCount = isMatch ? matchCount + 1 : 0;
      lastAmplitude = amplitude;
      lastIntervalSec = intervalSec;

      const isSteady = matchCount >= STEADY_MATCH_COUNT;
      const clampedAmplitude = Math.min(Math.max(amplitude, MINIMUM_AMPLITUDE), MAXIMUM_AMPLITUDE);
      longQuantile.add(Math.min(clampedAmplitude, MAXIMUM_GROWTH_RATIO * reference));
      if (isSteady) steadyMedian.add(clampedAmplitude);
      reference = Math.max(longQuantile.getValue(), isVerified() ? steadyMedian.getValue() : 0);
    },
    getAmplitude(elapsedSec) {
      if (elapsedSec > UNVERIFIED_TIMEOUT_SEC && !isVerified() && longQuantile.getCount() > 0) {
        longQuantile = createSlidingQuantile(LONG_WINDOW_SIZE, LONG_QUANTILE);
        reference = Math.min(
          reference,
          Math.max(INITIAL_AMPLITUDE, steadyMedian.getCount() > 0 ? steadyMedian.getValue() : 0),
        );
      }
      return reference;
    },
  };
}
