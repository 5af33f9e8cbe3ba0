import { differenceInDays, differenceInMonths, format, parseISO } from 'date-fns';

import type { Percentiles } from '@/domain/report/types';
import type { TempUnit } from '@/domain/settings/settings';
import { formatCount, formatTime, UNKNOWN_VALUE } from '@/utils/format';

const AGE_IN_DAYS_LIMIT = 14;
const AGE_IN_WEEKS_LIMIT_MONTHS = 3;

export interface ReportFormat {
  tempUnit: TempUnit;
  uses24HourClock: boolean;
}

/** "Mon 11 Jan". */
export function formatShortDay(at: number): string {
  return format(at, 'EEE d MMM');
}

/** "Mon 11 Jan, 19:40". */
export function formatDayAndTime(at: number, { uses24HourClock }: ReportFormat): string {
  return `${formatShortDay(at)}, ${formatTime(at, uses24HourClock)}`;
}

/** "30–42", or one figure if both are equal. */
export function formatBounds(low: number | string, high: number | string): string {
  return low === high ? String(low) : `${low}–${high}`;
}

export function formatBpmPercentiles(bpmPercentiles: Percentiles | null): string {
  return bpmPercentiles ? formatBounds(bpmPercentiles.low, bpmPercentiles.high) : UNKNOWN_VALUE;
}

/** "9 days", "7 weeks" or "14 months". */
export function formatAge(birthDate: string, at: number): string {
  const dayCount = Math.max(0, differenceInDays(at, parseISO(birthDate)));
  const monthCount = differenceInMonths(at, parseISO(birthDate));
  if (dayCount < AGE_IN_DAYS_LIMIT) return formatCount(dayCount, 'day');
  return monthCount < AGE_IN_WEEKS_LIMIT_MONTHS
    ? formatCount(Math.floor(dayCount / 7), 'week')
    : formatCount(monthCount, 'month');
}
