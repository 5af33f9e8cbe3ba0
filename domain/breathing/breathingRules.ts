import { createApneaRule } from './apneaRule';
import { createBreathingRate, RATE_WINDOW_SEC } from './breathingRate';
import { createSteadySlowRule } from './steadySlowRule';
import { createSustainedCondition } from './sustainedCondition';
import type { BreathingLimits, BreathingMonitor } from './types';

export interface BreathingRules extends Pick<BreathingMonitor, 'evaluate' | 'setLimits'> {
  addBreath(peakSec: number, confirmedSec: number): void;
}

/** Turns breath times into the rate and the apnea, slow and fast conditions. */
export function createBreathingRules(initialLimits: BreathingLimits): BreathingRules {
  const rate = createBreathingRate();
  const apneaRule = createApneaRule();
  const steadySlowRule = createSteadySlowRule();
  const slowCondition = createSustainedCondition();
  const fastCondition = createSustainedCondition();
  let limits = initialLimits;
  let lastBreathSec: number | null = null;

  return {
    addBreath(peakSec, confirmedSec) {
      lastBreathSec = peakSec;
      rate.addBreath(confirmedSec);
      apneaRule.addBreath(peakSec, limits.apneaSeconds);
      steadySlowRule.addBreath(peakSec, limits.slowBpm);
    },
    evaluate(timeSec) {
      const isApnea = apneaRule.evaluate(timeSec, limits.apneaSeconds);
      const steadySlowBpm = isApnea ? null : steadySlowRule.evaluate(timeSec, limits.slowBpm);
      const windowBpm = rate.getBpm(timeSec);
      // The window still holds the faster breaths from before steady slow breathing began.
      const bpm = windowBpm !== null && windowBpm < limits.slowBpm ? windowBpm : (steadySlowBpm ?? windowBpm);

      const isPauseInWindow = isApnea || timeSec - apneaRule.getResumedSec() < RATE_WINDOW_SEC;
      if (steadySlowBpm !== null) slowCondition.activate();
      // These guards delay only the onset: a slow condition clears on the rate alone.
      const canBeSlow = slowCondition.isActive() || (rate.isWindowFull(timeSec) && !isPauseInWindow);
      const isSlow = slowCondition.update(canBeSlow && bpm !== null && bpm < limits.slowBpm, timeSec);
      const isFast = fastCondition.update(bpm !== null && bpm > limits.fastBpm, timeSec);
      return { bpm, lastBreathSec, isApnea, isSlow, isFast };
    },
    setLimits(nextLimits) {
      limits = nextLimits;
    },
  };
}
