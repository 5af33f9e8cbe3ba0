import type { ReactNode } from 'react';

import { formatRoomRange } from '@/domain/settings/roomRange';
import { useSettings } from '@/hooks/useSettings';

import { RoomRangeSheet } from './RoomRangeSheet';
import { SettingsGroup } from './SettingsGroup';
import { SheetRow } from './SheetRow';
import { SwitchRow } from './SwitchRow';

export function NoticesSection(): ReactNode {
  const settings = useSettings();
  return (
    <SettingsGroup
      title="Notices"
      footnote="A notice is a banner and one quiet notification. Low battery notices are always on."
    >
      <SwitchRow
        icon="bed"
        tone="sleep"
        title="Baby not on mat"
        subtitle="After 1 minute"
        settingName="isOffMatNoticeEnabled"
      />
      <SwitchRow
        icon="temperature-half"
        tone="sleep"
        title="Room too cold or warm"
        subtitle="After 10 minutes"
        settingName="isRoomNoticeEnabled"
      />
      <SheetRow
        icon="sliders"
        tone="sleep"
        title="Room range"
        value={formatRoomRange(settings, settings.tempUnit)}
        renderSheet={(closeSheet) => <RoomRangeSheet onClose={closeSheet} />}
      />
    </SettingsGroup>
  );
}
