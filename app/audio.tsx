import { useState, type ReactNode } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';

import { EmptyQueue } from '@/components/audio/EmptyQueue';
import { ImportStatus } from '@/components/audio/ImportStatus';
import { LibrarySheet } from '@/components/audio/LibrarySheet';
import { PlayerSection } from '@/components/audio/PlayerSection';
import { QueueList } from '@/components/audio/QueueList';
import { SpeakerSheet } from '@/components/audio/SpeakerSheet';
import { TrackSheet } from '@/components/audio/TrackSheet';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SPACING } from '@/constants/layout';
import type { Track } from '@/domain/audio/track';
import { useAudioState } from '@/hooks/useAudio';
import { useAudioRefresh } from '@/hooks/useAudioOutput';
import { useTrackActions } from '@/hooks/useTrackActions';

export function AudioScreen(): ReactNode {
  const { importFiles } = useTrackActions();
  const isQueueEmpty = useAudioState((state) => state.queue.length === 0);
  const canImport = useAudioState((state) => state.isLibraryReadable && state.importProgress === null);
  const scrollViewRef = useAnimatedRef<ScrollView>();
  const [openSheet, setOpenSheet] = useState<'library' | 'speaker' | null>(null);
  const [optionsTrack, setOptionsTrack] = useState<Track | null>(null);
  useAudioRefresh();

  const openLibrary = (): void => setOpenSheet('library');
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Screen
      title="Audio"
      scrollViewRef={scrollViewRef}
      headerAction={
        <IconButton icon="plus" label="Add from device" isDisabled={!canImport} onPress={() => void importFiles()} />
      }
    >
      <ImportStatus />
      {isQueueEmpty ? (
        <EmptyQueue onOpenLibrary={openLibrary} />
      ) : (
        <Columns
          isStackedInPortrait
          primary={<PlayerSection onOpenSpeaker={() => setOpenSheet('speaker')} />}
          secondary={
            <>
              <SectionHeader
                title="Queue"
                accessory={<Button label="Library" variant="text" onPress={openLibrary} style={styles.libraryButton} />}
              />
              <QueueList scrollViewRef={scrollViewRef} onOpenOptions={setOptionsTrack} />
            </>
          }
        />
      )}
      {openSheet === 'library' && <LibrarySheet onClose={closeSheet} />}
      {openSheet === 'speaker' && <SpeakerSheet onClose={closeSheet} />}
      {optionsTrack && <TrackSheet track={optionsTrack} onClose={() => setOptionsTrack(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ libraryButton: { margin: -SPACING.sm } });
