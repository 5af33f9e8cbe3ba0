import type { SegmentKind, SleepSegment, TimeRange } from '@/domain/sleep/types';

import { markup, type Markup } from './markup';
import { createScale, type Scale } from './svg';

const STRIP_WIDTH = 1440;
export const STRIP_HEIGHT = 10;

const UNWATCHED_STYLE = { height: 3, fill: '#000' };
const SEGMENT_STYLES: Record<SegmentKind, { height: number; fill: string }> = {
  asleep: { height: STRIP_HEIGHT, fill: '#333' },
  awake: { height: STRIP_HEIGHT, fill: '#aaa' },
  offMat: UNWATCHED_STYLE,
  noSignal: UNWATCHED_STYLE,
};
const LEGEND_ENTRIES = [
  { kind: 'asleep', label: 'Asleep' },
  { kind: 'awake', label: 'Awake' },
  { kind: 'noSignal', label: 'Off the mat or no signal' },
] as const;

/** Draws `segments` over a thin baseline, which shows wherever monitoring was off. */
export function renderSegments(segments: readonly SleepSegment[], range: TimeRange, scaleX: Scale): Markup {
  const renderBar = ({ startAt, endAt }: TimeRange, { height, fill }: typeof UNWATCHED_STYLE): Markup =>
    markup`<path fill="${fill}" d="M${scaleX(startAt)} ${STRIP_HEIGHT}v-${height}H${scaleX(endAt)}v${height}"/>`;
  return markup`${renderBar(range, { height: 0.5, fill: '#999' })}${segments.map((segment) => renderBar(segment, SEGMENT_STYLES[segment.kind]))}`;
}

/** A timeline of `range` that stretches to the width of its container. */
export function renderStrip(segments: readonly SleepSegment[], range: TimeRange): Markup {
  const scaleX = createScale([range.startAt, range.endAt], [0, STRIP_WIDTH]);
  return markup`<svg class="strip" viewBox="0 0 ${STRIP_WIDTH} ${STRIP_HEIGHT}" preserveAspectRatio="none" aria-hidden="true">${renderSegments(segments, range, scaleX)}</svg>`;
}

/** `baselineLabel` adds an entry for the time that no segment covers. */
export function renderLegend(baselineLabel?: string): Markup {
  const range = { startAt: 0, endAt: 1 };
  const entries = LEGEND_ENTRIES.map(
    ({ kind, label }) => markup`<span>${renderStrip([{ ...range, kind, cause: null }], range)}${label}</span>`,
  );
  const baselineEntry = baselineLabel !== undefined && markup`<span>${renderStrip([], range)}${baselineLabel}</span>`;
  return markup`<p class="note legend">${entries}${baselineEntry}</p>`;
}
