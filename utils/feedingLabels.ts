import { isSameDay } from 'date-fns';

import { convertTimeOfDayToDate } from '@/domain/feeding/timeOfDay';
import type { UpcomingReminder } from '@/domain/feeding/occurrences';
import type { FeedLog } from '@/domain/feeding/types';
import { MINUTE_MS } from '@/domain/time';

import { formatMinutes, formatTime } from './format';

const MAX_LISTED_TIME_COUNT = 4;

/** "Every 3 h from 08:00 · next 11:00", "22:30" or "12:00, 17:00 · off". */
export function formatReminderSummary({ reminder, nextAt }: UpcomingReminder, uses24HourClock: boolean): string {
  const formatTimeOfDay = (time: string): string => formatTime(convertTimeOfDayToDate(time, nextAt), uses24HourClock);
  const status = reminder.enabled ? `next\u00a0${formatTime(nextAt, uses24HourClock)}` : 'off';
  if (reminder.type === 'interval') {
    return `Every ${formatMinutes(reminder.intervalHours * 60)} from ${formatTimeOfDay(reminder.startTime)} · ${status}`;
  }
  const { times } = reminder;
  if (times.length === 1 && reminder.enabled) return `Every day at ${formatTimeOfDay(times[0])}`;
  return `${times.length > MAX_LISTED_TIME_COUNT ? `${times.length} times a day` : times.map(formatTimeOfDay).join(', ')} · ${status}`;
}

/** "in 2 h". */
export function formatTimeUntil(at: number, now: number): string {
  return `in ${formatMinutes(Math.ceil((at - now) / MINUTE_MS))}`;
}

/** "Today" or "Tomorrow". `at` is on one of those days. */
export function formatComingDay(at: number, now: number): string {
  return isSameDay(at, now) ? 'Today' : 'Tomorrow';
}

/** "11:00", or why there is no time. `reminders` is sorted by next time, and null if unreadable. */
export function formatNextFeed(reminders: readonly UpcomingReminder[] | null, uses24HourClock: boolean): string {
  if (reminders === null) return 'Not available';
  if (reminders.length === 0) return 'No reminder set';
  return reminders[0].reminder.enabled ? formatTime(reminders[0].nextAt, uses24HourClock) : 'Reminders are off';
}

/** "Last fed 41 min ago". `recentFeeds` is newest first, and null if unreadable. */
export function formatLastFeed(recentFeeds: readonly FeedLog[] | null, now: number): string {
  if (recentFeeds === null) return 'Last feed not available';
  if (recentFeeds.length === 0) return 'No recent feed logged';
  const minuteCount = Math.floor(now / MINUTE_MS) - Math.floor(recentFeeds[0].at / MINUTE_MS);
  return minuteCount < 1 ? 'Last fed just now' : `Last fed ${formatMinutes(minuteCount)} ago`;
}
