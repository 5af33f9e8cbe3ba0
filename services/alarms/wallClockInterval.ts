/** An interval that is polled, since timers can stop in the background. */
export interface WallClockInterval {
  /** Also true before the first `restart`, and after the wall clock was set back. */
  hasElapsed(): boolean;
  restart(): void;
  reset(): void;
}

export function createWallClockInterval(intervalMs: number): WallClockInterval {
  let startAt = -Infinity;

  return {
    hasElapsed() {
      const elapsedMs = Date.now() - startAt;
      return elapsedMs >= intervalMs || elapsedMs < 0;
    },
    restart() {
      startAt = Date.now();
    },
    reset() {
      startAt = -Infinity;
    },
  };
}
