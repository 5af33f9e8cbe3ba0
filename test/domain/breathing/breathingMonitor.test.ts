import * as fc from 'fast-check';

import { createBreathingMonitor } from '@/domain/breathing/breathingMonitor';
import { SAMPLE_RATE_HZ } from '@/domain/mat/types';
import { LIMIT_RANGES } from '@/domain/settings/limits';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings';
import { replaySamples, type ReplayEvent } from '@/scripts/replaySamples';

import { MEDIAN_AMPLITUDE, synthesizeSignal, type Segment, type SignalOptions } from './syntheticSignal';

const TYPICAL_HEARTBEAT = { bpm: 130, amplitude: 0.05 * MEDIAN_AMPLITUDE };
const STRONG_HEARTBEAT = { bpm: 60, amplitude: 0.2 * MEDIAN_AMPLITUDE };
/** Ends on a trough. */
const NORMAL_BREATHING: Segment = { durationSec: 59.96, bpm: 40 };

const DISTORTIONS: [string, SignalOptions['transform']][] = [
  ['a gain of 0.25', (sample) => sample / 4],
  ['a gain of 2', (sample) => sample * 2],
  ['inverted polarity', (sample) => -sample],
  ['a large offset with drift', (sample, timeSec) => sample + 24_000 - 60 * timeSec],
  ['a wandering baseline', (sample, timeSec) => sample + 4000 * Math.sin(timeSec / 19)],
  ['clipping', (sample) => sample + 29_500],
];

function createRange(start: number, end: number, step = 1): number[] {
  return Array.from({ length: Math.round((end - start) / step) + 1 }, (_, index) => start + index * step);
}

function getEvents(segments: Segment[], options?: SignalOptions): ReplayEvent[] {
  return replaySamples(synthesizeSignal(segments, { heartbeat: TYPICAL_HEARTBEAT, ...options })).events;
}

/** Returns the largest error of the rate during the last 30 s. */
function getRateError(segments: Segment[], options?: SignalOptions): number {
  const samples = synthesizeSignal(segments, { heartbeat: TYPICAL_HEARTBEAT, ...options });
  const monitor = createBreathingMonitor(DEFAULT_SETTINGS);
  const errors = samples.map((sample, index) => {
    monitor.pushSample(sample, index / SAMPLE_RATE_HZ);
    return Math.abs((monitor.evaluate(index / SAMPLE_RATE_HZ).bpm ?? 0) - segments.at(-1)!.bpm);
  });
  return Math.max(...errors.slice(-30 * SAMPLE_RATE_HZ));
}

/** Returns the time from a change to 15 BPM, at `phase` of a breath, to the slow alarm. Phase 0.5 is the peak. */
function getSlowDelaySec(normalBpm: number, phase: number): number {
  const changeSec = 60 + (phase * 60) / normalBpm;
  const events = getEvents([
    { durationSec: changeSec, bpm: normalBpm },
    { durationSec: 20, bpm: 15 },
  ]);
  expect(events).toMatchObject([{ type: 'slow' }]);
  return events[0].raisedSec - changeSec;
}

function expectLastingApnea(events: ReplayEvent[], pauseStartSec: number): void {
  expect(events).toMatchObject([{ type: 'apnea', clearedSec: null }]);
  expect(events[0].raisedSec).toBeLessThanOrEqual(pauseStartSec + 21);
}

describe('rate', () => {
  it.each([1000, 8000])('reads every rate from 8 to 120 BPM within 2 at an amplitude of %d', (amplitude) => {
    const misreadRates = createRange(8, 120).filter(
      (bpm) => getRateError([{ durationSec: 80, bpm, amplitude }], { seed: bpm }) > 2,
    );
    expect(misreadRates).toEqual([]);
  });

  it.each(DISTORTIONS)('is read within 2 with %s', (_, transform) => {
    for (const bpm of [10, 40, 110])
      expect(getRateError([{ durationSec: 90, bpm }], { transform })).toBeLessThanOrEqual(2);
  });

  const RATES = [8, 15, 25, 40, 60, 90, 120];
  it.each(RATES)('follows an abrupt change from %d BPM to any rate within 45 s', (firstBpm) => {
    const misreadRates = RATES.filter(
      (bpm) =>
        getRateError([
          { durationSec: 90, bpm: firstBpm },
          { durationSec: 75, bpm },
        ]) > 2,
    );
    expect(misreadRates).toEqual([]);
  });

  it.each([15, 40, 90])('is read within 2 at %d BPM after the amplitude has stayed at a third', (bpm) => {
    const segments = [
      { durationSec: 120, bpm },
      { durationSec: 180, bpm, amplitude: MEDIAN_AMPLITUDE / 3 },
    ];
    expect(getRateError(segments)).toBeLessThanOrEqual(2);
  });
});

describe('slow and fast', () => {
  it.each([30, 40, 50, 60])('raises slow within 12 s of 15 BPM that starts on a peak after %d BPM', (normalBpm) => {
    expect(getSlowDelaySec(normalBpm, 0.5)).toBeLessThanOrEqual(12);
  });

  it.each([30, 40, 50, 60])('raises slow within 16 s of 15 BPM that starts at any phase after %d BPM', (normalBpm) => {
    const delaysSec = createRange(0, 0.95, 0.05).map((phase) => getSlowDelaySec(normalBpm, phase));
    expect(Math.max(...delaysSec)).toBeLessThanOrEqual(16);
  });

  it('keeps slow raised through a heartbeat of half a breath', () => {
    const events = getEvents([{ durationSec: 180, bpm: 15 }], { heartbeat: { bpm: 80, amplitude: 2000 } });
    expect(events.at(-1)).toMatchObject({ type: 'slow', clearedSec: null });
  });

  it.each([75, 90, 110])('raises fast at %d BPM', (bpm) => {
    expect(getEvents([NORMAL_BREATHING, { durationSec: 45, bpm }])).toMatchObject([{ type: 'fast', clearedSec: null }]);
  });
});

describe('no alarm', () => {
  it('on a start at any steady rate from 22 to 65 BPM', () => {
    const alarmingRates = createRange(22, 65).filter(
      (bpm) => getEvents([{ durationSec: 90, bpm }], { seed: bpm, variation: 0.05 }).length > 0,
    );
    expect(alarmingRates).toEqual([]);
  });

  it.each([25, 40, 65])('when the amplitude at %d BPM falls to a third', (bpm) => {
    const segments = [
      { durationSec: 600, bpm },
      { durationSec: 600, bpm, amplitude: MEDIAN_AMPLITUDE / 3 },
    ];
    expect(getEvents(segments, { variation: 0.05 })).toEqual([]);
  });

  it.each([4, 6, 9])('on periodic breathing with pauses of %d s', (pauseSec) => {
    const segments = createRange(1, 15).flatMap(() => [
      { durationSec: 12, bpm: 55 },
      { durationSec: pauseSec, bpm: 0 },
    ]);
    expect(getEvents(segments, { variation: 0.1 })).toEqual([]);
  });

  it.each(createRange(1, 5))('on quiet breathing after a large movement, seed %d', (seed) => {
    const quietBreathing = { durationSec: 60, bpm: 40, amplitude: 1000 };
    const events = getEvents([quietBreathing, { ...quietBreathing, movement: 20_000 }, quietBreathing], { seed });
    // The movement itself may read as fast.
    expect(events.filter((event) => event.type !== 'fast' || event.clearedSec === null)).toEqual([]);
  });
});

describe('after a start with a large movement', () => {
  const MOVEMENT: Segment = { durationSec: 10, bpm: 60, amplitude: 30_000 };
  const WEAK_BREATHING: Segment = { durationSec: 90, bpm: 40, amplitude: 1000 };

  it('raises no alarm on breathing of median amplitude', () => {
    expect(getEvents([MOVEMENT, NORMAL_BREATHING])).toEqual([]);
  });

  it('clears the apnea on weak breathing within 45 s of the movement', () => {
    const events = getEvents([MOVEMENT, WEAK_BREATHING]);
    expect(events).toMatchObject([{ type: 'apnea', clearedSec: expect.any(Number) }]);
    expect(events[0].clearedSec).toBeLessThanOrEqual(MOVEMENT.durationSec + 45);
  });

  it('raises apnea at the longest delay before weak breathing is accepted', () => {
    const limits = { ...DEFAULT_SETTINGS, apneaSeconds: LIMIT_RANGES.apneaSeconds.max };
    const { events } = replaySamples(synthesizeSignal([MOVEMENT, WEAK_BREATHING]), limits);
    expect(events).toMatchObject([{ type: 'apnea' }]);
  });

  it.each([60, 90, 160])('holds apnea through a heartbeat of %d a minute and up to 1,600 counts', (bpm) => {
    for (const amplitude of createRange(100, 1600, 100)) {
      const events = getEvents([MOVEMENT, { durationSec: 120, bpm: 0 }], { heartbeat: { bpm, amplitude } });
      expectLastingApnea(events, MOVEMENT.durationSec);
    }
  });
});

describe('apnea', () => {
  it.each([60, 90, 130, 160])('lasts through 10 min of a heartbeat of %d a minute', (bpm) => {
    const events = getEvents([NORMAL_BREATHING, { durationSec: 600, bpm: 0 }], {
      heartbeat: { ...STRONG_HEARTBEAT, bpm },
    });
    expectLastingApnea(events, 60);
  });

  it.each(DISTORTIONS)('is raised with %s', (_, transform) => {
    const events = getEvents([NORMAL_BREATHING, { durationSec: 120, bpm: 0 }], {
      heartbeat: STRONG_HEARTBEAT,
      transform,
    });
    expectLastingApnea(events, 60);
  });

  it('is raised after a shallow stretch', () => {
    const shallowBreathing = { ...NORMAL_BREATHING, durationSec: 30, amplitude: 0.4 * MEDIAN_AMPLITUDE };
    const segments = [NORMAL_BREATHING, shallowBreathing, { durationSec: 60, bpm: 0 }];
    expectLastingApnea(getEvents(segments, { heartbeat: STRONG_HEARTBEAT }), 90);
  });

  it('holds through weak slow cycles once breathing has been steady', () => {
    const weakCycles = { durationSec: 120, bpm: 40, amplitude: 0.2 * MEDIAN_AMPLITUDE };
    expectLastingApnea(getEvents([NORMAL_BREATHING, weakCycles], { heartbeat: undefined }), 60);
  });

  it('clears on the third breath after the pause', () => {
    const events = getEvents([NORMAL_BREATHING, { durationSec: 30, bpm: 0 }, NORMAL_BREATHING]);
    expect(events).toMatchObject([{ type: 'apnea', clearedSec: expect.closeTo(94.3, 0) }]);
  });

  it('is raised by noise alone from the first sample', () => {
    const events = getEvents([{ durationSec: 600, bpm: 0 }], {
      heartbeat: undefined,
      transform: (sample) => 2 * sample,
    });
    expect(events).toEqual([{ type: 'apnea', raisedSec: 20, clearedSec: null }]);
  });

  it.each([200, 500, 800, 1600])('or fast is raised by a heartbeat of %d counts from the first sample', (amplitude) => {
    for (const bpm of [80, 120, 160, 200]) {
      const events = getEvents([{ durationSec: 21, bpm: 0 }], { heartbeat: { bpm, amplitude } });
      expect(events).toMatchObject([{ type: expect.stringMatching(/apnea|fast/), clearedSec: null }]);
    }
  });
});

describe('markGap', () => {
  it.each([1, 7, 25, 100])('every %d samples of a pause lets no baseline step count as a breath', (gapPeriod) => {
    const monitor = createBreathingMonitor(DEFAULT_SETTINGS);
    const samples = synthesizeSignal([NORMAL_BREATHING, { durationSec: 120, bpm: 0 }], { heartbeat: STRONG_HEARTBEAT });
    let offset = 0;
    samples.forEach((sample, index) => {
      if (index > 61 * SAMPLE_RATE_HZ && index % gapPeriod === 0) {
        monitor.markGap();
        offset = 9000 - offset;
      }
      monitor.pushSample(sample + offset, index / SAMPLE_RATE_HZ);
    });
    expect(monitor.evaluate(180).lastBreathSec).toBeLessThan(60);
  });

  it('costs at most one breath', () => {
    const monitor = createBreathingMonitor(DEFAULT_SETTINGS);
    const peaksSec = synthesizeSignal([NORMAL_BREATHING]).flatMap((sample, index) => {
      if (index === 31 * SAMPLE_RATE_HZ) monitor.markGap();
      return monitor.pushSample(sample, index / SAMPLE_RATE_HZ) ?? [];
    });
    expect(peaksSec.length).toBeGreaterThanOrEqual(39);
  });
});

it('reports strictly increasing breath times for any int16 samples', () => {
  const level = fc.tuple(fc.integer({ min: -32768, max: 32767 }), fc.integer({ min: 1, max: 60 }));
  fc.assert(
    fc.property(fc.array(level, { minLength: 50 }), (levels) => {
      const { breathTimesSec } = replaySamples(levels.flatMap(([value, count]) => Array<number>(count).fill(value)));
      expect(breathTimesSec.slice(1).every((timeSec, index) => timeSec > breathTimesSec[index])).toBe(true);
    }),
  );
});
