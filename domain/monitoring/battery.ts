export const BATTERY_ALARM_PERCENT = 10;
export const BATTERY_NOTICE_PERCENT = 20;

/** A level must rise this far above a threshold to recover, since a gauge fluctuates by a point or two. */
const RECOVERY_MARGIN_PERCENT = 3;

/** `percent` is null for a battery that is charging or does not report its level. */
export function isBatteryLow(percent: number | null, thresholdPercent: number, wasLow: boolean): boolean {
  if (percent === null) return false;
  return wasLow ? percent < thresholdPercent + RECOVERY_MARGIN_PERCENT : percent <= thresholdPercent;
}

/** Returns the level to pass to `isBatteryLow`. */
export function getDischargingPercent(battery: { percent: number | null; isCharging: boolean }): number | null {
  return battery.isCharging ? null : battery.percent;
}
