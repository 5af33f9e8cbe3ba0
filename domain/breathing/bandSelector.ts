import { createLowPassFilter, getLowPassDelaySec, type Filter } from './filters';
import { createPeakFinder, type PeakFinder } from './peakFinder';
import { createRhythmTracker, type RhythmTracker } from './rhythmTracker';

/** Low-pass cutoffs. The first band passes 120 BPM; the others remove more of the heartbeat. */
export const BAND_CUTOFFS_HZ = [2.5, 1.7, 1.15, 0.575];
/** A band locks only to a rhythm whose period is at least this many periods of its cutoff. */
const MINIMUM_PERIOD_RATIO = 1.3;
/** A peak is clear when its rise is at least this multiple of the threshold. */
const CLEAR_RISE_RATIO = 1.25;
/** Peaks that two bands place within this many periods of the lower cutoff are the same breath. */
const DUPLICATE_PERIOD_RATIO = MINIMUM_PERIOD_RATIO / 2;
/** Allows 200 a minute, so that a heartbeat mistaken for breathing reads as fast and is not halved to a normal rate. */
const REFRACTORY_SEC = 0.3;

interface Band {
  cutoffHz: number;
  filter: Filter;
  peakFinder: PeakFinder;
  rhythm: RhythmTracker;
  lastPeakSec: number;
}

export interface BandSelector {
  /** Consumes the next sample. Returns the time of a peak that the selected band confirms. */
  push(sample: number, timeSec: number, threshold: number): number | null;
  /** Returns the latest output of the widest band's filter. */
  getWideValue(): number;
  /** Returns whether the latest reported peak came from the widest band. */
  isWideSelected(): boolean;
  /** Discards the cycle in progress. The next sample is near 0. */
  reset(): void;
}

/**
 * Finds peaks in every band, and reports those of the narrowest band that is locked to a rhythm, or else of the widest.
 * No band's filter depends on the detected rate, so a wrong rate cannot sustain itself.
 */
export function createBandSelector(): BandSelector {
  const bands: Band[] = BAND_CUTOFFS_HZ.map((cutoffHz) => ({
    cutoffHz,
    filter: createLowPassFilter(cutoffHz),
    peakFinder: createPeakFinder(),
    rhythm: createRhythmTracker(MINIMUM_PERIOD_RATIO / cutoffHz),
    lastPeakSec: -Infinity,
  }));
  let reportedBand = bands[0];
  let reportedSec = -Infinity;
  let wideValue = 0;

  function canReport(band: Band, timeSec: number): boolean {
    const isOverridden = bands.some((other) => other.cutoffHz < band.cutoffHz && other.rhythm.isLocked(timeSec));
    // A regular band reports even an overdue peak, which may have been suppressed in the wider bands.
    return !isOverridden && (band === bands[0] || band.rhythm.isRegular());
  }

  /** Updates the band's rhythm, and returns whether the peak is reported. */
  function acceptPeak(band: Band, peakSec: number, timeSec: number, threshold: number): boolean {
    if (peakSec - band.lastPeakSec < REFRACTORY_SEC) return false;
    // The selection from before this peak applies, because the other bands may have confirmed the same breath already.
    const isSelected = canReport(band, timeSec);
    band.lastPeakSec = peakSec;
    band.rhythm.addPeak(peakSec, timeSec, band.peakFinder.getRise() >= CLEAR_RISE_RATIO * threshold);
    const duplicateSec = DUPLICATE_PERIOD_RATIO / Math.min(band.cutoffHz, reportedBand.cutoffHz);
    if (!isSelected || (band !== reportedBand && peakSec - reportedSec < duplicateSec)) return false;
    reportedBand = band;
    reportedSec = peakSec;
    return true;
  }

  return {
    push(sample, timeSec, threshold) {
      let hasPeak = false;
      for (let index = 0; index < bands.length; index += 1) {
        const band = bands[index];
        const value = band.filter.apply(sample);
        if (index === 0) wideValue = value;
        const peakSec = band.peakFinder.push(value, timeSec, threshold);
        if (peakSec === null) continue;
        if (acceptPeak(band, peakSec - getLowPassDelaySec(band.cutoffHz), timeSec, threshold)) hasPeak = true;
      }
      return hasPeak ? reportedSec : null;
    },
    getWideValue: () => wideValue,
    isWideSelected: () => reportedBand === bands[0],
    reset() {
      for (const band of bands) {
        band.filter.reset(0);
        band.peakFinder.reset();
      }
    },
  };
}
