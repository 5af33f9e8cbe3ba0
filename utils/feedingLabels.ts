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
  const status = reminder.enabled ? `next ${formatTime(nextAt, uses24HourClock)}` : 'off';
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

/** "Last fed 41 min ago". */
export function formatLastFeed(lastFeed: FeedLog | null, now: number): string {
  if (lastFeed === null) return 'No recent feed logged';
  const minuteCount = Math.floor(now / MINUTE_MS) - Math.floor(lastFeed.at / MINUTE_MS);
  return minuteCount < 1 ? 'Last fed just now' : `Last fed ${formatMinutes(minuteCount)} ago`;
}
