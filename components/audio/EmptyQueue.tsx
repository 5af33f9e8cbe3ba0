import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { useServices } from '@/contexts/ServicesContext';
import { useAudioState } from '@/hooks/useAudio';
import { useTrackActions } from '@/hooks/useTrackActions';
import { formatCount } from '@/utils/format';

export function EmptyQueue({ onOpenLibrary }: { onOpenLibrary: () => void }): ReactNode {
  const { audio } = useServices();
  const { importFiles } = useTrackActions();
  const isLibraryReadable = useAudioState((state) => state.isLibraryReadable);
  const trackCount = useAudioState((state) => state.tracks.length);

  if (!isLibraryReadable) {
    return (
      <EmptyState
        icon="triangle-exclamation"
        tone="warning"
        title="Your library could not be read"
        hint="Your audio files are still on this phone."
        action={{ label: 'Try again', onPress: () => void audio.load() }}
      />
    );
  }
  if (trackCount > 0) {
    return (
      <EmptyState
        icon="list"
        tone="audio"
        title="The queue is empty"
        hint={`Your library has ${formatCount(trackCount, 'track')}.`}
        action={{ label: 'Open library', onPress: onOpenLibrary }}
      />
    );
  }
  return (
    <EmptyState
      icon="music"
      tone="audio"
      title="No lullabies yet"
      hint="Add music, white noise or an audiobook from this phone and play it through the mat."
      action={{ icon: 'plus', label: 'Add from device', onPress: () => void importFiles() }}
    />
  );
}
