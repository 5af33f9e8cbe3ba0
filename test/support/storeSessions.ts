import type { BreathEvent } from '@/domain/sleep/types';
import { createSettingsService } from '@/services/settings/settingsService';
import { createSleepService } from '@/services/sleep/sleepService';
import type { StorageService } from '@/services/storage/storageService';
import { parseTime } from '@/test/domain/sleep/sleepBuilders';
import { recordSession } from '@/test/services/sleep/sleepHarness';

/** Returns a `prepare` function for `renderApp` that records sessions, asleep throughout, between local times. */
export function storeSessions(...sessions: { start: string; end: string; events?: BreathEvent[] }[]) {
  return async ({ storage }: { storage: StorageService }) => {
    const sleep = createSleepService({ storage, settings: createSettingsService({ storage }) });
    for (const { start, end, events } of sessions) await recordSession(sleep, parseTime(start), parseTime(end), events);
  };
}
