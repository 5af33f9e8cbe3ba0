import type { MatStatus } from '@/domain/mat/types';

// The limits are restated here, so that the checks do not depend on the code that they check.
const BREATH_TIMEOUT_MS = 2000;
const STATUS_TIMEOUT_MS = 3000;

/** Measures, from the packets alone, what the app was able to watch. Times are true elapsed milliseconds. */
export interface SignalObserver {
  /** Takes a status, or null for breath samples. Returns the watched time since the previous breath packet. */
  addPacket(status: MatStatus | null, nowMs: number): number;
  /** Called at Start and on a launch, from which the app times both streams. */
  restart(nowMs: number): void;
  /** The time since the last packet of the stream that has been silent for longer. */
  getSilenceMs(nowMs: number): number;
  hasTimedOut(nowMs: number): boolean;
  /** An upper bound of the time with signal and presence. */
  getMaxWatchedMs(): number;
}

export function createSignalObserver(): SignalObserver {
  let lastBreathMs = 0;
  let lastStatusMs = 0;
  let isPresent = false;
  let isWatching = false;
  let maxWatchedMs = 0;

  function hasTimedOut(nowMs: number): boolean {
    return nowMs - lastBreathMs >= BREATH_TIMEOUT_MS || nowMs - lastStatusMs >= STATUS_TIMEOUT_MS;
  }

  return {
    hasTimedOut,
    getSilenceMs: (nowMs) => nowMs - Math.min(lastBreathMs, lastStatusMs),
    getMaxWatchedMs: () => maxWatchedMs,

    restart(nowMs) {
      lastBreathMs = nowMs;
      lastStatusMs = nowMs;
      isWatching = false;
    },

    addPacket(status, nowMs) {
      if (hasTimedOut(nowMs)) isWatching = false;
      if (status !== null) {
        lastStatusMs = nowMs;
        isPresent = status.isPresent;
        isWatching &&= isPresent;
        return 0;
      }
      const wasWatching = isWatching;
      const watchedMs = wasWatching ? nowMs - lastBreathMs : 0;
      lastBreathMs = nowMs;
      isWatching = isPresent && !hasTimedOut(nowMs);
      // A watched stretch can extend beyond its first and last breath packet by less than the timeout in all.
      maxWatchedMs += isWatching && !wasWatching ? BREATH_TIMEOUT_MS : watchedMs;
      return watchedMs;
    },
  };
}
