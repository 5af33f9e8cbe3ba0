import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormSheet } from '@/components/forms/FormSheet';
import { TextField } from '@/components/forms/TextField';
import { useServices } from '@/contexts/ServicesContext';
import { eventNoteSchema, MAX_NOTE_LENGTH } from '@/domain/sleep/events';
import type { BreathEvent } from '@/domain/sleep/types';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { EVENT_LABELS } from '@/utils/eventLabels';

const noteFormSchema = z.object({ note: eventNoteSchema });

interface EventNoteSheetProps {
  sessionId: string;
  event: BreathEvent;
  onClose: () => void;
}

export function EventNoteSheet({ sessionId, event, onClose }: EventNoteSheetProps): ReactNode {
  const { sleep } = useServices();
  const { formatTime } = useTimeFormat();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(noteFormSchema),
    defaultValues: { note: event.note },
  });

  const saveNote = handleSubmit(({ note }) =>
    sleep
      .saveEventNote(sessionId, event.id, note)
      .then(onClose, () => setError('note', { message: 'The note could not be saved. Try again.' })),
  );

  return (
    <FormSheet
      title={EVENT_LABELS[event.type]}
      subtitle={formatTime(event.startAt)}
      isDirty={formState.isDirty}
      onSave={() => void saveNote()}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="note"
        label="Note"
        hint={`Up to ${MAX_NOTE_LENGTH} characters.`}
        placeholder="What did you see?"
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
    </FormSheet>
  );
}
