import { createStore } from 'zustand/vanilla';

import { createEmitter } from '@/domain/emitter';
import { UNKNOWN_READINGS } from '@/domain/monitoring/status';
import { MINUTE_MS } from '@/domain/time';
import type { AudioService } from '@/services/audio/audioService';
import { STATUS_LABELS } from '@/utils/monitorLabels';

import { checkpointCollection, type Checkpoint } from './monitoringRepository';
import { startMonitoringRun, type MonitoringRun, type RunDependencies, type RunOptions } from './monitoringRun';
import type { MonitoringService, MonitoringState } from './types';

const RESUME_TIMEOUT_MS = 10 * MINUTE_MS;

const IDLE_STATE: MonitoringState = {
  isMonitoring: false,
  now: 0,
  status: 'noSignal',
  readings: UNKNOWN_READINGS,
  alarms: [],
  notices: [],
  canRunInBackground: true,
  interruptedAt: null,
};

interface Dependencies extends RunDependencies {
  audio: Pick<AudioService, 'setMonitoringActive'>;
}

export function createMonitoringService(dependencies: Dependencies): MonitoringService {
  const { deviceControl, storage, mat, sleep, audio, alarms } = dependencies;
  const store = createStore<MonitoringState>(() => IDLE_STATE);
  const waveformSamples = createEmitter<readonly number[]>();
  let run: MonitoringRun | null = null;

  function showBackgroundStatus(): void {
    deviceControl.setBackgroundStatus(STATUS_LABELS[store.getState().status]);
  }

  async function startBackgroundMonitoring(): Promise<void> {
    const requestingRun = run;
    const canRunInBackground = await deviceControl.startBackgroundMonitoring();
    if (run !== requestingRun) return;
    store.setState({ canRunInBackground });
    showBackgroundStatus();
  }

  /** The app can be launched in the background, where the watchdog of an earlier process must go on sounding. */
  function cancelAlarmsIfIdleInForeground(): void {
    if (run !== null || !deviceControl.isForeground()) return;
    alarms.cancelAlarms();
    alarms.cancelWatchdog();
  }

  function startRun(options: Omit<RunOptions, 'onStateChange' | 'onWaveformSamples'>): void {
    run = startMonitoringRun(dependencies, {
      ...options,
      onWaveformSamples: waveformSamples.emit,
      onStateChange(state) {
        const previousStatus = store.getState().status;
        store.setState(state);
        if (state.status !== previousStatus) showBackgroundStatus();
      },
    });
    store.setState({ isMonitoring: true, interruptedAt: null });
    mat.setMonitoringActive(true);
    audio.setMonitoringActive(true);
    void startBackgroundMonitoring();
  }

  function resumeOrInterrupt(checkpoint: Checkpoint, sessionEndAt: number | null): void {
    const { savedAt, monitoringClockAt } = checkpoint;
    const matId = mat.store.getState().mat?.id;
    // The result is negative if the wall clock was set back.
    const elapsedMs = Date.now() - savedAt;
    if (matId === undefined || Math.abs(elapsedMs) > RESUME_TIMEOUT_MS) {
      sleep.closeAbandonedSession();
      store.setState({ interruptedAt: savedAt });
      return;
    }
    const startAt = Math.max(monitoringClockAt + Math.max(0, elapsedMs), sessionEndAt ?? 0);
    // The watchdog stays until the run postpones it, in case resuming fails.
    alarms.cancelAlarms();
    sleep.resumeAbandonedSession(startAt);
    startRun({ matId, startAt, checkpoint, isResumingSession: sessionEndAt !== null });
  }

  deviceControl.onForegroundChange((isForeground) => {
    // Android lets an app start a foreground service only from the foreground.
    if (isForeground && !store.getState().canRunInBackground) void startBackgroundMonitoring();
    cancelAlarmsIfIdleInForeground();
  });

  return {
    store,
    onWaveformSamples: waveformSamples.subscribe,
    acknowledge: () => run?.acknowledge(),

    async load() {
      const checkpoint = await storage.read(checkpointCollection).catch(() => null);
      if (run !== null) return;
      store.setState(IDLE_STATE);
      const sessionEndAt = sleep.getAbandonedSessionEndAt();
      if (checkpoint !== null) {
        resumeOrInterrupt(checkpoint, sessionEndAt);
      } else if (sessionEndAt !== null) {
        resumeOrInterrupt(
          { savedAt: sessionEndAt, monitoringClockAt: sessionEndAt, isFirstMinute: false, soundingAlarms: [] },
          sessionEndAt,
        );
      }
      cancelAlarmsIfIdleInForeground();
    },

    start() {
      if (run !== null) return;
      const pairedMat = mat.store.getState().mat;
      if (pairedMat === null) throw new Error('Monitoring cannot start without a paired mat.');
      startRun({ matId: pairedMat.id, startAt: Date.now(), checkpoint: null, isResumingSession: false });
    },

    stop() {
      if (run === null) return;
      run.stop();
      run = null;
      mat.setMonitoringActive(false);
      audio.setMonitoringActive(false);
      void deviceControl.stopBackgroundMonitoring();
      store.setState(IDLE_STATE);
    },

    dismissInterruption() {
      if (store.getState().interruptedAt === null) return;
      store.setState({ interruptedAt: null });
      void storage.remove(checkpointCollection);
    },
  };
}
