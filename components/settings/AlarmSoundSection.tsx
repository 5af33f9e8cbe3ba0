import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/contexts/ServicesContext';
import { getEmergencyNumber } from '@/domain/settings/emergencyNumber';
import type { AlarmSound } from '@/domain/settings/settings';
import { useAlarmTest } from '@/hooks/useAlarmTest';
import { usePreflightState } from '@/hooks/useMonitoring';
import { useSettings } from '@/hooks/useSettings';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';

import { ChoiceRow, type Choice } from './ChoiceRow';
import { EmergencyNumberSheet } from './EmergencyNumberSheet';
import { SettingsGroup } from './SettingsGroup';
import { SheetRow } from './SheetRow';
import { SwitchRow } from './SwitchRow';

const SOUND_CHOICES: Choice<AlarmSound>[] = [
  { value: 'pulse', label: 'Pulse', description: 'Sharp, repeated beeps', icon: 'wave-square' },
  { value: 'siren', label: 'Siren', description: 'A rising and falling tone', icon: 'bullhorn' },
  { value: 'bells', label: 'Bells', description: 'A falling peal', icon: 'bell' },
];

export function AlarmSoundSection(): ReactNode {
  const { device } = useServices();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const { isTesting, startTest, stopTest } = useAlarmTest();
  const canRaiseVolume = usePreflightState().readiness?.alarmOutput.canRaiseVolume;
  const { regionCode } = device.getLocale();
  const testAction = isTesting ? 'Stop' : 'Play';

  function selectSound(alarmSound: AlarmSound): void {
    updateSettings({ alarmSound });
    startTest(alarmSound);
  }

  return (
    <SettingsGroup title="When an alarm sounds">
      <ChoiceRow
        icon="bell"
        tone="audio"
        title="Alarm sound"
        explanation="Tap a sound to hear it. It plays as loud as a real alarm, so move away from your baby."
        choices={SOUND_CHOICES}
        value={settings.alarmSound}
        onChange={selectSound}
        onClose={stopTest}
      />
      <SwitchRow
        icon="volume-high"
        tone="audio"
        title="Volume override"
        subtitle={
          canRaiseVolume === false
            ? 'This phone does not let apps raise the volume. Keep it turned up.'
            : 'Turns this phone up for alarms'
        }
        settingName="isVolumeOverrideEnabled"
      />
      <ListRow
        icon="bullhorn"
        tone="audio"
        title="Test alarm"
        subtitle="As loud as a real one"
        accessory={
          <Button
            variant="soft"
            tone="audio"
            label={testAction}
            accessibilityLabel={`${testAction} test alarm`}
            onPress={isTesting ? stopTest : () => startTest(settings.alarmSound)}
            isCompact
          />
        }
      />
      <SheetRow
        icon="phone"
        tone="audio"
        title="Emergency number"
        value={getEmergencyNumber(settings, regionCode)}
        renderSheet={(closeSheet) => <EmergencyNumberSheet regionCode={regionCode} onClose={closeSheet} />}
      />
    </SettingsGroup>
  );
}
