import type { ReactNode } from 'react';

import { FormSheet } from '@/components/forms/FormSheet';
import { TextField } from '@/components/forms/TextField';
import { emergencyNumberFormSchema, getRegionalEmergencyNumber } from '@/domain/settings/emergencyNumber';
import { useSettings } from '@/hooks/useSettings';
import { useSettingsForm } from '@/hooks/useSettingsForm';

interface EmergencyNumberSheetProps {
  regionCode: string | null;
  onClose: () => void;
}

export function EmergencyNumberSheet({ regionCode, onClose }: EmergencyNumberSheetProps): ReactNode {
  const { emergencyNumber } = useSettings();
  const regionalNumber = getRegionalEmergencyNumber(regionCode);
  const { form, sheetProps } = useSettingsForm(
    emergencyNumberFormSchema,
    { emergencyNumber: emergencyNumber ?? '' },
    onClose,
  );

  return (
    <FormSheet
      title="Emergency number"
      subtitle="The No breathing alarm has a button that opens the dialler with this number. Lulltide never calls by itself."
      {...sheetProps}
    >
      <TextField
        control={form.control}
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
