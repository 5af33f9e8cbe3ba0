import { createSimulatedMat, SIMULATED_MAT, type SimulatedMatOptions } from '@/dev/mat/simulatedMat';
import { createBreathingMonitor } from '@/domain/breathing/breathingMonitor';
import { SAMPLE_RATE_HZ } from '@/domain/mat/types';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings';

const SETTLING_SEC = 40;
/** Offsets that spread a scenario's start over more than one breath. */
const START_OFFSETS_SEC = Array.from({ length: 16 }, (_, index) => index / 5);

async function connectMat(options?: SimulatedMatOptions) {
  const mat = createSimulatedMat(options);
  const monitor = createBreathingMonitor(DEFAULT_SETTINGS);
  const samples: number[] = [];
  const conditions = new Set<string>();
  const onStatus = jest.fn();
  const getAssessment = () => monitor.evaluate(samples.length / SAMPLE_RATE_HZ);
  mat.link.onStatus(onStatus);
  mat.link.onBreathSamples((packet) => {
    packet.forEach((sample) => monitor.pushSample(sample, samples.push(sample) / SAMPLE_RATE_HZ));
    const assessment = getAssessment();
    (['isApnea', 'isSlow', 'isFast'] as const).filter((key) => assessment[key]).forEach((key) => conditions.add(key));
  });
  await mat.link.connect(SIMULATED_MAT.id);
  return { mat, samples, conditions, onStatus, getAssessment };
}

function advanceSeconds(secondCount: number): void {
  jest.advanceTimersByTime(secondCount * 1000);
}

function getPeakToPeak(samples: number[]): number {
  return Math.max(...samples) - Math.min(...samples);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test.each([1, 5])('with %i samples a packet, a second has 25 samples and one status', async (samplesPerPacket) => {
  const { samples, onStatus } = await connectMat({ samplesPerPacket });
  advanceSeconds(59.999);
  expect([samples.length, onStatus.mock.calls.length]).toEqual([25 * 60, 60]);
});

test('equal seeds give equal samples, and other seeds do not', async () => {
  const [first, second, third] = await Promise.all([7, 7, 8].map((seed) => connectMat({ seed })));
  advanceSeconds(5);
  expect(first.samples).toEqual(second.samples);
  expect(first.samples).not.toEqual(third.samples);
});

test.each([22, 40, 65])('breathing at %i BPM for 10 min meets no alarm rule', async (bpm) => {
  const { mat, conditions } = await connectMat();
  mat.setBreathingRate(bpm);
  advanceSeconds(600);
  expect([...conditions]).toEqual([]);
});

test.each([12, 40, 75, 110])('the rate %i BPM is measured within 3 BPM', async (bpm) => {
  const { mat, getAssessment } = await connectMat();
  mat.setBreathingRate(bpm);
  advanceSeconds(60);
  expect(Math.abs((getAssessment().bpm ?? 0) - bpm)).toBeLessThanOrEqual(3);
});

test('a pause keeps noise and a heartbeat, below a tenth of a breath', async () => {
  const { mat, samples } = await connectMat();
  mat.setBreathingRate(0);
  advanceSeconds(10);
  const peakToPeak = getPeakToPeak(samples.slice(-5 * SAMPLE_RATE_HZ));
  expect(peakToPeak).toBeGreaterThan(200);
  expect(peakToPeak).toBeLessThan(400);
});

test('a recording is sent unchanged', async () => {
  const { mat, samples } = await connectMat();
  const recording = [-32768, -1, 0, 1, 32767];
  mat.playRecording(recording);
  advanceSeconds(0.2);
  expect(samples.slice(-5)).toEqual(recording);
});

describe('a scenario', () => {
  test.each([
    ['slow', 12, ['isSlow']],
    ['apnea', 21, ['isApnea']],
    ['fast', 45, ['isFast']],
    ['periodic', 300, []],
    ['wake', 60, []],
  ] as const)(
    '%s, started at any phase, meets within %i s the rules %j',
    async (name, durationSec, expectedConditions) => {
      for (const [seed, offsetSec] of START_OFFSETS_SEC.entries()) {
        const { mat, conditions } = await connectMat({ seed });
        advanceSeconds(SETTLING_SEC + offsetSec);
        mat.playScenario(name);
        advanceSeconds(durationSec);
        jest.clearAllTimers();
        expect({ offsetSec, conditions: [...conditions] }).toEqual({ offsetSec, conditions: expectedConditions });
      }
    },
  );

  test('with a duration returns to normal breathing', async () => {
    const { mat } = await connectMat();
    mat.playScenario('apnea');
    advanceSeconds(21);
    expect(mat.scenarioStore.getState().scenario.label).toBe('Normal breathing');
  });

  test('undoes the one before it', async () => {
    const { mat, onStatus } = await connectMat();
    mat.playScenario('offMat');
    mat.playScenario('lowBattery');
    advanceSeconds(1);
    expect(onStatus).toHaveBeenLastCalledWith(expect.objectContaining({ isPresent: true, batteryPercent: 9 }));
  });
});
