import { type AudioPlayer, createAudioPlayer } from 'expo-audio';

import type { SoundName } from '@/domain/settings/settings';

import { tryCall } from './failures';
import { SOUND_ASSETS } from './soundAssets';

/** Loops a sound on the media output, which may be a headset or the mat. No method throws. */
export interface MediaLoop {
  /** Starts `sound`, or resumes it if a call or a route change has paused it. */
  play(sound: SoundName): void;
  stop(): void;
}

/** The audio mode (silent switch, background) is set by the `AudioPlayer` adapter. */
export function createMediaLoop(): MediaLoop {
  let current: { sound: SoundName; player: AudioPlayer } | null = null;

  function stop(): void {
    if (!current) return;
    const { player } = current;
    current = null;
    tryCall('pausing the media loop', () => player.pause());
    tryCall('releasing the media loop', () => {
      player.remove();
      player.release();
    });
  }

  return {
    stop,
    play(sound) {
      if (current?.sound !== sound) stop();
      tryCall('playing the media loop', () => {
        current ??= { sound, player: createAudioPlayer(SOUND_ASSETS[sound], { keepAudioSessionActive: true }) };
        if (current.player.playing) return;
        current.player.loop = true;
        current.player.play();
      });
    },
  };
}
