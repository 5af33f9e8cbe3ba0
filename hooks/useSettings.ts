import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import type { Baby } from '@/domain/settings/baby';
import type { Settings } from '@/domain/settings/settings';

export function useSettings(): Settings {
  return useStore(useServices().settings.store, (state) => state.settings);
}

export function useBaby(): Baby | null {
  return useStore(useServices().settings.store, (state) => state.baby);
}
