import { clamp } from '@/domain/clamp';
import type { SeriesPoint } from '@/domain/sleep/trend';
import type { TimeRange } from '@/domain/sleep/types';
import type { ValueRange } from '@/domain/sleep/valueRange';

/** A label on the time axis. `position` runs from 0 at the left to 1 at the right. */
export interface AxisTick {
  position: number;
  label: string;
}

export function getTimePosition(at: number, { startAt, endAt }: TimeRange): number {
  return endAt === startAt ? 0 : clamp((at - startAt) / (endAt - startAt), 0, 1);
}

export function getValuePosition(value: number, { min, max }: ValueRange): number {
  return (max - value) / (max - min);
}

export function findNearestIndex(items: readonly { position: number }[], position: number): number {
  const distances = items.map((item) => Math.abs(item.position - position));
  return distances.indexOf(Math.min(...distances));
}

/** The start, middle and end of `range`. */
export function getTimeTicks({ startAt, endAt }: TimeRange, formatTime: (at: number) => string): AxisTick[] {
  return [0, 0.5, 1].map((position) => ({ position, label: formatTime(startAt + position * (endAt - startAt)) }));
}

/** An SVG path with one unconnected subpath per run. A run of one point is a line without length, drawn as a dot. */
export function createLinePath(
  runs: readonly SeriesPoint[][],
  getX: (at: number) => number,
  getY: (value: number) => number,
): string {
  return runs
    .map((run) => run.map(({ at, value }) => `${getX(at).toFixed(1)} ${getY(value).toFixed(1)}`))
    .map((coordinates) => `M${coordinates[0]}L${coordinates.join('L')}`)
    .join('');
}
