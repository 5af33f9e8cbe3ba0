import { createBreathingRules } from '@/domain/breathing/breathingRules';
import type { BreathingAssessment } from '@/domain/breathing/types';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings';

const STEPS_PER_SEC = 10;

function createPeaks(startSec: number, endSec: number, bpm: number): number[] {
  const count = Math.floor(((endSec - startSec) * bpm) / 60) + 1;
  return Array.from({ length: count }, (_, index) => startSec + (index * 60) / bpm);
}

function runRules(peaksSec: number[], durationSec: number, limits = DEFAULT_SETTINGS) {
  const rules = createBreathingRules(limits);
  const remainingPeaksSec = [...peaksSec];
  const assessments = Array.from({ length: durationSec * STEPS_PER_SEC + 1 }, (_, index) => {
    const timeSec = index / STEPS_PER_SEC;
    if (remainingPeaksSec[0] <= timeSec) rules.addBreath(remainingPeaksSec.shift()!, timeSec);
    return rules.evaluate(timeSec);
  });
  return {
    rules,
    getBpm: (timeSec: number) => assessments[timeSec * STEPS_PER_SEC].bpm,
    /** Returns the times at which the condition started and ended, alternately. */
    getTransitions: (key: keyof BreathingAssessment & `is${string}`) =>
      assessments.flatMap((assessment, index) =>
        assessment[key] === (assessments[index - 1]?.[key] ?? false) ? [] : index / STEPS_PER_SEC,
      ),
  };
}

describe('rate', () => {
  it('is unknown until the third breath', () => {
    const { getBpm } = runRules([1, 2.5, 4], 5);
    expect([getBpm(3.5), getBpm(4)]).toEqual([null, 40]);
  });

  it('falls while a breath is overdue in the first 30 s', () => {
    expect(runRules([1, 2.5, 4], 13).getBpm(13)).toBe(15);
  });

  it('is twice the breaths of the last 30 s once the window is full', () => {
    expect(runRules(createPeaks(1, 50, 60), 60).getBpm(60)).toBe(40);
  });

  it('is that of steady slow breathing while the window still holds faster breaths', () => {
    expect(runRules([...createPeaks(0, 60, 40), 64, 68], 71).getBpm(71)).toBe(15);
  });
});

describe('apnea', () => {
  it('starts apneaSeconds after the last breath', () => {
    expect(runRules(createPeaks(0, 60, 40), 100).getTransitions('isApnea')).toEqual([80]);
  });

  it('starts without any breath', () => {
    expect(runRules([], 30).getTransitions('isApnea')).toEqual([20]);
  });

  it('ends on the third breath within apneaSeconds', () => {
    expect(runRules([30, 35, 40], 50).getTransitions('isApnea')).toEqual([20, 40]);
  });

  it('continues through single gasps', () => {
    expect(runRules([30, 45, 60, 75], 80).getTransitions('isApnea')).toEqual([20]);
  });

  it('applies a changed delay to the current pause', () => {
    const { rules } = runRules([], 12);
    rules.setLimits({ ...DEFAULT_SETTINGS, apneaSeconds: 10 });
    expect(rules.evaluate(12).isApnea).toBe(true);
  });
});

describe('slow', () => {
  it('starts 11 s after the first peak at a steady 15 BPM', () => {
    expect(runRules([...createPeaks(0, 60, 40), ...createPeaks(64, 100, 15)], 100).getTransitions('isSlow')).toEqual([
      71,
    ]);
  });

  it('follows slowBpm', () => {
    const { getTransitions } = runRules(createPeaks(0, 100, 18), 100, { ...DEFAULT_SETTINGS, slowBpm: 15 });
    expect(getTransitions('isSlow')).toEqual([]);
  });

  it('starts after 10 s of a low rate on a full window when the intervals are irregular', () => {
    const peaksSec = createPeaks(0, 60, 7.5).flatMap((peakSec) => [peakSec, peakSec + 2]);
    expect(runRules(peaksSec, 60).getTransitions('isSlow')).toEqual([40]);
  });

  it('does not start on a single pause', () => {
    expect(runRules([...createPeaks(0, 60, 40), ...createPeaks(72, 120, 40)], 120).getTransitions('isSlow')).toEqual(
      [],
    );
  });

  it('does not start on periodic breathing', () => {
    const peaksSec = createPeaks(0, 280, 3).flatMap((startSec) => createPeaks(startSec, startSec + 12, 50));
    expect(runRules(peaksSec, 295).getTransitions('isSlow')).toEqual([]);
  });

  it('does not start while an apnea is in the window', () => {
    expect(runRules([...createPeaks(0, 60, 40), ...createPeaks(100, 160, 24)], 160).getTransitions('isSlow')).toEqual(
      [],
    );
  });

  it('continues through an apnea', () => {
    expect(runRules(createPeaks(0, 40, 15), 100).getTransitions('isSlow')).toEqual([11]);
  });

  it('ends after 10 s within the limits', () => {
    // The window reaches 10 breaths at 63 s.
    expect(runRules([...createPeaks(0, 60, 15), ...createPeaks(61, 100, 60)], 100).getTransitions('isSlow')).toEqual([
      11, 73,
    ]);
  });
});

describe('fast', () => {
  it('starts after 10 s above fastBpm and ends after 10 s within it', () => {
    // The rate is known from the third breath at 1 s, and the window falls to 35 breaths at 72.5 s.
    expect(runRules(createPeaks(0, 60, 120), 90).getTransitions('isFast')).toEqual([11, 82.5]);
  });

  it('does not start on a short burst', () => {
    const peaksSec = [...createPeaks(0, 60, 40), ...createPeaks(60.5, 68, 120), ...createPeaks(69.5, 120, 40)];
    expect(runRules(peaksSec, 120).getTransitions('isFast')).toEqual([]);
  });
});
