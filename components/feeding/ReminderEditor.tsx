import { zodResolver } from '@hookform/resolvers/zod';
import { nanoid } from 'nanoid/non-secure';
import { useState, type ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';

import { FormSheet } from '@/components/forms/FormSheet';
import { TextField } from '@/components/forms/TextField';
import { AppSwitch } from '@/components/ui/AppSwitch';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import {
  DEFAULT_LABEL,
  getReminderFormValues,
  parseReminderRule,
  reminderFormSchema,
} from '@/domain/feeding/reminderForm';
import { MAX_INTERVAL_HOURS, MIN_INTERVAL_HOURS, type FeedingReminder } from '@/domain/feeding/types';
import { useFeedingActions } from '@/hooks/useFeedingActions';

import { ReminderPreview } from './ReminderPreview';
import { TimeOfDayField } from './TimeOfDayField';
import { TimesField } from './TimesField';

const TYPE_OPTIONS = [
  { value: 'interval', label: 'Every few hours' },
  { value: 'fixed', label: 'At set times' },
] as const;

interface ReminderEditorProps {
  /** Null adds a reminder. */
  reminder: FeedingReminder | null;
  onClose: () => void;
}

export function ReminderEditor({ reminder, onClose }: ReminderEditorProps): ReactNode {
  const { saveReminder, deleteReminder } = useFeedingActions();
  // Fixed while the editor is open, so that a second tap on Save cannot add a second reminder.
  const [id] = useState(() => reminder?.id ?? nanoid());
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(reminderFormSchema),
    defaultValues: getReminderFormValues(reminder),
    mode: 'onTouched',
  });
  const values = useWatch({ control });
  const rule = parseReminderRule(values);

  return (
    <FormSheet
      title={reminder ? 'Edit reminder' : 'New reminder'}
      isDirty={formState.isDirty}
      onSave={handleSubmit((details) => saveReminder({ id, ...details }, onClose))}
      onDelete={reminder ? () => deleteReminder(reminder, onClose) : undefined}
      onClose={onClose}
    >
      <TextField control={control} name="label" label="Label" placeholder={DEFAULT_LABEL} returnKeyType="done" />
      <Controller
        control={control}
        name="type"
        render={({ field }) => (
          <SegmentedControl label="Repeat" options={TYPE_OPTIONS} value={field.value} onChange={field.onChange} />
        )}
      />
      {values.type === 'interval' && (
        <>
          <TextField
            control={control}
            name="intervalHours"
            label="Hours between feeds"
            hint={`From ${MIN_INTERVAL_HOURS} to ${MAX_INTERVAL_HOURS}. For two and a half hours, enter 2.5.`}
            inputMode="decimal"
            returnKeyType="done"
            selectTextOnFocus
          />
          <Controller
            control={control}
            name="startTime"
            render={({ field }) => (
              <TimeOfDayField
                label="Starting at"
                hint="Runs day and night, and starts afresh at this time each day."
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </>
      )}
      {values.type === 'fixed' && (
        <Controller
          control={control}
          name="times"
          render={({ field, fieldState }) => (
            <TimesField times={field.value} error={fieldState.error?.message} onChange={field.onChange} />
          )}
        />
      )}
      {rule && <ReminderPreview rule={rule} isEnabled={values.enabled === true} />}
      <Controller
        control={control}
        name="enabled"
        render={({ field }) => (
          <ListGroup>
            <ListRow
              title="Remind me"
              accessory={<AppSwitch label="Remind me" value={field.value} onChange={field.onChange} />}
            />
          </ListGroup>
        )}
      />
    </FormSheet>
  );
}
