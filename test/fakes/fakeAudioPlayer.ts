import type { AudioPlayer, PlayerEvent } from '@/adapters/audioPlayer/types';
import { createEmitter } from '@/domain/emitter';
import { SECOND_MS } from '@/domain/time';

import type { FakeFile } from './fakeFileAccess';

const PROGRESS_INTERVAL_MS = 500;

export interface FakeAudioPlayer extends AudioPlayer {
  isMonitoringActive: boolean;
  /** Null while no track is loaded. */
  title: string | null;
  isPlaying: boolean;
  positionSec: number;
  volume: number;
  /** Pauses as the OS does for a call or a disconnected output. */
  interruptPlayback(): void;
  failPlayback(): void;
}

/** A file for the fake picker that the fake player can play. Any other content fails to load. */
export function createFakeAudioFile(name: string, durationSec = 180): FakeFile {
  return { name, text: `audio:${durationSec}` };
}

async function readDurationSec(uri: string): Promise<number> {
  const match = /audio:(\d+)$/.exec(uri);
  if (!match) throw new Error(`The URI "${uri}" is not a fake audio file.`);
  return Number(match[1]);
}

/** Plays on the global timers. */
export function createFakeAudioPlayer(): FakeAudioPlayer {
  const events = createEmitter<PlayerEvent>();
  let durationSec = 0;
  let progressTimer: ReturnType<typeof setInterval> | undefined;

  function emitProgress(): void {
    events.emit({ type: 'progress', isPlaying: fake.isPlaying, positionSec: fake.positionSec });
  }

  function endTrack(type: 'finished' | 'failed'): void {
    fake.unloadTrack();
    events.emit({ type });
  }

  function advancePosition(): void {
    fake.positionSec += PROGRESS_INTERVAL_MS / SECOND_MS;
    if (fake.positionSec >= durationSec) endTrack('finished');
    else emitProgress();
  }

  const fake: FakeAudioPlayer = {
    isMonitoringActive: false,
    title: null,
    isPlaying: false,
    positionSec: 0,
    volume: 1,
    readDurationSec,
    onEvent: events.subscribe,
    failPlayback: () => endTrack('failed'),
    async setMonitoringActive(isActive) {
      fake.isMonitoringActive = isActive;
    },
    async loadTrack({ uri, title, startSec }) {
      fake.unloadTrack();
      durationSec = await readDurationSec(uri);
      fake.title = title;
      fake.positionSec = startSec;
    },
    unloadTrack() {
      fake.pause();
      fake.title = null;
    },
    play() {
      if (fake.isPlaying || fake.title === null) return;
      fake.isPlaying = true;
      progressTimer = setInterval(advancePosition, PROGRESS_INTERVAL_MS);
    },
    pause() {
      fake.isPlaying = false;
      clearInterval(progressTimer);
    },
    async seekTo(positionSec) {
      fake.positionSec = positionSec;
    },
    setVolume(volume) {
      fake.volume = volume;
    },
    interruptPlayback() {
      fake.pause();
      emitProgress();
    },
  };
  return fake;
}
