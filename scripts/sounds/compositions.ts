import type { SoundName } from '@/domain/settings/settings';

import {
  createStruckVoice,
  mixNotes,
  normalizePeak,
  type Overtone,
  repeatSamples,
  SAMPLE_RATE_HZ,
  saturateSamples,
  sumOvertones,
} from './synthesis';

const ALARM_CYCLE_SECONDS = 2;
/** A notification plays its file once, so an alarm file holds several cycles. iOS rejects files of 30 s or more. */
const ALARM_CYCLE_COUNT = 8;
const ALARM_PEAK_DBFS = -0.5;

const SQUARE_OVERTONES = [1, 3, 5, 7].map((ratio): Overtone => [ratio, 1 / ratio]);
const BELL_OVERTONES: Overtone[] = [
  [1, 1],
  [2, 0.55],
  [2.76, 0.4],
  [5.4, 0.15],
];
const MARIMBA_OVERTONES: Overtone[] = [
  [1, 1],
  [2, 0.18],
  [4, 0.12],
];

function createAlarm(cycle: Float64Array): Float64Array {
  return repeatSamples(normalizePeak(cycle, ALARM_PEAK_DBFS), ALARM_CYCLE_COUNT);
}

/** Square-wave beeps in groups of three and two. The odd overtones carry on a small speaker. */
function composePulse(): Float64Array {
  const beeps = [
    [0, 784],
    [0.26, 784],
    [0.52, 784],
    [0.96, 1047],
    [1.22, 1047],
  ].map(([startSeconds, frequencyHz]) => ({
    startSeconds,
    durationSeconds: 0.2,
    voice: (seconds: number) => sumOvertones(SQUARE_OVERTONES, frequencyHz * seconds),
  }));
  return createAlarm(mixNotes(beeps, ALARM_CYCLE_SECONDS, 0.008));
}

/** A continuous sweep. Each sweep holds a whole number of cycles, so the phase is continuous where it loops. */
function composeSiren(): Float64Array {
  const centerHz = 1100;
  const deviationHz = 400;
  const sweepRateHz = 1.5;
  const cycle = Float64Array.from({ length: ALARM_CYCLE_SECONDS * SAMPLE_RATE_HZ }, (_, index) => {
    const seconds = index / SAMPLE_RATE_HZ;
    const sweepRadiansPerSecond = 2 * Math.PI * sweepRateHz;
    const cycleCount =
      centerHz * seconds - (deviationHz / sweepRadiansPerSecond) * Math.sin(sweepRadiansPerSecond * seconds);
    return sumOvertones(SQUARE_OVERTONES.slice(0, 3), cycleCount);
  });
  return createAlarm(cycle);
}

/** A descending peal of four bells, played twice per cycle. */
function composeBells(): Float64Array {
  const frequenciesHz = [1568, 1319, 1175, 988];
  const strikes = [...frequenciesHz, ...frequenciesHz].map((frequencyHz, index) => ({
    startSeconds: index * 0.22,
    durationSeconds: 1.2,
    voice: createStruckVoice(frequencyHz, BELL_OVERTONES, 0.26),
  }));
  return createAlarm(saturateSamples(mixNotes(strikes, ALARM_CYCLE_SECONDS, 0.003), 3));
}

function composeArpeggio(frequenciesHz: number[], stepSeconds: number, durationSeconds: number): Float64Array {
  const notes = frequenciesHz.map((frequencyHz, index) => ({
    startSeconds: index * stepSeconds,
    durationSeconds: durationSeconds - index * stepSeconds,
    voice: createStruckVoice(frequencyHz, MARIMBA_OVERTONES, durationSeconds / 7),
  }));
  return mixNotes(notes, durationSeconds, 0.012);
}

export const COMPOSITIONS: Record<SoundName, () => Float64Array> = {
  pulse: composePulse,
  siren: composeSiren,
  bells: composeBells,
  wake: () => repeatSamples(normalizePeak(composeArpeggio([523, 659, 784, 1047, 784], 0.28, 3.5), -6), 2),
  notice: () => normalizePeak(composeArpeggio([784, 1047], 0.16, 1.4), -9),
};
