import type { BreathingAssessment, BreathingLimits } from '@/domain/breathing/types';

import type { SignalState } from './signalTracker';
import type { MonitorReadings, MonitorStatus } from './types';

export const UNKNOWN_READINGS: MonitorReadings = { bpm: null, soundDb: null, tempC: null, matBatteryPercent: null };

/** Returns the rate as it is shown. `assessment` is null without signal or presence, here and below. */
export function getRoundedBpm(assessment: BreathingAssessment | null): number | null {
  return assessment === null || assessment.bpm === null ? null : Math.round(assessment.bpm);
}

export function getStatus(
  signal: SignalState,
  assessment: BreathingAssessment | null,
  isAwake: boolean,
  limits: BreathingLimits,
): MonitorStatus {
  if (signal.lostAt !== null) return 'noSignal';
  if (assessment === null) return signal.matStatus === null ? 'finding' : 'offMat';
  if (assessment.isApnea) return 'apnea';
  if (assessment.isSlow) return 'slow';
  if (assessment.isFast) return 'fast';
  if (isAwake) return 'awake';
  const bpm = getRoundedBpm(assessment);
  if (bpm === null) return 'finding';
  if (bpm < limits.slowBpm) return 'slow';
  return bpm > limits.fastBpm ? 'fast' : 'normal';
}

export function getReadings({ matStatus }: SignalState, assessment: BreathingAssessment | null): MonitorReadings {
  if (matStatus === null) return UNKNOWN_READINGS;
  const { soundDb, tempC, batteryPercent } = matStatus;
  return { bpm: getRoundedBpm(assessment), soundDb, tempC, matBatteryPercent: batteryPercent };
}
