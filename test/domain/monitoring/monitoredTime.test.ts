import * as fc from 'fast-check';

import { createMonitoredTime, SAMPLE_INTERVAL_SEC } from '@/domain/monitoring/monitoredTime';

const SAMPLE_COUNT = 5;
const PACKET_INTERVAL_MS = 200;

/** The send times of one minute of packets. */
const SEND_TIMES_MS = Array.from({ length: 300 }, (_value, index) => (index + 1) * PACKET_INTERVAL_MS);

/** Returns the time of the first sample of each packet. */
function getSampleTimesSec(arrivalTimesMs: number[]): number[] {
  const time = createMonitoredTime();
  return arrivalTimesMs.map((now) => time.addPacket(SAMPLE_COUNT, now));
}

it.each([400, 1000, 1800])('spaces samples evenly when packets arrive in bursts every %i ms', (burstMs) => {
  const arrivalTimesMs = SEND_TIMES_MS.map((sendMs) => Math.ceil(sendMs / burstMs) * burstMs);
  expect(getSampleTimesSec(arrivalTimesMs)).toEqual(getSampleTimesSec(SEND_TIMES_MS));
});

it('keeps the samples within 1 s of real time when every fifth packet is lost', () => {
  const sampleTimesSec = getSampleTimesSec(SEND_TIMES_MS.filter((_sendMs, index) => index % 5 !== 2));
  expect(Math.abs(60 - sampleTimesSec[sampleTimesSec.length - 1])).toBeLessThanOrEqual(1);
});

it('advances between packets', () => {
  const time = createMonitoredTime();
  time.addPacket(SAMPLE_COUNT, 200);
  expect(time.getTimeSec(1200)).toBeCloseTo(1.2);
});

it('continues after a pause from where it stopped', () => {
  const time = createMonitoredTime();
  time.addPacket(SAMPLE_COUNT, 200);
  time.pause();
  time.addPacket(SAMPLE_COUNT, 60_000);
  expect(time.getTimeSec(60_000)).toBeCloseTo(0.4);
});

it('never decreases, and never gives two samples less than one interval', () => {
  const step = fc.record({
    delayMs: fc.nat(1999),
    sampleCount: fc.integer({ min: 1, max: 25 }),
    isPaused: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(step, { maxLength: 100, size: 'max' }), (steps) => {
      const time = createMonitoredTime();
      let now = 0;
      let nextSampleSec = 0;
      for (const { delayMs, sampleCount, isPaused } of steps) {
        now += delayMs;
        const timeBeforeSec = time.getTimeSec(now);
        if (isPaused) time.pause();
        const firstSampleSec = time.addPacket(sampleCount, now);
        expect(firstSampleSec).toBeGreaterThanOrEqual(nextSampleSec - 1e-9);
        expect(time.getTimeSec(now)).toBeGreaterThanOrEqual(timeBeforeSec);
        nextSampleSec = firstSampleSec + sampleCount * SAMPLE_INTERVAL_SEC;
      }
    }),
    { seed: 1 },
  );
});
