import type { MatLink } from '@/adapters/matLink/types';
import type { MatStatus } from '@/domain/mat/types';

/** A stream without a valid packet for this long makes the status stale. */
export const STALE_TIMEOUT_MS = 3000;
/** A stream without a valid packet for this long makes the link stalled. */
export const STALL_TIMEOUT_MS = 10_000;

export interface SignalHandlers {
  /** Receives each status while both streams are live, and null once either is not. */
  onStatusChange(status: MatStatus | null): void;
  onStall(): void;
}

export interface SignalWatcher {
  /** Called when a link has opened. */
  start(): void;
  /** Called when the link has closed. */
  stop(): void;
}

/** Watches both streams of an open link, on a timer and on every packet, since timers can stop in the background. */
export function createSignalWatcher(matLink: MatLink, handlers: SignalHandlers): SignalWatcher {
  let openTimeMs: number | null = null;
  let breathTimeMs = -Infinity;
  let statusTimeMs = -Infinity;
  let latestStatus: MatStatus | null = null;
  let reportedStatus: MatStatus | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function reportStatus(status: MatStatus | null): void {
    if (status === reportedStatus) return;
    reportedStatus = status;
    handlers.onStatusChange(status);
  }

  /** Returns the time until the result can change without a packet, or null if the link is closed or stalled. */
  function evaluateSignal(nowMs: number): number | null {
    if (openTimeMs === null) return null;
    const silenceMs = nowMs - Math.min(breathTimeMs, statusTimeMs);
    if (silenceMs < STALE_TIMEOUT_MS) {
      reportStatus(latestStatus);
      return STALE_TIMEOUT_MS - silenceMs;
    }
    reportStatus(null);
    const stallDelayMs = STALL_TIMEOUT_MS - Math.min(silenceMs, nowMs - openTimeMs);
    // A stream can resume and stop again before the stall deadline.
    if (stallDelayMs > 0) return Math.min(stallDelayMs, STALE_TIMEOUT_MS);
    handlers.onStall();
    return null;
  }

  function evaluateAndSchedule(): void {
    const delayMs = evaluateSignal(performance.now());
    if (delayMs !== null) timer = setTimeout(evaluateAndSchedule, Math.ceil(delayMs));
  }

  matLink.onBreathSamples(() => {
    breathTimeMs = performance.now();
    evaluateSignal(breathTimeMs);
  });
  matLink.onStatus((status) => {
    latestStatus = status;
    statusTimeMs = performance.now();
    evaluateSignal(statusTimeMs);
  });

  return {
    start() {
      openTimeMs = performance.now();
      evaluateAndSchedule();
    },
    stop() {
      clearTimeout(timer);
      openTimeMs = null;
      breathTimeMs = -Infinity;
      statusTimeMs = -Infinity;
      reportStatus(null);
    },
  };
}
