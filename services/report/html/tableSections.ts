import type { BreathingLimits } from '@/domain/breathing/types';
import type { Report, ReportDay } from '@/domain/report/types';
import { getDayRange } from '@/domain/sleep/days';
import { formatMinutes, formatTime, UNKNOWN_VALUE } from '@/utils/format';
import { formatDuration, GAP_CAUSE_LABELS } from '@/utils/sleepLabels';

import { formatBounds, formatShortDay, formatBpmPercentiles, type ReportFormat } from './formatters';
import { markup, renderNote, renderSection, renderTable, renderUserText, type Content, type Markup } from './markup';
import { renderLegend, renderStrip } from './timeline';

function getDayCells(day: ReportDay): Content[] {
  const { startAt, segments, asleepMinutes, watchedMs, bpmPercentiles, breathingAlarms } = day;
  if (asleepMinutes === null) return [formatShortDay(startAt), 'Not recorded', ...Array<string>(4).fill(UNKNOWN_VALUE)];
  return [
    formatShortDay(startAt),
    renderStrip(segments, getDayRange(startAt)),
    formatMinutes(asleepMinutes),
    formatDuration(watchedMs),
    formatBpmPercentiles(bpmPercentiles),
    breathingAlarms.length,
  ];
}

export function renderDaysSection({ scope, days }: Report, { uses24HourClock }: ReportFormat): Markup {
  const axisLabels = uses24HourClock ? ['00:00', '12:00', '24:00'] : ['12 AM', '12 PM', '12 AM'];
  const axis = markup`<div class="space-between">${axisLabels.map((label) => markup`<span>${label}</span>`)}</div>`;
  const explanation =
    scope === 'session'
      ? 'Only this session is counted.'
      : 'Sleep away from the mat is not counted. The last day is not over, so the daily average leaves it out unless it is the only one recorded.';
  return renderSection('Sleep per day', [
    renderTable('days', ['Day', axis, 'Asleep', 'Watched', 'Usual rate', 'Alarms'], days.map(getDayCells)),
    renderLegend(scope === 'session' ? 'Outside this session' : 'Monitoring off'),
    renderNote(explanation),
  ]);
}

export function renderGapsSection({ period, gapTotals }: Report): Markup {
  const rows: Content[][] = gapTotals.map(({ cause, count, totalMs, longestMs }) => [
    GAP_CAUSE_LABELS[cause],
    formatDuration(totalMs),
    count,
    formatDuration(longestMs),
  ]);
  if (period.unmonitoredMs > 0)
    rows.unshift(['Monitoring was off', formatDuration(period.unmonitoredMs), UNKNOWN_VALUE, UNKNOWN_VALUE]);
  return renderSection(
    'Time not watched',
    rows.length === 0
      ? markup`<p>No gap was recorded.</p>`
      : [
          renderTable('totals', ['Reason', 'In all', 'Times', 'Longest'], rows),
          renderNote('Breathing was not measured in this time, so no breathing alarm could start.'),
        ],
  );
}

function getLimitCells({ slowBpm, fastBpm, apneaSeconds }: BreathingLimits): string[] {
  return [`below ${slowBpm} per minute`, `above ${fastBpm} per minute`, `for ${apneaSeconds} s`];
}

export function renderLimitsSection({ limitsPeriods, currentLimits }: Report): Markup {
  const rows = limitsPeriods.map(({ startAt, endAt, limits }) => [
    formatBounds(formatShortDay(startAt), formatShortDay(endAt)),
    ...getLimitCells(limits),
  ]);
  return renderSection('Alarm limits in use', [
    renderTable(
      'totals',
      ['When', 'Slow breathing', 'Fast breathing', 'No breathing'],
      rows.length > 0 ? rows : [['Current settings', ...getLimitCells(currentLimits)]],
    ),
    renderNote(
      'These are the parent’s settings, not clinical thresholds. A session is listed with the limits that it ended with.',
    ),
  ]);
}

export function renderFeedsSection({ scope, period, days }: Report, { uses24HourClock }: ReportFormat): Markup {
  const title = scope === 'session' ? 'Feeds during this session' : 'Feeds';
  const explanation = renderNote(
    'Feeds are logged by the parent. A feed that is not listed may still have been given.',
  );
  if (period.feeds.length === 0) return renderSection(title, [markup`<p>No feed was logged.</p>`, explanation]);

  const rows = days.map(({ startAt, feeds }) => {
    const entries = feeds.map(({ at, note }, index) => [
      index > 0 && ' · ',
      markup`<b>${formatTime(at, uses24HourClock)}</b>`,
      note !== '' && markup` ${renderUserText(note)}`,
    ]);
    return [formatShortDay(startAt), feeds.length || UNKNOWN_VALUE, feeds.length > 0 ? entries : 'None logged'];
  });
  return renderSection(title, [explanation, renderTable('feeds', ['Day', 'Feeds', 'Times and notes'], rows)], {
    canSplit: days.length > 7,
  });
}
