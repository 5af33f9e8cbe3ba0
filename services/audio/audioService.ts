import { createStore } from 'zustand/vanilla';

import type { AlarmOutput } from '@/adapters/alarmOutput/types';
import type { AudioPlayer } from '@/adapters/audioPlayer/types';
import type { FileAccess } from '@/adapters/fileAccess/types';
import type { KnownSpeaker } from '@/domain/audio/output';
import { insertTrackId, MAX_QUEUE_LENGTH } from '@/domain/audio/queue';
import type { Track } from '@/domain/audio/track';
import { INITIAL_VOLUME } from '@/domain/audio/volume';
import type { StorageService } from '@/services/storage/storageService';

import { playerCollection, queueCollection, tracksCollection } from './audioRepository';
import { INITIAL_AUDIO_STATE, type AudioState, type AudioStore } from './audioStore';
import { createPlayback, type PlaybackControls } from './playback';
import { createTrackImporter, type TrackImporter } from './trackImporter';

export interface AudioService extends PlaybackControls, TrackImporter {
  store: AudioStore;
  /** Stops playback, reads the library and deletes the stored files that it does not list. */
  load(): Promise<void>;
  /** Stops playback and an import, so that the service writes nothing until it is used again. */
  stop(): void;
  setMonitoringActive(isActive: boolean): void;
  /** Adds or moves a track to `index`, by default the end. Returns false if the track is unknown or the queue is full. */
  queueTrack(trackId: string, index?: number): boolean;
  /** Keeps the track in the library. */
  removeFromQueue(trackId: string): void;
  /** Removes the track from the library and deletes its file. */
  deleteTrack(trackId: string): Promise<void>;
  dismissImportFailures(): void;
  /** Checks which files exist. A track that failed to play becomes available again. */
  refreshAvailability(): void;
  refreshOutput(): Promise<void>;
  saveSpeaker(speaker: KnownSpeaker): void;
}

interface Dependencies {
  storage: StorageService;
  audioPlayer: AudioPlayer;
  fileAccess: FileAccess;
  alarmOutput: Pick<AlarmOutput, 'getStatus'>;
}

export function createAudioService({ storage, audioPlayer, fileAccess, alarmOutput }: Dependencies): AudioService {
  const store = createStore<AudioState>(() => INITIAL_AUDIO_STATE);
  const playback = createPlayback({ store, audioPlayer, fileAccess, savePlayerState });
  const importer = createTrackImporter({ store, audioPlayer, fileAccess, addTrack });

  function savePlayerState(): void {
    const { currentTrackId, volume, resumePositions, knownSpeakers } = store.getState();
    void storage.write(playerCollection, { currentTrackId, volume, resumePositions, knownSpeakers });
  }

  function saveTracks(tracks: Track[]): Promise<boolean> {
    store.setState({ tracks });
    return storage.write(tracksCollection, tracks);
  }

  function saveQueue(queue: string[]): void {
    store.setState({ queue });
    void storage.write(queueCollection, queue);
  }

  function queueTrack(trackId: string, index = MAX_QUEUE_LENGTH): boolean {
    const { tracks, queue } = store.getState();
    const nextQueue = insertTrackId(queue, trackId, index);
    if (nextQueue.length > MAX_QUEUE_LENGTH || !tracks.some(({ id }) => id === trackId)) return false;
    saveQueue(nextQueue);
    playback.selectAvailableTrack();
    return true;
  }

  function addTrack(track: Track): void {
    void saveTracks([...store.getState().tracks, track]);
    queueTrack(track.id);
  }

  function removeFromQueue(trackId: string): void {
    playback.releaseTrack(trackId);
    saveQueue(store.getState().queue.filter((id) => id !== trackId));
  }

  function refreshAvailability(): void {
    const missingTracks = store.getState().tracks.filter(({ fileName }) => !fileAccess.getStoredFileUri(fileName));
    store.setState({ unavailableTrackIds: missingTracks.map(({ id }) => id) });
    playback.selectAvailableTrack();
  }

  /** Such files remain when the app is killed during an import or a deletion. */
  async function deleteUnlistedFiles(tracks: Track[]): Promise<void> {
    const listedNames = new Set(tracks.map(({ fileName }) => fileName));
    const unlistedNames = (await fileAccess.listStoredFileNames()).filter((name) => !listedNames.has(name));
    await Promise.all(unlistedNames.map((name) => fileAccess.deleteStoredFile(name)));
  }

  async function readLibrary(): Promise<Pick<AudioState, 'tracks' | 'queue'>> {
    if (storage.store.getState().status !== 'open') throw new Error('The storage is not open.');
    const [storedTracks, storedQueue] = await Promise.all([
      storage.read(tracksCollection),
      storage.read(queueCollection),
    ]);
    const tracks = storedTracks ?? [];
    // An unlisted file only occupies space, and the next load tries again.
    await deleteUnlistedFiles(tracks).catch(() => undefined);
    return { tracks, queue: (storedQueue ?? []).filter((trackId) => tracks.some(({ id }) => id === trackId)) };
  }

  async function readState(): Promise<Partial<AudioState>> {
    const [library, player] = await Promise.all([
      readLibrary().catch(() => null),
      storage.read(playerCollection).catch(() => null),
    ]);
    const currentTrackId = library?.queue.find((id) => id === player?.currentTrackId) ?? null;
    return {
      ...player,
      ...library,
      isLibraryReadable: library !== null,
      currentTrackId,
      positionSec: currentTrackId === null ? 0 : (player?.resumePositions[currentTrackId] ?? 0),
      volume: Math.min(player?.volume ?? INITIAL_VOLUME, INITIAL_VOLUME),
    };
  }

  function stop(): void {
    importer.cancelImport();
    playback.reset();
  }

  return {
    ...playback.controls,
    ...importer,
    store,
    stop,
    queueTrack,
    removeFromQueue,
    refreshAvailability,
    setMonitoringActive: (isActive) => void audioPlayer.setMonitoringActive(isActive),
    dismissImportFailures: () => store.setState({ importFailures: [] }),

    async load() {
      stop();
      const storedState = await readState();
      store.setState(({ isDucked, mediaOutput }) => ({
        ...INITIAL_AUDIO_STATE,
        isDucked,
        mediaOutput,
        ...storedState,
      }));
      refreshAvailability();
    },

    async deleteTrack(trackId) {
      const track = store.getState().tracks.find(({ id }) => id === trackId);
      if (!track) return;
      removeFromQueue(trackId);
      const { [trackId]: _deletedPosition, ...resumePositions } = store.getState().resumePositions;
      store.setState({ resumePositions });
      savePlayerState();
      await saveTracks(store.getState().tracks.filter(({ id }) => id !== trackId));
      // Also after a failed write: deleting the file may free the space that the retry needs.
      // A file that cannot be deleted now is unlisted, so the next load deletes it.
      await fileAccess.deleteStoredFile(track.fileName).catch(() => undefined);
    },

    async refreshOutput() {
      const { mediaOutput } = await alarmOutput.getStatus();
      store.setState({ mediaOutput });
    },

    saveSpeaker(speaker) {
      const otherSpeakers = store.getState().knownSpeakers.filter(({ name }) => name !== speaker.name);
      store.setState({ knownSpeakers: [...otherSpeakers, speaker] });
      savePlayerState();
    },
  };
}
