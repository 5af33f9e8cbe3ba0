import { useCallback, useMemo, type ReactNode } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';

import { Card } from '@/components/ui/Card';
import { useServices } from '@/contexts/ServicesContext';
import type { Track } from '@/domain/audio/track';
import { useAudioState } from '@/hooks/useAudio';

import { QueueRow } from './QueueRow';

interface QueueListProps {
  /** Scrolled while a row is dragged to its edge. */
  scrollViewRef: AnimatedRef<ScrollView>;
  onOpenOptions: (track: Track) => void;
}

export function QueueList({ scrollViewRef, onOpenOptions }: QueueListProps): ReactNode {
  const { audio } = useServices();
  const tracks = useAudioState((state) => state.tracks);
  const queue = useAudioState((state) => state.queue);
  const queuedTracks = useMemo(
    () => queue.flatMap((trackId) => tracks.find(({ id }) => id === trackId) ?? []),
    [queue, tracks],
  );
  const renderRow = useCallback<SortableGridRenderItem<Track>>(
    ({ item }) => <QueueRow track={item} onOpenOptions={onOpenOptions} />,
    [onOpenOptions],
  );

  return (
    <Card style={styles.card}>
      <Sortable.Grid
        data={queuedTracks}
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
