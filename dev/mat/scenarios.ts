import { NORMAL_BPM } from './breathSignal';
import type { RadioControls } from './simulatedRadio';
import { DEFAULT_BATTERY_PERCENT, DEFAULT_TEMP_C, RESTING_MOTION_LEVEL, type SensorControls } from './simulatedSensors';
import type { StreamControls } from './simulatedStreams';

export type MatControls = SensorControls & StreamControls & RadioControls;

interface ScenarioStep {
  apply(mat: MatControls): void;
  /** Without it, the step lasts until another scenario starts. */
  durationSec?: number;
}

export interface Scenario {
  label: string;
  description: string;
  /** Applied in order. Normal breathing follows the last step, unless `isRepeating` is set. */
  steps: ScenarioStep[];
  isRepeating?: boolean;
}

/** Undoes what any scenario has set. */
export function resetScenario(mat: MatControls): void {
  mat.setBreathingRate(NORMAL_BPM);
  mat.setPresence(true);
  mat.setMotion(RESTING_MOTION_LEVEL);
  mat.setBattery(DEFAULT_BATTERY_PERCENT);
  mat.setTemperature(DEFAULT_TEMP_C);
  for (const stream of ['breath', 'status'] as const) {
    mat.setStreamSilent(stream, false);
    mat.setStreamMalformed(stream, false);
  }
  mat.setPower(true);
}

export const SCENARIOS = {
  normal: {
    label: 'Normal breathing',
    description: `About ${NORMAL_BPM} BPM`,
    steps: [{ apply: (mat) => mat.setBreathingRate(NORMAL_BPM) }],
  },
  slow: {
    label: 'Slow breathing',
    description: '15 BPM for 12 s',
    steps: [{ apply: (mat) => mat.startSteadyBreathing(15), durationSec: 12 }],
  },
  fast: {
    label: 'Fast breathing',
    description: '90 BPM for 60 s',
    steps: [{ apply: (mat) => mat.setBreathingRate(90), durationSec: 60 }],
  },
  apnea: {
    label: 'Pause',
    description: 'No peaks for 21 s',
    steps: [{ apply: (mat) => mat.setBreathingRate(0), durationSec: 21 }],
  },
  longApnea: {
    label: 'Unending pause',
    description: 'Noise and heartbeat only',
    steps: [{ apply: (mat) => mat.setBreathingRate(0) }],
  },
  periodic: {
    label: 'Periodic breathing',
    description: '12 s bursts, 7 s pauses',
    steps: [
      { apply: (mat) => mat.setBreathingRate(55), durationSec: 12 },
      { apply: (mat) => mat.setBreathingRate(0), durationSec: 7 },
    ],
    isRepeating: true,
  },
  offMat: {
    label: 'Baby lifted',
    description: 'Presence false',
    steps: [{ apply: (mat) => mat.setPresence(false) }],
  },
  wake: {
    label: 'Waking',
    description: 'Motion 120 for 25 s',
    steps: [{ apply: (mat) => mat.setMotion(120), durationSec: 25 }],
  },
  powerOff: {
    label: 'Power off',
    description: 'The link drops',
    steps: [{ apply: (mat) => mat.setPower(false) }],
  },
  silent: {
    label: 'Silent mat',
    description: 'Connected, no packets',
    steps: [
      {
        apply(mat) {
          mat.setStreamSilent('breath', true);
          mat.setStreamSilent('status', true);
        },
      },
    ],
  },
  malformed: {
    label: 'Malformed packets',
    description: 'Truncated breath packets',
    steps: [{ apply: (mat) => mat.setStreamMalformed('breath', true) }],
  },
  lowBattery: {
    label: 'Low battery',
    description: 'Mat at 9%',
    steps: [{ apply: (mat) => mat.setBattery(9) }],
  },
  warmRoom: {
    label: 'Warm room',
    description: '27 °C',
    steps: [{ apply: (mat) => mat.setTemperature(27) }],
  },
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;
