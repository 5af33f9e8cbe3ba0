import { createStore } from 'zustand/vanilla';

import { createSerialQueue } from '@/domain/serialQueue';
import { eventNoteSchema, isBreathingAlarm } from '@/domain/sleep/events';
import type { EventWaveform, SessionRecord, SleepSession } from '@/domain/sleep/types';
import type { SettingsService } from '@/services/settings/settingsService';
import type { StorageService } from '@/services/storage/storageService';

import { createSessionRecorder } from './sessionRecorder';
import { createSessionRepository } from './sessionRepository';
import type { SessionDetail, SessionReference, SleepService, SleepState } from './types';

interface Dependencies {
  storage: StorageService;
  settings: SettingsService;
}

interface DeletedSession {
  record: SessionRecord;
  waveformsByEventId: Map<string, EventWaveform>;
}

export function createSleepService({ storage, settings }: Dependencies): SleepService {
  const store = createStore<SleepState>(() => ({ activeSegments: null, revision: 0 }));
  const repository = createSessionRepository(storage);
  const { getActiveRecording, updateActiveEvent, ...recorder } = createSessionRecorder({
    repository,
    settings,
    onChange: (activeSegments) => publishChange({ activeSegments }),
  });
  const enqueue = createSerialQueue();
  let deletedSession: DeletedSession | null = null;

  function publishChange(changes?: Partial<SleepState>): void {
    store.setState(({ revision }) => ({ ...changes, revision: revision + 1 }));
  }

  async function readSessionDetail(session: SleepSession): Promise<SessionDetail> {
    const recording = getActiveRecording();
    return recording?.sessionId === session.id
      ? { ...recording.getRecord(), isComplete: true }
      : repository.readDetail(session);
  }

  async function readSession({ sessionId, startAt }: SessionReference): Promise<SessionDetail | null> {
    const { sessions } = await repository.readSessions({ startAt, endAt: startAt + 1 });
    const session = sessions.find(({ id }) => id === sessionId);
    return session ? readSessionDetail(session) : null;
  }

  async function readWaveforms({ events }: SessionRecord): Promise<Map<string, EventWaveform>> {
    const waveformsByEventId = new Map<string, EventWaveform>();
    for (const { id } of events.filter(isBreathingAlarm)) {
      // Storage keeps an unreadable waveform, so Undo needs no copy of it.
      const waveform = await repository.readWaveform(id).catch(() => null);
      if (waveform) waveformsByEventId.set(id, waveform);
    }
    return waveformsByEventId;
  }

  async function deleteSession(reference: SessionReference): Promise<void> {
    if (deletedSession?.record.session.id === reference.sessionId) return;
    const record = await readSession(reference);
    if (!record) throw new Error(`No readable month lists sessionId "${reference.sessionId}".`);
    if (record.session.state === 'active') throw new Error(`sessionId "${reference.sessionId}" is active.`);
    const waveformsByEventId = await readWaveforms(record);
    await repository.deleteRecord(record);
    deletedSession = { record, waveformsByEventId };
    publishChange();
  }

  async function undoDeleteSession(): Promise<void> {
    if (!deletedSession) return;
    const { record, waveformsByEventId } = deletedSession;
    deletedSession = null;
    waveformsByEventId.forEach((waveform, eventId) => repository.saveWaveform(eventId, waveform));
    await repository.saveRecord(record);
    publishChange();
  }

  return {
    ...recorder,
    store,
    readSession,
    readSessionDetail,
    readSessions: repository.readSessions,
    readWaveform: repository.readWaveform,
    // An overlapping call would copy a partly deleted session for Undo.
    deleteSession: (reference) => enqueue('deletion', () => deleteSession(reference)),
    undoDeleteSession: () => enqueue('deletion', undoDeleteSession),

    load() {
      deletedSession = null;
      return recorder.load();
    },

    async saveEventNote(sessionId, eventId, note) {
      const changes = { id: eventId, note: eventNoteSchema.parse(note) };
      if (updateActiveEvent(changes)) return;
      await repository.updateEvent(sessionId, changes);
      publishChange();
    },
  };
}
