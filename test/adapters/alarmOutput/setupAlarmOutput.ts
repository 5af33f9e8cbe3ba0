import { Platform, Vibration } from 'react-native';

import { createDeviceAlarmOutput } from '@/adapters/alarmOutput/deviceAlarmOutput';
import type { AlarmRequest, ScheduledAlarmRequest } from '@/adapters/alarmOutput/types';
import { type AndroidAlarmModule, type IosAlarmModule, loadAlarmModule } from '@/modules/alarm-output';
import { createFakeNotifier } from '@/test/fakes/fakeNotifier';

import { audioState } from '../audioPlayer/expoAudioMock';

jest.mock('expo-audio', () => jest.requireActual('../audioPlayer/expoAudioMock'));
jest.mock('@/modules/alarm-output');

export const NOW = Date.UTC(2027, 0, 11, 2);
export const APNEA: AlarmRequest = { title: 'No breathing', sound: 'pulse', shouldRaiseVolume: true };
export const WAKE: AlarmRequest = { title: 'Awake', sound: 'wake', shouldRaiseVolume: false };
export const WATCHDOG: ScheduledAlarmRequest = {
  id: 'watchdog',
  at: NOW + 30_000,
  title: 'Monitoring has stopped',
  body: 'Open the app.',
  sound: 'siren',
};

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  jest.clearAllMocks();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
  audioState.players.length = 0;
});

afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

export function setupAlarmOutput(
  platform: 'ios' | 'android',
  nativeModule: AndroidAlarmModule | IosAlarmModule | null,
) {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.mocked(loadAlarmModule).mockReturnValue(nativeModule);
  const notifier = createFakeNotifier();
  return { notifier, output: createDeviceAlarmOutput({ notifier }) };
}

/** The expo-audio players that are playing. */
export function getMediaLoops() {
  return audioState.players.filter((player) => player.playing);
}
