import { Vibration } from 'react-native';

import { createAndroidModuleMock, MAT_SPEAKER, PHONE_SPEAKER, throwNativeError } from './nativeModuleMocks';
import { APNEA, getMediaLoops, setupAlarmOutput, WAKE } from './setupAlarmOutput';

function setupAndroid() {
  const mock = createAndroidModuleMock();
  return { ...mock, ...setupAlarmOutput('android', mock.nativeModule) };
}

it('sounds through the native player only, with the mat as the media output', async () => {
  const { output, state } = setupAndroid();
  state.outputs = [PHONE_SPEAKER, MAT_SPEAKER];
  await output.startAlarm(APNEA);
  expect(state).toMatchObject({ sound: 'pulse', isVibrating: true });
  expect(getMediaLoops()).toEqual([]);
});

it('stays silent after a stop in the same tick as the start', async () => {
  const { output, state } = setupAndroid();
  void output.startAlarm(APNEA);
  void output.stopAlarm();
  await jest.advanceTimersByTimeAsync(5000);
  expect(state).toMatchObject({ sound: null, isVibrating: false });
});

it('restarts a player and a vibration that the OS stopped', async () => {
  const { output, state } = setupAndroid();
  await output.startAlarm(APNEA);
  Object.assign(state, { sound: null, isVibrating: false });
  jest.advanceTimersByTime(1000);
  expect(state).toMatchObject({ sound: 'pulse', isVibrating: true });
});

describe('the alarm volume', () => {
  it('is raised to the maximum', async () => {
    const { output, state } = setupAndroid();
    await output.startAlarm(APNEA);
    expect(state.volumeIndex).toBe(8);
  });

  it('is restored after one alarm has replaced another', async () => {
    const { output, state } = setupAndroid();
    await output.startAlarm(APNEA);
    await output.startAlarm(APNEA);
    await output.stopAlarm();
    expect(state.volumeIndex).toBe(2);
  });

  it('is restored when the wake tone replaces an alarm', async () => {
    const { output, state } = setupAndroid();
    await output.startAlarm(APNEA);
    await output.startAlarm(WAKE);
    expect(state).toMatchObject({ sound: 'wake', volumeIndex: 2 });
  });

  it('is not set to 0 after an alarm under Do Not Disturb', async () => {
    const { output, state } = setupAndroid();
    state.isMuted = true;
    await output.startAlarm(APNEA);
    await output.stopAlarm();
    expect(state.volumeIndex).toBe(2);
  });

  it('cannot prevent the sound by failing', async () => {
    const { output, state, nativeModule } = setupAndroid();
    nativeModule.setAlarmVolume = throwNativeError;
    await output.startAlarm(APNEA);
    expect(state.sound).toBe('pulse');
  });
});

describe('the fallback', () => {
  it.each([
    ['throws', throwNativeError],
    ['fails silently', () => {}],
  ])('plays at once if the native player %s', async (_name, startPlayer) => {
    const { output, nativeModule } = setupAndroid();
    nativeModule.startPlayer = startPlayer;
    await output.startAlarm(APNEA);
    expect(getMediaLoops()).toHaveLength(1);
  });

  it('ends when the native player recovers', async () => {
    const { output, state, nativeModule } = setupAndroid();
    jest.spyOn(nativeModule, 'startPlayer').mockImplementationOnce(throwNativeError);
    await output.startAlarm(APNEA);
    jest.advanceTimersByTime(1000);
    expect(state.sound).toBe('pulse');
    expect(getMediaLoops()).toEqual([]);
  });

  it('stops with the alarm, even if every native call throws', async () => {
    const { output, nativeModule } = setupAndroid();
    Object.keys(nativeModule).forEach((name) => Object.assign(nativeModule, { [name]: throwNativeError }));
    await output.startAlarm(APNEA);
    await output.stopAlarm();
    expect(getMediaLoops()).toEqual([]);
  });

  it('vibrates if the native vibration throws', async () => {
    const { output, nativeModule } = setupAndroid();
    nativeModule.startVibration = throwNativeError;
    await output.startAlarm(APNEA);
    expect(Vibration.vibrate).toHaveBeenCalled();
  });
});

describe('the status', () => {
  it('separates the alarm route from the media output', async () => {
    const { output, state } = setupAndroid();
    state.outputs = [{ kind: 'unknown', name: 'Earpiece' }, PHONE_SPEAKER, MAT_SPEAKER];
    expect(await output.getStatus()).toEqual({
      alarmRoute: 'phoneSpeaker',
      volume: 0.25,
      canRaiseVolume: true,
      permission: 'granted',
      mediaOutput: MAT_SPEAKER,
    });
  });

  it('has a volume of 0 that cannot be raised if Do Not Disturb excludes alarms', async () => {
    const { output, state } = setupAndroid();
    state.isMuted = true;
    expect(await output.getStatus()).toMatchObject({ volume: 0, canRaiseVolume: false });
  });

  it('reports a missing exact-alarm permission', async () => {
    const { output, state } = setupAndroid();
    state.canScheduleExactAlarms = false;
    expect((await output.getStatus()).permission).toBe('denied');
  });

  it('is unknown if the module throws', async () => {
    const { output, nativeModule } = setupAndroid();
    nativeModule.getOutputs = throwNativeError;
    expect((await output.getStatus()).alarmRoute).toBe('unknown');
  });
});

it('opens the exact-alarm setting to request the permission', async () => {
  const { output, nativeModule } = setupAndroid();
  await output.requestPermission();
  expect(nativeModule.openExactAlarmSettings).toHaveBeenCalled();
});
