export interface BreathingLimits {
  slowBpm: number;
  fastBpm: number;
  apneaSeconds: number;
}

export interface BreathingAssessment {
  /** Breaths per minute, or null while the rate is unknown. During steady slow breathing, that breathing's rate. */
  bpm: number | null;
  /** Time of the latest breath's peak, or null before the first breath. */
  lastBreathSec: number | null;
  isApnea: boolean;
  isSlow: boolean;
  isFast: boolean;
}

/** The detector, rate and breathing rules of one session. All times are monitored time in seconds, from 0. */
export interface BreathingMonitor {
  /** Consumes the next 25 Hz sample, taken at `timeSec`. Returns the peak time of a breath that it confirms. */
  pushSample(sample: number, timeSec: number): number | null;
  /** Declares that the next sample does not continue the previous one, so that the step is not counted as a breath. */
  markGap(): void;
  /** Applies the rules at `timeSec`, which never decreases. */
  evaluate(timeSec: number): BreathingAssessment;
  setLimits(limits: BreathingLimits): void;
}
