import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/constants/layout';
import type { Track } from '@/domain/audio/track';
import { useAudioState, useIsTrackUnavailable } from '@/hooks/useAudio';
import { useTrackActions } from '@/hooks/useTrackActions';
import { formatCount } from '@/utils/format';

import { getTrackAppearance } from './trackAppearance';

function LibraryRow({ track }: { track: Track }): ReactNode {
  const { addToQueue, removeFromQueue, deleteTrack } = useTrackActions();
  const isQueued = useAudioState((state) => state.queue.includes(track.id));
  const { icon, tone, detail } = getTrackAppearance(track, useIsTrackUnavailable(track.id));
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={track.title}
      subtitle={isQueued ? `${detail} · in the queue` : detail}
      accessory={
        <View style={styles.actions}>
          <IconButton
            icon={isQueued ? 'circle-check' : 'plus'}
            label={isQueued ? `Remove ${track.title} from the queue` : `Add ${track.title} to the queue`}
            onPress={() => (isQueued ? removeFromQueue(track) : addToQueue(track))}
          />
          <IconButton
            icon="trash"
            label={`Delete ${track.title}`}
            color="textSecondary"
            onPress={() => void deleteTrack(track)}
          />
        </View>
      }
    />
  );
}

export function LibrarySheet({ onClose }: { onClose: () => void }): ReactNode {
  const { importFiles } = useTrackActions();
  const tracks = useAudioState((state) => state.tracks);

  function handleImport(): void {
    onClose();
    void importFiles();
  }

  return (
    <Sheet
      title="Library"
      subtitle={`${formatCount(tracks.length, 'track')} on this phone`}
      onClose={onClose}
      footer={<Button icon="plus" label="Add from device" onPress={handleImport} />}
    >
      <ListGroup>
        {tracks.map((track) => (
          <LibraryRow key={track.id} track={track} />
        ))}
      </ListGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', marginRight: -SPACING.md } });
