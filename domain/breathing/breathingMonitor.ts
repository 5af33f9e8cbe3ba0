import { createBreathDetector } from './breathDetector';
import { createBreathingRules } from './breathingRules';
import type { BreathingLimits, BreathingMonitor } from './types';

export function createBreathingMonitor(limits: BreathingLimits): BreathingMonitor {
  const detector = createBreathDetector();
  const rules = createBreathingRules(limits);

  return {
    pushSample(sample, timeSec) {
      const peakSec = detector.pushSample(sample, timeSec);
      if (peakSec !== null) rules.addBreath(peakSec, timeSec);
      return peakSec;
    },
    markGap: detector.markGap,
    evaluate: rules.evaluate,
    setLimits: rules.setLimits,
  };
}
