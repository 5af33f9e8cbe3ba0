import type { ComponentProps, ReactNode } from 'react';

import { AppSwitch } from '@/components/ui/AppSwitch';
import { ListRow } from '@/components/ui/ListRow';
import { useSettings } from '@/hooks/useSettings';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';

interface SwitchRowProps extends Pick<ComponentProps<typeof ListRow>, 'title' | 'subtitle' | 'icon' | 'tone'> {
  settingName: 'isVolumeOverrideEnabled' | 'isRoomNoticeEnabled' | 'isOffMatNoticeEnabled';
}

export function SwitchRow({ settingName, ...rowProps }: SwitchRowProps): ReactNode {
  const value = useSettings()[settingName];
  const updateSettings = useUpdateSettings();
  return (
    <ListRow
      {...rowProps}
      accessory={
        <AppSwitch label={rowProps.title} value={value} onChange={(isOn) => updateSettings({ [settingName]: isOn })} />
      }
    />
  );
}
