import type { AudioPlayer, PlayerEvent } from '@/adapters/audioPlayer/types';
import type { FileAccess } from '@/adapters/fileAccess/types';
import { findAdjacentTrackId } from '@/domain/audio/queue';
import { isResumable } from '@/domain/audio/track';
import { getEffectiveVolume } from '@/domain/audio/volume';
import { clamp } from '@/domain/clamp';

import { getCurrentTrack, type AudioStore } from './audioStore';
import { createSleepTimer } from './sleepTimer';

export const SEEK_STEP_SEC = 15;
const POSITION_SAVE_INTERVAL_SEC = 15;
/** Later than this into a track, `skipToPrevious` restarts it. A resumable track is never restarted that way. */
const RESTART_THRESHOLD_SEC = 3;

export interface PlaybackControls {
  play(): void;
  pause(): void;
  playTrack(trackId: string): void;
  skipToNext(): void;
  skipToPrevious(): void;
  seekTo(positionSec: number): void;
  seekByStep(direction: 1 | -1): void;
  /** `volume` is from 0 to 1. */
  setVolume(volume: number): void;
  setDucked(isDucked: boolean): void;
  /** Repeats the queue for `timerMinutes` of playback. Null cancels the timer. */
  setSleepTimer(timerMinutes: number | null): void;
}

export interface Playback {
  controls: PlaybackControls;
  /** Selects another track if `trackId` is the current one. Call it before the track leaves the queue. */
  releaseTrack(trackId: string): void;
  /** Replaces a current track that is absent, or unavailable and not loaded. */
  selectAvailableTrack(): void;
  /** Stops the player and the timer without saving. */
  reset(): void;
}

interface Dependencies {
  store: AudioStore;
  audioPlayer: AudioPlayer;
  fileAccess: FileAccess;
  savePlayerState(): void;
}

export function createPlayback({ store, audioPlayer, fileAccess, savePlayerState }: Dependencies): Playback {
  const sleepTimer = createSleepTimer(store);
  let isTrackLoaded = false;
  /** Incremented to invalidate a load in progress. */
  let loadId = 0;

  function applyVolume(): void {
    audioPlayer.setVolume(getEffectiveVolume({ ...store.getState(), timerRemainingMs: sleepTimer.getRemainingMs() }));
  }

  function setPlaying(isPlaying: boolean): void {
    sleepTimer.update();
    store.setState({ isPlaying });
  }

  function savePosition(): void {
    const state = store.getState();
    const track = getCurrentTrack(state);
    if (!track || !isResumable(track)) return;
    store.setState({ resumePositions: { ...state.resumePositions, [track.id]: state.positionSec } });
    savePlayerState();
  }

  function findTrackId(direction: 'next' | 'previous', shouldWrap: boolean): string | null {
    return findAdjacentTrackId({ ...store.getState(), direction, shouldWrap });
  }

  function stopPlayer(): void {
    loadId += 1;
    isTrackLoaded = false;
    audioPlayer.unloadTrack();
    setPlaying(false);
  }

  function switchTrack(trackId: string | null, shouldPlay: boolean): void {
    savePosition();
    const positionSec = trackId === null ? 0 : (store.getState().resumePositions[trackId] ?? 0);
    store.setState({ currentTrackId: trackId, positionSec });
    savePlayerState();
    if (shouldPlay && trackId !== null) void loadAndPlay();
    else stopPlayer();
  }

  /** Past the end of the queue, playback continues only with a sleep timer. */
  function shouldContinue(): boolean {
    return findTrackId('next', false) !== null || sleepTimer.getRemainingMs() !== null;
  }

  function advanceQueue(): void {
    switchTrack(findTrackId('next', true), shouldContinue());
  }

  function markUnavailable(trackId: string): void {
    store.setState(({ unavailableTrackIds }) => ({ unavailableTrackIds: [...unavailableTrackIds, trackId] }));
  }

  async function loadAndPlay(): Promise<void> {
    const track = getCurrentTrack(store.getState());
    if (!track) return;
    loadId += 1;
    const ownLoadId = loadId;
    isTrackLoaded = false;
    setPlaying(true);
    try {
      const uri = fileAccess.getStoredFileUri(track.fileName);
      if (uri === null) throw new Error(`The stored file "${track.fileName}" is missing.`);
      await audioPlayer.loadTrack({ uri, title: track.title, startSec: store.getState().positionSec });
    } catch {
      if (ownLoadId !== loadId) return;
      markUnavailable(track.id);
      advanceQueue();
      return;
    }
    if (ownLoadId !== loadId) return;
    isTrackLoaded = true;
    applyVolume();
    audioPlayer.play();
  }

  function play(): void {
    if (isTrackLoaded) {
      setPlaying(true);
      applyVolume();
      audioPlayer.play();
    } else {
      void loadAndPlay();
    }
  }

  function pause(): void {
    if (isTrackLoaded) audioPlayer.pause();
    else stopPlayer();
    setPlaying(false);
    savePosition();
  }

  function seekTo(requestedSec: number): void {
    const durationSec = getCurrentTrack(store.getState())?.durationSec ?? 0;
    const positionSec = Math.floor(clamp(requestedSec, 0, durationSec));
    store.setState({ positionSec });
    savePosition();
    if (isTrackLoaded) void audioPlayer.seekTo(positionSec);
    else if (store.getState().isPlaying) void loadAndPlay();
  }

  function setSleepTimer(timerMinutes: number | null): void {
    sleepTimer.setMinutes(timerMinutes);
    applyVolume();
  }

  function handleProgress(isPlaying: boolean, exactPositionSec: number): void {
    const previous = store.getState();
    const positionSec = Math.floor(exactPositionSec);
    setPlaying(isPlaying);
    store.setState({ positionSec });
    const isSaveDue = positionSec !== previous.positionSec && positionSec % POSITION_SAVE_INTERVAL_SEC === 0;
    if (isSaveDue || isPlaying !== previous.isPlaying) savePosition();
    if (isPlaying) applyVolume();
  }

  function handleTrackEnd(trackId: string, hasFailed: boolean): void {
    if (hasFailed) markUnavailable(trackId);
    else store.setState({ positionSec: 0 });
    advanceQueue();
  }

  function handleEvent(event: PlayerEvent): void {
    const { currentTrackId } = store.getState();
    if (!isTrackLoaded || currentTrackId === null) return;
    if (event.type === 'progress') handleProgress(event.isPlaying, event.positionSec);
    else handleTrackEnd(currentTrackId, event.type === 'failed');
    if (sleepTimer.getRemainingMs() === 0) {
      pause();
      // The volume stays faded until playback resumes, because the output still holds buffered audio.
      sleepTimer.setMinutes(null);
    }
  }

  audioPlayer.onEvent(handleEvent);

  return {
    controls: {
      play,
      pause,
      seekTo,
      setSleepTimer,
      seekByStep: (direction) => seekTo(store.getState().positionSec + direction * SEEK_STEP_SEC),
      playTrack: (trackId) => switchTrack(trackId, true),
      skipToNext: () => switchTrack(findTrackId('next', true), store.getState().isPlaying),

      skipToPrevious() {
        const state = store.getState();
        const track = getCurrentTrack(state);
        if (track && !isResumable(track) && state.positionSec > RESTART_THRESHOLD_SEC) seekTo(0);
        else switchTrack(findTrackId('previous', true), state.isPlaying);
      },

      setVolume(volume) {
        store.setState({ volume: clamp(volume, 0, 1) });
        applyVolume();
        savePlayerState();
      },

      setDucked(isDucked) {
        store.setState({ isDucked });
        applyVolume();
      },
    },

    releaseTrack(trackId) {
      const { currentTrackId, isPlaying } = store.getState();
      if (trackId !== currentTrackId) return;
      const nextTrackId = findTrackId('next', true);
      switchTrack(nextTrackId === trackId ? null : nextTrackId, isPlaying && shouldContinue());
    },

    selectAvailableTrack() {
      const { currentTrackId, unavailableTrackIds } = store.getState();
      if (isTrackLoaded || (currentTrackId !== null && !unavailableTrackIds.includes(currentTrackId))) return;
      const trackId = findTrackId('next', true);
      if (trackId !== currentTrackId) switchTrack(trackId, false);
    },

    reset() {
      stopPlayer();
      sleepTimer.setMinutes(null);
    },
  };
}
