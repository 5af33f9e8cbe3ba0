import { nanoid } from 'nanoid/non-secure';

import type { DeviceControl } from '@/adapters/deviceControl/types';
import type { MatLink } from '@/adapters/matLink/types';
import type { MatStatus } from '@/domain/mat/types';
import { getSoundingAlarm } from '@/domain/monitoring/alarmRules';
import { getDischargingPercent } from '@/domain/monitoring/battery';
import { createMonitor, type MonitorState } from '@/domain/monitoring/monitor';
import { createMonitoringClock } from '@/domain/monitoring/monitoringClock';
import type { MonitorReadings } from '@/domain/monitoring/types';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import type { AlarmService } from '@/services/alarms/types';
import type { MatService } from '@/services/mat/types';
import type { SettingsService } from '@/services/settings/settingsService';
import type { SessionRecorder } from '@/services/sleep/types';
import type { StorageService } from '@/services/storage/storageService';

import { watchLinkProblem } from './linkWatcher';
import { checkpointCollection, selectAlarmsToSave, type Checkpoint } from './monitoringRepository';
import { runRecorderCommand } from './recorderCommands';
import type { MonitoringState } from './types';

/** Bounds how late an alarm can be between packets. It exceeds a packet interval of 200 ms, so those suffice. */
const MAX_IDLE_MS = 220;
const BATTERY_POLL_INTERVAL_MS = 5 * SECOND_MS;

export interface RunDependencies {
  matLink: Pick<MatLink, 'onDisconnect'>;
  deviceControl: DeviceControl;
  storage: StorageService;
  settings: SettingsService;
  mat: MatService;
  sleep: SessionRecorder;
  alarms: AlarmService;
}

export interface RunOptions {
  startAt: number;
  matId: string;
  isResumingSession: boolean;
  /** That of the process whose monitoring this run resumes, or null. */
  checkpoint: Checkpoint | null;
  onStateChange(state: Pick<MonitoringState, 'now' | 'status' | 'readings' | 'alarms' | 'notices'>): void;
  onWaveformSamples(samples: readonly number[]): void;
}

/** Monitoring from Start to Stop: feeds the monitor with packets and the time, and carries out its decisions. */
export interface MonitoringRun {
  acknowledge(): void;
  stop(): void;
}

export function startMonitoringRun(dependencies: RunDependencies, options: RunOptions): MonitoringRun {
  const { deviceControl, storage, settings, mat, sleep, alarms } = dependencies;
  const { startAt, matId, isResumingSession, checkpoint } = options;
  const clock = createMonitoringClock(startAt, { monotonicMs: performance.now(), wallClockAt: Date.now() });
  const monitor = createMonitor({
    startAt,
    isResumingSession,
    savedAlarms: checkpoint?.soundingAlarms,
    settings: settings.store.getState().settings,
    createId: nanoid,
  });
  const { state, pendingCommands } = monitor;
  let appliedState: MonitorState = { ...state, alarms: [] };
  let isStopped = false;
  // Processes that each crash before they could detect apnea must not keep postponing the watchdog.
  let isCrashLoopPossible = checkpoint?.isFirstMinute ?? false;
  let idleTimer = setTimeout(evaluateIfIdle, MAX_IDLE_MS);
  let lastEvaluationAt = startAt;
  let lastWallClockAt = Date.now();
  let nextTickAt = startAt;
  let nextBatteryPollAt = startAt;
  let nextCheckpointAt = startAt;

  function getNow(): number {
    const wallClockAt = Date.now();
    // Setting the wall clock back delays the watchdog until a tick schedules it again.
    if (wallClockAt < lastWallClockAt) {
      nextTickAt = startAt;
      isCrashLoopPossible = false;
    }
    lastWallClockAt = wallClockAt;
    return clock.advance(performance.now(), wallClockAt);
  }

  /** Returns the first multiple of `intervalMs` from the start that is after `now`, so that jitter does not add up. */
  function getNextDueAt(now: number, intervalMs: number): number {
    return now - ((now - startAt) % intervalMs) + intervalMs;
  }

  function isFirstMinute(now: number): boolean {
    return now - startAt < MINUTE_MS;
  }

  function saveCheckpoint(now: number): void {
    nextCheckpointAt = getNextDueAt(now, MINUTE_MS);
    void storage.write(checkpointCollection, {
      savedAt: Date.now(),
      monitoringClockAt: now,
      isFirstMinute: isFirstMinute(now),
      soundingAlarms: selectAlarmsToSave(state.alarms),
    });
  }

  function applyAlarmChanges(now: number): void {
    const { disconnectAlarmAt } = state;
    if (state.alarms !== appliedState.alarms) {
      alarms.setSoundingAlarm(getSoundingAlarm(state.alarms));
      nextCheckpointAt = now;
    }
    if (state.notices !== appliedState.notices) alarms.setNotices(state.notices);
    if (disconnectAlarmAt !== appliedState.disconnectAlarmAt) {
      alarms.scheduleDisconnectAlarm(disconnectAlarmAt === null ? null : disconnectAlarmAt - now);
    }
    appliedState = { ...state };
  }

  function runPendingCommands(): void {
    for (const command of pendingCommands.splice(0)) runRecorderCommand(sleep, command, matId);
  }

  async function pollPhoneBattery(): Promise<void> {
    // After a failed read the previous level stands until the next poll.
    const battery = await deviceControl.getBattery().catch(() => null);
    if (battery === null || isStopped) return;
    update((now) => monitor.handlePhoneBattery(getDischargingPercent(battery), now));
  }

  function handleTick(now: number, { bpm, soundDb, tempC }: MonitorReadings): void {
    nextTickAt = getNextDueAt(now, SECOND_MS);
    isCrashLoopPossible &&= isFirstMinute(now) && !deviceControl.isForeground();
    if (!isCrashLoopPossible) alarms.postponeWatchdogIfDue();
    alarms.repeatNotificationIfDue();
    sleep.recordTick(now, soundDb === null || tempC === null ? null : { bpm, soundDb, tempC });
    if (now >= nextBatteryPollAt) {
      nextBatteryPollAt = getNextDueAt(now, BATTERY_POLL_INTERVAL_MS);
      void pollPhoneBattery();
    }
  }

  /** The order matters: the sound comes first, so that neither storage nor rendering can delay it. */
  function applyDecisions(now: number): void {
    lastEvaluationAt = now;
    const isTickDue = now >= nextTickAt;
    const isPublishDue =
      isTickDue ||
      state.status !== appliedState.status ||
      state.alarms !== appliedState.alarms ||
      state.notices !== appliedState.notices;
    const readings = isPublishDue ? monitor.takeReadings() : null;
    if (isPublishDue || state.disconnectAlarmAt !== appliedState.disconnectAlarmAt) applyAlarmChanges(now);
    if (pendingCommands.length > 0) runPendingCommands();
    if (readings === null) return;
    if (isTickDue) handleTick(now, readings);
    if (now >= nextCheckpointAt) saveCheckpoint(now);
    options.onStateChange({ now, readings, status: state.status, alarms: state.alarms, notices: state.notices });
  }

  function update(applyInput: (now: number) => void): void {
    const now = getNow();
    applyInput(now);
    applyDecisions(now);
  }

  function evaluate(): void {
    update(monitor.evaluate);
  }

  function evaluateIfIdle(): void {
    const remainingMs = lastEvaluationAt + MAX_IDLE_MS - getNow();
    idleTimer = setTimeout(evaluateIfIdle, remainingMs > 0 ? remainingMs : MAX_IDLE_MS);
    if (remainingMs <= 0) evaluate();
  }

  function handleSamples(samples: readonly number[]): void {
    const now = getNow();
    monitor.handleSamples(samples, now);
    applyDecisions(now);
    sleep.recordSamples(samples, now);
    if (state.isWatching) options.onWaveformSamples(samples);
  }

  function handleStatus(status: MatStatus): void {
    update((now) => monitor.handleStatus(status, now));
  }

  const subscriptions = [
    mat.onBreathSamples(handleSamples),
    mat.onStatus(handleStatus),
    watchLinkProblem(dependencies, (problem) => update((now) => monitor.setLinkProblem(problem, now))),
    settings.store.subscribe((next) => update((now) => monitor.setSettings(next.settings, now))),
    deviceControl.onForegroundChange(evaluate),
  ];
  // The status from just before Start lets the session begin without waiting up to a second for the next one.
  const recentStatus = mat.store.getState().status;
  if (recentStatus === null) evaluate();
  else handleStatus(recentStatus);

  return {
    acknowledge: () => update(monitor.acknowledge),

    stop() {
      isStopped = true;
      clearTimeout(idleTimer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
      alarms.cancelAlarms();
      alarms.cancelWatchdog();
      void storage.remove(checkpointCollection);
      monitor.stop(getNow());
      runPendingCommands();
    },
  };
}
