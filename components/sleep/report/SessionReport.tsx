import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import type { SessionDetail } from '@/services/sleep/types';

import { BreathingCard } from './BreathingCard';
import { EventList } from './EventList';
import { GapsCard } from './GapsCard';
import { RoomCard } from './RoomCard';
import { ScoreCard } from './ScoreCard';
import { SessionSummary } from './SessionSummary';

export function SessionReport({ detail, onDelete }: { detail: SessionDetail; onDelete: () => void }): ReactNode {
  const { formatTime } = useTimeFormat();
  const { session, events, isComplete } = detail;
  return (
    <>
      {!isComplete && (
        <Banner
          icon="triangle-exclamation"
          title="Part of this session could not be read"
          message="Its totals are right, but a chart or a list is missing."
        />
      )}
      {session.state === 'interrupted' && (
        <Banner
          icon="link-slash"
          title="This session was interrupted"
          message={`The mat’s signal was lost or Lulltide was closed. The record ends at ${formatTime(session.recordedUntilAt)}.`}
        />
      )}
      <Columns
        primary={
          <>
            <SessionSummary session={session} />
            <BreathingCard record={detail} />
            <EventList sessionId={session.id} events={events} />
          </>
        }
        secondary={
          <>
            <ScoreCard session={session} />
            <GapsCard record={detail} />
            <RoomCard record={detail} />
            {session.state === 'active' ? (
              <AppText variant="footnote" color="textSecondary" isCentered>
                This session is in progress. Stop monitoring before deleting it.
              </AppText>
            ) : (
              <Button variant="outline" tone="danger" icon="trash" label="Delete session" onPress={onDelete} />
            )}
          </>
        }
      />
    </>
  );
}
