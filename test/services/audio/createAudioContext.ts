import { createAudioService, type AudioService } from '@/services/audio/audioService';
import { createStorageService } from '@/services/storage/storageService';
import { createFakeAlarmOutput } from '@/test/fakes/fakeAlarmOutput';
import { createFakeAudioFile, createFakeAudioPlayer } from '@/test/fakes/fakeAudioPlayer';
import { createFakeFileAccess, type FakeFile } from '@/test/fakes/fakeFileAccess';
import { createFakeStorage } from '@/test/fakes/fakeStorage';

/** Creates a loaded audio service on fakes. `relaunch` creates another on the same stored values and files. */
export async function createAudioContext(values = new Map<string, string>(), storedFiles = new Map<string, string>()) {
  const storage = createStorageService({ keyValueStorage: createFakeStorage(values) });
  const audioPlayer = createFakeAudioPlayer();
  const fileAccess = createFakeFileAccess(storedFiles);
  const alarmOutput = createFakeAlarmOutput();
  const audio: AudioService = createAudioService({ storage, audioPlayer, fileAccess, alarmOutput });
  await storage.open();
  await audio.load();

  function getTrack(title: string) {
    const track = audio.store.getState().tracks.find((candidate) => candidate.title === title);
    if (!track) throw new Error(`No track has the title "${title}".`);
    return track;
  }

  return {
    audio,
    audioPlayer,
    fileAccess,
    alarmOutput,
    storage,
    values,
    getTrack,
    getState: audio.store.getState,
    deleteFile: (title: string) => storedFiles.delete(getTrack(title).fileName),
    importFiles(files: FakeFile[]) {
      fileAccess.nextPickedFiles = [...files];
      return audio.importFiles();
    },
    getQueueTitles() {
      const { queue, tracks } = audio.store.getState();
      return queue.map((trackId) => tracks.find(({ id }) => id === trackId)?.title);
    },
    async relaunch() {
      await storage.flush();
      return createAudioContext(values, storedFiles);
    },
  };
}

/** Queues the one-minute tracks A, B and C, or `files`. */
export async function createQueuedContext(
  files = ['A', 'B', 'C'].map((title) => createFakeAudioFile(`${title}.mp3`, 60)),
) {
  const context = await createAudioContext();
  await context.importFiles(files);
  return context;
}

export function createNumberedFiles(fileCount: number): FakeFile[] {
  return Array.from({ length: fileCount }, (_, index) => createFakeAudioFile(`Track ${index + 1}.mp3`));
}
