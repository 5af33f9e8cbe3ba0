import type { TimeRange } from '@/domain/sleep/types';
import { createWaveformBuffer, getWaveformRange, type WaveformBuffer } from '@/domain/sleep/waveform';

import type { SessionRepository } from './sessionRepository';

/** Saves the waveform of an alarm at once, in case the app is killed, and again when its range has passed. */
export interface WaveformRecorder extends Pick<WaveformBuffer, 'pushSamples'> {
  startCapture(eventId: string, raisedAt: number): void;
  /** Completes the captures whose range ends at or before `at`. */
  completeCaptures(at: number): void;
}

export function createWaveformRecorder(repository: SessionRepository): WaveformRecorder {
  const buffer = createWaveformBuffer();
  const rangesByEventId = new Map<string, TimeRange>();

  return {
    pushSamples: buffer.pushSamples,

    startCapture(eventId, raisedAt) {
      const range = getWaveformRange(raisedAt);
      rangesByEventId.set(eventId, range);
      repository.saveWaveform(eventId, buffer.extractWaveform(range));
    },

    completeCaptures(at) {
      rangesByEventId.forEach((range, eventId) => {
        if (range.endAt > at) return;
        rangesByEventId.delete(eventId);
        repository.saveWaveform(eventId, buffer.extractWaveform(range));
      });
    },
  };
}
