import { Vibration } from 'react-native';

import type { AlarmPath } from './alarmPath';
import { VIBRATION_PATTERN_MS } from './alarmSignals';
import { tryCall } from './failures';
import type { MediaLoop } from './mediaLoop';
import type { AlarmOutputStatus, AlarmRequest } from './types';

export const UNKNOWN_STATUS: AlarmOutputStatus = {
  alarmRoute: 'unknown',
  volume: null,
  canRaiseVolume: false,
  permission: 'unavailable',
  mediaOutput: { kind: 'unknown', name: null },
};

/** Vibrates once. iOS ignores the duration. */
export function vibrateOnce(): void {
  tryCall('vibrating', () => Vibration.vibrate(VIBRATION_PATTERN_MS[1]));
}

/** The path without the native module: expo-audio and React Native's `Vibration`. */
export function createFallbackPath(mediaLoop: MediaLoop): AlarmPath {
  function playAlarm({ sound }: AlarmRequest): void {
    mediaLoop.play(sound);
    vibrateOnce();
  }

  return {
    start: playAlarm,
    sustain: playAlarm,
    stop: async () => mediaLoop.stop(),
    getStatus: () => UNKNOWN_STATUS,
    // This path needs no permission.
    requestPermission: async () => {},
  };
}
