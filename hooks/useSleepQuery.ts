import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import type { SleepService } from '@/services/sleep/types';

/**
 * Runs `query`, which is memoized and never rejects, and runs it again when the history changes while the screen is
 * focused. Returns undefined until the first result, and the previous result while a later one loads.
 */
export function useSleepQuery<Result>(query: (sleep: SleepService) => Promise<Result>): Result | undefined {
  const { sleep } = useServices();
  const isFocused = useIsFocused();
  const revision = useStore(sleep.store, (state) => (isFocused ? state.revision : null));
  const [result, setResult] = useState<Result>();

  useEffect(() => {
    if (revision === null) return;
    let isCurrent = true;
    void query(sleep).then((value) => isCurrent && setResult(value));
    return () => {
      isCurrent = false;
    };
  }, [query, sleep, revision]);

  return result;
}
