import { format } from 'date-fns';

import type { Report } from '@/domain/report/types';
import { formatDate, formatTime } from '@/utils/format';

import { renderAlarmsSection, type WaveformReader } from './alarmsSection';
import { renderBreathingSection } from './breathingSection';
import type { ReportFormat } from './formatters';
import { markup, renderNote } from './markup';
import { STYLE_ELEMENT } from './styles';
import { renderHeader, renderSummarySection, REPORT_TITLE } from './summarySection';
import { renderDaysSection, renderFeedsSection, renderGapsSection, renderLimitsSection } from './tableSections';

/** Returns a self-contained A4 document. Its title has no name, because the title becomes the PDF's metadata. */
export async function renderReportHtml(
  report: Report,
  reportFormat: ReportFormat,
  readWaveform: WaveformReader,
): Promise<string> {
  const { createdAt, sessions, days } = report;
  const alarmsSection = await renderAlarmsSection(report, reportFormat, readWaveform);
  const hasSessions = sessions.length > 0;
  const createdTime = formatTime(createdAt, reportFormat.uses24HourClock);

  return markup`<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${REPORT_TITLE}</title>
${STYLE_ELEMENT}
</head>
<body>
${renderHeader(report, reportFormat)}
${renderSummarySection(report, reportFormat)}
${hasSessions && renderBreathingSection(report, reportFormat)}
${renderGapsSection(report)}
${renderLimitsSection(report)}
${hasSessions && days.length > 1 && renderDaysSection(report, reportFormat)}
${renderFeedsSection(report, reportFormat)}
${alarmsSection}
<footer>${renderNote(`Made on the parent’s phone on ${formatDate(createdAt)} at ${createdTime} (UTC${format(createdAt, 'xxx')}). All times are in the phone’s current time zone.`)}</footer>
</body>
</html>`.source;
}
