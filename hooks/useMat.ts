import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import type { MatState } from '@/services/mat/types';

/** Takes a selector because `status` changes once a second. */
export function useMat<Value>(selectValue: (state: MatState) => Value): Value {
  return useStore(useServices().mat.store, selectValue);
}
