import { useCallback } from 'react';

import { getSleepDays, type SleepDay } from '@/domain/sleep/days';
import type { TimeRange } from '@/domain/sleep/types';
import type { SessionList, SleepService } from '@/services/sleep/types';

import { useSleepQuery } from './useSleepQuery';

export interface SleepDays extends SessionList {
  days: SleepDay[];
}

export function useSleepDays({ startAt, endAt }: TimeRange): SleepDays | undefined {
  return useSleepQuery(
    useCallback(
      async (sleep: SleepService) => {
        const list = await sleep.readSessions({ startAt, endAt });
        return { ...list, days: getSleepDays(list.sessions, { startAt, endAt }) };
      },
      [startAt, endAt],
    ),
  );
}
