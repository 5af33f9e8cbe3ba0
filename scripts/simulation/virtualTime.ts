import { setImmediate as waitForMicrotasks } from 'node:timers/promises';

import { install } from '@sinonjs/fake-timers';

import { SECOND_MS } from '@/domain/time';

/** Replaces the global clocks and timers. A timer belongs to the app unless it is started in `runOutsideApp`. */
export interface VirtualTime {
  /** True time since the installation, which no change of the wall clock affects. */
  getElapsedMs(): number;
  /** Runs the timers of the next `durationMs`, and lets promises settle at least once a second. */
  advance(durationMs: number): Promise<void>;
  shiftWallClock(offsetMs: number): void;
  /** While false, the app's timers do not fire, and the clocks still advance. */
  areAppTimersRunning: boolean;
  discardAppTimers(): void;
  runOutsideApp(action: () => void): void;
  uninstall(): void;
}

interface Timer {
  callback(): void;
  dueMs: number;
  /** Null for a timeout. */
  intervalMs: number | null;
  isOfApp: boolean;
}

/** The library fakes `Date` and restores the globals. It cannot stop only some timers, so those are scheduled here. */
export function installVirtualTime(startAt: number): VirtualTime {
  const clock = install({
    now: startAt,
    toFake: ['Date', 'performance', 'setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'],
  });
  let timers: Timer[] = [];
  let elapsedMs = 0;
  let isOutsideApp = false;

  function startTimer(callback: () => void, delayMs: number, intervalMs: number | null): Timer {
    const timer = { callback, intervalMs, dueMs: elapsedMs + delayMs, isOfApp: !isOutsideApp };
    timers.push(timer);
    return timer;
  }

  function clearTimer(timer: Timer): void {
    const index = timers.indexOf(timer);
    if (index >= 0) timers.splice(index, 1);
  }

  function findNextTimer(): Timer | null {
    let nextTimer: Timer | null = null;
    for (let index = 0; index < timers.length; index += 1) {
      const timer = timers[index];
      if (timer.isOfApp && !time.areAppTimersRunning) continue;
      if (nextTimer === null || timer.dueMs < nextTimer.dueMs) nextTimer = timer;
    }
    return nextTimer;
  }

  function moveClocksTo(targetMs: number): void {
    if (targetMs <= elapsedMs) return;
    clock.now += targetMs - elapsedMs;
    elapsedMs = targetMs;
  }

  /** A timer that became due while it was stopped fires once, at the start. */
  function runTimersUntil(endMs: number): void {
    for (let timer = findNextTimer(); timer !== null && timer.dueMs <= endMs; timer = findNextTimer()) {
      moveClocksTo(timer.dueMs);
      if (timer.intervalMs === null) clearTimer(timer);
      else timer.dueMs = elapsedMs + timer.intervalMs;
      timer.callback();
    }
    moveClocksTo(endMs);
  }

  Object.assign(globalThis, {
    performance: { now: () => elapsedMs },
    setTimeout: (callback: () => void, delayMs = 0) => startTimer(callback, delayMs, null),
    setInterval: (callback: () => void, delayMs: number) => startTimer(callback, delayMs, delayMs),
    clearTimeout: clearTimer,
    clearInterval: clearTimer,
  });

  const time: VirtualTime = {
    areAppTimersRunning: true,
    getElapsedMs: () => elapsedMs,
    shiftWallClock: (offsetMs) => clock.setSystemTime(clock.now + offsetMs),
    uninstall: () => void clock.uninstall(),

    async advance(durationMs) {
      const endMs = elapsedMs + durationMs;
      await waitForMicrotasks();
      while (elapsedMs < endMs) {
        runTimersUntil(Math.min(endMs, elapsedMs + SECOND_MS));
        await waitForMicrotasks();
      }
    },

    discardAppTimers() {
      timers = timers.filter(({ isOfApp }) => !isOfApp);
    },

    runOutsideApp(action) {
      isOutsideApp = true;
      action();
      isOutsideApp = false;
    },
  };
  return time;
}
