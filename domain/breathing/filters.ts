import { SAMPLE_RATE_HZ } from '@/domain/mat/types';

const BUTTERWORTH_DAMPING = Math.SQRT2;

export interface Filter {
  /** Consumes the next sample and returns the output. */
  apply(sample: number): number;
  /** Sets the state to that after a long constant input of `sample`. */
  reset(sample: number): void;
}

/** First-order high-pass filter. */
export function createHighPassFilter(cutoffHz: number): Filter {
  const weight = (2 * Math.PI * cutoffHz) / SAMPLE_RATE_HZ;
  let baseline = 0;

  return {
    apply(sample) {
      baseline += weight * (sample - baseline);
      return sample - baseline;
    },
    reset(sample) {
      baseline = sample;
    },
  };
}

/** Second-order Butterworth low-pass filter, in state-variable form with trapezoidal integrators. */
export function createLowPassFilter(cutoffHz: number): Filter {
  const gain = Math.tan((Math.PI * cutoffHz) / SAMPLE_RATE_HZ);
  const scale = 1 / (1 + gain * (gain + BUTTERWORTH_DAMPING));
  let bandPassState = 0;
  let lowPassState = 0;

  return {
    apply(sample) {
      const bandPass = scale * (bandPassState + gain * (sample - lowPassState));
      const lowPass = lowPassState + gain * bandPass;
      bandPassState = 2 * bandPass - bandPassState;
      lowPassState = 2 * lowPass - lowPassState;
      return lowPass;
    },
    reset(sample) {
      bandPassState = 0;
      lowPassState = sample;
    },
  };
}

/** Returns the group delay of the low-pass filter within its passband. */
export function getLowPassDelaySec(cutoffHz: number): number {
  return BUTTERWORTH_DAMPING / (2 * Math.PI * cutoffHz);
}
