import { DEFAULT_SETTINGS } from '@/domain/settings/settings';
import { createSettingsService } from '@/services/settings/settingsService';
import { createStorageService } from '@/services/storage/storageService';
import { createFakeStorage } from '@/test/fakes/fakeStorage';

async function launchSettings(keyValueStorage = createFakeStorage()) {
  const storage = createStorageService({ keyValueStorage });
  await storage.open();
  const settings = createSettingsService({ storage });
  await settings.load();
  return { keyValueStorage, settings };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('settingsService', () => {
  it('loads a change after a relaunch', async () => {
    const { keyValueStorage, settings } = await launchSettings();
    await settings.updateSettings({ apneaSeconds: 15 });

    const relaunch = await launchSettings(keyValueStorage);

    expect(relaunch.settings.store.getState().settings).toEqual({ ...DEFAULT_SETTINGS, apneaSeconds: 15 });
  });

  it('applies a change whose write fails and reports it as unsaved', async () => {
    const { keyValueStorage, settings } = await launchSettings();
    keyValueStorage.remainingWriteCount = 0;

    expect(await settings.updateSettings({ apneaSeconds: 15 })).toBe(false);
    expect(settings.store.getState().settings.apneaSeconds).toBe(15);
  });

  it('loads the default limits if the stored ones are out of range', async () => {
    const { keyValueStorage } = await launchSettings();
    keyValueStorage.values.set('lulltide:1:settings', JSON.stringify({ ...DEFAULT_SETTINGS, apneaSeconds: 600 }));

    const { settings } = await launchSettings(keyValueStorage);

    expect(settings.store.getState().settings.apneaSeconds).toBe(20);
  });

  it('keeps the id of an edited baby', async () => {
    const { settings } = await launchSettings();
    await settings.saveBaby({ name: 'Mia', birthDate: '2026-09-01' });
    const originalBaby = settings.store.getState().baby;

    await settings.saveBaby({ name: 'Mia Rose', birthDate: '2026-09-01' });

    expect(settings.store.getState().baby).toEqual({ ...originalBaby, name: 'Mia Rose' });
  });
});
