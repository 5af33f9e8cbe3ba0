import type { MatLink } from '@/adapters/matLink/types';

export const RECONNECT_DELAY_MS = 5000;

export interface ConnectionHandlers {
  onOpen(firmware: string | null): void;
  onClose(): void;
  onFailure(): void;
}

export interface MatConnection {
  /** Keeps a link to the mat `id` until the next call. Null drops the link. */
  setTarget(id: string | null): void;
  /** Drops the link or the current attempt and connects again at once. */
  reconnect(): void;
}

/** Runs one connect at a time: at once after a lost link, and `RECONNECT_DELAY_MS` after the start of a failed one. */
export function createMatConnection(matLink: MatLink, handlers: ConnectionHandlers): MatConnection {
  let targetId: string | null = null;
  let linkState: 'closed' | 'opening' | 'open' = 'closed';
  let latestAttemptNumber = 0;
  let lastDisconnect = Promise.resolve();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function connect(id: string, attemptNumber: number): Promise<void> {
    await lastDisconnect;
    if (attemptNumber !== latestAttemptNumber) return;
    linkState = 'opening';
    const retryTimeMs = performance.now() + RECONNECT_DELAY_MS;
    const result = await matLink.connect(id).catch(() => null);
    if (attemptNumber !== latestAttemptNumber) return;
    if (result) {
      linkState = 'open';
      handlers.onOpen(result.firmware);
      return;
    }
    linkState = 'closed';
    handlers.onFailure();
    // The handler may have changed the target.
    if (attemptNumber === latestAttemptNumber) scheduleRetry(retryTimeMs - performance.now());
  }

  /** A retry that is due uses no timer, since timers can stop in the background. */
  function scheduleRetry(delayMs: number): void {
    if (delayMs > 0) retryTimer = setTimeout(reconnect, delayMs);
    else reconnect();
  }

  function reconnect(): void {
    latestAttemptNumber += 1;
    clearTimeout(retryTimer);
    // A disconnect fails only if the link is already gone.
    if (linkState !== 'closed') lastDisconnect = matLink.disconnect().catch(() => undefined);
    linkState = 'closed';
    if (targetId !== null) void connect(targetId, latestAttemptNumber);
    handlers.onClose();
  }

  // No timer precedes this connect: iOS suspends the app once the packets stop, and only a pending connect wakes it.
  matLink.onDisconnect(() => {
    if (linkState === 'open') reconnect();
  });

  return {
    reconnect,
    setTarget(id) {
      if (id === targetId) return;
      targetId = id;
      reconnect();
    },
  };
}
