import { useState, type ReactNode } from 'react';

import { Field } from '@/components/forms/Field';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { TOO_MANY_TIMES_MESSAGE } from '@/domain/feeding/reminderForm';
import { suggestNextTime } from '@/domain/feeding/timeOfDay';
import { MAX_TIME_COUNT } from '@/domain/feeding/types';

import { TimeOfDayField } from './TimeOfDayField';

interface TimesFieldProps {
  times: string[];
  error?: string;
  onChange: (times: string[]) => void;
}

/** Times keep their order and duplicates until Save, so that no row moves while its wheel turns. */
export function TimesField({ times, error, onChange }: TimesFieldProps): ReactNode {
  const [hasAddedTooMany, setHasAddedTooMany] = useState(false);
  const isFull = times.length >= MAX_TIME_COUNT;

  function addTime(): void {
    setHasAddedTooMany(isFull);
    if (!isFull) onChange([...times, suggestNextTime(times)]);
  }

  return (
    <>
      {times.map((time, index) => (
        <TimeOfDayField
          key={index}
          label={`Time ${index + 1}`}
          hint={times.indexOf(time) < index ? 'Already in the list, so it will be saved once.' : undefined}
          value={time}
          onChange={(nextTime) => onChange(times.map((other, otherIndex) => (otherIndex === index ? nextTime : other)))}
          accessory={
            <IconButton
              icon="trash"
              label={`Remove time ${index + 1}`}
              color="textSecondary"
              onPress={() => onChange(times.filter((_, otherIndex) => otherIndex !== index))}
            />
          }
        />
      ))}
      <Field
        label={times.length === 0 ? 'Times' : `${times.length} of ${MAX_TIME_COUNT} times`}
        error={isFull && hasAddedTooMany ? TOO_MANY_TIMES_MESSAGE : error}
      >
        <Button label="Add a time" icon="plus" variant="soft" onPress={addTime} />
      </Field>
    </>
  );
}
