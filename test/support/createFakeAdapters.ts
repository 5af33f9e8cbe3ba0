import { createSimulatedMat, type SimulatedMatOptions } from '@/dev/mat/simulatedMat';
import { createFakeAlarmOutput } from '@/test/fakes/fakeAlarmOutput';
import { createFakeAudioPlayer } from '@/test/fakes/fakeAudioPlayer';
import { createFakeDeviceControl } from '@/test/fakes/fakeDeviceControl';
import { createFakeFileAccess } from '@/test/fakes/fakeFileAccess';
import { createFakeNotifier } from '@/test/fakes/fakeNotifier';
import { createFakeStorage } from '@/test/fakes/fakeStorage';

interface Options {
  /** The `values` of an earlier fake storage, for a relaunch. */
  storedValues?: Map<string, string>;
  matOptions?: SimulatedMatOptions;
}

/** Every adapter that `createServices` takes, and the simulated mat behind `matLink`. Runs in plain Node. */
export function createFakeAdapters({ storedValues, matOptions }: Options = {}) {
  const simulatedMat = createSimulatedMat(matOptions);
  return {
    simulatedMat,
    matLink: simulatedMat.link,
    notifier: createFakeNotifier(),
    alarmOutput: createFakeAlarmOutput(),
    audioPlayer: createFakeAudioPlayer(),
    fileAccess: createFakeFileAccess(),
    keyValueStorage: createFakeStorage(storedValues),
    deviceControl: createFakeDeviceControl(),
  };
}

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;
