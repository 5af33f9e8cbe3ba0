import type { MatStatus } from '@/domain/mat/types';
import type { Alarm } from '@/domain/monitoring/types';
import type { EventType } from '@/domain/sleep/types';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';

import { createSignalObserver } from './signalObserver';
import type { SimulatedPhone } from './simulatedPhone';

const MAX_LATENCY_MS = 250;
const DISCONNECT_DELAY_MS = 5 * SECOND_MS;
const WATCHDOG_DELAY_MS = 30 * SECOND_MS;
const REALARM_DELAY_MS = 60 * SECOND_MS;
/** A gap of this length may end the session, which restarts monitored time. */
const SESSION_GAP_MS = 4.9 * MINUTE_MS;
/** An apnea alarm this long after the end of a pause, in watched time, is not due to that pause. */
const RECOVERY_MS = 10 * SECOND_MS;

export interface AlarmFigures {
  /** Pauses that were watched for longer than the apnea delay. */
  duePauseCount: number;
  /** The latest apnea alarm, in watched time after the first packet of the pause plus the apnea delay. */
  maxApneaLatencyMs: number;
}

/** Compares the alarms with what really happened. */
export interface AlarmChecker {
  readonly figures: Readonly<AlarmFigures>;
  setPaused(isPaused: boolean): void;
  restartPause(): void;
  setKilled(isKilled: boolean): void;
  isAppRunning(): boolean;
  /** Checks that the parent is warned, or will be by the OS, whenever the baby is not watched. */
  checkCoverage(): void;
  getMaxWatchedMs(): number;
}

export function createAlarmChecker(phone: SimulatedPhone, reportViolation: (message: string) => void): AlarmChecker {
  const { time, alarmOutput } = phone;
  const observer = createSignalObserver();
  const figures: AlarmFigures = { duePauseCount: 0, maxApneaLatencyMs: -Infinity };
  let isKilled = false;
  let pause: { watchedMs: number | null; isAlarmed: boolean; isCounted: boolean } | null = null;
  let watchedSincePauseMs = Infinity;
  let lastWatchedMs = 0;
  // An alarm returns after a kill if its Acknowledge was not saved. It is checked when it is first raised.
  const checkedApneaIds = new Set<string>();

  function findActiveAlarm(type: EventType): Alarm | undefined {
    return phone.services.monitoring.store
      .getState()
      .alarms.find((alarm) => alarm.type === type && alarm.clearedAt === null);
  }

  /** An alarm is heard, or the parent has acknowledged it and it is heard again within a minute. */
  function isWarning(alarm: Alarm | undefined): boolean {
    if (alarm === undefined) return false;
    if (alarm.isSounding) return alarmOutput.soundingAlarm !== null;
    const { now } = phone.services.monitoring.store.getState();
    return alarm.realarmAt !== null && alarm.realarmAt > now && alarm.realarmAt - now <= REALARM_DELAY_MS;
  }

  function checkPause(activePause: NonNullable<typeof pause>, watchedMs: number): void {
    activePause.watchedMs = activePause.watchedMs === null ? 0 : activePause.watchedMs + watchedMs;
    const latencyMs = activePause.watchedMs - phone.services.settings.store.getState().settings.apneaSeconds * 1000;
    const isAlarmed = isWarning(findActiveAlarm('apnea'));
    if (isAlarmed && !activePause.isAlarmed) {
      // The alarm came between the previous packet and this one, which are far apart in a burst.
      figures.maxApneaLatencyMs = Math.max(figures.maxApneaLatencyMs, latencyMs - Math.max(0, watchedMs - 200));
    }
    activePause.isAlarmed ||= isAlarmed;
    if (latencyMs <= MAX_LATENCY_MS || watchedMs === 0) return;
    if (!activePause.isCounted) figures.duePauseCount += 1;
    activePause.isCounted = true;
    if (!isAlarmed) reportViolation(`No apnea alarm ${latencyMs} ms after its deadline.`);
  }

  function checkFalseApnea(): void {
    const alarm = findActiveAlarm('apnea');
    if (alarm === undefined || checkedApneaIds.has(alarm.id)) return;
    checkedApneaIds.add(alarm.id);
    if (pause === null && watchedSincePauseMs > RECOVERY_MS) reportViolation('An apnea alarm without a pause.');
  }

  function restartPause(): void {
    if (pause !== null) pause = { ...pause, watchedMs: null, isAlarmed: false };
  }

  function handlePacket(status: MatStatus | null): void {
    const nowMs = time.getElapsedMs();
    const watchedMs = observer.addPacket(status, nowMs);
    if (status !== null) return checkFalseApnea();
    if (nowMs - lastWatchedMs >= SESSION_GAP_MS) restartPause();
    if (watchedMs > 0) lastWatchedMs = nowMs;
    if (pause === null) watchedSincePauseMs += watchedMs;
    else checkPause(pause, watchedMs);
  }

  function checkWatchdog(): void {
    const isDueInTime = ({ id, at }: { id: string; at: number }): boolean =>
      id === 'watchdog-0' && at - Date.now() <= WATCHDOG_DELAY_MS;
    if (alarmOutput.pendingAlarms.some(isDueInTime)) return;
    if (!alarmOutput.firedAlarms.some(isDueInTime)) reportViolation('The watchdog is neither pending nor sounding.');
  }

  function checkSignalLoss(nowMs: number): void {
    const { status, readings } = phone.services.monitoring.store.getState();
    if (observer.hasTimedOut(nowMs - MAX_LATENCY_MS) && (status !== 'noSignal' || readings.bpm !== null)) {
      reportViolation(`The status is "${status}" without signal.`);
    }
    const silenceMs = observer.getSilenceMs(nowMs);
    if (silenceMs > DISCONNECT_DELAY_MS + MAX_LATENCY_MS && !isWarning(findActiveAlarm('disconnect'))) {
      reportViolation(`No disconnect alarm after ${silenceMs} ms without signal.`);
    }
  }

  observer.restart(time.getElapsedMs());
  phone.mat.onDelivered(handlePacket);

  return {
    figures,
    restartPause,
    getMaxWatchedMs: observer.getMaxWatchedMs,
    isAppRunning: () => !isKilled && (time.areAppTimersRunning || !observer.hasTimedOut(time.getElapsedMs())),

    setPaused(isPaused) {
      pause = isPaused ? { watchedMs: null, isAlarmed: false, isCounted: false } : null;
      watchedSincePauseMs = 0;
    },

    setKilled(value) {
      isKilled = value;
      observer.restart(time.getElapsedMs());
      restartPause();
    },

    checkCoverage() {
      checkWatchdog();
      if (!isKilled && time.areAppTimersRunning) checkSignalLoss(time.getElapsedMs());
    },
  };
}
