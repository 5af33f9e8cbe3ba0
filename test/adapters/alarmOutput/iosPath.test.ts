import { Linking } from 'react-native';

import { MIN_LEAD_MS } from '@/adapters/alarmOutput/alarmKit';
import { REALERT_DELAY_MS } from '@/adapters/alarmOutput/iosPath';

import {
  createIosModuleMock,
  MAT_SPEAKER,
  PHONE_SPEAKER,
  SCHEDULE_LATENCY_MS,
  throwNativeError,
} from './nativeModuleMocks';
import { APNEA, getMediaLoops, NOW, setupAlarmOutput, WAKE, WATCHDOG } from './setupAlarmOutput';

function setupIos(stateChanges: Partial<ReturnType<typeof createIosModuleMock>['state']> = {}) {
  const { state, nativeModule } = createIosModuleMock();
  Object.assign(state, stateChanges);
  return { state, nativeModule, getAlarms: () => [...state.alarms.values()], ...setupAlarmOutput('ios', nativeModule) };
}

/** Lets two consecutive AlarmKit calls finish. */
async function waitForAlarmKit<Result>(operation: Promise<Result>) {
  await jest.advanceTimersByTimeAsync(2 * SCHEDULE_LATENCY_MS);
  return operation;
}

describe('a sounding alarm', () => {
  it('rings through AlarmKit after the minimum lead', async () => {
    const { output, getAlarms } = setupIos();
    await waitForAlarmKit(output.startAlarm(APNEA));
    expect(getAlarms()).toEqual([{ at: NOW + MIN_LEAD_MS, title: 'No breathing', soundFileName: 'pulse.wav' }]);
  });

  it('loops on the phone speaker without waiting for AlarmKit', () => {
    void setupIos().output.startAlarm(APNEA);
    expect(getMediaLoops()).toHaveLength(1);
  });

  it('does not loop on the mat', async () => {
    await waitForAlarmKit(setupIos({ output: MAT_SPEAKER }).output.startAlarm(APNEA));
    expect(getMediaLoops()).toEqual([]);
  });

  it.each([
    [PHONE_SPEAKER, MAT_SPEAKER, 0],
    [MAT_SPEAKER, PHONE_SPEAKER, 1],
  ])('follows a route change from $kind', async (firstOutput, secondOutput, expectedLoopCount) => {
    const { output, state } = setupIos({ output: firstOutput });
    await waitForAlarmKit(output.startAlarm(APNEA));
    state.output = secondOutput;
    await jest.advanceTimersByTimeAsync(1000);
    expect(getMediaLoops()).toHaveLength(expectedLoopCount);
  });

  it.each(['denied', 'undetermined', 'unavailable'] as const)(
    'loops on any output, without a timer, if AlarmKit is %s',
    async (authorization) => {
      await setupIos({ output: MAT_SPEAKER, authorization }).output.startAlarm(APNEA);
      await jest.advanceTimersByTimeAsync(0);
      expect(getMediaLoops()).toHaveLength(1);
    },
  );

  it('loops on any output if AlarmKit throws', async () => {
    const { output, nativeModule } = setupIos({ output: MAT_SPEAKER });
    nativeModule.scheduleAlarm = throwNativeError;
    await waitForAlarmKit(output.startAlarm(APNEA));
    expect(getMediaLoops()).toHaveLength(1);
  });

  it('replaces the previous alarm', async () => {
    const { output, getAlarms } = setupIos();
    void output.startAlarm(WAKE);
    await waitForAlarmKit(output.startAlarm(APNEA));
    expect(getAlarms()).toMatchObject([{ title: 'No breathing' }]);
  });

  it.each(['granted', 'denied'] as const)(
    'leaves nothing after a stop during a pending start (%s)',
    async (authorization) => {
      const { output, getAlarms } = setupIos({ authorization });
      void output.startAlarm(APNEA);
      await waitForAlarmKit(output.stopAlarm());
      expect([...getAlarms(), ...getMediaLoops()]).toEqual([]);
    },
  );

  it('rings again after the system alert is stopped without acknowledging', async () => {
    const { output, state, getAlarms } = setupIos();
    await waitForAlarmKit(output.startAlarm(APNEA));
    state.alarms.clear();
    await jest.advanceTimersByTimeAsync(5000);
    expect(getAlarms()).toMatchObject([{ at: NOW + 1000 + REALERT_DELAY_MS }]);
  });

  it('does not ring again if it is stopped during that check', async () => {
    const { output, state, getAlarms } = setupIos();
    await waitForAlarmKit(output.startAlarm(APNEA));
    state.alarms.clear();
    jest.advanceTimersByTime(1000);
    await waitForAlarmKit(output.stopAlarm());
    expect(getAlarms()).toEqual([]);
  });
});

describe('a scheduled alarm', () => {
  it('is held by AlarmKit and as a notification', async () => {
    const { output, notifier, getAlarms } = setupIos();
    await waitForAlarmKit(output.scheduleAlarm(WATCHDOG));
    expect(getAlarms()).toEqual([{ at: WATCHDOG.at, title: WATCHDOG.title, soundFileName: 'siren.wav' }]);
    expect(notifier.pending).toMatchObject([{ id: WATCHDOG.id, at: WATCHDOG.at }]);
  });

  it('needs no notification permission', async () => {
    const { output, notifier, getAlarms } = setupIos();
    notifier.permission = 'denied';
    await waitForAlarmKit(output.scheduleAlarm(WATCHDOG));
    expect(getAlarms()).toHaveLength(1);
  });

  it('is postponed for an hour without a gap or a leak', async () => {
    const { output, state } = setupIos();
    for (let index = 0; index < 360; index += 1) {
      void output.scheduleAlarm({ ...WATCHDOG, at: Date.now() + 30_000 });
      await jest.advanceTimersByTimeAsync(10_000);
    }
    expect(new Set(state.alarmCounts)).toEqual(new Set([1, 2]));
  });

  it('falls back to the notification alone if postponing fails', async () => {
    const { output, notifier, nativeModule, getAlarms } = setupIos();
    await waitForAlarmKit(output.scheduleAlarm(WATCHDOG));
    nativeModule.scheduleAlarm = throwNativeError;
    await waitForAlarmKit(output.scheduleAlarm({ ...WATCHDOG, at: NOW + 40_000 }));
    expect([...getAlarms(), ...notifier.pending]).toMatchObject([{ id: WATCHDOG.id, at: NOW + 40_000 }]);
  });

  it('is replaced even if AlarmKit cannot list its alarms', async () => {
    const { output, nativeModule, getAlarms } = setupIos();
    nativeModule.getAlarmUuids = throwNativeError;
    void output.scheduleAlarm(WATCHDOG);
    await waitForAlarmKit(output.scheduleAlarm({ ...WATCHDOG, at: NOW + 40_000 }));
    expect(getAlarms()).toMatchObject([{ at: NOW + 40_000 }]);
  });

  it('is cancelled during a pending schedule', async () => {
    const { output, getAlarms } = setupIos();
    void output.scheduleAlarm(WATCHDOG);
    await waitForAlarmKit(output.cancelAlarm(WATCHDOG.id));
    expect(getAlarms()).toEqual([]);
  });

  it('is cancelled by a later process', async () => {
    const { output, state, getAlarms } = setupIos();
    await waitForAlarmKit(output.scheduleAlarm(WATCHDOG));
    await setupIos({ alarms: state.alarms }).output.cancelAlarm(WATCHDOG.id);
    expect(getAlarms()).toEqual([]);
  });

  it('survives the cancellation of another id and of the sounding alarm', async () => {
    const { output, getAlarms } = setupIos();
    void output.scheduleAlarm({ ...WATCHDOG, id: 'watchdog-1', title: 'Follow-up' });
    await waitForAlarmKit(output.scheduleAlarm({ ...WATCHDOG, id: 'watchdog-0' }));
    await output.cancelAlarm('watchdog-0');
    await output.stopAlarm();
    expect(getAlarms()).toMatchObject([{ title: 'Follow-up' }]);
  });
});

it.each([
  ['granted', MAT_SPEAKER, { alarmRoute: 'phoneSpeaker', volume: null }],
  ['denied', MAT_SPEAKER, { alarmRoute: 'external', volume: null }],
  ['unavailable', PHONE_SPEAKER, { alarmRoute: 'phoneSpeaker', volume: 0.4 }],
  ['unavailable', { kind: 'unknown', name: 'AirPlay' }, { alarmRoute: 'external', volume: null }],
] as const)('reports the route with AlarmKit %s and the output %j', async (authorization, output, expectedStatus) => {
  expect(await setupIos({ authorization, output }).output.getStatus()).toMatchObject(expectedStatus);
});

it('prompts for AlarmKit', async () => {
  const { output } = setupIos({ authorization: 'undetermined' });
  await output.requestPermission();
  expect((await output.getStatus()).permission).toBe('granted');
});

it('opens Settings once the prompt has been refused', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings');
  await setupIos({ authorization: 'denied' }).output.requestPermission();
  expect(openSettings).toHaveBeenCalled();
});
