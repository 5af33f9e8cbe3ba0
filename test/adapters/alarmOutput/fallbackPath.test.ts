import { Vibration } from 'react-native';

import type { AlarmOutput } from '@/adapters/alarmOutput/types';
import type { FakeNotifier } from '@/test/fakes/fakeNotifier';

import { audioState, MockPlayer } from '../audioPlayer/expoAudioMock';
import { throwNativeError } from './nativeModuleMocks';
import { APNEA, getMediaLoops, setupAlarmOutput, WAKE, WATCHDOG } from './setupAlarmOutput';

describe.each(['ios', 'android'] as const)('on %s without the native module', (platform) => {
  let output: AlarmOutput;
  let notifier: FakeNotifier;

  beforeEach(() => {
    ({ output, notifier } = setupAlarmOutput(platform, null));
  });

  it('loops the sound and vibrates without waiting for a timer', () => {
    void output.startAlarm(APNEA);
    expect(getMediaLoops()).toMatchObject([{ loop: true }]);
    expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
  });

  it('resumes within a second of an interruption', async () => {
    await output.startAlarm(APNEA);
    getMediaLoops()[0].pause();
    jest.advanceTimersByTime(1000);
    expect(getMediaLoops()).toHaveLength(1);
  });

  it('keeps vibrating while playback is refused', async () => {
    jest.spyOn(MockPlayer.prototype, 'play').mockImplementation(throwNativeError);
    await output.startAlarm(APNEA);
    jest.advanceTimersByTime(3000);
    expect(Vibration.vibrate).toHaveBeenCalledTimes(4);
  });

  it('releases the player of a replaced alarm', async () => {
    await output.startAlarm(WAKE);
    await output.startAlarm(APNEA);
    jest.advanceTimersByTime(3000);
    expect(audioState.players).toMatchObject([{ playing: false, isReleased: true }, { playing: true }]);
  });

  it('stays silent after a stop in the same tick as the start', async () => {
    void output.startAlarm(APNEA);
    void output.stopAlarm();
    await jest.advanceTimersByTimeAsync(5000);
    expect(getMediaLoops()).toEqual([]);
    expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
  });

  it('schedules an alarm notification', async () => {
    await output.scheduleAlarm(WATCHDOG);
    expect(notifier.pending).toEqual([{ ...WATCHDOG, kind: 'alarm' }]);
  });

  it('cancels the notification', async () => {
    await output.scheduleAlarm(WATCHDOG);
    await output.cancelAlarm(WATCHDOG.id);
    expect(notifier.pending).toEqual([]);
  });

  it('does not reject if the notifier does', async () => {
    jest.spyOn(notifier, 'schedule').mockRejectedValue(new Error('Scheduling failed'));
    await expect(output.scheduleAlarm(WATCHDOG)).resolves.toBeUndefined();
  });

  it('reports the route and volume as unknown', async () => {
    expect(await output.getStatus()).toMatchObject({ alarmRoute: 'unknown', volume: null, permission: 'unavailable' });
  });
});
