import { nanoid } from 'nanoid/non-secure';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Baby } from '@/domain/settings/baby';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings/settings';
import type { StorageService } from '@/services/storage/storageService';

import { babyCollection, settingsCollection } from './settingsRepository';

export interface SettingsState {
  settings: Settings;
  baby: Baby | null;
}

export interface SettingsService {
  store: StoreApi<SettingsState>;
  load(): Promise<void>;
  /** Applies `changes` at once. Resolves with whether they are saved yet. */
  updateSettings(changes: Partial<Settings>): Promise<boolean>;
  saveBaby(details: Pick<Baby, 'name' | 'birthDate'>): Promise<boolean>;
}

export function createSettingsService({ storage }: { storage: StorageService }): SettingsService {
  const store = createStore<SettingsState>(() => ({ settings: DEFAULT_SETTINGS, baby: null }));

  return {
    store,

    async load() {
      // Monitoring must stay available, so an unreadable value gives the defaults. Storage reports and protects it.
      const [settings, baby] = await Promise.all([
        storage.read(settingsCollection).catch(() => null),
        storage.read(babyCollection).catch(() => null),
      ]);
      store.setState({ settings: settings ?? DEFAULT_SETTINGS, baby });
    },

    updateSettings(changes) {
      const settings = { ...store.getState().settings, ...changes };
      store.setState({ settings });
      return storage.write(settingsCollection, settings);
    },

    saveBaby(details) {
      const baby = { id: nanoid(), createdAt: Date.now(), ...store.getState().baby, ...details };
      store.setState({ baby });
      return storage.write(babyCollection, baby);
    },
  };
}
