import { format } from 'date-fns';

import type { TempUnit } from '@/domain/settings/settings';
import { convertFromCelsius } from '@/domain/settings/temperature';

/** Shown in place of an unknown reading. */
export const UNKNOWN_VALUE = '–';

/** "19:40" or "7:40 PM". */
export function formatTime(at: number | Date, uses24HourClock: boolean): string {
  return format(at, uses24HourClock ? 'HH:mm' : 'h:mm a');
}

/** "Monday 11 January". */
export function formatDay(at: number | Date): string {
  return format(at, 'EEEE d MMMM');
}

/** "11 January 2027". */
export function formatDate(at: number | Date): string {
  return format(at, 'd MMMM yyyy');
}

/** "10 h 24 min", "2 h" or "41 min". */
export function formatMinutes(minuteCount: number): string {
  const roundedCount = Math.round(minuteCount);
  const hours = Math.floor(roundedCount / 60);
  const minutes = roundedCount % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "0:24" or "1:02:03". */
export function formatStopwatch(secondCount: number): string {
  const wholeSeconds = Math.max(0, Math.floor(secondCount));
  const hours = Math.floor(wholeSeconds / 3600);
  const minutes = Math.floor(wholeSeconds / 60) % 60;
  const seconds = String(wholeSeconds % 60).padStart(2, '0');
  return hours === 0 ? `${minutes}:${seconds}` : `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`;
}

/** "19.4 °C". */
export function formatTemperature(tempC: number | null, unit: TempUnit): string {
  return tempC === null ? UNKNOWN_VALUE : `${convertFromCelsius(tempC, unit).toFixed(1)} °${unit}`;
}

/** "1 track" or "4 tracks". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** "82%". */
export function formatPercent(percent: number | null): string {
  return percent === null ? UNKNOWN_VALUE : `${Math.round(percent)}%`;
}
