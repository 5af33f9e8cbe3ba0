import { readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';

import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { createFakeAudioFile } from '@/test/fakes/fakeAudioPlayer';

import {
  corruptStoredValue,
  createBackupText,
  getStoredValues,
  installFakeTimersForEachTest,
  launchPhone,
  NOW,
  pickBackupFile,
  restoreBackupText,
  type Phone,
} from './backupHarness';

installFakeTimersForEachTest();

/** Returns the parsed values but for the pairing and the settings, which a restore merges with this phone's. */
function getHistory(phone: Phone): Map<string, unknown> {
  const { mat, settings, ...history } = getStoredValues(phone);
  return new Map(Object.entries(history).map(([key, json]) => [key, JSON.parse(json)]));
}

describe('restoreBackup', () => {
  it('brings back three years of history unchanged after Delete all data', async () => {
    const phone = await launchPhone({ dayCount: 3 * 365 });
    const expectedHistory = getHistory(phone);
    const text = await createBackupText(phone);
    await phone.backup.deleteAllData();

    await restoreBackupText(phone, text);

    expect(isDeepStrictEqual(getHistory(phone), expectedHistory)).toBe(true);
  });

  it('applies the settings of the backup', async () => {
    const oldPhone = await launchPhone({ dayCount: 1 });
    await oldPhone.settings.updateSettings({ slowBpm: 15, tempUnit: 'F', emergencyNumber: '15' });
    const newPhone = await launchPhone();

    await restoreBackupText(newPhone, await createBackupText(oldPhone));

    expect(newPhone.settings.store.getState().settings).toMatchObject({
      slowBpm: 15,
      tempUnit: 'F',
      emergencyNumber: '15',
    });
  });

  it('does not accept the safety notice on a new phone', async () => {
    const newPhone = await launchPhone();
    await restoreBackupText(newPhone, await createBackupText(await launchPhone({ dayCount: 1 })));
    expect(newPhone.settings.store.getState().settings.disclaimerAcceptedAt).toBeNull();
  });

  it('does not pair the mat of the old phone', async () => {
    const newPhone = await launchPhone();
    await restoreBackupText(newPhone, await createBackupText(await launchPhone({ dayCount: 1 })));
    expect(newPhone.mat.store.getState().mat).toBeNull();
  });

  it('schedules the restored reminders', async () => {
    const newPhone = await launchPhone();
    await restoreBackupText(newPhone, await createBackupText(await launchPhone({ dayCount: 1 })));
    expect(newPhone.notifier.pending[0]).toMatchObject({
      kind: 'reminder',
      at: new Date('2027-01-11T20:00:00').getTime(),
    });
  });

  it('removes history and reminders that the backup does not have', async () => {
    const phone = await launchPhone({ dayCount: 3 });
    await restoreBackupText(phone, await createBackupText(await launchPhone()));
    expect({ history: getHistory(phone), pending: phone.notifier.pending }).toEqual({
      history: new Map(),
      pending: [],
    });
  });

  it('keeps the pairing of this phone', async () => {
    const phone = await launchPhone({ dayCount: 1 });
    await restoreBackupText(phone, await createBackupText(phone));
    await jest.advanceTimersByTimeAsync(2000);
    expect(phone.mat.store.getState().connectionState).toBe('connected');
  });

  it('keeps the audio library of this phone', async () => {
    const phone = await launchPhone({ dayCount: 1 });
    phone.fileAccess.nextPickedFiles = [createFakeAudioFile('Rain.mp3')];
    await phone.audio.importFiles();
    const { tracks, queue } = phone.audio.store.getState();

    await restoreBackupText(phone, await createBackupText(phone));

    expect(phone.audio.store.getState()).toMatchObject({ tracks, queue });
    expect([...phone.fileAccess.storedFiles.keys()]).toEqual([tracks[0].fileName]);
  });

  it('repairs a phone whose stored values are unreadable', async () => {
    const oldPhone = await launchPhone({ dayCount: 1 });
    const text = await createBackupText(oldPhone);
    await oldPhone.matLink.disconnect();
    corruptStoredValue(oldPhone, 'mat');
    corruptStoredValue(oldPhone, 'baby');
    const phone = await launchPhone({ storedValues: new Map(oldPhone.keyValueStorage.values) });

    await restoreBackupText(phone, text);

    expect(phone.storage.store.getState().unreadableKeys).toEqual([]);
    expect(phone.settings.store.getState().baby.name).toBe('Mia');
  });

  it('restores a session that was active during the backup as interrupted', async () => {
    const oldPhone = await launchPhone({ dayCount: 1 });
    oldPhone.monitoring.start();
    await jest.advanceTimersByTimeAsync(130_000);
    const newPhone = await launchPhone();

    await restoreBackupText(newPhone, await createBackupText(oldPhone));

    const { sessions } = await newPhone.sleep.readSessions({ startAt: NOW, endAt: Date.now() });
    expect(sessions.map(({ state }) => state)).toEqual(['interrupted']);
    expect(newPhone.monitoring.store.getState().isMonitoring).toBe(false);
  });

  it('restores an active session whose totals match its segments if it was saved during the backup', async () => {
    const oldPhone = await launchPhone({ dayCount: 1 });
    oldPhone.monitoring.start();
    await jest.advanceTimersByTimeAsync(130_000);
    const { getItem } = oldPhone.keyValueStorage;
    oldPhone.keyValueStorage.getItem = async (key) => {
      // The months are read after the segments and before the open list.
      if (key.endsWith('sessions/2027-01')) {
        oldPhone.sleep.recordTick(Date.now() + MINUTE_MS, null);
        await jest.advanceTimersByTimeAsync(0);
      }
      return getItem(key);
    };
    const newPhone = await launchPhone();

    await restoreBackupText(newPhone, await createBackupText(oldPhone));

    const { sessions } = await newPhone.sleep.readSessions({ startAt: NOW, endAt: Date.now() });
    const { segments } = await newPhone.sleep.readSessionDetail(sessions[0]);
    expect(sessions[0].endAt).toBe(segments.at(-1).endAt);
  });

  it('leaves the existing data intact whichever write fails', async () => {
    const text = await createBackupText(await launchPhone({ dayCount: 1 }));
    const phone = await launchPhone({ dayCount: 2 });
    const expectedValues = getStoredValues(phone);
    const entryCount = text.trim().split('\n').length - 2;

    // One removal, the entries and the kept mat precede the write of the pointer.
    for (let writeCount = 0; writeCount <= entryCount + 2; writeCount += 1) {
      phone.keyValueStorage.remainingWriteCount = writeCount;
      await expect(restoreBackupText(phone, text)).rejects.toThrow('Simulated write failure.');
      expect(getStoredValues(phone)).toEqual(expectedValues);
    }
  });

  it('leaves no value of an interrupted restore behind after the next one', async () => {
    const phone = await launchPhone({ dayCount: 1 });
    const text = await createBackupText(phone);
    const expectedHistory = getHistory(phone);
    phone.keyValueStorage.remainingWriteCount = 20;
    await restoreBackupText(phone, await createBackupText(await launchPhone({ dayCount: 9 }))).catch(() => undefined);
    const relaunchedPhone = await launchPhone({ storedValues: phone.keyValueStorage.values });

    await restoreBackupText(relaunchedPhone, text);

    expect(getHistory(relaunchedPhone)).toEqual(expectedHistory);
  });

  it('is refused while monitoring', async () => {
    const phone = await launchPhone({ dayCount: 1 });
    const file = await pickBackupFile(phone, await createBackupText(phone));
    phone.monitoring.start();
    await expect(phone.backup.restoreBackup(file)).rejects.toMatchObject({ code: 'monitoringActive' });
  });

  it('is abandoned if monitoring starts before it completes', async () => {
    const phone = await launchPhone({ dayCount: 1 });
    const file = await pickBackupFile(phone, await createBackupText(await launchPhone()));

    const restore = phone.backup.restoreBackup(file);
    phone.monitoring.start();

    await expect(restore).rejects.toMatchObject({ code: 'monitoringActive' });
    expect(getStoredValues(phone).baby).toContain('Mia');
  });
});

// The fixture stands for files that parents already have. Never regenerate it: add one for each new version.
describe('a backup of version 1', () => {
  const text = readFileSync('test/fixtures/backup/version1.jsonl', 'utf8');

  it('restores every value whole', async () => {
    const phone = await launchPhone();
    const entries: [string, unknown][] = text
      .trim()
      .split('\n')
      .slice(1, -1)
      .map((line) => JSON.parse(line));

    await restoreBackupText(phone, text);

    expect(getHistory(phone)).toEqual(new Map(entries.filter(([key]) => key !== 'settings')));
  });

  it('restores the baby and the limits', async () => {
    const phone = await launchPhone();
    await restoreBackupText(phone, text);
    expect(phone.settings.store.getState()).toMatchObject({
      baby: { name: 'Zoë 小雨' },
      settings: { slowBpm: 18, fastBpm: 75, apneaSeconds: 15 },
    });
  });

  it('restores a session that opens with its event, note and waveform', async () => {
    const phone = await launchPhone();
    await restoreBackupText(phone, text);

    const { sessions } = await phone.sleep.readSessions({ startAt: NOW, endAt: NOW + HOUR_MS });
    const detail = await phone.sleep.readSession({ sessionId: sessions[0].id, startAt: sessions[0].startAt });

    expect(detail).toMatchObject({ isComplete: true, events: [{ type: 'apnea', note: 'Rolled off the sensor' }] });
    expect(await phone.sleep.readWaveform(detail.events[0].id)).not.toBeNull();
  });
});
