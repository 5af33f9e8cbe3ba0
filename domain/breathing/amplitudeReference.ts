import { clamp } from '@/domain/clamp';

import { createSlidingQuantile, getRelativeDifference } from './statistics';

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
/** A few cycles may all be a shallow stretch, so the quantile starts here and falls to `LONG_QUANTILE`. */
const WARM_UP_QUANTILE = 0.8;
/** The number of cycles over which the quantile falls, and for which the reference can be provisional. */
const WARM_UP_COUNT = 100;

const STEADY_WINDOW_SIZE = 60;
/** A cycle is steady after this many in a row have matched their predecessor in amplitude and interval. */
const STEADY_MATCH_COUNT = 3;
const STEADY_TOLERANCE = 0.35;
/** Movement yields a few steady cycles by chance, so their median raises the reference only from this many. */
const MINIMUM_STEADY_COUNT = 30;
/** The reference stays within these multiples of the steady median, however long a movement lasts. */
const MINIMUM_STEADY_RATIO = 0.9;
const MAXIMUM_STEADY_RATIO = 3;

export interface AmplitudeReference {
  addBreath(amplitude: number, intervalSec: number): void;
  /** Returns the amplitude of this baby's typical breath. */
  getAmplitude(): number;
  /** True while the reference may have been raised by nothing but the movement of putting the baby down. */
  isProvisional(): boolean;
}

/**
 * The larger of a long quantile of all cycles, which resists movement and shallow stretches, and a short median of steady
 * cycles, which follows a stronger signal within a minute. Only breaths update either, so the reference does not
 * decay during a pause.
 */
export function createAmplitudeReference(): AmplitudeReference {
  const steadyCycles = createSlidingQuantile(STEADY_WINDOW_SIZE);
  const allCycles = createSlidingQuantile(LONG_WINDOW_SIZE);
  let reference = INITIAL_AMPLITUDE;
  let lastAmplitude = 0;
  let lastIntervalSec = 0;
  let matchCount = 0;

  function computeReference(): number {
    // Without steady breathing as a bound, the largest cycles are likely to be movement.
    if (steadyCycles.getCount() === 0) return allCycles.getValue(LONG_QUANTILE);
    const warmUpWeight = Math.max(0, 1 - allCycles.getCount() / WARM_UP_COUNT);
    const quantile = LONG_QUANTILE + warmUpWeight * (WARM_UP_QUANTILE - LONG_QUANTILE);
    const steadyMedian = steadyCycles.getValue(0.5);
    const minimum = steadyCycles.getCount() >= MINIMUM_STEADY_COUNT ? MINIMUM_STEADY_RATIO * steadyMedian : 0;
    return clamp(allCycles.getValue(quantile), minimum, MAXIMUM_STEADY_RATIO * steadyMedian);
  }

  return {
    addBreath(amplitude, intervalSec) {
      const isMatch =
        amplitude < MOVEMENT_AMPLITUDE &&
        getRelativeDifference(amplitude, lastAmplitude) <= STEADY_TOLERANCE &&
        getRelativeDifference(intervalSec, lastIntervalSec) <= STEADY_TOLERANCE;
      matchCount = isMatch ? matchCount + 1 : 0;
      lastAmplitude = amplitude;
      lastIntervalSec = intervalSec;

      const clampedAmplitude = clamp(amplitude, MINIMUM_AMPLITUDE, MAXIMUM_AMPLITUDE);
      allCycles.add(clampedAmplitude);
      if (matchCount >= STEADY_MATCH_COUNT) steadyCycles.add(clampedAmplitude);
      reference = computeReference();
    },
    getAmplitude: () => reference,
    isProvisional: () =>
      reference > INITIAL_AMPLITUDE && steadyCycles.getCount() === 0 && allCycles.getCount() <= WARM_UP_COUNT,
  };
}
