import type { AndroidAlarmModule, IosAlarmModule, MediaOutput } from '@/modules/alarm-output';

export const PHONE_SPEAKER: MediaOutput = { kind: 'phoneSpeaker', name: 'Speaker' };
export const MAT_SPEAKER: MediaOutput = { kind: 'bluetooth', name: 'Nursery mat' };

/** AlarmKit's `schedule` takes this long, and its other calls take no time. */
export const SCHEDULE_LATENCY_MS = 200;

export function throwNativeError(): never {
  throw new Error('Native call failed');
}

export function createAndroidModuleMock() {
  const state = {
    sound: null as string | null,
    isVibrating: false,
    volumeIndex: 2,
    isMuted: false,
    outputs: [PHONE_SPEAKER],
    canScheduleExactAlarms: true,
  };
  const nativeModule: AndroidAlarmModule = {
    startPlayer: (soundName) => (state.sound = soundName),
    stopPlayer: () => (state.sound = null),
    isPlaying: () => state.sound !== null,
    startVibration: () => (state.isVibrating = true),
    stopVibration: () => (state.isVibrating = false),
    getAlarmVolume: () => ({ index: state.isMuted ? 0 : state.volumeIndex, maxIndex: 8, isMuted: state.isMuted }),
    setAlarmVolume: (index) => (state.volumeIndex = index),
    getOutputs: () => state.outputs,
    canScheduleExactAlarms: () => state.canScheduleExactAlarms,
    openExactAlarmSettings: jest.fn(),
  };
  return { state, nativeModule };
}

export function createIosModuleMock() {
  const state = {
    authorization: 'granted' as ReturnType<IosAlarmModule['getAuthorization']>,
    alarms: new Map<string, { at: number; title: string; soundFileName: string }>(),
    /** `alarms.size` after each change. */
    alarmCounts: [] as number[],
    output: PHONE_SPEAKER,
  };
  const nativeModule: IosAlarmModule = {
    getAuthorization: () => state.authorization,
    async requestAuthorization() {
      if (state.authorization === 'undetermined') state.authorization = 'granted';
    },
    async scheduleAlarm(uuid, at, title, soundFileName) {
      await new Promise((resolve) => setTimeout(resolve, SCHEDULE_LATENCY_MS));
      if (!/^[\dA-F]{8}(-[\dA-F]{4}){3}-[\dA-F]{12}$/i.test(uuid)) throw new Error(`${uuid} is not a UUID`);
      if (state.authorization !== 'granted' || state.alarms.has(uuid) || at <= Date.now()) throwNativeError();
      state.alarms.set(uuid.toUpperCase(), { at, title, soundFileName });
      state.alarmCounts.push(state.alarms.size);
    },
    async cancelAlarm(uuid) {
      if (!state.alarms.delete(uuid)) throwNativeError();
      state.alarmCounts.push(state.alarms.size);
    },
    getAlarmUuids: async () => [...state.alarms.keys()],
    getMediaOutput: () => state.output,
    getMediaVolume: () => 0.4,
  };
  return { state, nativeModule };
}
