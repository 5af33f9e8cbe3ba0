import type { KeyValueStorage } from '@/adapters/keyValueStorage/types';

export const RETRY_DELAY_MS = 5000;

export interface WriteQueue {
  /** Queues `json` for `key`; null removes the key. Resolves as `flush` does. */
  enqueue(key: string, json: string | null): Promise<boolean>;
  /** Resolves with true once the queue is empty, or with false when a write fails. */
  flush(): Promise<boolean>;
  /** Drops the queued writes and waits for the one in progress. */
  discard(): Promise<void>;
  readonly pendingWrites: ReadonlyMap<string, string | null>;
}

/** Writes one key at a time, in order. A failed write blocks those behind it, so a parent never precedes its child. */
export function createWriteQueue(keyValueStorage: KeyValueStorage, onResult: (isSaved: boolean) => void): WriteQueue {
  const pendingWrites = new Map<string, string | null>();
  let lastDrain = Promise.resolve(true);
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function drain(): Promise<boolean> {
    clearTimeout(retryTimer);
    try {
      while (pendingWrites.size > 0) {
        const [[key, json]] = pendingWrites;
        await (json === null ? keyValueStorage.multiRemove([key]) : keyValueStorage.setItem(key, json));
        if (pendingWrites.get(key) === json) pendingWrites.delete(key);
      }
    } catch {
      retryTimer = setTimeout(flush, RETRY_DELAY_MS);
    }
    const isSaved = pendingWrites.size === 0;
    onResult(isSaved);
    return isSaved;
  }

  function flush(): Promise<boolean> {
    lastDrain = lastDrain.then(drain);
    return lastDrain;
  }

  return {
    pendingWrites,
    flush,
    enqueue(key, json) {
      // Deleting first moves the key behind the writes that its new value depends on.
      pendingWrites.delete(key);
      pendingWrites.set(key, json);
      return flush();
    },
    async discard() {
      pendingWrites.clear();
      await flush();
    },
  };
}
