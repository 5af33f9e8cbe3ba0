import { eachHourOfInterval, format } from 'date-fns';

import type { LimitsPeriod, Report } from '@/domain/report/types';
import { getDayRange } from '@/domain/sleep/days';
import { getTrendRuns, getTrendValues } from '@/domain/sleep/trend';
import { formatTime } from '@/utils/format';

import type { ReportFormat } from './formatters';
import { markup, renderNote, renderSection, type Content, type Markup } from './markup';
import { CHART_WIDTH, createScale, renderChart, renderLabel, renderRule, renderRuns, type Scale } from './svg';
import { renderLegend, renderSegments, STRIP_HEIGHT } from './timeline';

const PLOT = { left: 22, right: CHART_WIDTH, top: 8, bottom: 118 };
const LABEL_HEIGHT = 13;
const GRID_STEP_BPM = 20;
const MAX_TIME_LABEL_COUNT = 8;
const MAX_NAMED_DAY_COUNT = 7;

/** The axis runs from zero to the first grid line above every limit and every one of `values`. */
function createBpmAxis({ limitsPeriods }: Report, values: number[]): { scaleY: Scale; grid: Content } {
  const limits = limitsPeriods.map((period) => period.limits.fastBpm);
  const maxBpm = [...limits, ...values].reduce((max, value) => Math.max(max, value));
  const stepCount = Math.floor(maxBpm / GRID_STEP_BPM) + 1;
  const scaleY = createScale([0, stepCount * GRID_STEP_BPM], [PLOT.bottom, PLOT.top]);
  const grid = Array.from({ length: stepCount + 1 }, (_, index) => {
    const y = scaleY(index * GRID_STEP_BPM);
    return [
      renderRule('grid', [PLOT.left, y], [PLOT.right, y]),
      renderLabel(index * GRID_STEP_BPM, PLOT.left - 5, y + 3, 'end'),
    ];
  });
  return { scaleY, grid };
}

function renderLimits(limitsPeriods: readonly LimitsPeriod[], scaleX: Scale, scaleY: Scale): Content {
  return limitsPeriods.map(({ startAt, endAt, limits }) =>
    [limits.slowBpm, limits.fastBpm].map((bpm) =>
      renderRule('limit', [scaleX(startAt), scaleY(bpm)], [scaleX(endAt), scaleY(bpm)]),
    ),
  );
}

function renderSessionChart(report: Report, { uses24HourClock }: ReportFormat): Content {
  const { period } = report;
  const scaleX = createScale([period.startAt, period.endAt], [PLOT.left, PLOT.right]);
  const { scaleY, grid } = createBpmAxis(report, getTrendValues(period.trendPoints, 'bpm'));
  const labelY = PLOT.bottom + 4 + STRIP_HEIGHT + LABEL_HEIGHT;
  // Hours near either end are left out, because the start and end labels are there.
  const hours = eachHourOfInterval({ start: period.startAt, end: period.endAt })
    .map((hour) => hour.getTime())
    .filter((at) => scaleX(at) > PLOT.left + 60 && scaleX(at) < PLOT.right - 60);
  const hourLabels = hours
    .filter((_, index) => index % Math.ceil(hours.length / MAX_TIME_LABEL_COUNT) === 0)
    .map((at) => renderLabel(formatTime(at, uses24HourClock), scaleX(at), labelY, 'middle'));

  return [
    renderChart('Breathing rate over the session', labelY + 2, [
      grid,
      renderLimits(report.limitsPeriods, scaleX, scaleY),
      renderRuns(getTrendRuns(period.trendPoints, 'bpm', period.gaps), scaleX, scaleY),
      period.breathingAlarms.map(({ raisedAt }) => markup`<path d="M${scaleX(raisedAt)} ${PLOT.top}l-3.5-7h7z"/>`),
      markup`<g transform="translate(0 ${PLOT.bottom + 4})">${renderSegments(period.segments, period, scaleX)}</g>`,
      renderLabel(formatTime(period.startAt, uses24HourClock), PLOT.left, labelY, 'start'),
      hourLabels,
      renderLabel(formatTime(period.endAt, uses24HourClock), PLOT.right, labelY, 'end'),
    ]),
    renderLegend(),
    renderNote(
      'Breaths per minute, averaged over each minute. Dashed lines are the alarm limits. A triangle marks a breathing alarm.',
    ),
  ];
}

function renderDaysChart(report: Report): Content {
  const { days } = report;
  const scaleX = createScale(
    [report.period.startAt, getDayRange(report.period.endAt - 1).endAt],
    [PLOT.left, PLOT.right],
  );
  const { scaleY, grid } = createBpmAxis(
    report,
    days.map(({ bpmPercentiles }) => bpmPercentiles?.high ?? 0),
  );
  const labelY = PLOT.bottom + LABEL_HEIGHT;
  const wholeDayLimits = report.limitsPeriods.map(({ startAt, endAt, limits }) => ({
    limits,
    startAt: getDayRange(startAt).startAt,
    endAt: getDayRange(endAt - 1).endAt,
  }));
  const columns = days.map(({ startAt, bpmPercentiles }) => {
    const x = scaleX((startAt + getDayRange(startAt).endAt) / 2);
    return [
      renderLabel(format(startAt, days.length > MAX_NAMED_DAY_COUNT ? 'd' : 'EEE d'), x, labelY, 'middle'),
      bpmPercentiles &&
        markup`<path class="range" d="M${x} ${scaleY(bpmPercentiles.low)}h-4V${scaleY(bpmPercentiles.high)}h8V${scaleY(bpmPercentiles.low)}"/><circle cx="${x}" cy="${scaleY(bpmPercentiles.median)}" r="2"/>`,
    ];
  });

  return [
    renderChart('Usual breathing rate on each day', labelY + 2, [
      grid,
      renderLimits(wholeDayLimits, scaleX, scaleY),
      columns,
    ]),
    renderNote(
      'Breaths per minute. Each bar is a day’s usual range and its dot is the median. Dashed lines are the alarm limits.',
    ),
  ];
}

export function renderBreathingSection(report: Report, reportFormat: ReportFormat): Markup {
  if (report.period.bpmPercentiles === null)
    return renderSection('Breathing rate', markup`<p>No breathing rate was recorded.</p>`);
  return renderSection(
    'Breathing rate',
    report.scope === 'session' ? renderSessionChart(report, reportFormat) : renderDaysChart(report),
  );
}
