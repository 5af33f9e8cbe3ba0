import type { BreathingAssessment } from '@/domain/breathing/types';
import type { MatStatus } from '@/domain/mat/types';
import type { Settings } from '@/domain/settings/settings';

import { createAlarmTracker } from './alarmTracker';
import { BATTERY_ALARM_PERCENT, isBatteryLow } from './battery';
import { createNoticeTracker } from './noticeTracker';
import { createSession, type Session } from './session';
import { createSignalTracker, DISCONNECT_DELAY_MS, type LinkProblem } from './signalTracker';
import { getReadings, getRoundedBpm, getStatus } from './status';
import type { Alarm, MonitorReadings, MonitorStatus, Notice, SessionEnd, RecorderCommand, SavedAlarm } from './types';

export interface MonitorState {
  status: MonitorStatus;
  /** True with signal and presence. */
  isWatching: boolean;
  /** This array and `notices` are replaced on every change, so they can be compared by identity. */
  alarms: Alarm[];
  notices: Notice[];
  /** When the disconnect alarm next starts to sound unless the signal returns, or null if that is not pending. */
  disconnectAlarmAt: number | null;
}

/** Every rule from Start to Stop. `now` never decreases, and each method that takes it evaluates the deadlines. */
export interface Monitor {
  readonly state: Readonly<MonitorState>;
  /** Oldest first. The caller removes those that it has run. */
  readonly pendingCommands: RecorderCommand[];
  handleSamples(samples: readonly number[], now: number): void;
  handleStatus(status: MatStatus, now: number): void;
  /** `percent` is null while the phone is charging. */
  handlePhoneBattery(percent: number | null, now: number): void;
  setLinkProblem(problem: LinkProblem | null, now: number): void;
  setSettings(settings: Settings, now: number): void;
  acknowledge(now: number): void;
  evaluate(now: number): void;
  /** Returns the current readings, and adds the rate to the range of each active breathing alarm. */
  takeReadings(): MonitorReadings;
  stop(now: number): void;
}

export interface MonitorOptions {
  startAt: number;
  settings: Settings;
  /** Continues a session that an earlier process left active, which is in a `noSignal` segment. */
  isResumingSession: boolean;
  /** The breathing alarms that an earlier process left sounding. */
  savedAlarms?: readonly SavedAlarm[];
  createId(): string;
}

export function createMonitor({
  startAt,
  isResumingSession,
  savedAlarms = [],
  createId,
  ...options
}: MonitorOptions): Monitor {
  const pendingCommands: RecorderCommand[] = [];
  const signal = createSignalTracker(startAt);
  const notices = createNoticeTracker();
  const alarms = createAlarmTracker({ createId, onEvent: recordEvent });
  savedAlarms.forEach(alarms.restore);
  const state: MonitorState = {
    status: 'finding',
    isWatching: false,
    alarms: alarms.getAlarms(),
    notices: notices.getNotices(),
    disconnectAlarmAt: null,
  };
  let settings = options.settings;
  let assessment: BreathingAssessment | null = null;
  let session: Session | null = isResumingSession
    ? createSession({ kind: 'noSignal', cause: 'appStopped', startAt }, settings)
    : null;
  /** Alarms that outlasted the previous session or process, whose events still take an acknowledgement and an end. */
  let outlastingAlarmIds = isResumingSession ? savedAlarms.map((alarm) => alarm.id) : [];

  function recordEvent(alarm: Alarm): void {
    const isOfSession = session !== null && alarm.raisedAt >= session.startAt;
    if (isOfSession || outlastingAlarmIds.includes(alarm.id)) pendingCommands.push({ kind: 'event', alarm });
  }

  function endSession(sessionStartAt: number, end: SessionEnd): void {
    alarms.clear('wake', end.at);
    const outlastingAlarms = alarms.getAlarms().filter((alarm) => alarm.raisedAt >= sessionStartAt);
    outlastingAlarms.forEach(recordEvent);
    outlastingAlarmIds = outlastingAlarms.map((alarm) => alarm.id);
    alarms.abandon('apnea');
    alarms.abandon('slow');
    alarms.abandon('fast');
    pendingCommands.push({ kind: 'end', end });
    session = null;
  }

  function updateBreathingAlarm(type: 'apnea' | 'slow' | 'fast', isActive: boolean, now: number): void {
    if (session === null || isActive === alarms.isActive[type]) return;
    const conditionStartAt = session.breathing.getConditionStartAt(type, now);
    if (isActive) alarms.raise(type, now, { startAt: conditionStartAt, bpm: getRoundedBpm(assessment) });
    else alarms.clear(type, now);
  }

  function updateBatteryAlarm(condition: 'matBattery' | 'phoneBattery', percent: number | null, now: number): void {
    const wasLow = alarms.isActive[condition];
    if (!isBatteryLow(percent, BATTERY_ALARM_PERCENT, wasLow)) alarms.clear(condition, now);
    else if (!wasLow) alarms.raise(condition, now, { startAt: now });
  }

  function updateDisconnectAlarm(now: number): void {
    const { isDisconnected, disconnectAt, cause } = signal.state;
    if (!isDisconnected || disconnectAt === null) alarms.clear('disconnect', now);
    else if (alarms.isActive.disconnect) alarms.setDisconnectCause(cause);
    else alarms.raise('disconnect', now, { startAt: disconnectAt - DISCONNECT_DELAY_MS, cause });
  }

  function evaluateSession(activeSession: Session, now: number): void {
    const { breathing, wake } = activeSession;
    if (state.isWatching) {
      assessment = breathing.evaluate(now);
      updateBreathingAlarm('apnea', assessment.isApnea, now);
      updateBreathingAlarm('slow', assessment.isSlow, now);
      updateBreathingAlarm('fast', assessment.isFast, now);
    } else {
      breathing.pause();
    }

    wake.update(now, signal.state.matStatus, settings.wakeSensitivity);
    if (wake.state.isAwake !== alarms.isActive.wake) {
      if (wake.state.isAwake) alarms.raise('wake', now, { startAt: wake.state.changedAt });
      else alarms.clear('wake', wake.state.changedAt);
    }

    const segment = activeSession.updateSegment(now, signal.state);
    if (segment !== null) pendingCommands.push({ kind: 'segment', segment });
    const end = activeSession.findEnd(now);
    if (end !== null) endSession(activeSession.startAt, end);
  }

  function updateState(): void {
    state.alarms = alarms.getAlarms();
    state.notices = notices.getNotices();
    state.status = getStatus(signal.state, assessment, alarms.isActive.wake, settings);
    state.disconnectAlarmAt = alarms.isActive.disconnect
      ? (state.alarms.find((alarm) => alarm.type === 'disconnect')?.realarmAt ?? null)
      : signal.state.disconnectAt;
  }

  function evaluate(now: number): void {
    signal.update(now);
    state.isWatching = signal.state.matStatus?.isPresent ?? false;
    assessment = null;
    if (state.isWatching && session === null) {
      session = createSession({ kind: 'asleep', cause: null, startAt: now }, settings);
      pendingCommands.push({ kind: 'start', at: now });
    }
    updateDisconnectAlarm(now);
    if (session !== null) evaluateSession(session, now);
    alarms.updateCountdowns(now, state.isWatching);
    updateState();
  }

  /** No timer runs in a suspended process, so a gap must be evaluated before the packet that ends it. */
  function evaluateGap(now: number): void {
    if (signal.hasTimedOut(now)) evaluate(now);
  }

  return {
    state,
    pendingCommands,
    evaluate,

    handleSamples(samples, now) {
      evaluateGap(now);
      signal.handleSamples(samples.length, now);
      if (!state.isWatching) evaluate(now);
      if (state.isWatching) session?.breathing.handleSamples(samples, now);
      evaluate(now);
    },

    handleStatus(status, now) {
      evaluateGap(now);
      signal.handleStatus(status, now);
      evaluate(now);
      notices.handleStatus(status, now, settings);
      updateBatteryAlarm('matBattery', status.batteryPercent, now);
      updateState();
    },

    handlePhoneBattery(percent, now) {
      notices.handlePhoneBattery(percent);
      updateBatteryAlarm('phoneBattery', percent, now);
      evaluate(now);
    },

    setLinkProblem(problem, now) {
      signal.setLinkProblem(problem);
      evaluate(now);
    },

    setSettings(nextSettings, now) {
      settings = nextSettings;
      session?.breathing.setLimits(settings);
      evaluate(now);
    },

    acknowledge(now) {
      // Acknowledging first leaves an alarm that becomes due at this instant sounding, since nobody has seen it.
      alarms.acknowledge(now);
      evaluate(now);
    },

    takeReadings() {
      const readings = getReadings(signal.state, assessment);
      if (readings.bpm !== null && state.alarms.length > 0) {
        alarms.recordRate(readings.bpm);
        updateState();
      }
      return readings;
    },

    stop(now) {
      evaluate(now);
      if (session !== null) endSession(session.startAt, { at: now, state: 'ended' });
    },
  };
}
