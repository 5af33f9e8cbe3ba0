import type { Report } from '@/domain/report/types';
import type { BreathEvent, EventWaveform } from '@/domain/sleep/types';
import { EVENT_LABELS } from '@/utils/eventLabels';
import { formatDuration } from '@/utils/sleepLabels';

import { formatBounds, formatDayAndTime, type ReportFormat } from './formatters';
import { markup, renderNote, renderSection, renderUserText, type Markup } from './markup';
import { renderWaveformChart } from './waveformChart';

const TITLE = 'Breathing alarms';

/** Resolves with null if the event has no waveform, and rejects if it is unreadable. */
export type WaveformReader = (eventId: string) => Promise<EventWaveform | null>;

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

function renderStoredWaveform(alarm: BreathEvent, readWaveform: WaveformReader): Promise<Markup> {
  return readWaveform(alarm.id).then(
    (waveform) =>
      waveform?.runs.length
        ? renderWaveformChart(waveform, alarm)
        : renderNote('No waveform was saved for this alarm.'),
    () => renderNote('The waveform could not be read.'),
  );
}

function explainNoAlarms({ period, isComplete }: Report): string {
  if (!isComplete) return 'The data that could be read has no breathing alarm.';
  return period.watchedMs > 0
    ? 'No breathing alarm was recorded in the time that was watched.'
    : 'No time was watched, so no alarm could be recorded.';
}

/** Reads and draws one waveform at a time, so that packets from the mat are handled in between. */
export async function renderAlarmsSection(
  report: Report,
  reportFormat: ReportFormat,
  readWaveform: WaveformReader,
): Promise<Markup> {
  const alarms = report.period.breathingAlarms;
  if (alarms.length === 0) return renderSection(TITLE, markup`<p>${explainNoAlarms(report)}</p>`);

  const articles: Markup[] = [];
  for (const [index, alarm] of alarms.entries()) {
    const heading = `${index + 1}. ${EVENT_LABELS[alarm.type]} · ${formatDayAndTime(alarm.raisedAt, reportFormat)}`;
    const chart = await renderStoredWaveform(alarm, readWaveform);
    articles.push(markup`<article class="alarm avoid-break">
      <div class="space-between"><h3>${heading}</h3>${renderNote(formatAlarmDetails(alarm))}</div>
      ${chart}
      ${alarm.note !== '' && markup`<p>Parent’s note: ${renderUserText(alarm.note)}</p>`}
    </article>`);
  }
  const explanation = renderNote(
    'Each trace is the movement that the mat sensed, scaled to its own height. Shading marks the episode, and a break in the line is time without signal. An alarm reports what the mat sensed and does not confirm what happened.',
  );
  // The first alarm stays on the heading's page.
  return markup`${renderSection(TITLE, [explanation, articles[0]])}${articles.slice(1)}`;
}
