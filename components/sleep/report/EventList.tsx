import { useState, type ReactNode } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { isBreathingAlarm } from '@/domain/sleep/events';
import type { BreathEvent } from '@/domain/sleep/types';

import { EventItem } from './EventItem';
import { EventNoteSheet } from './EventNoteSheet';
import { usePagedList } from './usePagedList';

/** One event is expanded at a time, so that a report mounts at most one waveform canvas however many events it has. */
export function EventList({ sessionId, events }: { sessionId: string; events: readonly BreathEvent[] }): ReactNode {
  const { visibleItems, showMoreButton } = usePagedList(events, 'events');
  const [expandedId, setExpandedId] = useState(() => events.find(isBreathingAlarm)?.id);
  const [editedEvent, setEditedEvent] = useState<BreathEvent | null>(null);
  if (events.length === 0) return null;

  return (
    <>
      <SectionHeader title="Events" />
      <ListGroup>
        {visibleItems.map((event) => (
          <EventItem
            key={event.id}
            event={event}
            isExpanded={event.id === expandedId}
            onToggle={() => setExpandedId(event.id === expandedId ? undefined : event.id)}
            onEditNote={() => setEditedEvent(event)}
          />
        ))}
        {showMoreButton}
      </ListGroup>
      {editedEvent && <EventNoteSheet sessionId={sessionId} event={editedEvent} onClose={() => setEditedEvent(null)} />}
    </>
  );
}
