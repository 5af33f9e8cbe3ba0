import { LIMIT_RANGES } from '@/domain/settings/limits';

import { createAmplitudeReference } from './amplitudeReference';
import { BAND_CUTOFFS_HZ, createBandSelector } from './bandSelector';
import { createHighPassFilter, getLowPassDelaySec } from './filters';
import { createPeakFinder } from './peakFinder';
import { createShallowBreathSearch } from './shallowBreathSearch';
import type { BreathingMonitor } from './types';
import { createWeakBreathingSearch } from './weakBreathingSearch';

const BASELINE_CUTOFF_HZ = 0.05;
/** As a fraction of the reference: above a heartbeat (up to a fifth) and below shallow breathing (a third). */
const THRESHOLD_RATIO = 0.265;
/** The threshold of the shallow breath search, as a fraction of the full threshold. */
const SHALLOW_THRESHOLD_RATIO = 0.55;
const WIDE_DELAY_SEC = getLowPassDelaySec(BAND_CUTOFFS_HZ[0]);
/** The longest apnea delay, so that the alarm has sounded before the reference can be discarded. */
const WEAK_SEARCH_DELAY_SEC = LIMIT_RANGES.apneaSeconds.max;

export type BreathDetector = Pick<BreathingMonitor, 'pushSample' | 'markGap'>;

/** Finds breaths in the 25 Hz signal, causally and in constant memory. docs/detection.md describes the stages. */
export function createBreathDetector(): BreathDetector {
  const baselineFilter = createHighPassFilter(BASELINE_CUTOFF_HZ);
  const bandSelector = createBandSelector();
  const shallowPeakFinder = createPeakFinder();
  const shallowSearch = createShallowBreathSearch();
  const weakSearch = createWeakBreathingSearch();
  // A sample can confirm a shallow and a full breath together. The second is returned with the next sample.
  const pendingPeaksSec: number[] = [];
  let reference = createAmplitudeReference();
  let threshold = 0;
  let shallowThreshold = 0;
  let isContinuous = false;
  let lastPeakSec = 0;
  // The unsmoothed range since the latest breath, so that the amplitude does not depend on the band or the rate.
  let cycleMinimum = 0;
  let cycleMaximum = 0;

  function startCycle(value: number): void {
    cycleMinimum = cycleMaximum = value;
    threshold = THRESHOLD_RATIO * reference.getAmplitude();
    shallowThreshold = SHALLOW_THRESHOLD_RATIO * threshold;
  }

  function restart(sample: number): void {
    baselineFilter.reset(sample);
    bandSelector.reset();
    shallowPeakFinder.reset();
    weakSearch.reset();
    startCycle(0);
    isContinuous = true;
  }

  function addBreath(peakSec: number): void {
    const shallowSec = shallowSearch.closeInterval(peakSec);
    if (shallowSec !== null && bandSelector.isWideSelected()) pendingPeaksSec.push(shallowSec);
    pendingPeaksSec.push(peakSec);
    reference.addBreath(cycleMaximum - cycleMinimum, peakSec - lastPeakSec);
    weakSearch.reset();
    lastPeakSec = peakSec;
  }

  /** Returns whether an apnea is due to a reference taken from the movement of putting the baby down. */
  function detectInflatedReference(timeSec: number): boolean {
    return reference.isProvisional() && weakSearch.push(bandSelector.getWideValue(), timeSec);
  }

  return {
    pushSample(sample, timeSec) {
      if (!isContinuous) restart(sample);
      const value = baselineFilter.apply(sample);
      if (value < cycleMinimum) cycleMinimum = value;
      if (value > cycleMaximum) cycleMaximum = value;

      const peakSec = bandSelector.push(value, timeSec, threshold);
      const shallowSec = shallowPeakFinder.push(bandSelector.getWideValue(), timeSec, shallowThreshold);
      if (shallowSec !== null) shallowSearch.addCandidate(shallowSec - WIDE_DELAY_SEC);
      if (peakSec !== null) {
        addBreath(peakSec);
        startCycle(value);
      } else if (timeSec - lastPeakSec >= WEAK_SEARCH_DELAY_SEC && detectInflatedReference(timeSec)) {
        reference = createAmplitudeReference();
        startCycle(value);
      }
      return pendingPeaksSec.length === 0 ? null : (pendingPeaksSec.shift() ?? null);
    },
    markGap() {
      isContinuous = false;
    },
  };
}
