import { format } from 'date-fns';

export const MINUTES_PER_DAY = 24 * 60;
const FIRST_SUGGESTED_HOUR = 8;
const SUGGESTED_STEP_HOURS = 3;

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

/** Returns a date for displaying or picking `timeOfDay`. It is in mid-January, when no daylight-saving change skips a time. */
export function convertTimeOfDayToDate(timeOfDay: string, now: number): Date {
  return new Date(new Date(now).getFullYear(), 0, 15, 0, getMinuteOfDay(timeOfDay));
}

/** Returns a whole hour that is not in `times`, which has fewer than 24 entries: if possible, 3 h after the last one. */
export function suggestNextTime(times: readonly string[]): string {
  const firstHour =
    times.length === 0
      ? FIRST_SUGGESTED_HOUR
      : Math.floor(getMinuteOfDay(times[times.length - 1]) / 60) + SUGGESTED_STEP_HOURS;
  const candidates = Array.from(
    { length: 24 },
    (_, index) => `${String((firstHour + index) % 24).padStart(2, '0')}:00`,
  );
  return candidates.filter((candidate) => !times.includes(candidate))[0];
}
