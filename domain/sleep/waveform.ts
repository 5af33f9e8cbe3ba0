import { SAMPLE_RATE_HZ } from '@/domain/mat/types';
import { SECOND_MS } from '@/domain/time';

import type { SeriesPoint } from './trend';
import type { EventWaveform, TimeRange } from './types';
import { getValueRange, type ValueRange } from './valueRange';

export const SAMPLE_INTERVAL_MS = SECOND_MS / SAMPLE_RATE_HZ;

const BEFORE_ALARM_MS = 60 * SECOND_MS;
const AFTER_ALARM_MS = 30 * SECOND_MS;
// Holds a whole waveform even if it is extracted 30 s late.
const BUFFER_CAPACITY = 120 * SAMPLE_RATE_HZ;
// A shorter delay between samples is delivery jitter.
const MIN_GAP_MS = SECOND_MS;
// The smallest typical breath, in counts.
const MIN_AMPLITUDE_SPAN = 1000;

/** A ring buffer of the latest breath samples. */
export interface WaveformBuffer {
  /** `at` is the time of the last of `samples`. Allocates nothing. */
  pushSamples(samples: readonly number[], at: number): void;
  extractWaveform(range: TimeRange): EventWaveform;
}

export function getWaveformRange(raisedAt: number): TimeRange {
  return { startAt: raisedAt - BEFORE_ALARM_MS, endAt: raisedAt + AFTER_ALARM_MS };
}

/** Gives each sample its time. Each run can be drawn as one line. */
export function getWaveformRuns(waveform: EventWaveform): SeriesPoint[][] {
  return waveform.runs.map(({ startAt, samples }) =>
    samples.map((value, index) => ({ at: startAt + index * SAMPLE_INTERVAL_MS, value })),
  );
}

/** The vertical scale for drawing `waveform`. Sensor noise alone is not scaled up to look like breathing. */
export function getWaveformValueRange(waveform: EventWaveform): ValueRange {
  return getValueRange(
    waveform.runs.flatMap(({ samples }) => samples),
    MIN_AMPLITUDE_SPAN,
  );
}

export function createWaveformBuffer(): WaveformBuffer {
  const values = new Int16Array(BUFFER_CAPACITY);
  const times = new Float64Array(BUFFER_CAPACITY);
  let sampleCount = 0;

  return {
    pushSamples(samples, at) {
      for (let index = 0; index < samples.length; index += 1) {
        const bufferIndex = sampleCount % BUFFER_CAPACITY;
        values[bufferIndex] = samples[index];
        times[bufferIndex] = at - (samples.length - 1 - index) * SAMPLE_INTERVAL_MS;
        sampleCount += 1;
      }
    },

    extractWaveform({ startAt, endAt }) {
      const runs: { lastSampleAt: number; samples: number[] }[] = [];
      for (let index = Math.max(0, sampleCount - BUFFER_CAPACITY); index < sampleCount; index += 1) {
        const at = times[index % BUFFER_CAPACITY];
        if (at < startAt || at >= endAt) continue;
        if (runs.length === 0 || at - runs[runs.length - 1].lastSampleAt >= MIN_GAP_MS)
          runs.push({ lastSampleAt: at, samples: [] });
        const run = runs[runs.length - 1];
        run.lastSampleAt = at;
        run.samples.push(values[index % BUFFER_CAPACITY]);
      }
      return {
        startAt,
        endAt,
        // A run is timed from its end, because the packets that follow a delay arrive late and in a burst.
        runs: runs.map(({ lastSampleAt, samples }) => ({
          startAt: lastSampleAt - (samples.length - 1) * SAMPLE_INTERVAL_MS,
          samples,
        })),
      };
    },
  };
}
