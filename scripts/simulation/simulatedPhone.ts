import { SIMULATED_MAT } from '@/dev/mat/simulatedRadio';
import { createServices, type Services } from '@/services/createServices';
import { matCollection } from '@/services/mat/matRepository';
import { createStorageService } from '@/services/storage/storageService';
import { createFakeAlarmOutput, type FakeAlarmOutput } from '@/test/fakes/fakeAlarmOutput';
import { createFakeAudioPlayer, type FakeAudioPlayer } from '@/test/fakes/fakeAudioPlayer';
import { createFakeDeviceControl, type FakeDeviceControl } from '@/test/fakes/fakeDeviceControl';
import { createFakeFileAccess, type FakeFileAccess } from '@/test/fakes/fakeFileAccess';
import { createFakeNotifier, type FakeNotifier } from '@/test/fakes/fakeNotifier';
import { createFakeStorage, type FakeStorage } from '@/test/fakes/fakeStorage';

import { createFaultyMat, type FaultyMat, type FaultyMatOptions } from './faultyMat';
import { createProcessAdapters } from './processAdapters';
import { installVirtualTime, type VirtualTime } from './virtualTime';

export const DEFAULT_START_AT = Date.UTC(2027, 0, 11, 19, 30);

export interface SimulatedPhoneOptions extends FaultyMatOptions {
  startAt?: number;
  /** The content of the storage, such as a history. The simulated mat is added to it as the paired one. */
  storedValues?: Map<string, string>;
}

/** The app's real services on fake adapters and virtual time. Only one may exist at a time. */
export interface SimulatedPhone {
  time: VirtualTime;
  mat: FaultyMat;
  notifier: FakeNotifier;
  alarmOutput: FakeAlarmOutput;
  audioPlayer: FakeAudioPlayer;
  fileAccess: FakeFileAccess;
  deviceControl: FakeDeviceControl;
  keyValueStorage: FakeStorage;
  /** The services of the latest process. */
  services: Services;
  /** Ends the process without notice. What the OS holds and what was written remain. */
  kill(): Promise<void>;
  /** Starts a new process after `kill`, and resolves once it has loaded. */
  launch(): Promise<void>;
  /** Stops the app's timers and the packets for `durationMs`. */
  suspend(durationMs: number): Promise<void>;
  /** Restores the real clocks and timers. */
  dispose(): void;
}

/** Resolves with a phone whose app has loaded and is connected to the mat, but is not monitoring. */
export async function createSimulatedPhone(options: SimulatedPhoneOptions = {}): Promise<SimulatedPhone> {
  const time = installVirtualTime(options.startAt ?? DEFAULT_START_AT);
  const mat = createFaultyMat(time, options);
  const fakes = {
    notifier: createFakeNotifier(),
    alarmOutput: createFakeAlarmOutput(),
    audioPlayer: createFakeAudioPlayer(),
    fileAccess: createFakeFileAccess(),
    deviceControl: createFakeDeviceControl(),
    keyValueStorage: createFakeStorage(options.storedValues),
  };
  let detachProcess = (): void => {};

  async function startProcess(): Promise<Services> {
    const { adapters, detach } = createProcessAdapters({ ...fakes, matLink: mat.link });
    detachProcess = detach;
    const services = createServices(adapters);
    await services.load();
    await time.advance(0);
    return services;
  }

  const storage = createStorageService(fakes);
  await storage.open();
  await storage.write(matCollection, SIMULATED_MAT);

  const phone: SimulatedPhone = {
    ...fakes,
    time,
    mat,
    services: await startProcess(),
    dispose: time.uninstall,

    async launch() {
      phone.services = await startProcess();
    },

    async kill() {
      await time.advance(0);
      detachProcess();
      time.discardAppTimers();
      await mat.link.disconnect();
      await fakes.alarmOutput.stopAlarm();
      await fakes.deviceControl.stopBackgroundMonitoring();
    },

    async suspend(durationMs) {
      const wereTimersRunning = time.areAppTimersRunning;
      time.areAppTimersRunning = false;
      mat.channel.isBlocked = true;
      await time.advance(durationMs);
      mat.channel.isBlocked = false;
      time.areAppTimersRunning = wereTimersRunning;
    },
  };
  return phone;
}
