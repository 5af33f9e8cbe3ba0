import { eachDayOfInterval } from 'date-fns';

import { HOUR_MS } from '@/domain/time';

import { getMinuteOfDay, MINUTES_PER_DAY, resolveMinuteOfDay } from './timeOfDay';
import type { FeedingReminder, ReminderRule } from './types';

/** Every rule occurs daily, and a day has at most 25 hours. */
const MAX_OCCURRENCE_GAP_MS = 26 * HOUR_MS;

export interface UpcomingReminder {
  reminder: FeedingReminder;
  nextAt: number;
}

/** An interval series restarts each day at `startTime`, so every rule is a fixed set of wall-clock times. */
function getMinutesOfDay(rule: ReminderRule): number[] {
  if (rule.type === 'fixed') return rule.times.map(getMinuteOfDay);
  const startMinute = getMinuteOfDay(rule.startTime);
  const intervalMinutes = Math.round(rule.intervalHours * 60);
  return Array.from(
    { length: Math.ceil(MINUTES_PER_DAY / intervalMinutes) },
    (_, index) => (startMinute + index * intervalMinutes) % MINUTES_PER_DAY,
  );
}

/** Returns the distinct instants of `rule` after `afterAt` and up to `untilAt`, ascending, in the local time zone. */
export function getOccurrences(rule: ReminderRule, afterAt: number, untilAt: number): number[] {
  const minutesOfDay = getMinutesOfDay(rule);
  const occurrences = eachDayOfInterval({ start: afterAt, end: untilAt })
    .flatMap((day) => minutesOfDay.map((minuteOfDay) => resolveMinuteOfDay(day, minuteOfDay)))
    .filter((at) => at > afterAt && at <= untilAt);
  return [...new Set(occurrences)].sort((first, second) => first - second);
}

/** Sorts `reminders` by their next occurrence after `now`, with the disabled ones last. */
export function sortByNextOccurrence(reminders: readonly FeedingReminder[], now: number): UpcomingReminder[] {
  return reminders
    .map((reminder) => ({ reminder, nextAt: getOccurrences(reminder, now, now + MAX_OCCURRENCE_GAP_MS)[0] }))
    .sort(
      (first, second) =>
        Number(second.reminder.enabled) - Number(first.reminder.enabled) || first.nextAt - second.nextAt,
    );
}
