import type { ReactNode } from 'react';

import type { Settings } from '@/domain/settings/settings';
import { useSettings } from '@/hooks/useSettings';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';

import { ChoiceRow, type Choice } from './ChoiceRow';
import { LimitsSheet } from './LimitsSheet';
import { SettingsGroup } from './SettingsGroup';
import { SheetRow } from './SheetRow';

const WAKE_CHOICES: Choice<Settings['wakeSensitivity']>[] = [
  { value: 'low', label: 'Low', description: 'Only strong movement', icon: 'moon' },
  { value: 'med', label: 'Medium', description: 'Moderate movement', icon: 'cloud-moon' },
  { value: 'high', label: 'High', description: 'Light movement too', icon: 'feather' },
];

function renderLimitsSheet(closeSheet: () => void): ReactNode {
  return <LimitsSheet onClose={closeSheet} />;
}

export function AlarmLimitsSection(): ReactNode {
  const { slowBpm, fastBpm, apneaSeconds, wakeSensitivity } = useSettings();
  const updateSettings = useUpdateSettings();

  return (
    <SettingsGroup title="Alarms" footnote="Rates are in breaths per minute.">
      <SheetRow
        icon="arrow-down"
        tone="breathing"
        title="Slow breathing"
        value={`Below ${slowBpm}`}
        renderSheet={renderLimitsSheet}
      />
      <SheetRow
        icon="arrow-up"
        tone="breathing"
        title="Fast breathing"
        value={`Above ${fastBpm}`}
        renderSheet={renderLimitsSheet}
      />
      <SheetRow
        icon="lungs"
        tone="breathing"
        title="No breathing"
        value={`After ${apneaSeconds} s`}
        renderSheet={renderLimitsSheet}
      />
      <ChoiceRow
        icon="eye"
        tone="breathing"
        title="Wake sensitivity"
        explanation="How much movement, kept up for 20 seconds, counts as waking. It does not change the breathing alarms."
        choices={WAKE_CHOICES}
        value={wakeSensitivity}
        onChange={(value) => updateSettings({ wakeSensitivity: value })}
      />
    </SettingsGroup>
  );
}
