import type { MatStatus } from '@/domain/mat/types';

import { createBreathSignal } from './breathSignal';
import { createRandom } from './random';

export const RESTING_MOTION_LEVEL = 4;
export const DEFAULT_BATTERY_PERCENT = 82;
export const DEFAULT_TEMP_C = 19.4;

const QUIET_ROOM_DB = 31;
const SOUND_VARIATION_DB = 3;
const SOUND_DB_PER_MOTION_LEVEL = 0.2;

export interface SensorControls {
  /** Natural breathing around `bpm`. 0 is a pause, in which noise and the heartbeat remain. Ends a recording. */
  setBreathingRate(bpm: number): void;
  /** Starts on a peak and breathes at exactly `bpm`. Ends a recording. */
  startSteadyBreathing(bpm: number): void;
  /** Sends `samples` in place of the synthesized signal, which resumes after the last one. */
  playRecording(samples: ArrayLike<number>): void;
  setPresence(isPresent: boolean): void;
  /** `motionLevel` is 0 to 255. It also raises the sound level and disturbs the breath signal. */
  setMotion(motionLevel: number): void;
  setBattery(batteryPercent: number): void;
  setTemperature(tempC: number): void;
}

export interface SimulatedSensors {
  controls: SensorControls;
  readSamples(sampleCount: number): number[];
  readStatus(): MatStatus;
}

export function createSimulatedSensors(seed: number): SimulatedSensors {
  const getRandom = createRandom(seed);
  const signal = createBreathSignal(getRandom);
  const status = {
    isPresent: true,
    motionLevel: RESTING_MOTION_LEVEL,
    tempC: DEFAULT_TEMP_C,
    batteryPercent: DEFAULT_BATTERY_PERCENT,
  };
  let recording: ArrayLike<number> = [];
  let recordingIndex = 0;

  function playRecording(samples: ArrayLike<number>): void {
    recording = samples;
    recordingIndex = 0;
  }

  function readSample(): number {
    if (recordingIndex >= recording.length) return signal.getNextSample(status.isPresent, status.motionLevel);
    recordingIndex += 1;
    return recording[recordingIndex - 1];
  }

  return {
    controls: {
      playRecording,
      setBreathingRate(bpm) {
        playRecording([]);
        signal.setRate(bpm);
      },
      startSteadyBreathing(bpm) {
        playRecording([]);
        signal.startSteadyRate(bpm);
      },
      setPresence: (isPresent) => void (status.isPresent = isPresent),
      setMotion: (motionLevel) => void (status.motionLevel = motionLevel),
      setBattery: (batteryPercent) => void (status.batteryPercent = batteryPercent),
      setTemperature: (tempC) => void (status.tempC = tempC),
    },

    readSamples(sampleCount) {
      const samples: number[] = [];
      while (samples.length < sampleCount) samples.push(readSample());
      return samples;
    },

    readStatus() {
      const { isPresent, motionLevel, tempC, batteryPercent } = status;
      const soundDb = QUIET_ROOM_DB + getRandom() * SOUND_VARIATION_DB + motionLevel * SOUND_DB_PER_MOTION_LEVEL;
      return { isPresent, motionLevel, soundDb, tempC, batteryPercent };
    },
  };
}
