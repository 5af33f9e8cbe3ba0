import { useState, type ReactNode } from 'react';

import { FeedEditor } from '@/components/feeding/FeedEditor';
import { FeedingOverview } from '@/components/feeding/FeedingOverview';
import { FeedList } from '@/components/feeding/FeedList';
import { ReminderEditor } from '@/components/feeding/ReminderEditor';
import { ReminderList } from '@/components/feeding/ReminderList';
import { ReminderWarning } from '@/components/feeding/ReminderWarning';
import { Columns } from '@/components/ui/Columns';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { FeedingReminder, FeedLog } from '@/domain/feeding/types';
import { useFeeding } from '@/hooks/useFeeding';

type OpenEditor = { kind: 'reminder'; reminder: FeedingReminder | null } | { kind: 'feed'; feed: FeedLog };

export function FeedingScreen(): ReactNode {
  const { now, reminders, nextReminder, recentFeeds, notificationPermission, hasSchedulingFailed } = useFeeding();
  const [editor, setEditor] = useState<OpenEditor | null>(null);
  const editReminder = (reminder: FeedingReminder | null): void => setEditor({ kind: 'reminder', reminder });
  const addReminder = (): void => editReminder(null);
  const closeEditor = (): void => setEditor(null);

  return (
    <Screen
      title="Feeding"
      headerAction={
        <IconButton icon="plus" label="Add reminder" isDisabled={reminders === null} onPress={addReminder} />
      }
    >
      <ReminderWarning notificationPermission={notificationPermission} hasSchedulingFailed={hasSchedulingFailed} />
      <Columns
        primary={
          <>
            <FeedingOverview reminders={reminders} nextReminder={nextReminder} recentFeeds={recentFeeds} now={now} />
            <SectionHeader title="Reminders" />
            <ReminderList reminders={reminders} onAdd={addReminder} onEdit={editReminder} />
          </>
        }
        secondary={
          <FeedList recentFeeds={recentFeeds} now={now} onEdit={(feed) => setEditor({ kind: 'feed', feed })} />
        }
      />
      {editor?.kind === 'reminder' && <ReminderEditor reminder={editor.reminder} onClose={closeEditor} />}
      {editor?.kind === 'feed' && <FeedEditor feed={editor.feed} onClose={closeEditor} />}
    </Screen>
  );
}
