const SUSTAIN_SEC = 10;

export interface SustainedCondition {
  /** Returns the state, which follows `isMet` once the two have differed for 10 s without interruption. */
  update(isMet: boolean, timeSec: number): boolean;
  /** Sets the state without the delay. */
  activate(): void;
  isActive(): boolean;
}

export function createSustainedCondition(): SustainedCondition {
  let isActive = false;
  let differsSinceSec: number | null = null;

  return {
    update(isMet, timeSec) {
      if (isMet !== isActive) {
        differsSinceSec ??= timeSec;
        if (timeSec - differsSinceSec < SUSTAIN_SEC) return isActive;
        isActive = isMet;
      }
      differsSinceSec = null;
      return isActive;
    },
    activate() {
      isActive = true;
      differsSinceSec = null;
    },
    isActive: () => isActive,
  };
}
