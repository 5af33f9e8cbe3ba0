import type { ReactNode } from 'react';

import appConfig from '@/app.json';
import { SafetyNotice } from '@/components/onboarding/SafetyNotice';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';

import { SettingsGroup } from './SettingsGroup';
import { SheetRow } from './SheetRow';

const { name, version } = appConfig.expo;

export function AboutSection(): ReactNode {
  return (
    <SettingsGroup title="About">
      <SheetRow
        icon="circle-info"
        tone="warning"
        title="Safety notice"
        subtitle="Lulltide is not a medical device"
        renderSheet={(closeSheet) => (
          <Sheet title="Safety notice" subtitle={`${name} ${version}`} onClose={closeSheet}>
            <SafetyNotice />
          </Sheet>
        )}
      />
      <ListRow icon="moon" tone="neutral" title="Version" value={version} />
    </SettingsGroup>
  );
}
