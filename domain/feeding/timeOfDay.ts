import { format } from 'date-fns';

export const MINUTES_PER_DAY = 24 * 60;

/** Returns the local wall-clock time of `at` as `HH:mm`. */
export function getTimeOfDay(at: number | Date): string {
  return format(at, 'HH:mm');
}

/** Converts `HH:mm` to minutes after midnight. */
export function getMinuteOfDay(timeOfDay: string): number {
  const [hours, minutes] = timeOfDay.split(':').map(Number);
  return hours * 60 + minutes;
}

/**
 * Returns the instant at which the wall clock shows `minuteOfDay` on the local day of `day`. A time that daylight
 * saving repeats resolves to its first instant, and one that it skips moves forward by the length of the gap.
 */
export function resolveMinuteOfDay(day: number | Date, minuteOfDay: number): number {
  return new Date(day).setHours(0, minuteOfDay, 0, 0);
}

/** Returns `times` (`HH:mm`) in ascending order and without duplicates. */
export function mergeTimes(times: readonly string[]): string[] {
  return [...new Set(times)].sort();
}
