import { createAudioPlayer, setAudioModeAsync, type AudioPlayer as NativePlayer, type AudioStatus } from 'expo-audio';

import { createEmitter } from '@/domain/emitter';

import type { AudioPlayer, PlayerEvent } from './types';

const PROGRESS_INTERVAL_MS = 500;
export const LOAD_TIMEOUT_MS = 15_000;
export const PLAY_CHECK_DELAY_MS = 1000;

function waitUntilLoaded(player: NativePlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => settle(new Error(`The audio source did not load within ${LOAD_TIMEOUT_MS} ms.`)),
      LOAD_TIMEOUT_MS,
    );
    const subscription = player.addListener('playbackStatusUpdate', ({ error }) => {
      if (error) settle(new Error(`The audio source failed to load: ${error}`));
      // A queued event may describe the previous source, so the player's own property decides.
      else if (player.isLoaded) settle();
    });

    function settle(error?: Error): void {
      clearTimeout(timer);
      subscription.remove();
      if (error) reject(error);
      else resolve();
    }

    // A local file can load before the listener is attached.
    if (player.isLoaded) settle();
  });
}

async function readDurationSec(uri: string): Promise<number> {
  const probe = createAudioPlayer({ uri });
  try {
    await waitUntilLoaded(probe);
    if (!(probe.duration > 0)) throw new Error(`The audio source has a duration of ${probe.duration} s.`);
    return probe.duration;
  } finally {
    probe.remove();
    probe.release();
  }
}

export function createExpoAudioPlayer(): AudioPlayer {
  // One player serves every track and keeps the session: neither OS lets a background app acquire these again.
  const player = createAudioPlayer(null, { updateInterval: PROGRESS_INTERVAL_MS, keepAudioSessionActive: true });
  const events = createEmitter<PlayerEvent>();
  let isMonitoring = false;
  let isTrackLoaded = false;
  /** True from `play` until playback starts or its check is due. Statuses still report a pause meanwhile. */
  let isStarting = false;
  let title: string | null = null;
  let loadId = 0;
  let playCheckTimer: ReturnType<typeof setTimeout> | undefined;

  function emitStatus(status: AudioStatus): void {
    if (!isTrackLoaded) return;
    if (status.error || status.didJustFinish) {
      isTrackLoaded = false;
      events.emit({ type: status.error ? 'failed' : 'finished' });
    } else if (status.playing || !isStarting) {
      isStarting = false;
      events.emit({ type: 'progress', isPlaying: status.playing, positionSec: status.currentTime });
    }
  }

  function updateLockScreen(): void {
    if (title === null || isMonitoring) player.setActiveForLockScreen(false);
    else player.setActiveForLockScreen(true, { title }, { showSeekBackward: true, showSeekForward: true });
  }

  async function applyAudioMode(): Promise<void> {
    // Each call replaces the whole mode. iOS starts playback from the background only with `mixWithOthers`,
    // and shows lock-screen controls only with `doNotMix`.
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: isMonitoring ? 'mixWithOthers' : 'doNotMix',
    }).catch((error: unknown) => console.warn('setAudioModeAsync failed; the previous mode stays in effect.', error));
  }

  function interruptTrack(): void {
    loadId += 1;
    isTrackLoaded = false;
    // `replace` resumes playback by itself unless the player is paused.
    player.pause();
  }

  player.addListener('playbackStatusUpdate', emitStatus);
  void applyAudioMode();

  return {
    readDurationSec,
    onEvent: events.subscribe,
    pause: () => player.pause(),
    // iOS otherwise seeks with unlimited tolerance.
    seekTo: (positionSec) => player.seekTo(positionSec, 0, 0),

    async setMonitoringActive(isActive) {
      isMonitoring = isActive;
      await applyAudioMode();
      updateLockScreen();
    },

    async loadTrack(source) {
      interruptTrack();
      const ownLoadId = loadId;
      player.replace({ uri: source.uri });
      await waitUntilLoaded(player);
      if (ownLoadId === loadId && source.startSec > 0) await player.seekTo(source.startSec, 0, 0);
      if (ownLoadId !== loadId) throw new Error(`The track "${source.title}" was replaced while loading.`);
      isTrackLoaded = true;
      title = source.title;
      updateLockScreen();
    },

    unloadTrack() {
      interruptTrack();
      title = null;
      updateLockScreen();
    },

    play() {
      isStarting = true;
      try {
        player.play();
      } catch (error) {
        console.warn('The audio session could not be activated.', error);
      }
      // A refused `play` emits no status.
      clearTimeout(playCheckTimer);
      playCheckTimer = setTimeout(() => {
        isStarting = false;
        emitStatus(player.currentStatus);
      }, PLAY_CHECK_DELAY_MS);
    },

    setVolume(volume) {
      player.volume = volume;
    },
  };
}
