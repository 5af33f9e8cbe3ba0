const SMOOTHING_FACTOR = 0.4;
const MINIMUM_AMPLITUDE = 300;
const THRESHOLD_RATIO = 0.3;
const REFERENCE_WEIGHT = 0.05;

export interface BreathDetector {
  /** Consumes the next sample. Returns the peak time of a breath that it confirms. */
  pushSample(sample: number, timeSec: number): number | null;
  markGap(): void;
}

/** Finds peaks with a hysteresis threshold that follows the amplitude of recent breaths. */
export function createBreathDetector(): BreathDetector {
  let isContinuous = false;
  let isRising = false;
  let value = 0;
  let trough = 0;
  let peak = 0;
  let peakSec = 0;
  let reference = 0;

  return {
    pushSample(sample, timeSec) {
      if (!isContinuous) {
        value = trough = sample;
        isRising = false;
        isContinuous = true;
      }
      value += SMOOTHING_FACTOR * (sample - value);
      const threshold = Math.max(MINIMUM_AMPLITUDE, THRESHOLD_RATIO * reference);
      if (!isRising) {
        trough = Math.min(trough, value);
        isRising = value - trough > threshold;
        peak = -Infinity;
      }
      if (value > peak) {
        peak = value;
        peakSec = timeSec;
      }
      if (!isRising || peak - value < threshold) return null;
      reference =
        reference === 0
          ? peak - trough
          : reference + REFERENCE_WEIGHT * (Math.min(peak - trough, 2 * reference) - reference);
      isRising = false;
      trough = value;
      return peakSec;
    },
    markGap() {
      isContinuous = false;
    },
  };
}
