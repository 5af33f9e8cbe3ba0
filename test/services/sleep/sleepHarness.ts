import type { BreathEvent, TimeRange } from '@/domain/sleep/types';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';
import { createSettingsService } from '@/services/settings/settingsService';
import { createSleepService } from '@/services/sleep/sleepService';
import type { SleepService } from '@/services/sleep/types';
import { createStorageService } from '@/services/storage/storageService';
import { parseTime, READING } from '@/test/domain/sleep/sleepBuilders';
import { createFakeStorage } from '@/test/fakes/fakeStorage';

export const START_AT = parseTime('2027-01-11T20:00');
export const NIGHT: TimeRange = { startAt: START_AT, endAt: START_AT + 24 * HOUR_MS };
export const KEY_PREFIX = 'lulltide:1:';

const SECOND_OF_SAMPLES = Array.from({ length: 25 }, (_, index) => index * 100);

export function getTimeAfter(minuteCount: number): number {
  return START_AT + minuteCount * MINUTE_MS;
}

/** Lets the queued reads and writes finish. */
export function waitForWrites(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

export function useFakeRetryTimer(): void {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
}

/** Starts the sleep service as a new process would, on a copy of `values`. */
export async function launchSleep(values = new Map<string, string>()) {
  const keyValueStorage = createFakeStorage(new Map(values));
  const storage = createStorageService({ keyValueStorage });
  const settings = createSettingsService({ storage });
  const sleep = createSleepService({ storage, settings });
  await storage.open();
  await sleep.load();
  await waitForWrites();
  return { keyValueStorage, storage, settings, sleep, values: keyValueStorage.values };
}

/** Reports each second after `startAt` up to `endAt`, as monitoring does with a good signal. */
export async function recordTicks(sleep: SleepService, startAt: number, endAt: number): Promise<void> {
  for (let at = startAt + SECOND_MS; at <= endAt; at += SECOND_MS) {
    sleep.recordSamples(SECOND_OF_SAMPLES, at);
    sleep.recordTick(at, READING);
  }
  await waitForWrites();
}

/** Records a whole session that is asleep throughout, and returns its reference. `events` are oldest first. */
export async function recordSession(sleep: SleepService, startAt: number, endAt: number, events: BreathEvent[] = []) {
  sleep.startSession({ at: startAt, matId: 'mat' });
  let at = startAt;
  for (const event of events) {
    await recordTicks(sleep, at, event.raisedAt);
    sleep.recordEvent(event);
    at = event.raisedAt;
  }
  await recordTicks(sleep, at, endAt);
  sleep.endSession(endAt, 'ended');
  const { sessions } = await sleep.readSessions({ startAt, endAt });
  return { sessionId: sessions[sessions.length - 1].id, startAt };
}

export async function readNight(sleep: SleepService) {
  const { sessions } = await sleep.readSessions(NIGHT);
  return Promise.all(sessions.map(({ id, startAt }) => sleep.readSession({ sessionId: id, startAt })));
}
