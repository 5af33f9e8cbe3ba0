import { appendSamples, EMPTY_WAVEFORM, MAX_LAG_SAMPLE_COUNT, VISIBLE_SAMPLE_COUNT } from '@/utils/liveWaveform';

function appendSeconds(waveform, seconds, peakToPeak, isBreathing) {
  const packet = Array.from({ length: 25 }, (_, index) => (index < 12 ? peakToPeak / 2 : -peakToPeak / 2));
  return Array.from({ length: seconds }).reduce((current) => appendSamples(current, packet, isBreathing), waveform);
}

const breathing = appendSeconds(EMPTY_WAVEFORM, 30, 8000, true);

test('only the samples that can be drawn are kept', () => {
  expect(breathing.samples).toHaveLength(VISIBLE_SAMPLE_COUNT + MAX_LAG_SAMPLE_COUNT);
});

test('the scale follows breathing that becomes shallower', () => {
  expect(appendSeconds(breathing, 90, 2000, true).range).toBeCloseTo(2000, -1);
});

test('the scale holds during a pause, so a heartbeat stays small', () => {
  expect(appendSeconds(breathing, 600, 800, false).range).toBeCloseTo(8000, -1);
});

test('noise from the first sample is not magnified', () => {
  expect(appendSeconds(EMPTY_WAVEFORM, 30, 100, false).range).toBe(1000);
});
