import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { FormSheet } from '@/components/forms/FormSheet';
import { TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { getLimitsFields, LIMIT_RANGES, limitsFormSchema } from '@/domain/settings/limits';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings';
import { useSettings } from '@/hooks/useSettings';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';

const FIELDS = [
  { name: 'slowBpm', label: 'Slow limit', unit: 'breaths per minute' },
  { name: 'fastBpm', label: 'Fast limit', unit: 'breaths per minute' },
  { name: 'apneaSeconds', label: 'No-breathing delay', unit: 'seconds without a breath' },
] as const;

export function LimitsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(limitsFormSchema),
    defaultValues: getLimitsFields(settings),
  });

  const saveLimits = handleSubmit((limits) => {
    updateSettings(limits);
    onClose();
  });

  return (
    <FormSheet
      title="Alarm limits"
      subtitle="They apply as soon as you save. Ask your baby’s doctor if you are unsure."
      isDirty={formState.isDirty}
      onSave={() => void saveLimits()}
      onClose={onClose}
    >
      {FIELDS.map(({ name, label, unit }) => (
        <TextField
          key={name}
          control={control}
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
        onPress={() => reset(getLimitsFields(DEFAULT_SETTINGS), { keepDefaultValues: true })}
      />
    </FormSheet>
  );
}
