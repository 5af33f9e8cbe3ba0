import { clipRange } from '@/domain/report/period';
import type { Report } from '@/domain/report/types';
import type { BreathEvent, EventWaveform } from '@/domain/sleep/types';
import { getWaveformRuns } from '@/domain/sleep/waveform';
import { SECOND_MS } from '@/domain/time';
import { EVENT_LABELS } from '@/utils/eventLabels';
import { formatDuration } from '@/utils/sleepLabels';

import { formatBounds, formatDayAndTime, type ReportFormat } from './formatters';
import { markup, renderNote, renderSection, renderUserText, type Markup } from './markup';
import { CHART_WIDTH, createScale, renderChart, renderLabel, renderRule, renderRuns, renderShade } from './svg';

const PLOT_HEIGHT = 36;
const LABEL_Y = PLOT_HEIGHT + 9;
/** The smallest breath that the mat reports. A narrower scale would enlarge sensor noise until it looked like breathing. */
const MIN_SCALE_COUNTS = 1000;

function formatOffset(offsetMs: number): string {
  return `${offsetMs < 0 ? '−' : '+'}${Math.abs(Math.round(offsetMs / SECOND_MS))} s`;
}

function renderWaveform(waveform: EventWaveform, alarm: BreathEvent): Markup {
  const samples = waveform.runs.flatMap((run) => run.samples);
  const [min, max] = [Math.min(...samples), Math.max(...samples)];
  const margin = Math.max(0, MIN_SCALE_COUNTS - (max - min)) / 2;
  const scaleX = createScale([waveform.startAt, waveform.endAt], [0, CHART_WIDTH]);
  const scaleY = createScale([min - margin, max + margin], [PLOT_HEIGHT - 2, 2]);
  const alarmX = scaleX(alarm.raisedAt);
  const episode = clipRange({ startAt: alarm.startAt, endAt: alarm.endAt ?? alarm.raisedAt }, waveform);

  return renderChart('Breath waveform around the alarm', LABEL_Y + 2, [
    renderShade(scaleX(episode.startAt), scaleX(episode.endAt), 0, PLOT_HEIGHT),
    renderRuns(getWaveformRuns(waveform), scaleX, scaleY),
    renderRule('limit', [alarmX, 0], [alarmX, PLOT_HEIGHT]),
    renderLabel(formatOffset(waveform.startAt - alarm.raisedAt), 0, LABEL_Y, 'start'),
    renderLabel('Alarm', alarmX, LABEL_Y, 'middle'),
    renderLabel(formatOffset(waveform.endAt - alarm.raisedAt), CHART_WIDTH, LABEL_Y, 'end'),
  ]);
}

function formatAlarmDetails({ type, startAt, raisedAt, endAt, minBpm, maxBpm, acknowledgedAt }: BreathEvent): string {
  const hasRate = type !== 'apnea' && minBpm !== null && maxBpm !== null;
  return [
    endAt === null ? 'End not recorded' : `Lasted ${formatDuration(endAt - startAt)}`,
    hasRate && `${formatBounds(Math.round(minBpm), Math.round(maxBpm))} breaths per minute`,
    acknowledgedAt === null ? 'not acknowledged' : `acknowledged after ${formatDuration(acknowledgedAt - raisedAt)}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function renderAlarmsSection({ period, waveformsByEventId }: Report, reportFormat: ReportFormat): Markup {
  const title = 'Breathing alarms';
  if (period.breathingAlarms.length === 0) {
    const text =
      period.watchedMs > 0
        ? 'No breathing alarm was recorded in the time that was watched.'
        : 'No time was watched, so no alarm could be recorded.';
    return renderSection(title, markup`<p>${text}</p>`);
  }

  const alarms = period.breathingAlarms.map((alarm, index) => {
    const waveform = waveformsByEventId.get(alarm.id);
    return markup`<article class="alarm whole">
      <div class="spread"><h3>${index + 1}. ${EVENT_LABELS[alarm.type]} · ${formatDayAndTime(alarm.raisedAt, reportFormat)}</h3>${renderNote(formatAlarmDetails(alarm))}</div>
      ${waveform?.runs.length ? renderWaveform(waveform, alarm) : renderNote('No waveform is available.')}
      ${alarm.note !== '' && markup`<p>Parent’s note: ${renderUserText(alarm.note)}</p>`}
    </article>`;
  });
  const explanation = renderNote(
    'Each trace is the movement that the mat sensed, scaled to its own height. Shading marks the episode, and a break in the line is time without signal. The baby shifting position can also set off an alarm.',
  );
  // The first alarm stays on the heading's page.
  return markup`${renderSection(title, [explanation, alarms[0]])}${alarms.slice(1)}`;
}
