import { clipRange } from '@/domain/report/period';
import type { BreathEvent, EventWaveform } from '@/domain/sleep/types';
import { getWaveformValueRange, SAMPLE_INTERVAL_MS } from '@/domain/sleep/waveform';
import { SECOND_MS } from '@/domain/time';

import { markup, type Markup } from './markup';
import { CHART_WIDTH, createScale, renderChart, renderLabel, renderRule, renderShade } from './svg';

const PLOT_HEIGHT = 36;
const LABEL_Y = PLOT_HEIGHT + 9;
const LINE_WIDTH = 0.7;

/**
 * Draws every sample on a grid whose unit is one sample interval. Each step is then two small integers, which keeps a
 * month of traces small enough for the phone's print engine.
 */
function renderTrace(waveform: EventWaveform): Markup {
  const { min, max } = getWaveformValueRange(waveform);
  const unitSize = (CHART_WIDTH * SAMPLE_INTERVAL_MS) / (waveform.endAt - waveform.startAt);
  const unitsPerCount = PLOT_HEIGHT / unitSize / (max - min);

  const paths = waveform.runs.map(({ startAt, samples }) => {
    const rows = samples.map((sample) => Math.round((max - sample) * unitsPerCount));
    const steps = rows.slice(1).map((row, index) => row - rows[index]);
    const column = Math.round((startAt - waveform.startAt) / SAMPLE_INTERVAL_MS);
    return `M${column} ${rows[0]}l0 ${[0, ...steps].join(' 1 ')}`;
  });
  return markup`<path class="line" transform="scale(${unitSize})" style="stroke-width: ${LINE_WIDTH / unitSize}" d="${paths.join('')}"/>`;
}

function formatOffset(offsetMs: number): string {
  return `${Math.abs(Math.round(offsetMs / SECOND_MS))} s ${offsetMs < 0 ? 'before' : 'after'}`;
}

/** `waveform` has at least one run. */
export function renderWaveformChart(waveform: EventWaveform, alarm: BreathEvent): Markup {
  const scaleX = createScale([waveform.startAt, waveform.endAt], [0, CHART_WIDTH]);
  const alarmX = scaleX(alarm.raisedAt);
  const episode = clipRange({ startAt: alarm.startAt, endAt: alarm.endAt ?? waveform.endAt }, waveform);

  return renderChart('Breath waveform around the alarm', LABEL_Y + 2, [
    renderShade(scaleX(episode.startAt), scaleX(episode.endAt), 0, PLOT_HEIGHT),
    renderTrace(waveform),
    renderRule('limit', [alarmX, 0], [alarmX, PLOT_HEIGHT]),
    renderLabel(formatOffset(waveform.startAt - alarm.raisedAt), 0, LABEL_Y, 'start'),
    renderLabel('Alarm', alarmX, LABEL_Y, 'middle'),
    renderLabel(formatOffset(waveform.endAt - alarm.raisedAt), CHART_WIDTH, LABEL_Y, 'end'),
  ]);
}
