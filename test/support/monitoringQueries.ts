import { screen } from '@testing-library/react-native';

import { createSettingsService } from '@/services/settings/settingsService';
import { createSleepService } from '@/services/sleep/sleepService';
import { createStorageService } from '@/services/storage/storageService';
import { createFakeStorage, type FakeStorage } from '@/test/fakes/fakeStorage';

const LABEL_PREFIX = /^Alarm: /;

/** The title of the alarm overlay, or null if none is shown. */
export function queryAlarmTitle(): string | null {
  return screen.queryByLabelText(LABEL_PREFIX)?.props['aria-label'].replace(LABEL_PREFIX, '') ?? null;
}

/** Reads today's first session from a copy of what has been written, as the next launch after a kill would. */
export async function readSavedSession({ values }: FakeStorage) {
  const storage = createStorageService({ keyValueStorage: createFakeStorage(new Map(values)) });
  await storage.open();
  const sleep = createSleepService({ storage, settings: createSettingsService({ storage }) });
  await sleep.load();
  sleep.closeAbandonedSession();
  await storage.flush();
  const { sessions } = await sleep.readSessions({ startAt: Date.now() - 3_600_000, endAt: Date.now() });
  return sleep.readSession({ sessionId: sessions[0].id, startAt: sessions[0].startAt });
}
