import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import type { Track } from '@/domain/audio/track';
import { useAudioState, useIsTrackUnavailable } from '@/hooks/useAudio';
import { useTrackActions } from '@/hooks/useTrackActions';

/** The options of a queued track. It stays open while the track is moved. */
export function TrackSheet({ track, onClose }: { track: Track; onClose: () => void }): ReactNode {
  const { moveTrack, removeFromQueue, deleteTrack } = useTrackActions();
  const queue = useAudioState((state) => state.queue);
  const isUnavailable = useIsTrackUnavailable(track.id);
  const index = queue.indexOf(track.id);

  function closeAndRun(action: (track: Track) => unknown): void {
    onClose();
    action(track);
  }

  return (
    <Sheet
      title={track.title}
      subtitle={
        isUnavailable ? 'File unavailable. Delete it, then add it again.' : `Track ${index + 1} of ${queue.length}`
      }
      onClose={onClose}
    >
      <ListGroup>
        <ListRow
          hasChevron={false}
          icon="arrow-up"
          title="Move up"
          isDisabled={index === 0}
          onPress={() => moveTrack(track, -1)}
        />
        <ListRow
          hasChevron={false}
          icon="arrow-down"
          title="Move down"
          isDisabled={index === queue.length - 1}
          onPress={() => moveTrack(track, 1)}
        />
        <ListRow
          hasChevron={false}
          icon="minus"
          title="Remove from queue"
          subtitle="It stays in your library"
          onPress={() => closeAndRun(removeFromQueue)}
        />
        <ListRow
          hasChevron={false}
          icon="trash"
          tone="danger"
          title="Delete track"
          onPress={() => closeAndRun(deleteTrack)}
        />
      </ListGroup>
    </Sheet>
  );
}
