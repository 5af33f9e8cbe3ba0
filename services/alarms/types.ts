import type { StoreApi } from 'zustand/vanilla';

import type { AlarmSound } from '@/domain/settings/settings';

export interface AlarmTestState {
  /** The sound of the running test or preview, or null. */
  testSound: AlarmSound | null;
}

export interface AlarmService {
  store: StoreApi<AlarmTestState>;
  /** Sounds `sound` on the real alarm path for a few seconds. Ignored during a real alarm, which also replaces it. */
  startTest(sound: AlarmSound): void;
  stopTest(): void;
}
