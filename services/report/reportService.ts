import { format } from 'date-fns';

import type { DeviceControl } from '@/adapters/deviceControl/types';
import type { FileAccess } from '@/adapters/fileAccess/types';
import { createReport } from '@/domain/report/report';
import type { ReportSource } from '@/domain/report/types';
import { getDayRange } from '@/domain/sleep/days';
import { getSessionRange } from '@/domain/sleep/session';
import type { TimeRange } from '@/domain/sleep/types';
import type { FeedingService } from '@/services/feeding/feedingService';
import type { SettingsService } from '@/services/settings/settingsService';
import type { SessionDetail, SessionReference, SleepService } from '@/services/sleep/types';

import { renderReportHtml } from './html/reportHtml';

/** Each method makes a PDF and opens the share sheet, and rejects if either fails. Unreadable data is stated in the PDF. */
export interface ReportService {
  shareSessionReport(reference: SessionReference): Promise<void>;
  /** Covers the last `dayCount` calendar days, up to now. */
  shareRangeReport(dayCount: 7 | 30): Promise<void>;
}

interface ReportDependencies {
  settings: SettingsService;
  sleep: Pick<SleepService, 'readSessions' | 'readSession' | 'readSessionDetail' | 'readWaveform'>;
  feeding: Pick<FeedingService, 'getFeeds'>;
  fileAccess: Pick<FileAccess, 'sharePdf'>;
  deviceControl: Pick<DeviceControl, 'getLocale'>;
}

interface ReportRequest {
  scope: ReportSource['scope'];
  range: TimeRange;
  records: SessionDetail[];
  hasEverySession: boolean;
  /** Ends the file name, which has no personal data. */
  fileNameSuffix: string;
}

export function createReportService({
  settings,
  sleep,
  feeding,
  fileAccess,
  deviceControl,
}: ReportDependencies): ReportService {
  async function shareReport({ scope, range, records, hasEverySession, fileNameSuffix }: ReportRequest): Promise<void> {
    const feeds = await feeding.getFeeds(range.startAt, range.endAt).catch(() => null);
    const { baby, settings: currentSettings } = settings.store.getState();
    const report = createReport({
      scope,
      range,
      records,
      baby,
      feeds: feeds ?? [],
      currentLimits: currentSettings,
      isComplete: hasEverySession && feeds !== null && records.every(({ isComplete }) => isComplete),
      createdAt: Date.now(),
    });
    const reportFormat = {
      tempUnit: currentSettings.tempUnit,
      uses24HourClock: deviceControl.getLocale().uses24HourClock,
    };
    const html = await renderReportHtml(report, reportFormat, sleep.readWaveform);
    await fileAccess.sharePdf({ fileName: `Lulltide-report-${fileNameSuffix}.pdf`, html });
  }

  return {
    async shareSessionReport(reference) {
      const record = await sleep.readSession(reference);
      if (!record) throw new Error(`Cannot report on sessionId "${reference.sessionId}": no readable month lists it.`);
      await shareReport({
        scope: 'session',
        range: getSessionRange(record.session),
        records: [record],
        hasEverySession: true,
        fileNameSuffix: format(record.session.startAt, 'yyyy-MM-dd-HHmm'),
      });
    },

    async shareRangeReport(dayCount) {
      const now = Date.now();
      // A range excludes its end, so this one includes the current millisecond.
      const range = { startAt: getDayRange(now, dayCount).startAt, endAt: now + 1 };
      const { sessions, isComplete } = await sleep.readSessions(range);
      await shareReport({
        scope: 'days',
        range,
        records: await Promise.all(sessions.map(sleep.readSessionDetail)),
        hasEverySession: isComplete,
        fileNameSuffix: `${format(now, 'yyyy-MM-dd')}-${dayCount}-days`,
      });
    },
  };
}
