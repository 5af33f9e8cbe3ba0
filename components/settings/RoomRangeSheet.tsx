import type { ReactNode } from 'react';

import { FormSheet } from '@/components/forms/FormSheet';
import { TextField } from '@/components/forms/TextField';
import { EqualRow } from '@/components/ui/EqualRow';
import { createRoomRangeFormSchema, formatRoomRange, getRoomRangeFields } from '@/domain/settings/roomRange';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings';
import { useSettings } from '@/hooks/useSettings';
import { useSettingsForm } from '@/hooks/useSettingsForm';

export function RoomRangeSheet({ onClose }: { onClose: () => void }): ReactNode {
  const settings = useSettings();
  const { tempUnit } = settings;
  const { form, sheetProps } = useSettingsForm(
    createRoomRangeFormSchema(tempUnit),
    getRoomRangeFields(settings, tempUnit),
    onClose,
  );

  return (
    <FormSheet
      title="Room range"
      subtitle={`The default is ${formatRoomRange(DEFAULT_SETTINGS, tempUnit)}.`}
      {...sheetProps}
    >
      <EqualRow>
        <TextField
          control={form.control}
          name="lowest"
          label={`Lowest (°${tempUnit})`}
          keyboardType="decimal-pad"
          selectTextOnFocus
        />
        <TextField
          control={form.control}
          name="highest"
          label={`Highest (°${tempUnit})`}
          keyboardType="decimal-pad"
          selectTextOnFocus
        />
      </EqualRow>
    </FormSheet>
  );
}
