import { isBatteryLow } from './battery';
import type { PreflightProblem } from './types';

const LOW_ALARM_VOLUME = 0.5;
const LOW_MAT_BATTERY_PERCENT = 30;
const LOW_PHONE_BATTERY_PERCENT = 50;

export interface PreflightFacts {
  areNotificationsAllowed: boolean;
  isAlarmPermissionMissing: boolean;
  isAlarmRouteExternal: boolean;
  /** From 0 to 1, or null if it is unknown. The volume override does not count: the watchdog sounds without the app. */
  alarmVolume: number | null;
  matBatteryPercent: number | null;
  /** Null while the phone is charging. */
  phoneBatteryPercent: number | null;
}

/** Returns the problems, most serious first. */
export function findPreflightProblems(facts: PreflightFacts): PreflightProblem[] {
  const checks: [PreflightProblem, boolean][] = [
    ['notificationsDenied', !facts.areNotificationsAllowed],
    ['alarmPermissionDenied', facts.isAlarmPermissionMissing],
    ['alarmRouteExternal', facts.isAlarmRouteExternal],
    ['alarmVolumeLow', facts.alarmVolume !== null && facts.alarmVolume < LOW_ALARM_VOLUME],
    ['matBatteryLow', isBatteryLow(facts.matBatteryPercent, LOW_MAT_BATTERY_PERCENT, false)],
    ['phoneBatteryLow', isBatteryLow(facts.phoneBatteryPercent, LOW_PHONE_BATTERY_PERCENT, false)],
  ];
  return checks.filter(([, isProblem]) => isProblem).map(([problem]) => problem);
}
