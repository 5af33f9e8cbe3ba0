export const SAMPLE_RATE_HZ = 22_050;

/** Partials above this frequency are omitted, so that they do not alias. */
const MAX_PARTIAL_HZ = 9_000;

/** A frequency ratio to the fundamental, and its amplitude. */
export type Overtone = readonly [ratio: number, amplitude: number];

/** Returns the amplitude at `seconds` from the start of a note. */
export type Voice = (seconds: number) => number;

export interface Note {
  startSeconds: number;
  durationSeconds: number;
  voice: Voice;
}

/** A raised-cosine ramp from 0 at `seconds` = 0 to 1 at `rampSeconds`. */
function getRamp(seconds: number, rampSeconds: number): number {
  return seconds >= rampSeconds ? 1 : (1 - Math.cos((Math.PI * seconds) / rampSeconds)) / 2;
}

/** Sums `overtones` after `cycleCount` cycles of the fundamental. */
export function sumOvertones(overtones: readonly Overtone[], cycleCount: number): number {
  return overtones.reduce((sum, [ratio, amplitude]) => sum + amplitude * Math.sin(2 * Math.PI * ratio * cycleCount), 0);
}

/** A struck bar or bell, whose higher overtones decay faster. */
export function createStruckVoice(frequencyHz: number, overtones: readonly Overtone[], decaySeconds: number): Voice {
  const audibleOvertones = overtones.filter(([ratio]) => ratio * frequencyHz < MAX_PARTIAL_HZ);
  return (seconds) =>
    sumOvertones(
      audibleOvertones.map(([ratio, amplitude]) => [
        ratio,
        amplitude * Math.exp((-seconds * Math.sqrt(ratio)) / decaySeconds),
      ]),
      frequencyHz * seconds,
    );
}

/** Mixes `notes`, each with ramps that prevent clicks. A note that passes the end wraps, so the result loops. */
export function mixNotes(notes: Note[], durationSeconds: number, rampSeconds: number): Float64Array {
  const samples = new Float64Array(Math.round(durationSeconds * SAMPLE_RATE_HZ));
  for (const note of notes) {
    const startIndex = Math.round(note.startSeconds * SAMPLE_RATE_HZ);
    for (let index = 0; index < note.durationSeconds * SAMPLE_RATE_HZ; index += 1) {
      const seconds = index / SAMPLE_RATE_HZ;
      const envelope = getRamp(seconds, rampSeconds) * getRamp(note.durationSeconds - seconds, rampSeconds);
      samples[(startIndex + index) % samples.length] += envelope * note.voice(seconds);
    }
  }
  return samples;
}

export function normalizePeak(samples: Float64Array, peakDbfs: number): Float64Array {
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  const gain = 10 ** (peakDbfs / 20) / peak;
  return samples.map((sample) => sample * gain);
}

/** Soft-clips `samples`, which raises their loudness at a given peak. */
export function saturateSamples(samples: Float64Array, drive: number): Float64Array {
  return normalizePeak(samples, 0).map((sample) => Math.tanh(drive * sample));
}

export function repeatSamples(samples: Float64Array, repeatCount: number): Float64Array {
  return Float64Array.from({ length: samples.length * repeatCount }, (_, index) => samples[index % samples.length]);
}
