import { parseISO } from 'date-fns';

import type { Report } from '@/domain/report/types';
import { BREATHING_ALARM_TYPES, countEventsByType } from '@/domain/sleep/events';
import { calculateWatchedPercent } from '@/domain/sleep/gaps';
import { getDurationMs } from '@/domain/sleep/segments';
import { EVENT_LABELS } from '@/utils/eventLabels';
import { formatCount, formatDate, formatMinutes, formatTemperature, formatTime, UNKNOWN_VALUE } from '@/utils/format';
import { formatDuration } from '@/utils/sleepLabels';

import { formatAge, formatBpmPercentiles, type ReportFormat } from './formatters';
import { markup, renderNote, renderSection, renderTable, renderUserText, type Markup } from './markup';

export const REPORT_TITLE = 'Sleep and breathing report';

const SESSION_STATE_LABELS = {
  active: 'Still running when this report was made',
  ended: 'Ended',
  interrupted: 'Interrupted: the signal was lost or the app stopped',
};

function formatPeriod({ scope, period, days }: Report, { uses24HourClock }: ReportFormat): string {
  if (scope === 'days') return `${days.length} days, ${formatDate(period.startAt)} to ${formatDate(period.endAt - 1)}`;
  const [start, end] = [period.startAt, period.endAt].map(
    (at) => `${formatDate(at)}, ${formatTime(at, uses24HourClock)}`,
  );
  return `One session, ${start} to ${end}`;
}

export function renderHeader(report: Report, reportFormat: ReportFormat): Markup {
  const { baby, period, isComplete } = report;
  return markup`<header>
    <div class="space-between"><h1>${REPORT_TITLE}</h1><span class="brand">Lulltide</span></div>
    ${baby && markup`<p class="name">${renderUserText(baby.name)}</p><p>Born ${formatDate(parseISO(baby.birthDate))}, aged ${formatAge(baby.birthDate, period.endAt)} at the end of this period</p>`}
    <p>${formatPeriod(report, reportFormat)}</p>
    <p class="notice"><strong>Lulltide is not a medical device.</strong> This report describes what a sensor mat recorded at home and what the parent entered. The readings have not been clinically validated, and they are not a diagnosis or medical advice.</p>
    ${!isComplete && markup`<p class="notice"><strong>This report is incomplete.</strong> Some saved data could not be read, so sessions, alarms or feeds may be missing.</p>`}
  </header>`;
}

function renderTile(label: string, value: string | number, detail: string): Markup {
  return markup`<div class="tile">${label}<strong>${value}</strong>${detail}</div>`;
}

function renderTiles({ scope, period, sessions, dailyAverageMinutes }: Report): Markup {
  const asleepMinutes = scope === 'session' ? sessions[0].asleepMinutes : dailyAverageMinutes;
  const isWatched = period.watchedMs > 0;
  const watchedPercent = calculateWatchedPercent(period.watchedMs, getDurationMs(period));
  return markup`<div class="tiles">${[
    renderTile(
      'Asleep on the mat',
      asleepMinutes === null ? UNKNOWN_VALUE : formatMinutes(asleepMinutes),
      scope === 'session' ? 'in this session' : 'per recorded day',
    ),
    renderTile('Usual breathing rate', formatBpmPercentiles(period.bpmPercentiles), 'breaths per minute'),
    renderTile(
      'Breathing alarms',
      isWatched || period.breathingAlarms.length > 0 ? period.breathingAlarms.length : UNKNOWN_VALUE,
      'in the time watched',
    ),
    renderTile('Time watched', `${watchedPercent}%`, `${formatDuration(period.watchedMs)} in all`),
  ]}</div>`;
}

function getFactRows({ scope, period, sessions, days }: Report, { tempUnit }: ReportFormat): string[][] {
  const { bpmPercentiles, tempCPercentiles, breathingAlarms, awakenings } = period;
  const alarmCounts = countEventsByType(breathingAlarms);
  const recordedDayCount = days.filter(({ asleepMinutes }) => asleepMinutes !== null).length;
  return [
    scope === 'session'
      ? ['Session', SESSION_STATE_LABELS[sessions[0].state]]
      : ['Recorded', `${formatCount(sessions.length, 'session')}, on ${recordedDayCount} of ${days.length} days`],
    ['Awakenings', String(awakenings)],
    ['Median breathing rate', bpmPercentiles ? `${bpmPercentiles.median} breaths per minute` : 'Not recorded'],
    [
      'Alarms by type',
      BREATHING_ALARM_TYPES.map((type) => `${EVENT_LABELS[type]}: ${alarmCounts[type] ?? 0}`).join(' · '),
    ],
    [
      'Usual room temperature',
      tempCPercentiles
        ? `${formatTemperature(tempCPercentiles.low, tempUnit)} to ${formatTemperature(tempCPercentiles.high, tempUnit)}`
        : 'Not recorded',
    ],
  ];
}

export function renderSummarySection(report: Report, reportFormat: ReportFormat): Markup {
  if (report.sessions.length === 0) {
    return renderSection('Summary', [
      markup`<p>No sleep was recorded in these ${report.days.length} days. That says nothing about how the baby slept or breathed.</p>`,
    ]);
  }
  return renderSection('Summary', [
    renderTiles(report),
    renderTable('facts', [], getFactRows(report, reportFormat)),
    renderNote(
      '“Usual” is the middle 80% of the one-minute averages. “Asleep” is time on the mat without sustained movement. “Watched” is time with the baby on the mat and a signal.',
    ),
  ]);
}
