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

export function installVirtualTime(startAt: number): VirtualTime {
  const clock = install({
    now: startAt,
    toFake: ['Date', 'performance', 'setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'],
  });
  let wallClockOffsetMs = 0;
  let currentProcessNumber = 0;
  let isOutsideApp = false;

  function startTimer(callback: () => void, delayMs: number, isRepeating: boolean): unknown {
    if (isOutsideApp) return isRepeating ? clock.setInterval(callback, delayMs) : clock.setTimeout(callback, delayMs);
    const processNumber = currentProcessNumber;
    // A timeout is an interval too, so that one that is due while the timers are stopped fires later.
    const timer = clock.setInterval(
      () => {
        const isDiscarded = processNumber !== currentProcessNumber;
        if (!isDiscarded && !time.areAppTimersRunning) return;
        if (isDiscarded || !isRepeating) clock.clearInterval(timer);
        if (!isDiscarded) callback();
      },
      Math.max(1, delayMs),
    );
    return timer;
  }

  Object.assign(globalThis, {
    setTimeout: (callback: () => void, delayMs = 0) => startTimer(callback, delayMs, false),
    setInterval: (callback: () => void, delayMs = 0) => startTimer(callback, delayMs, true),
  });

  const time: VirtualTime = {
    areAppTimersRunning: true,
    getElapsedMs: () => clock.now - startAt - wallClockOffsetMs,
    uninstall: () => void clock.uninstall(),

    async advance(durationMs) {
      await waitForMicrotasks();
      for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= SECOND_MS) {
        clock.tick(Math.min(remainingMs, SECOND_MS));
        await waitForMicrotasks();
      }
    },

    shiftWallClock(offsetMs) {
      wallClockOffsetMs += offsetMs;
      clock.setSystemTime(clock.now + offsetMs);
    },

    discardAppTimers() {
      currentProcessNumber += 1;
    },

    runOutsideApp(action) {
      isOutsideApp = true;
      action();
      isOutsideApp = false;
    },
  };
  return time;
}
