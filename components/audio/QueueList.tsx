import { useCallback, type ReactNode } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';

import { Card } from '@/components/ui/Card';
import { useServices } from '@/contexts/ServicesContext';
import type { Track } from '@/domain/audio/track';
import { useAudioState } from '@/hooks/useAudio';
import type { AudioState } from '@/services/audio/audioStore';

import { QueueRow } from './QueueRow';

const SCREEN_ROW_COUNT = 12;

/** Each added row lays out the whole grid again, so imported rows past the first screen wait until the import ends. */
function selectRenderedTracks({ tracks, queue, importProgress }: AudioState): Track[] {
  const rowCount = importProgress ? Math.max(SCREEN_ROW_COUNT, importProgress.initialQueueLength) : queue.length;
  const tracksById = new Map(tracks.map((track) => [track.id, track]));
  return queue.slice(0, rowCount).flatMap((trackId) => tracksById.get(trackId) ?? []);
}

interface QueueListProps {
  /** Scrolled while a row is dragged to its edge. */
  scrollViewRef: AnimatedRef<ScrollView>;
  onOpenOptions: (track: Track) => void;
}

export function QueueList({ scrollViewRef, onOpenOptions }: QueueListProps): ReactNode {
  const { audio } = useServices();
  const tracks = useAudioState(selectRenderedTracks);
  const renderRow = useCallback<SortableGridRenderItem<Track>>(
    ({ item }) => <QueueRow track={item} onOpenOptions={onOpenOptions} />,
    [onOpenOptions],
  );

  return (
    <Card style={styles.card}>
      <Sortable.Grid
        data={tracks}
        renderItem={renderRow}
        customHandle
        dragActivationDelay={0}
        activeItemScale={1.03}
        enableActiveItemSnap={false}
        overDrag="vertical"
        itemEntering={null}
        itemExiting={null}
        scrollableRef={scrollViewRef}
        onDragEnd={({ key, toIndex }) => audio.queueTrack(key, toIndex)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 0 } });
