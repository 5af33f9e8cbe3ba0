import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import type { Settings } from '@/domain/settings/settings';
import { useSettings } from '@/hooks/useSettings';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { useTimeFormat } from '@/hooks/useTimeFormat';

import { ChoiceRow, type Choice } from './ChoiceRow';
import { SettingsGroup } from './SettingsGroup';
import { TempUnitControl } from './TempUnitControl';

export function DisplaySection(): ReactNode {
  const { appearance, tempUnit } = useSettings();
  const updateSettings = useUpdateSettings();
  const { uses24HourClock } = useTimeFormat();
  const nightHours = uses24HourClock ? '22:00 to 07:00' : '10 PM to 7 AM';
  const appearanceChoices: Choice<Settings['appearance']>[] = [
    {
      value: 'darkAtNight',
      label: 'Dark at night',
      description: `Dark from ${nightHours}, otherwise as this phone`,
      icon: 'cloud-moon',
    },
    { value: 'system', label: 'System', description: 'As this phone', icon: 'mobile-screen' },
    { value: 'light', label: 'Light', description: 'Day and night', icon: 'sun' },
    { value: 'dark', label: 'Dark', description: 'Day and night', icon: 'moon' },
  ];

  return (
    <SettingsGroup title="Display">
      <ChoiceRow
        icon="circle-half-stroke"
        tone="tint"
        title="Appearance"
        choices={appearanceChoices}
        value={appearance}
        onChange={(value) => updateSettings({ appearance: value })}
      />
      <ListRow
        icon="temperature-half"
        title="Temperature"
        accessory={<TempUnitControl value={tempUnit} onChange={(value) => updateSettings({ tempUnit: value })} />}
      />
    </SettingsGroup>
  );
}
