import type { SeriesPoint } from '@/domain/sleep/trend';

import { markup, type Content, type Markup } from './markup';

/** The width of the printed page in points, so that one SVG unit prints as about one point. */
export const CHART_WIDTH = 516;

export type Scale = (value: number) => number;

/** Maps `domain` linearly onto `range`, to a tenth of a unit. */
export function createScale(domain: [number, number], range: [number, number]): Scale {
  const factor = (range[1] - range[0]) / (domain[1] - domain[0] || 1);
  return (value) => Math.round(10 * (range[0] + (value - domain[0]) * factor)) / 10;
}

export function renderChart(label: string, height: number, body: Content): Markup {
  return markup`<svg viewBox="0 0 ${CHART_WIDTH} ${height}" role="img" aria-label="${label}">${body}</svg>`;
}

export function renderLabel(text: Content, x: number, y: number, anchor: 'start' | 'middle' | 'end'): Markup {
  return markup`<text x="${x}" y="${y}" text-anchor="${anchor}">${text}</text>`;
}

export function renderRule(className: string, [x1, y1]: [number, number], [x2, y2]: [number, number]): Markup {
  return markup`<path class="${className}" d="M${x1} ${y1}L${x2} ${y2}"/>`;
}

export function renderShade(startX: number, endX: number, top: number, height: number): Markup {
  return markup`<rect class="shade" x="${startX}" y="${top}" width="${Math.max(0, endX - startX).toFixed(1)}" height="${height}"/>`;
}

/** Draws each run as its own line, so that a gap stays empty. */
export function renderRuns(runs: readonly SeriesPoint[][], scaleX: Scale, scaleY: Scale): Markup {
  // `h0` makes a run of one point visible as a dot.
  const paths = runs.map((run) => `M${run.map(({ at, value }) => `${scaleX(at)} ${scaleY(value)}`).join(' ')}h0`);
  return markup`<path class="line" d="${paths.join('')}"/>`;
}
