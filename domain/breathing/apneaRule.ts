const RECOVERY_BREATH_COUNT = 3;

export interface ApneaRule {
  addBreath(peakSec: number, apneaSeconds: number): void;
  evaluate(timeSec: number, apneaSeconds: number): boolean;
  /** Peak time of the first of the breaths that ended the latest apnea, or -Infinity. */
  getResumedSec(): number;
}

/** Apnea starts after `apneaSeconds` without a breath and ends after three breaths within `apneaSeconds`. */
export function createApneaRule(): ApneaRule {
  let isApnea = false;
  // The delay is armed from time 0, before any breath.
  let lastPeakSec = 0;
  let recoveryPeaksSec: number[] = [];
  let resumedSec = -Infinity;

  return {
    addBreath(peakSec, apneaSeconds) {
      lastPeakSec = peakSec;
      if (!isApnea) return;
      recoveryPeaksSec = [...recoveryPeaksSec.filter((timeSec) => peakSec - timeSec <= apneaSeconds), peakSec];
      if (recoveryPeaksSec.length < RECOVERY_BREATH_COUNT) return;
      isApnea = false;
      resumedSec = recoveryPeaksSec[0];
      recoveryPeaksSec = [];
    },
    evaluate(timeSec, apneaSeconds) {
      if (timeSec - lastPeakSec >= apneaSeconds) isApnea = true;
      return isApnea;
    },
    getResumedSec: () => resumedSec,
  };
}
