import type { ReactNode } from 'react';

import { DataSection } from '@/components/backup/DataSection';
import { AboutSection } from '@/components/settings/AboutSection';
import { AlarmLimitsSection } from '@/components/settings/AlarmLimitsSection';
import { AlarmSoundSection } from '@/components/settings/AlarmSoundSection';
import { BabySection } from '@/components/settings/BabySection';
import { DisplaySection } from '@/components/settings/DisplaySection';
import { DoctorReportSection } from '@/components/settings/DoctorReportSection';
import { MatSection } from '@/components/settings/MatSection';
import { NoticesSection } from '@/components/settings/NoticesSection';
import { Columns } from '@/components/ui/Columns';
import { Screen } from '@/components/ui/Screen';

export function SettingsScreen(): ReactNode {
  return (
    <Screen title="Settings">
      <BabySection />
      <Columns
        primary={
          <>
            <AlarmLimitsSection />
            <AlarmSoundSection />
            <NoticesSection />
            <DisplaySection />
          </>
        }
        secondary={
          <>
            <MatSection />
            <DoctorReportSection />
            <DataSection />
            <AboutSection />
          </>
        }
      />
    </Screen>
  );
}
