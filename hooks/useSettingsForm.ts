import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { ZodType } from 'zod';

import type { Settings } from '@/domain/settings/settings';

import { useUpdateSettings } from './useUpdateSettings';

interface SettingsForm<Fields extends FieldValues, Changes> {
  form: UseFormReturn<Fields, unknown, Changes>;
  sheetProps: { isDirty: boolean; onSave: () => void; onClose: () => void };
}

/** A form for a `FormSheet`, whose `schema` parses the typed text into changes of the settings. */
export function useSettingsForm<Fields extends FieldValues, Changes extends Partial<Settings>>(
  schema: ZodType<Changes, Fields>,
  defaultValues: DefaultValues<Fields>,
  onClose: () => void,
): SettingsForm<Fields, Changes> {
  const updateSettings = useUpdateSettings();
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const { subscribe, trigger } = form;
  const { isDirty, isSubmitted } = form.formState;

  // By default only the edited field is validated again, but one field can correct the error of another.
  useEffect(() => {
    if (isSubmitted) return subscribe({ formState: { values: true }, callback: () => void trigger() });
  }, [isSubmitted, subscribe, trigger]);

  const saveChanges = form.handleSubmit((changes) => {
    updateSettings(changes);
    onClose();
  });

  return { form, sheetProps: { isDirty, onSave: () => void saveChanges(), onClose } };
}
