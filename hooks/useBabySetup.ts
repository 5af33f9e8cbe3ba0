import { useState } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { useServices } from '@/contexts/ServicesContext';
import type { BabyDetails } from '@/domain/settings/baby';
import type { TempUnit } from '@/domain/settings/settings';

import { useBabyForm } from './useBabyForm';

interface BabySetup {
  control: Control<BabyDetails>;
  /** Empty until a date is chosen. */
  birthDate: string;
  tempUnit: TempUnit;
  setTempUnit(tempUnit: TempUnit): void;
  submitForm(): void;
}

export function useBabySetup(): BabySetup {
  const { device, settings } = useServices();
  const { control, handleSubmit } = useBabyForm();
  const birthDate = useWatch({ control, name: 'birthDate' });
  const [tempUnit, setTempUnit] = useState(() => device.getLocale().tempUnit);

  function saveSetup(details: BabyDetails): void {
    void settings.updateSettings({ tempUnit });
    void settings.saveBaby(details);
  }

  return { control, birthDate, tempUnit, setTempUnit, submitForm: () => void handleSubmit(saveSetup)() };
}
