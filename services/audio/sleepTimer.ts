import { MINUTE_MS, SECOND_MS } from '@/domain/time';

import type { AudioStore } from './audioStore';

export interface SleepTimer {
  /** Null cancels the timer. */
  setMinutes(timerMinutes: number | null): void;
  /** Subtracts the playing time since the previous call. Call it before each change of `isPlaying`. */
  update(): void;
  getRemainingMs(): number | null;
}

/** Counts playing time. Player events drive it, because Android stops JS timers while the phone is locked. */
export function createSleepTimer(store: AudioStore): SleepTimer {
  let remainingMs: number | null = null;
  let lastUpdateMs = 0;

  function update(): void {
    const nowMs = performance.now();
    if (remainingMs !== null && store.getState().isPlaying) {
      remainingMs = Math.max(0, remainingMs - (nowMs - lastUpdateMs));
      store.setState({ timerRemainingSec: Math.ceil(remainingMs / SECOND_MS) });
    }
    lastUpdateMs = nowMs;
  }

  return {
    update,
    getRemainingMs: () => remainingMs,
    setMinutes(timerMinutes) {
      remainingMs = timerMinutes === null ? null : timerMinutes * MINUTE_MS;
      lastUpdateMs = performance.now();
      store.setState({ timerMinutes, timerRemainingSec: remainingMs === null ? null : remainingMs / SECOND_MS });
    },
  };
}
