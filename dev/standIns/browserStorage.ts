import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '@/adapters/keyValueStorage/types';

import { createMemoryStorage } from './memoryStorage';

export interface BrowserStorage extends KeyValueStorage {
  /** Continues on empty memory until the page reloads. localStorage holds about 5 MB, less than a long history. */
  switchToMemory(): void;
}

export function createBrowserStorage(): BrowserStorage {
  let storage: KeyValueStorage = AsyncStorage;
  return {
    getItem: (key) => storage.getItem(key),
    setItem: (key, value) => storage.setItem(key, value),
    multiRemove: (keys) => storage.multiRemove(keys),
    getAllKeys: () => storage.getAllKeys(),
    switchToMemory() {
      storage = createMemoryStorage();
    },
  };
}
