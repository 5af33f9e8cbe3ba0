import { format, isValid, parse } from 'date-fns';
import type { ReactNode } from 'react';

import type { DateTimePickerProps } from '@/adapters/dateTimePicker/types';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDateTimePicker({
  mode,
  value,
  onChange,
  minimumDate,
  maximumDate,
  colorScheme,
  accessibilityLabel,
}: DateTimePickerProps): ReactNode {
  const inputFormat = INPUT_FORMATS[mode];

  function changeValue(text: string): void {
    const date = parse(text, inputFormat, value);
    if (isValid(date)) onChange(date);
  }

  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      defaultValue={format(value, inputFormat)}
      min={minimumDate && format(minimumDate, inputFormat)}
      max={maximumDate && format(maximumDate, inputFormat)}
      onChange={(event) => changeValue(event.target.value)}
      style={{ colorScheme, font: '17px system-ui', padding: 12, border: '1px solid gray', borderRadius: 12 }}
    />
  );
}
