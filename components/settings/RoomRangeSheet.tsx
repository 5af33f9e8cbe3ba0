import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { FormSheet } from '@/components/forms/FormSheet';
import { TextField } from '@/components/forms/TextField';
import { EqualRow } from '@/components/ui/EqualRow';
import { createRoomRangeFormSchema, formatRoomRange, getRoomRangeFields } from '@/domain/settings/roomRange';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings';
import { useSettings } from '@/hooks/useSettings';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';

export function RoomRangeSheet({ onClose }: { onClose: () => void }): ReactNode {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const { tempUnit } = settings;
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createRoomRangeFormSchema(tempUnit)),
    defaultValues: getRoomRangeFields(settings, tempUnit),
  });

  const saveRange = handleSubmit((range) => {
    updateSettings(range);
    onClose();
  });

  return (
    <FormSheet
      title="Room range"
      subtitle={`The default is ${formatRoomRange(DEFAULT_SETTINGS, tempUnit)}.`}
      isDirty={formState.isDirty}
      onSave={() => void saveRange()}
      onClose={onClose}
    >
      <EqualRow>
        <TextField
          control={control}
          name="lowest"
          label={`Lowest (°${tempUnit})`}
          keyboardType="decimal-pad"
          selectTextOnFocus
        />
        <TextField
          control={control}
          name="highest"
          label={`Highest (°${tempUnit})`}
          keyboardType="decimal-pad"
          selectTextOnFocus
        />
      </EqualRow>
    </FormSheet>
  );
}
