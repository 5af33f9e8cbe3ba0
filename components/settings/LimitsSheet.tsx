import type { ReactNode } from 'react';

import { FormSheet } from '@/components/forms/FormSheet';
import { TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { getLimitsFields, LIMIT_RANGES, limitsFormSchema } from '@/domain/settings/limits';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings';
import { useSettings } from '@/hooks/useSettings';
import { useSettingsForm } from '@/hooks/useSettingsForm';

const FIELDS = [
  { name: 'slowBpm', label: 'Slow limit', unit: 'breaths per minute' },
  { name: 'fastBpm', label: 'Fast limit', unit: 'breaths per minute' },
  { name: 'apneaSeconds', label: 'No-breathing delay', unit: 'seconds without a breath' },
] as const;

export function LimitsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const settings = useSettings();
  const { form, sheetProps } = useSettingsForm(limitsFormSchema, getLimitsFields(settings), onClose);

  return (
    <FormSheet
      title="Alarm limits"
      subtitle="They apply as soon as you save. Ask your baby’s doctor if you are unsure."
      {...sheetProps}
    >
      {FIELDS.map(({ name, label, unit }) => (
        <TextField
          key={name}
          control={form.control}
          name={name}
          label={label}
          hint={`${LIMIT_RANGES[name].min} to ${LIMIT_RANGES[name].max} ${unit}. Default ${DEFAULT_SETTINGS[name]}.`}
          keyboardType="number-pad"
          selectTextOnFocus
        />
      ))}
      <Button
        label="Reset to defaults"
        variant="text"
        icon="arrow-rotate-left"
        onPress={() => form.reset(getLimitsFields(DEFAULT_SETTINGS), { keepDefaultValues: true })}
      />
    </FormSheet>
  );
}
