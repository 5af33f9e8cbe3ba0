import type { SeriesPoint } from '@/domain/sleep/trend';
import type { TimeRange } from '@/domain/sleep/types';

/** A labelled place on an axis. `position` runs from 0 at the left or top to 1 at the right or bottom. */
export interface AxisTick {
  position: number;
  label: string;
}

export interface ValueRange {
  min: number;
  max: number;
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function getTimePosition(at: number, { startAt, endAt }: TimeRange): number {
  return endAt === startAt ? 0 : clampValue((at - startAt) / (endAt - startAt), 0, 1);
}

export function getValuePosition(value: number, { min, max }: ValueRange): number {
  return (max - value) / (max - min);
}

/** The range of `values`, widened about its middle to `minSpan` so that noise is not magnified. */
export function getValueRange(values: readonly number[], minSpan: number): ValueRange {
  const min = values.reduce((lowest, value) => Math.min(lowest, value), values[0] ?? 0);
  const max = values.reduce((highest, value) => Math.max(highest, value), min);
  const margin = Math.max(0, minSpan - (max - min)) / 2;
  return { min: Math.floor(min - margin), max: Math.ceil(max + margin) };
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
