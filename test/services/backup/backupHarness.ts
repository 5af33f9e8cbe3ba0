import { createSampleHistory } from '@/dev/sampleHistory/sampleHistory';
import { createServices } from '@/services/createServices';
import { createFakeAdapters } from '@/test/support/createFakeAdapters';

export const NOW = new Date('2027-01-11T19:42:00').getTime();

export type Phone = Awaited<ReturnType<typeof launchPhone>>;

export function installFakeTimersForEachTest(): void {
  beforeEach(() => jest.useFakeTimers({ now: NOW }));
  afterEach(() => jest.useRealTimers());
}

/** Loads the real services on fakes: a fresh install, `dayCount` days of sample history, or a relaunch. */
export async function launchPhone({
  dayCount,
  storedValues,
}: { dayCount?: number; storedValues?: Map<string, string> } = {}) {
  const fakes = createFakeAdapters({ storedValues });
  const services = createServices(fakes);
  if (dayCount !== undefined) {
    await services.storage.open();
    await services.storage.replaceAll(createSampleHistory({ dayCount, endAt: NOW }));
  }
  await services.load();
  await jest.advanceTimersByTimeAsync(2000);
  return { ...fakes, ...services };
}

/** Returns the JSON of each value in the current generation, by its key within the generation. */
export function getStoredValues({ keyValueStorage: { values } }: Phone): Record<string, string> {
  const prefix = `lulltide:${JSON.parse(values.get('lulltide:pointer')).generation}:`;
  return Object.fromEntries(
    [...values].filter(([key]) => key.startsWith(prefix)).map(([key, json]) => [key.slice(prefix.length), json]),
  );
}

export function corruptStoredValue({ keyValueStorage: { values } }: Phone, keyStart: string): void {
  values.set(
    [...values.keys()].find((key) => key.includes(`:${keyStart}`)),
    '{"cut',
  );
}

export async function createBackupText(phone: Phone): Promise<string> {
  await phone.backup.shareBackup();
  return phone.fileAccess.sharedFiles.at(-1).text;
}

export function pickBackupFile(phone: Phone, text: string, sizeBytes?: number | null) {
  phone.fileAccess.nextPickedFiles = [{ name: 'backup.jsonl', text, sizeBytes }];
  return phone.backup.pickBackup();
}

export async function restoreBackupText(phone: Phone, text: string): Promise<void> {
  await phone.backup.restoreBackup(await pickBackupFile(phone, text));
  // Reminders are rescheduled in the background.
  await jest.advanceTimersByTimeAsync(0);
}
