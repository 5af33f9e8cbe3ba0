import { nanoid } from 'nanoid/non-secure';

import type { AudioPlayer } from '@/adapters/audioPlayer/types';
import type { FileAccess, PickedFile } from '@/adapters/fileAccess/types';
import { MAX_QUEUE_LENGTH } from '@/domain/audio/queue';
import { createStoredFileName, createTitle, type Track } from '@/domain/audio/track';

import type { AudioStore, ImportFailureReason } from './audioStore';

/** Some providers label `.m4b` audiobooks as video or binary data. */
const AUDIO_MIME_TYPES = ['audio/*', 'video/mp4', 'application/mp4', 'application/octet-stream'];
/** An import leaves this much free, so that monitoring can still save its history. */
export const RESERVED_BYTE_COUNT = 50 * 1024 * 1024;

export interface TrackImporter {
  /** Opens the picker and imports its files in order. Resolves with the number added. Rejects if the picker fails. */
  importFiles(): Promise<number>;
  /** Keeps the tracks added so far and discards the file being copied. */
  cancelImport(): void;
}

interface Dependencies {
  store: AudioStore;
  audioPlayer: AudioPlayer;
  fileAccess: FileAccess;
  addTrack(track: Track): void;
}

export function createTrackImporter({ store, audioPlayer, fileAccess, addTrack }: Dependencies): TrackImporter {
  let isImporting = false;
  let isCancelled = false;

  function isQueueFull(): boolean {
    return store.getState().queue.length >= MAX_QUEUE_LENGTH;
  }

  async function copyAndAdd(file: PickedFile, id: string, fileName: string): Promise<ImportFailureReason | 'added'> {
    const uri = await fileAccess.storeFile(file, fileName).then(
      () => fileAccess.getStoredFileUri(fileName),
      () => null,
    );
    if (uri === null) return 'copyFailed';
    const durationSec = await audioPlayer.readDurationSec(uri).catch(() => null);
    if (durationSec === null) return 'unplayable';
    // The parent can fill the queue from the library during the copy.
    if (isCancelled || isQueueFull()) return 'queueFull';
    const title = createTitle(file.name, store.getState().tracks);
    addTrack({ id, title, fileName, durationSec: Math.ceil(durationSec), addedAt: Date.now() });
    return 'added';
  }

  async function importFile(file: PickedFile): Promise<ImportFailureReason | 'added'> {
    if (isQueueFull()) return 'queueFull';
    if ((file.sizeBytes ?? 0) + RESERVED_BYTE_COUNT > fileAccess.getAvailableByteCount()) return 'diskFull';
    const id = nanoid();
    const fileName = createStoredFileName(id, file.name);
    const result = await copyAndAdd(file, id, fileName);
    if (result !== 'added') await fileAccess.deleteStoredFile(fileName);
    return result;
  }

  async function importPickedFiles(files: PickedFile[]): Promise<number> {
    const initialQueueLength = store.getState().queue.length;
    let addedCount = 0;
    if (files.length > 0) store.setState({ importFailures: [] });
    for (const [completedCount, file] of files.entries()) {
      if (isCancelled) break;
      store.setState({
        importProgress: { fileName: file.name, completedCount, totalCount: files.length, initialQueueLength },
      });
      const result = await importFile(file);
      if (result === 'added') addedCount += 1;
      else if (!isCancelled) {
        store.setState(({ importFailures }) => ({
          importFailures: [...importFailures, { fileName: file.name, reason: result }],
        }));
      }
    }
    return addedCount;
  }

  return {
    async importFiles() {
      if (isImporting || !store.getState().isLibraryReadable) return 0;
      isImporting = true;
      isCancelled = false;
      try {
        return await importPickedFiles(
          await fileAccess.pickFiles({ mimeTypes: AUDIO_MIME_TYPES, allowMultiple: true }),
        );
      } finally {
        isImporting = false;
        store.setState({ importProgress: null });
      }
    },

    cancelImport() {
      isCancelled = true;
    },
  };
}
