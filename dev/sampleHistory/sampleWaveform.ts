import { createBreathSignal } from '@/dev/mat/breathSignal';
import type { BreathEvent, EventWaveform } from '@/domain/sleep/types';
import { createWaveformBuffer, getWaveformRange, SAMPLE_INTERVAL_MS } from '@/domain/sleep/waveform';

import type { SampleRandom } from './sampleRandom';

const RESTING_BPM = 34;

/** Plays the simulated mat's signal, at the event's rate while it lasts, through the app's waveform buffer. */
export function createSampleWaveform(event: BreathEvent, random: SampleRandom): EventWaveform {
  const signal = createBreathSignal(random.getUniform);
  const buffer = createWaveformBuffer();
  const range = getWaveformRange(event.raisedAt);
  const eventBpm = (event.type === 'fast' ? event.maxBpm : event.minBpm) ?? 0;
  for (let at = range.startAt; at < range.endAt; at += SAMPLE_INTERVAL_MS) {
    const isDuringEvent = at >= event.startAt && at < (event.endAt ?? Infinity);
    signal.setRate(isDuringEvent ? eventBpm : RESTING_BPM);
    buffer.pushSamples([signal.getNextSample(true, 0)], at);
  }
  return buffer.extractWaveform(range);
}
