import type { ReactNode } from 'react';

import { AppSwitch } from '@/components/ui/AppSwitch';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import type { UpcomingReminder } from '@/domain/feeding/occurrences';
import type { FeedingReminder } from '@/domain/feeding/types';
import { useFeedingActions } from '@/hooks/useFeedingActions';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { formatReminderSummary } from '@/utils/feedingLabels';

import { REMINDER_ICONS } from './icons';
import { UnreadableCard } from './UnreadableCard';

interface ReminderListProps {
  reminders: UpcomingReminder[] | null;
  onAdd: () => void;
  onEdit: (reminder: FeedingReminder) => void;
}

export function ReminderList({ reminders, onAdd, onEdit }: ReminderListProps): ReactNode {
  const { uses24HourClock } = useTimeFormat();
  const { saveReminder } = useFeedingActions();

  if (reminders === null) return <UnreadableCard title="Your reminders could not be read" />;
  if (reminders.length === 0) {
    return (
      <Card>
        <EmptyState
          icon="bell"
          tone="feeding"
          title="No reminders yet"
          hint="Get a nudge every few hours, or at the times you choose."
          action={{ label: 'Add a reminder', icon: 'plus', onPress: onAdd }}
        />
      </Card>
    );
  }
  return (
    <ListGroup>
      {reminders.map(({ reminder, nextAt }) => (
        <ListRow
          key={reminder.id}
          icon={REMINDER_ICONS[reminder.type]}
          tone="feeding"
          title={reminder.label}
          subtitle={formatReminderSummary({ reminder, nextAt }, uses24HourClock)}
          onPress={() => onEdit(reminder)}
          accessory={
            <AppSwitch
              label={reminder.label}
              value={reminder.enabled}
              onChange={(enabled) => saveReminder({ ...reminder, enabled })}
            />
          }
        />
      ))}
    </ListGroup>
  );
}
