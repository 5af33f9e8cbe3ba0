import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { FormSheet } from '@/components/forms/FormSheet';
import { TextField } from '@/components/forms/TextField';
import { emergencyNumberFormSchema, getRegionalEmergencyNumber } from '@/domain/settings/emergencyNumber';
import { useSettings } from '@/hooks/useSettings';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';

interface EmergencyNumberSheetProps {
  regionCode: string | null;
  onClose: () => void;
}

export function EmergencyNumberSheet({ regionCode, onClose }: EmergencyNumberSheetProps): ReactNode {
  const { emergencyNumber } = useSettings();
  const updateSettings = useUpdateSettings();
  const regionalNumber = getRegionalEmergencyNumber(regionCode);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(emergencyNumberFormSchema),
    defaultValues: { emergencyNumber: emergencyNumber ?? '' },
  });

  const saveNumber = handleSubmit((changes) => {
    updateSettings(changes);
    onClose();
  });

  return (
    <FormSheet
      title="Emergency number"
      subtitle="The No breathing alarm has a button that opens the dialler with this number. Lulltide never calls by itself."
      isDirty={formState.isDirty}
      onSave={() => void saveNumber()}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="emergencyNumber"
        label="Number to call"
        placeholder={regionalNumber}
        hint={`Leave it empty for ${regionalNumber}, which comes from this phone’s region setting. Check that it is right for where you are.`}
        keyboardType="phone-pad"
        autoComplete="off"
      />
    </FormSheet>
  );
}
