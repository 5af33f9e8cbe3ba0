import { SAMPLE_RATE_HZ } from '@/domain/mat/types';

export const VISIBLE_SECONDS = 20;
export const VISIBLE_SAMPLE_COUNT = VISIBLE_SECONDS * SAMPLE_RATE_HZ;
/** How far the drawing may trail the newest sample. It absorbs the bursts in which packets arrive. */
export const MAX_LAG_SAMPLE_COUNT = 2 * SAMPLE_RATE_HZ;

/** The smallest breath of the mat protocol, in counts, so that noise is never magnified to the height of a breath. */
const MIN_RANGE = 1000;
const GROWTH_TIME_CONSTANT_SEC = 0.3;
const SHRINK_TIME_CONSTANT_SEC = 8;

export interface LiveWaveform {
  /** The latest samples, oldest first. */
  samples: number[];
  /** Every sample appended so far. */
  totalCount: number;
  /** The sample value at mid-height, and the counts that the height spans. */
  center: number;
  range: number;
}

export const EMPTY_WAVEFORM: LiveWaveform = { samples: [], totalCount: 0, center: 0, range: MIN_RANGE };

/** `isBreathing` lets the scale shrink. During a pause it holds, or the heartbeat would come to look like breathing. */
export function appendSamples(waveform: LiveWaveform, packet: readonly number[], isBreathing: boolean): LiveWaveform {
  const samples = [...waveform.samples, ...packet].slice(-(VISIBLE_SAMPLE_COUNT + MAX_LAG_SAMPLE_COUNT));
  const minimum = Math.min(...samples);
  const maximum = Math.max(...samples);
  const center = (minimum + maximum) / 2;
  const range = Math.max(maximum - minimum, isBreathing ? MIN_RANGE : waveform.range);

  function approach(current: number, target: number, timeConstantSec: number): number {
    if (waveform.totalCount === 0) return target;
    return current + (target - current) * (1 - Math.exp(-packet.length / SAMPLE_RATE_HZ / timeConstantSec));
  }

  return {
    samples,
    totalCount: waveform.totalCount + packet.length,
    center: approach(waveform.center, center, GROWTH_TIME_CONSTANT_SEC),
    range: approach(
      waveform.range,
      range,
      range > waveform.range ? GROWTH_TIME_CONSTANT_SEC : SHRINK_TIME_CONSTANT_SEC,
    ),
  };
}
