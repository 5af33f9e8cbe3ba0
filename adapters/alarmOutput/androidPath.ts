import type { SoundName } from '@/domain/settings/settings';
import type { AndroidAlarmModule, MediaOutput } from '@/modules/alarm-output';

import type { AlarmPath } from './alarmPath';
import { VIBRATION_PATTERN_MS } from './alarmSignals';
import { tryCall } from './failures';
import { vibrateOnce } from './fallbackPath';
import type { MediaLoop } from './mediaLoop';
import type { AlarmOutputStatus } from './types';

/** Android's default order for media. It has no public API for the selected route before version 13. */
const MEDIA_OUTPUT_PRIORITY: MediaOutput['kind'][] = ['bluetooth', 'wired', 'phoneSpeaker'];

function selectMediaOutput(outputs: MediaOutput[]): AlarmOutputStatus['mediaOutput'] {
  const [output] = MEDIA_OUTPUT_PRIORITY.flatMap((kind) => outputs.filter((candidate) => candidate.kind === kind));
  return output ?? { kind: 'unknown', name: null };
}

/** Plays on the alarm stream through the phone's speaker, and uses `mediaLoop` while that fails. */
export function createAndroidPath(nativeModule: AndroidAlarmModule, mediaLoop: MediaLoop): AlarmPath {
  let originalVolumeIndex: number | null = null;

  // Android applies the alarm stream's volume to the speaker, even with a Bluetooth output connected.
  function raiseVolume(): void {
    const { index, maxIndex, isMuted } = nativeModule.getAlarmVolume();
    // A muted stream reads as 0, which is not the index to restore.
    if (isMuted) return;
    originalVolumeIndex ??= index;
    nativeModule.setAlarmVolume(maxIndex);
  }

  function restoreVolume(): void {
    const index = originalVolumeIndex;
    originalVolumeIndex = null;
    if (index !== null) nativeModule.setAlarmVolume(index);
  }

  function startPlayer(sound: SoundName): void {
    const isPlaying = tryCall('starting the alarm player', () => {
      nativeModule.startPlayer(sound);
      return nativeModule.isPlaying();
    });
    if (isPlaying) mediaLoop.stop();
    else mediaLoop.play(sound);
  }

  function startVibration(): void {
    const isVibrating = tryCall('starting the alarm vibration', () => {
      nativeModule.startVibration(VIBRATION_PATTERN_MS);
      return true;
    });
    if (!isVibrating) vibrateOnce();
  }

  return {
    start({ sound, shouldRaiseVolume }) {
      tryCall('setting the alarm volume', shouldRaiseVolume ? raiseVolume : restoreVolume);
      startPlayer(sound);
      startVibration();
    },
    sustain({ sound }) {
      if (!tryCall('reading the alarm player', () => nativeModule.isPlaying())) startPlayer(sound);
      // Android cancels a vibration when the screen turns off or another one starts.
      startVibration();
    },
    async stop() {
      mediaLoop.stop();
      tryCall('stopping the alarm player', () => nativeModule.stopPlayer());
      tryCall('stopping the alarm vibration', () => nativeModule.stopVibration());
      tryCall('restoring the alarm volume', restoreVolume);
    },
    // Android plays an alarm notification on the speaker and on a connected output together.
    shouldMuteNotification: () =>
      nativeModule.isPlaying() && nativeModule.getOutputs().some(({ kind }) => kind === 'bluetooth'),
    getStatus() {
      const { index, maxIndex, isMuted } = nativeModule.getAlarmVolume();
      return {
        alarmRoute: 'phoneSpeaker',
        volume: isMuted ? 0 : index / maxIndex,
        canRaiseVolume: !isMuted,
        permission: nativeModule.canScheduleExactAlarms() ? 'granted' : 'denied',
        mediaOutput: selectMediaOutput(nativeModule.getOutputs()),
      };
    },
    requestPermission: async () => nativeModule.openExactAlarmSettings(),
  };
}
