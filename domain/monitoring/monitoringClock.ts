import { SECOND_MS } from '@/domain/time';

/** The clock is read several times a second, so a longer step means that the process was suspended. */
const SUSPENSION_THRESHOLD_MS = 2 * SECOND_MS;

export interface ClockReading {
  monotonicMs: number;
  wallClockAt: number;
}

export interface MonitoringClock {
  /** Returns a Unix time that never decreases and ignores changes of the wall clock. */
  advance(monotonicMs: number, wallClockAt: number): number;
}

export function createMonitoringClock(startAt: number, startReading: ClockReading): MonitoringClock {
  let now = startAt;
  let previousMonotonicMs = startReading.monotonicMs;
  let previousWallClockAt = startReading.wallClockAt;

  return {
    advance(monotonicMs, wallClockAt) {
      const stepMs = monotonicMs - previousMonotonicMs;
      // A phone's monotonic clock can stop during system sleep, so only the wall clock measures a suspension in full.
      now += stepMs < SUSPENSION_THRESHOLD_MS ? stepMs : Math.max(stepMs, wallClockAt - previousWallClockAt);
      previousMonotonicMs = monotonicMs;
      previousWallClockAt = wallClockAt;
      return Math.round(now);
    },
  };
}
