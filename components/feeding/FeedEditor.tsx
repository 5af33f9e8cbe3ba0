import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';

import { FormSheet } from '@/components/forms/FormSheet';
import { TextField } from '@/components/forms/TextField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { createFeedFormSchema, getFeedFormValues } from '@/domain/feeding/feedForm';
import { MAX_NOTE_LENGTH, type FeedLog } from '@/domain/feeding/types';
import { useFeedingActions } from '@/hooks/useFeedingActions';

import { TimeOfDayField } from './TimeOfDayField';

const DAY_OPTIONS = [
  { value: 'yesterday', label: 'Yesterday' },
  { value: 'today', label: 'Today' },
] as const;

export function FeedEditor({ feed, onClose }: { feed: FeedLog; onClose: () => void }): ReactNode {
  const { saveFeed, deleteFeed } = useFeedingActions();
  const [openedAt] = useState(Date.now);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createFeedFormSchema(feed, openedAt, Date.now)),
    defaultValues: getFeedFormValues(feed, openedAt),
  });
  const note = useWatch({ control, name: 'note' });

  return (
    <FormSheet
      title="Edit feed"
      isDirty={formState.isDirty}
      onSave={handleSubmit((editedFeed) => saveFeed(editedFeed, onClose))}
      onDelete={() => deleteFeed(feed, onClose)}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="note"
        label="Note"
        placeholder="Side, amount or how it went"
        hint={`${note.trim().length} of ${MAX_NOTE_LENGTH} characters`}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      <Controller
        control={control}
        name="time"
        render={({ field, fieldState }) => (
          <TimeOfDayField
            label="Time"
            error={fieldState.error?.message}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="day"
        rules={{ deps: 'time' }}
        render={({ field }) => (
          <SegmentedControl label="Day" options={DAY_OPTIONS} value={field.value} onChange={field.onChange} />
        )}
      />
    </FormSheet>
  );
}
