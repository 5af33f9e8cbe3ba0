import { AccessibilityInfo } from 'react-native';

import { useConfirm } from '@/contexts/ConfirmContext';
import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import { MAX_QUEUE_LENGTH } from '@/domain/audio/queue';
import type { Track } from '@/domain/audio/track';
import { formatCount } from '@/utils/format';

export const QUEUE_FULL_MESSAGE = `The queue is full at ${MAX_QUEUE_LENGTH} tracks. Remove one to add another.`;

interface TrackActions {
  importFiles(): Promise<void>;
  addToQueue(track: Track, index?: number): void;
  moveTrack(track: Track, offset: 1 | -1): void;
  removeFromQueue(track: Track): void;
  deleteTrack(track: Track): Promise<void>;
}

/** The library and queue operations, with their confirmations and toasts. */
export function useTrackActions(): TrackActions {
  const { audio } = useServices();
  const showToast = useToast();
  const confirm = useConfirm();

  function addToQueue(track: Track, index?: number): void {
    const isDeleted = !audio.store.getState().tracks.includes(track);
    if (!isDeleted && !audio.queueTrack(track.id, index)) showToast({ message: QUEUE_FULL_MESSAGE, isError: true });
  }

  return {
    addToQueue,

    async importFiles() {
      if (audio.store.getState().queue.length >= MAX_QUEUE_LENGTH) {
        showToast({ message: QUEUE_FULL_MESSAGE, isError: true });
        return;
      }
      try {
        const addedCount = await audio.importFiles();
        if (addedCount > 0) showToast({ message: `Added ${formatCount(addedCount, 'track')}` });
      } catch {
        showToast({ message: 'Your files could not be opened. Try again.', isError: true });
      }
    },

    moveTrack(track, offset) {
      audio.queueTrack(track.id, audio.store.getState().queue.indexOf(track.id) + offset);
      const { queue } = audio.store.getState();
      AccessibilityInfo.announceForAccessibility(`Track ${queue.indexOf(track.id) + 1} of ${queue.length}`);
    },

    removeFromQueue(track) {
      const index = audio.store.getState().queue.indexOf(track.id);
      audio.removeFromQueue(track.id);
      showToast({
        message: 'Removed from the queue',
        action: { label: 'Undo', onPress: () => addToQueue(track, index) },
      });
    },

    async deleteTrack(track) {
      const isConfirmed = await confirm({
        title: 'Delete this track?',
        message: `Lulltide’s copy of “${track.title}” will be deleted. Your original file isn’t affected.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await audio.deleteTrack(track.id);
      showToast({ message: 'Track deleted' });
    },
  };
}
