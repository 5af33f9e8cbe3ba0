import { SAMPLE_RATE_HZ } from '@/domain/mat/types';

export const NORMAL_BPM = 40;

// Amplitudes are in counts. The breath and the heartbeat are peak to peak.
const BREATH_AMPLITUDE = 4000;
const HEARTBEAT_AMPLITUDE = 200;
const NOISE_AMPLITUDE = 40;
const HEART_BPM = 132;

const INTERVAL_VARIATION = 0.06;
const AMPLITUDE_VARIATION = 0.15;

/** A cycle runs from phase 0 (exhaled) through this phase (inhaled) to 1. */
const PEAK_PHASE = 0.45;
const FORCED_INHALE_PHASE_STEP = PEAK_PHASE / 4;

const MOVEMENT_COUNTS_PER_LEVEL = 0.8;
const MOVEMENT_DECAY = 0.95;

export interface BreathSignal {
  getNextSample(isPresent: boolean, motionLevel: number): number;
  /** Takes effect within the current breath. At 0 the chest exhales and rests, with no further peak. */
  setRate(bpm: number): void;
  /** Inhales to a peak within 4 samples, then breathes at exactly `bpm` until the next `setRate`. */
  startSteadyRate(bpm: number): void;
}

function getPhaseStep(bpm: number): number {
  return bpm / 60 / SAMPLE_RATE_HZ;
}

/** Returns the chest's expansion, from 0 to 1. */
function getExpansion(phase: number): number {
  const progress = phase < PEAK_PHASE ? phase / PEAK_PHASE : (1 - phase) / (1 - PEAK_PHASE);
  return (1 - Math.cos(Math.PI * progress)) / 2;
}

/** Returns the phase with the same expansion in the other half of the cycle. */
function getMirroredPhase(phase: number): number {
  const exhaleRatio = (1 - PEAK_PHASE) / PEAK_PHASE;
  return phase < PEAK_PHASE ? 1 - phase * exhaleRatio : (1 - phase) / exhaleRatio;
}

/** Synthesizes the mat's 25 Hz signal: breathing, a heartbeat, body movement and sensor noise. */
export function createBreathSignal(getRandom: () => number): BreathSignal {
  let mode: 'natural' | 'steady' | 'forcedInhale' | 'pause' = 'natural';
  let phaseStep = getPhaseStep(NORMAL_BPM);
  let phase = 0;
  let speedFactor = 1;
  let amplitude = BREATH_AMPLITUDE;
  let heartPhase = 0;
  let movement = 0;

  function getDeviation(limit: number): number {
    return (getRandom() * 2 - 1) * limit;
  }

  function startBreath(): void {
    phase -= 1;
    if (mode !== 'natural') return;
    speedFactor = 1 + getDeviation(INTERVAL_VARIATION);
    amplitude = BREATH_AMPLITUDE * (1 + getDeviation(AMPLITUDE_VARIATION));
  }

  function advancePhase(): void {
    if (mode === 'pause') {
      phase = Math.min(1, phase + phaseStep);
    } else if (mode === 'forcedInhale') {
      phase = Math.min(PEAK_PHASE, phase + FORCED_INHALE_PHASE_STEP);
      if (phase === PEAK_PHASE) mode = 'steady';
    } else {
      phase += phaseStep * speedFactor;
      if (phase >= 1) startBreath();
    }
  }

  return {
    getNextSample(isPresent, motionLevel) {
      const noise = getDeviation(NOISE_AMPLITUDE);
      if (!isPresent) return noise;
      advancePhase();
      heartPhase = (heartPhase + getPhaseStep(HEART_BPM)) % 1;
      movement = movement * MOVEMENT_DECAY + getDeviation(motionLevel * MOVEMENT_COUNTS_PER_LEVEL);
      const breath = amplitude * getExpansion(phase) - BREATH_AMPLITUDE / 2;
      return breath + HEARTBEAT_AMPLITUDE * getExpansion(heartPhase) + movement + noise;
    },

    setRate(bpm) {
      if (bpm > 0) {
        mode = 'natural';
        phaseStep = getPhaseStep(bpm);
      } else {
        mode = 'pause';
        if (phase < PEAK_PHASE) phase = getMirroredPhase(phase);
      }
    },

    startSteadyRate(bpm) {
      mode = 'forcedInhale';
      phaseStep = getPhaseStep(bpm);
      speedFactor = 1;
      if (phase > PEAK_PHASE) phase = getMirroredPhase(phase);
    },
  };
}
