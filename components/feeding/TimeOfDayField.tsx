import type { ReactNode } from 'react';

import { DateTimeField } from '@/components/forms/DateTimeField';
import type { FieldProps } from '@/components/forms/Field';
import { convertTimeOfDayToDate, getTimeOfDay } from '@/domain/feeding/timeOfDay';
import { useNow } from '@/hooks/useNow';

interface TimeOfDayFieldProps extends FieldProps {
  /** `HH:mm`. */
  value: string;
  onChange: (value: string) => void;
  accessory?: ReactNode;
}

export function TimeOfDayField({ value, onChange, ...fieldProps }: TimeOfDayFieldProps): ReactNode {
  const date = convertTimeOfDayToDate(value, useNow());
  return (
    <DateTimeField {...fieldProps} mode="time" value={date} onChange={(picked) => onChange(getTimeOfDay(picked))} />
  );
}
