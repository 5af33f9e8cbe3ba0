import type { ReactNode } from 'react';

import { BabyFields } from '@/components/baby/BabyFields';
import { FormSheet } from '@/components/forms/FormSheet';
import { useServices } from '@/contexts/ServicesContext';
import { useBabyForm } from '@/hooks/useBabyForm';

export function EditBabySheet({ onClose }: { onClose: () => void }): ReactNode {
  const { settings } = useServices();
  const { control, formState, handleSubmit } = useBabyForm();

  const saveBaby = handleSubmit((details) => {
    void settings.saveBaby(details);
    onClose();
  });

  return (
    <FormSheet title="Edit baby" isDirty={formState.isDirty} onSave={() => void saveBaby()} onClose={onClose}>
      <BabyFields control={control} />
    </FormSheet>
  );
}
