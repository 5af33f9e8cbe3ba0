import { clamp, createSlidingQuantile, getRelativeDifference } from './statistics';

// Amplitudes are in counts, peak to peak. The mat protocol puts a median breath between 1,000 and 8,000.
const MINIMUM_AMPLITUDE = 750;
const MAXIMUM_AMPLITUDE = 8000;
/** A larger cycle is movement, however regular. */
const MOVEMENT_AMPLITUDE = 2 * MAXIMUM_AMPLITUDE;
/** The reference before the first breath. Its threshold lies well above sensor noise and below the weakest breath. */
const INITIAL_AMPLITUDE = 2000;

/** About 20 min of breathing, so that a burst of movement or a shallow stretch stays a minority. */
const LONG_WINDOW_SIZE = 800;
/** Below the median, because movement adds only large cycles. */
const LONG_QUANTILE = 0.45;

const STEADY_WINDOW_SIZE = 60;
/** A cycle is steady after this many in a row have matched their predecessor in amplitude and interval. */
const STEADY_MATCH_COUNT = 3;
const STEADY_TOLERANCE = 0.35;
/** Movement yields a few steady cycles by chance, so their median raises the reference only from this many. */
const MINIMUM_STEADY_COUNT = 30;
/** The reference stays within these multiples of the steady median, however long a movement lasts. */
const MINIMUM_STEADY_RATIO = 0.9;
const MAXIMUM_STEADY_RATIO = 3;

/** Longer than a breath at 8 BPM and shorter than the shortest apnea delay. */
const PROVISIONAL_TIMEOUT_SEC = 8;
/** More cycles than this without steady breathing are irregular breathing, not one movement. */
const MAXIMUM_PROVISIONAL_COUNT = 100;

export interface AmplitudeReference {
  addBreath(amplitude: number, intervalSec: number): void;
  /** Returns the amplitude of this baby's typical breath, `elapsedSec` after the latest one. */
  getAmplitude(elapsedSec: number): number;
}

/**
 * The larger of a long quantile of all cycles, which resists movement and shallow stretches, and a short median of steady
 * cycles, which follows a stronger signal within a minute. Only breaths update either, so an established reference does
 * not decay during a pause.
 */
export function createAmplitudeReference(): AmplitudeReference {
  const steadyMedian = createSlidingQuantile(STEADY_WINDOW_SIZE, 0.5);
  const longQuantile = createSlidingQuantile(LONG_WINDOW_SIZE, LONG_QUANTILE);
  let reference = INITIAL_AMPLITUDE;
  let lastAmplitude = 0;
  let lastIntervalSec = 0;
  let matchCount = 0;
  // Before any steady breathing, every cycle may have been the movement of putting the baby down. If a gap follows such
  // a start, the reference is discarded, once.
  let state: 'provisional' | 'discarded' | 'established' = 'provisional';

  function computeReference(): number {
    if (steadyMedian.getCount() === 0) return longQuantile.getValue();
    const minimum =
      steadyMedian.getCount() >= MINIMUM_STEADY_COUNT ? MINIMUM_STEADY_RATIO * steadyMedian.getValue() : 0;
    return clamp(longQuantile.getValue(), minimum, MAXIMUM_STEADY_RATIO * steadyMedian.getValue());
  }

  return {
    addBreath(amplitude, intervalSec) {
      if (state === 'discarded') {
        // This cycle's range still holds the end of the discarded movement.
        state = 'established';
        return;
      }
      const isMatch =
        amplitude < MOVEMENT_AMPLITUDE &&
        getRelativeDifference(amplitude, lastAmplitude) <= STEADY_TOLERANCE &&
        getRelativeDifference(intervalSec, lastIntervalSec) <= STEADY_TOLERANCE;
      matchCount = isMatch ? matchCount + 1 : 0;
      lastAmplitude = amplitude;
      lastIntervalSec = intervalSec;

      const clampedAmplitude = clamp(amplitude, MINIMUM_AMPLITUDE, MAXIMUM_AMPLITUDE);
      longQuantile.add(clampedAmplitude);
      if (matchCount >= STEADY_MATCH_COUNT) steadyMedian.add(clampedAmplitude);
      reference = computeReference();
      if (steadyMedian.getCount() > 0 || longQuantile.getCount() > MAXIMUM_PROVISIONAL_COUNT) state = 'established';
    },
    getAmplitude(elapsedSec) {
      if (state === 'provisional' && elapsedSec > PROVISIONAL_TIMEOUT_SEC && reference > INITIAL_AMPLITUDE) {
        longQuantile.clear();
        reference = INITIAL_AMPLITUDE;
        state = 'discarded';
      }
      return reference;
    },
  };
}
