import {
  createWaveformBuffer,
  getWaveformRange,
  getWaveformValueRange,
  SAMPLE_INTERVAL_MS,
  type WaveformBuffer,
} from '@/domain/sleep/waveform';

/** Each sample's value is its index since time 0. */
function pushSeconds(buffer: WaveformBuffer, startSec: number, endSec: number): void {
  for (let index = startSec * 25; index < endSec * 25; index += 1)
    buffer.pushSamples([index], index * SAMPLE_INTERVAL_MS);
}

test('a waveform has the 60 s before an alarm and the 30 s after it, also once the buffer has wrapped', () => {
  const buffer = createWaveformBuffer();
  pushSeconds(buffer, 0, 340);
  expect(buffer.extractWaveform(getWaveformRange(300_000)).runs).toEqual([
    { startAt: 240_000, samples: Array.from({ length: 90 * 25 }, (_, index) => 240 * 25 + index) },
  ]);
});

test('a loss of signal splits the waveform into runs', () => {
  const buffer = createWaveformBuffer();
  pushSeconds(buffer, 0, 10);
  pushSeconds(buffer, 15, 20);
  expect(buffer.extractWaveform(getWaveformRange(20_000)).runs.map(({ startAt }) => startAt)).toEqual([0, 15_000]);
});

test('packets that arrive late in a burst keep their original times', () => {
  const buffer = createWaveformBuffer();
  buffer.pushSamples([0], 0);
  for (let index = 1; index <= 40; index += 1) buffer.pushSamples([index], 40 * SAMPLE_INTERVAL_MS);
  expect(buffer.extractWaveform(getWaveformRange(2000)).runs[1].startAt).toBe(SAMPLE_INTERVAL_MS);
});

test('noise alone fills only a small part of the vertical scale', () => {
  const waveform = { startAt: 0, endAt: 120, runs: [{ startAt: 0, samples: [-40, 10, 40] }] };
  expect(getWaveformValueRange(waveform)).toEqual({ min: -500, max: 500 });
});
