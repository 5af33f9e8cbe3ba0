import { DEFAULT_SETTINGS } from '@/domain/settings/settings';
import { HOUR_MS } from '@/domain/time';
import { createFakeAudioFile } from '@/test/fakes/fakeAudioPlayer';

import { corruptStoredValue, installFakeTimersForEachTest, launchPhone, type Phone } from './backupHarness';

installFakeTimersForEachTest();

let phone: Phone;

beforeEach(async () => {
  phone = await launchPhone({ dayCount: 3 });
  phone.fileAccess.nextPickedFiles = [createFakeAudioFile('Story.mp3', 3600)];
  await phone.audio.importFiles();
  phone.audio.play();
  await phone.backup.shareBackup();
  await jest.advanceTimersByTimeAsync(60_000);
});

async function deleteAllDataAndWait(): Promise<void> {
  await phone.backup.deleteAllData();
  await jest.advanceTimersByTimeAsync(2 * HOUR_MS);
}

/** Runs `action` after the storage is cleared and before the services reload, which starts by reading the pointer. */
function runBeforeReload(action: () => Promise<void>): void {
  const { getItem } = phone.keyValueStorage;
  phone.keyValueStorage.getItem = async (key) => {
    if (key === 'lulltide:pointer') await action();
    return getItem(key);
  };
}

describe('deleteAllData', () => {
  it('leaves only the pointer key, with a connected mat and audio playing', async () => {
    await deleteAllDataAndWait();
    expect([...phone.keyValueStorage.values.keys()]).toEqual(['lulltide:pointer']);
  });

  it('leaves only the pointer key if an audiobook is due to save its position meanwhile', async () => {
    runBeforeReload(() => jest.advanceTimersByTimeAsync(15_000));
    await deleteAllDataAndWait();
    expect([...phone.keyValueStorage.values.keys()]).toEqual(['lulltide:pointer']);
  });

  it('leaves no track if an import completes meanwhile', async () => {
    let completeTestLoad: (durationSec: number) => void;
    phone.audioPlayer.readDurationSec = () => new Promise((resolve) => (completeTestLoad = resolve));
    phone.fileAccess.nextPickedFiles = [createFakeAudioFile('Song.mp3')];
    const importResult = phone.audio.importFiles();
    await jest.advanceTimersByTimeAsync(0);
    runBeforeReload(async () => {
      completeTestLoad(180);
      await importResult;
    });
    await deleteAllDataAndWait();
    expect(phone.audio.store.getState().tracks).toEqual([]);
  });

  it('removes unreadable values too', async () => {
    corruptStoredValue(phone, 'baby');
    await phone.load();
    await deleteAllDataAndWait();
    expect([...phone.keyValueStorage.values.keys()]).toEqual(['lulltide:pointer']);
  });

  it('deletes audio files and exported files', async () => {
    await deleteAllDataAndWait();
    expect(phone.fileAccess).toMatchObject({ storedFiles: new Map(), sharedFiles: [] });
  });

  it('cancels every scheduled notification', async () => {
    await deleteAllDataAndWait();
    expect(phone.notifier.pending).toEqual([]);
  });

  it('stops the audio', async () => {
    expect(phone.audioPlayer.isPlaying).toBe(true);
    await phone.backup.deleteAllData();
    expect(phone.audioPlayer.isPlaying).toBe(false);
  });

  it('resets the settings and the baby', async () => {
    await phone.backup.deleteAllData();
    expect(phone.settings.store.getState()).toEqual({ settings: DEFAULT_SETTINGS, baby: null });
  });

  it('rejects and keeps the reminders scheduled if the storage cannot be cleared', async () => {
    phone.keyValueStorage.remainingWriteCount = 0;
    await expect(phone.backup.deleteAllData()).rejects.toThrow('Simulated write failure.');
    expect(phone.notifier.pending).not.toEqual([]);
  });

  it('is refused while monitoring', async () => {
    phone.monitoring.start();
    await expect(phone.backup.deleteAllData()).rejects.toMatchObject({ code: 'monitoringActive' });
    expect(phone.fileAccess.storedFiles.size).toBe(1);
  });
});
