import { endOfDay, parseISO } from 'date-fns';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import { DateTimeField } from '@/components/forms/DateTimeField';
import { TextField } from '@/components/forms/TextField';
import { getBirthDateRange, toBirthDate, type BabyDetails } from '@/domain/settings/baby';
import { useNow } from '@/hooks/useNow';

/** `control` comes from `useBabyForm`. */
export function BabyFields({ control }: { control: Control<BabyDetails> }): ReactNode {
  const { field, fieldState } = useController({ control, name: 'birthDate' });
  const { earliest, latest } = getBirthDateRange(useNow());
  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="First name or nickname"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <DateTimeField
        mode="date"
        label="Birth date"
        value={field.value === '' ? null : parseISO(field.value)}
        onChange={(date) => field.onChange(toBirthDate(date))}
        minimumDate={parseISO(earliest)}
        maximumDate={endOfDay(parseISO(latest))}
        error={fieldState.error?.message}
      />
    </>
  );
}
