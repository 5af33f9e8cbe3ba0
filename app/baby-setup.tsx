import type { ReactNode } from 'react';

import { BabyFields } from '@/components/baby/BabyFields';
import { Field } from '@/components/forms/Field';
import { SetupHero } from '@/components/onboarding/SetupHero';
import { TempUnitControl } from '@/components/settings/TempUnitControl';
import { ToddlerLimitOffer } from '@/components/settings/ToddlerLimitOffer';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useBabySetup } from '@/hooks/useBabySetup';

export function BabySetupScreen(): ReactNode {
  const { control, birthDate, tempUnit, setTempUnit, submitForm } = useBabySetup();
  return (
    <Screen isNarrow headerTitle="" footer={<Button label="Save and continue" onPress={submitForm} />}>
      <SetupHero
        isCompact
        icon="baby"
        tone="sleep"
        title="About your baby"
        message="You can change any of this later in Settings."
      />
      <BabyFields control={control} />
      {birthDate !== '' && <ToddlerLimitOffer birthDate={birthDate} />}
      <Field label="Temperature unit">
        <TempUnitControl value={tempUnit} onChange={setTempUnit} />
      </Field>
    </Screen>
  );
}
