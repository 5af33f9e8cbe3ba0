import type { KeyValueStorage } from '@/adapters/keyValueStorage/types';
import { createMemoryStorage } from '@/dev/standIns/memoryStorage';

const ANDROID_MAX_VALUE_BYTES = 2 * 1024 * 1024;
const ANDROID_MAX_DATABASE_BYTES = 256 * 1024 * 1024;

export interface FakeStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** Writes and removals that still succeed. Set 0 to fail them all, or n to kill the app after n. */
  remainingWriteCount: number;
  areReadsFailing: boolean;
  writtenByteCount: number;
}

function getByteCount(value: string | undefined): number {
  return Buffer.byteLength(value ?? '');
}

/** In-memory storage with Android's size limits. Pass the `values` of another fake to simulate a relaunch. */
export function createFakeStorage(values = new Map<string, string>()): FakeStorage {
  const memory = createMemoryStorage(values);
  let databaseByteCount = [...values.values()].reduce((sum, value) => sum + getByteCount(value), 0);

  function consumeWrite(): void {
    if (fake.remainingWriteCount <= 0) throw new Error('Simulated write failure.');
    fake.remainingWriteCount -= 1;
  }

  const fake: FakeStorage = {
    values,
    remainingWriteCount: Infinity,
    areReadsFailing: false,
    writtenByteCount: 0,
    getAllKeys: memory.getAllKeys,
    async getItem(key) {
      if (fake.areReadsFailing) throw new Error('Simulated read failure.');
      if (getByteCount(values.get(key)) > ANDROID_MAX_VALUE_BYTES)
        throw new Error('Row too big to fit into CursorWindow');
      return memory.getItem(key);
    },
    async setItem(key, value) {
      consumeWrite();
      const addedByteCount = getByteCount(value) - getByteCount(values.get(key));
      if (databaseByteCount + addedByteCount > ANDROID_MAX_DATABASE_BYTES) throw new Error('database or disk is full');
      databaseByteCount += addedByteCount;
      fake.writtenByteCount += getByteCount(value);
      return memory.setItem(key, value);
    },
    async multiRemove(keys) {
      consumeWrite();
      keys.forEach((key) => (databaseByteCount -= getByteCount(values.get(key))));
      return memory.multiRemove(keys);
    },
  };
  return fake;
}
