import { nanoid } from 'nanoid/non-secure';

import { isBreathingAlarm, type EventChanges } from '@/domain/sleep/events';
import { resumeRecording, startRecording, type Recording } from '@/domain/sleep/recording';
import { createSessionRecord, interruptSession } from '@/domain/sleep/session';
import type { SleepSegment, SleepSession } from '@/domain/sleep/types';
import type { SettingsService } from '@/services/settings/settingsService';

import type { SessionRepository } from './sessionRepository';
import type { SessionDetail, SessionRecorder } from './types';
import { createWaveformRecorder, type WaveformRecorder } from './waveformRecorder';

interface Dependencies {
  repository: SessionRepository;
  settings: SettingsService;
  /** Called after each change, with the segments of the active session or null without one. */
  onChange(activeSegments: SleepSegment[] | null): void;
}

export interface LoadableSessionRecorder extends SessionRecorder {
  load(): Promise<void>;
  getActiveRecording(): Recording | null;
  /** Changes an event of the active session and saves it. Returns false if that session has no such event. */
  updateActiveEvent(changes: EventChanges): boolean;
}

export function createSessionRecorder({ repository, settings, onChange }: Dependencies): LoadableSessionRecorder {
  let active: { recording: Recording; waveforms: WaveformRecorder } | null = null;
  let abandoned: SessionDetail | null = null;
  /** An alarm can be acknowledged after its session has ended. */
  let previousRecording: Recording | null = null;

  function getLimits(): SleepSession['limits'] {
    const { slowBpm, fastBpm, apneaSeconds } = settings.store.getState().settings;
    return { slowBpm, fastBpm, apneaSeconds };
  }

  function publishChange(): void {
    onChange(active?.recording.getSegments() ?? null);
  }

  function saveRecording(recording: Recording): void {
    recording.setLimits(getLimits());
    void repository.saveRecord(recording.getRecord());
    publishChange();
  }

  function activateRecording(recording: Recording): void {
    active = { recording, waveforms: createWaveformRecorder(repository) };
    saveRecording(recording);
  }

  function createRecording(matId: string, startAt: number): Recording {
    const babyId = settings.store.getState().baby?.id ?? '';
    return startRecording({ id: nanoid(), babyId, matId, limits: getLimits() }, startAt);
  }

  function endSession(at: number, state: 'ended' | 'interrupted'): void {
    if (!active) return;
    active.waveforms.completeCaptures(Infinity);
    void repository.saveRecord(active.recording.end(at, state));
    previousRecording = active.recording;
    active = null;
    publishChange();
  }

  function closeAbandonedSession(): void {
    if (!abandoned) return;
    void repository.saveSession(interruptSession(abandoned.session));
    abandoned = null;
    publishChange();
  }

  function updateActiveEvent(changes: EventChanges): boolean {
    if (!active?.recording.hasEvent(changes.id)) return false;
    active.recording.updateEvent(changes);
    saveRecording(active.recording);
    return true;
  }

  /** Derives the totals again, because a kill or a backup between two writes leaves the children a save apart from them. */
  async function recoverSession(session: SleepSession): Promise<SessionDetail> {
    const detail = await repository.readDetail(session);
    const isComplete = detail.isComplete && detail.segments.length > 0;
    return { ...(isComplete ? createSessionRecord(session, detail) : detail), isComplete };
  }

  return {
    endSession,
    closeAbandonedSession,
    updateActiveEvent,
    getActiveRecording: () => active?.recording ?? null,
    getAbandonedSessionEndAt: () => abandoned?.session.recordedUntilAt ?? null,
    recordSamples: (samples, at) => active?.waveforms.pushSamples(samples, at),

    async load() {
      active = null;
      previousRecording = null;
      const openSessions = await repository.load();
      const latestSession = openSessions.filter(({ state }) => state === 'active').pop();
      abandoned = latestSession ? await recoverSession(latestSession) : null;
      for (const session of openSessions.filter((other) => other !== latestSession)) {
        await repository.saveSession(interruptSession((await recoverSession(session)).session));
      }
      publishChange();
    },

    startSession({ at, matId }) {
      closeAbandonedSession();
      endSession(at, 'ended');
      activateRecording(createRecording(matId, at));
    },

    resumeAbandonedSession(at) {
      if (!abandoned) return;
      const { session, isComplete } = abandoned;
      // Unreadable children cannot be written to, so a new session continues from where that one ends.
      const recording = isComplete
        ? resumeRecording(abandoned)
        : createRecording(session.matId, session.recordedUntilAt);
      if (!isComplete) closeAbandonedSession();
      abandoned = null;
      recording.startSegment({ kind: 'noSignal', cause: 'appStopped', startAt: session.recordedUntilAt });
      recording.addReading(at, null);
      activateRecording(recording);
    },

    recordSegment(segment) {
      if (!active) return;
      active.recording.startSegment(segment);
      publishChange();
    },

    recordTick(at, reading) {
      if (!active) return;
      active.waveforms.completeCaptures(at);
      if (active.recording.addReading(at, reading)) saveRecording(active.recording);
    },

    recordEvent(event) {
      if (updateActiveEvent(event)) return;
      if (previousRecording?.hasEvent(event.id)) {
        // Storage reports unreadable events itself.
        repository.updateEvent(previousRecording.sessionId, event).then(publishChange, () => undefined);
      } else if (active) {
        if (isBreathingAlarm(event)) active.waveforms.startCapture(event.id, event.raisedAt);
        active.recording.addEvent({ ...event, note: '' });
        saveRecording(active.recording);
      }
    },
  };
}
