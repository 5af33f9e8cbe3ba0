import * as fc from 'fast-check';

import { startRecording, type Recording } from '@/domain/sleep/recording';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';

import { buildSegments, HEADER, READING } from './sleepBuilders';

function addReadings(
  recording: Recording,
  startMinute: number,
  endMinute: number,
  reading: Parameters<Recording['addReading']>[1] = READING,
): void {
  for (let at = startMinute * MINUTE_MS; at < endMinute * MINUTE_MS; at += SECOND_MS) recording.addReading(at, reading);
}

describe('segments', () => {
  test('a backdated segment replaces what was recorded since its start', () => {
    const recording = startRecording(HEADER, 0);
    recording.startSegment({ kind: 'offMat', cause: null, startAt: 8 * MINUTE_MS });
    recording.startSegment({ kind: 'awake', cause: null, startAt: 6 * MINUTE_MS });
    expect(recording.end(10 * MINUTE_MS, 'ended').segments).toEqual(
      buildSegments(0, [
        ['asleep', 6],
        ['awake', 4],
      ]),
    );
  });

  test('repeating the current kind adds no segment', () => {
    const recording = startRecording(HEADER, 0);
    recording.startSegment({ kind: 'asleep', cause: null, startAt: MINUTE_MS });
    expect(recording.end(2 * MINUTE_MS, 'ended').segments).toEqual(buildSegments(0, [['asleep', 2]]));
  });

  test('cover the session exactly after any sequence of starts', () => {
    const time = fc.integer({ min: -100, max: 1000 });
    const segment = fc.record({
      kind: fc.constantFrom('asleep', 'awake', 'offMat'),
      cause: fc.constant(null),
      startAt: time,
    });
    const property = fc.property(fc.array(segment), fc.integer({ min: 1, max: 1200 }), (starts, endAt) => {
      const recording = startRecording(HEADER, 0);
      starts.forEach((start) => recording.startSegment(start));
      const { segments } = recording.end(endAt, 'ended');
      expect([...segments.map(({ startAt }) => startAt), endAt]).toEqual([0, ...segments.map((item) => item.endAt)]);
      expect(segments.every((item) => item.endAt > item.startAt)).toBe(true);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('trend points', () => {
  test('there is one for each minute', () => {
    const recording = startRecording(HEADER, 0);
    addReadings(recording, 0, 5);
    expect(recording.end(5 * MINUTE_MS, 'ended').trendPoints).toHaveLength(5);
  });

  test('a point averages the known readings of its minute', () => {
    const recording = startRecording(HEADER, 0);
    recording.addReading(1000, { bpm: null, soundDb: 30, tempC: 19 });
    recording.addReading(2000, { bpm: 30, soundDb: 40, tempC: 19.5 });
    recording.addReading(3000, { bpm: 40, soundDb: 50, tempC: 20 });
    expect(recording.end(MINUTE_MS, 'ended').trendPoints).toEqual([{ at: 3000, bpm: 35, soundDb: 40, tempC: 19.5 }]);
  });

  test('a minute without signal has none', () => {
    const recording = startRecording(HEADER, 0);
    addReadings(recording, 0, 3, null);
    expect(recording.end(3 * MINUTE_MS, 'ended').trendPoints).toEqual([]);
  });

  test('those after a backdated end are dropped', () => {
    const recording = startRecording(HEADER, 0);
    addReadings(recording, 0, 7);
    expect(recording.end(2 * MINUTE_MS, 'ended').trendPoints).toHaveLength(2);
  });
});
