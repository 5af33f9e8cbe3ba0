import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useReportSharing } from '@/hooks/useReportSharing';

import { SettingsGroup } from './SettingsGroup';

const DAY_COUNTS = [7, 30] as const;

export function DoctorReportSection(): ReactNode {
  const { report } = useServices();
  const { colors } = useTheme();
  const { pendingSubject: pendingDayCount, shareReport } = useReportSharing(report.shareRangeReport);

  return (
    <SettingsGroup title="For the doctor" footnote="A PDF of sleep, breathing, alarms and feeds.">
      {DAY_COUNTS.map((dayCount) => (
        <ListRow
          key={dayCount}
          icon={dayCount === 7 ? 'calendar-week' : 'calendar-days'}
          tone="sleep"
          title={`Share the last ${dayCount} days`}
          accessory={
            pendingDayCount === dayCount && <ActivityIndicator aria-label="Making the PDF" color={colors.tint} />
          }
          isDisabled={pendingDayCount !== null}
          onPress={() => shareReport(dayCount)}
        />
      ))}
    </SettingsGroup>
  );
}
