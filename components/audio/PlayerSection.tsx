import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { useCurrentTrack } from '@/hooks/useAudio';
import { useTrackActions } from '@/hooks/useTrackActions';

import { OutputNotice } from './OutputNotice';
import { PlayerCard } from './PlayerCard';
import { SleepTimerRow } from './SleepTimerRow';

/** For a queue that is not empty. */
export function PlayerSection({ onOpenSpeaker }: { onOpenSpeaker: () => void }): ReactNode {
  const { importFiles } = useTrackActions();
  const track = useCurrentTrack();

  if (!track) {
    return (
      <Card>
        <EmptyState
          icon="file-circle-exclamation"
          tone="neutral"
          title="Nothing to play"
          hint="Every file in the queue is unavailable. Delete them and add them again."
          action={{ icon: 'plus', label: 'Add from device', onPress: () => void importFiles() }}
        />
      </Card>
    );
  }
  return (
    <>
      <PlayerCard track={track} onOpenSpeaker={onOpenSpeaker} />
      <OutputNotice onOpenSpeaker={onOpenSpeaker} />
      <SleepTimerRow />
    </>
  );
}
