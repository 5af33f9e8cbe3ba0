import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/adapters/keyValueStorage/types';

import { getCollectionKey, type Collection } from './collection';
import { createWriteQueue } from './writeQueue';

const FORMAT_VERSION = 1;

const POINTER_KEY = 'lulltide:pointer';
const FIRST_GENERATION = 1;
const versionSchema = z.object({ formatVersion: z.int() });
const pointerSchema = versionSchema.extend({ generation: z.int() });

export type StoredEntry = readonly [key: string, value: unknown];

export interface StorageState {
  status: 'closed' | 'open' | 'newerFormat' | 'unreadable';
  hasUnsavedWrites: boolean;
  /** Keys whose latest read failed. They are neither written nor removed. */
  unreadableKeys: string[];
}

export interface StorageService {
  store: StoreApi<StorageState>;
  /** Reads the pointer key and sets `status`. The other methods need the status `open`. */
  open(): Promise<void>;
  /** Resolves with null if nothing is stored. An unreadable value is added to `unreadableKeys` and rejects. */
  read<Value>(collection: Collection<Value>, partition?: string): Promise<Value | null>;
  /** Never rejects. Resolves with false if the write failed; it then stays queued, is retried and is seen by `read`. */
  write<Value>(collection: Collection<Value>, value: Value, partition?: string): Promise<boolean>;
  remove(collection: Collection, partition?: string): Promise<boolean>;
  /** Lists every key, so its cost grows with the history. Sorted. */
  listPartitions(collection: Collection): Promise<string[]>;
  /** Retries the queued writes now. */
  flush(): Promise<boolean>;
  /** Writes `entries` to a new generation and switches to it. On rejection nothing has changed. */
  replaceAll(
    entries: Iterable<StoredEntry> | AsyncIterable<StoredEntry>,
    onProgress?: (writeCount: number) => void,
  ): Promise<void>;
  /** Removes every stored key and leaves the storage open and empty. */
  clear(): Promise<void>;
}

function getGenerationPrefix(generation: number): string {
  return `lulltide:${generation}:`;
}

export function createStorageService({ keyValueStorage }: { keyValueStorage: KeyValueStorage }): StorageService {
  const store = createStore<StorageState>(() => ({ status: 'closed', hasUnsavedWrites: false, unreadableKeys: [] }));
  const queue = createWriteQueue(keyValueStorage, (isSaved) => {
    if (store.getState().hasUnsavedWrites === isSaved) store.setState({ hasUnsavedWrites: !isSaved });
  });
  let generation = FIRST_GENERATION;

  function serializePointer(targetGeneration: number): string {
    return JSON.stringify({ formatVersion: FORMAT_VERSION, generation: targetGeneration });
  }

  async function readPointer(): Promise<StorageState['status']> {
    const json = await keyValueStorage.getItem(POINTER_KEY);
    if (json === null) {
      generation = FIRST_GENERATION;
      void queue.enqueue(POINTER_KEY, serializePointer(generation));
      return 'open';
    }
    const pointer: unknown = JSON.parse(json);
    if (versionSchema.parse(pointer).formatVersion > FORMAT_VERSION) return 'newerFormat';
    generation = pointerSchema.parse(pointer).generation;
    return 'open';
  }

  function setKeyReadable(key: string, isReadable: boolean): void {
    const { unreadableKeys } = store.getState();
    if (unreadableKeys.includes(key) !== isReadable) return;
    store.setState({
      unreadableKeys: isReadable ? unreadableKeys.filter((other) => other !== key) : [...unreadableKeys, key],
    });
  }

  function enqueue(key: string, json: string | null): Promise<boolean> {
    const { status, unreadableKeys } = store.getState();
    if (status !== 'open' || unreadableKeys.includes(key)) return Promise.resolve(false);
    return queue.enqueue(getGenerationPrefix(generation) + key, json);
  }

  async function removeOtherGenerations(): Promise<void> {
    const prefix = getGenerationPrefix(generation);
    const keys = await keyValueStorage.getAllKeys();
    await keyValueStorage.multiRemove(keys.filter((key) => key !== POINTER_KEY && !key.startsWith(prefix)));
  }

  async function switchGeneration(nextGeneration: number): Promise<void> {
    await keyValueStorage.setItem(POINTER_KEY, serializePointer(nextGeneration));
    generation = nextGeneration;
    await queue.discard();
    store.setState({ status: 'open', unreadableKeys: [] });
  }

  return {
    store,
    flush: queue.flush,

    async open() {
      store.setState({ status: await readPointer().catch(() => 'unreadable' as const) });
    },

    async read(collection, partition) {
      const key = getCollectionKey(collection, partition);
      const storageKey = getGenerationPrefix(generation) + key;
      try {
        const pendingJson = queue.pendingWrites.get(storageKey);
        const json = pendingJson === undefined ? await keyValueStorage.getItem(storageKey) : pendingJson;
        const value = json === null ? null : collection.schema.parse(JSON.parse(json));
        setKeyReadable(key, true);
        return value;
      } catch (cause) {
        setKeyReadable(key, false);
        throw new Error(`The stored value of key "${key}" is unreadable.`, { cause });
      }
    },

    write: (collection, value, partition) => enqueue(getCollectionKey(collection, partition), JSON.stringify(value)),

    remove: (collection, partition) => enqueue(getCollectionKey(collection, partition), null),

    async listPartitions(collection) {
      const prefix = getGenerationPrefix(generation) + getCollectionKey(collection, '');
      const pendingBefore = [...queue.pendingWrites];
      const keys = new Set(await keyValueStorage.getAllKeys());
      for (const [key, json] of [...pendingBefore, ...queue.pendingWrites]) {
        if (json === null) keys.delete(key);
        else keys.add(key);
      }
      return [...keys]
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length))
        .sort();
    },

    async replaceAll(entries, onProgress) {
      // An interrupted call may have left keys in the next generation.
      await removeOtherGenerations();
      try {
        let writeCount = 0;
        for await (const [key, value] of entries) {
          await keyValueStorage.setItem(getGenerationPrefix(generation + 1) + key, JSON.stringify(value));
          writeCount += 1;
          onProgress?.(writeCount);
        }
        await switchGeneration(generation + 1);
      } finally {
        // Unreferenced keys only occupy space, and the next call removes them.
        await removeOtherGenerations().catch(() => undefined);
      }
    },

    async clear() {
      await queue.discard();
      // The pointer is reset last, so that an interrupted call cannot expose an older generation.
      const keys = await keyValueStorage.getAllKeys();
      await keyValueStorage.multiRemove(keys.filter((key) => key !== POINTER_KEY));
      await switchGeneration(FIRST_GENERATION);
    },
  };
}
