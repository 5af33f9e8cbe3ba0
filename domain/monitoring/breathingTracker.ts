import { createBreathingMonitor } from '@/domain/breathing/breathingMonitor';
import type { BreathingAssessment, BreathingLimits } from '@/domain/breathing/types';
import { SECOND_MS } from '@/domain/time';

import { createMonitoredTime, SAMPLE_INTERVAL_SEC } from './monitoredTime';

/** How long the rate has been outside a limit when the slow or fast condition is reported. */
const RATE_CONDITION_DELAY_MS = 10 * SECOND_MS;

/** Runs the breathing rules of one session on monitored time. */
export interface BreathingTracker {
  handleSamples(samples: readonly number[], now: number): void;
  /** Called while there is no signal or no presence. */
  pause(): void;
  evaluate(now: number): BreathingAssessment;
  /** Returns when a condition that is first reported at `now` began. */
  getConditionStartAt(type: 'apnea' | 'slow' | 'fast', now: number): number;
  setLimits(limits: BreathingLimits): void;
}

export function createBreathingTracker(limits: BreathingLimits, startAt: number): BreathingTracker {
  const breathingMonitor = createBreathingMonitor(limits);
  const monitoredTime = createMonitoredTime();
  let lastBreathAt = startAt;

  return {
    handleSamples(samples, now) {
      if (monitoredTime.isPaused()) breathingMonitor.markGap();
      const firstSampleSec = monitoredTime.addPacket(samples.length, now);
      for (let index = 0; index < samples.length; index += 1) {
        const peakSec = breathingMonitor.pushSample(samples[index], firstSampleSec + index * SAMPLE_INTERVAL_SEC);
        if (peakSec !== null) lastBreathAt = now - Math.round((monitoredTime.getTimeSec(now) - peakSec) * SECOND_MS);
      }
    },

    pause: monitoredTime.pause,

    evaluate: (now) => breathingMonitor.evaluate(monitoredTime.getTimeSec(now)),

    getConditionStartAt: (type, now) =>
      Math.max(startAt, type === 'apnea' ? lastBreathAt : now - RATE_CONDITION_DELAY_MS),

    setLimits: (nextLimits) => breathingMonitor.setLimits(nextLimits),
  };
}
