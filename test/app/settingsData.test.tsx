import { readFileSync } from 'node:fs';

import { act, screen } from '@testing-library/react-native';

import { createSampleHistory } from '@/dev/sampleHistory/sampleHistory';
import { advanceSeconds, openTab, press, renderApp, startMonitoring } from '@/test/support/renderApp';

import { renderSettings } from './settingsSupport';

const BACKUP_FILE = { name: 'backup.jsonl', text: readFileSync('test/fixtures/backup/version1.jsonl', 'utf8') };

function renderSettingsWithHistory() {
  return renderSettings({
    prepare: ({ storage }) => storage.replaceAll(createSampleHistory({ dayCount: 2, endAt: Date.now() })),
  });
}

function getHeading(name: string) {
  return screen.getByRole('heading', { name });
}

describe('mat', () => {
  it('shows when a disconnected mat was last seen', async () => {
    const { simulatedMat } = await renderSettings();
    act(() => simulatedMat.setPower(false));
    await advanceSeconds(120);
    expect(screen.getByLabelText('Last seen, Today, 19:42')).toBeOnTheScreen();
  });

  it('leads to pairing after Forget mat', async () => {
    await renderSettings();
    await press('Forget mat');
    await press('Forget');
    await advanceSeconds(2);
    expect(getHeading('Choose your mat')).toBeOnTheScreen();
  });

  it('keeps the history after Forget mat', async () => {
    const { keyValueStorage } = await renderSettingsWithHistory();
    const expectedKeys = [...keyValueStorage.values.keys()].filter((key) => !key.endsWith(':mat'));
    await press('Forget mat');
    await press('Forget');
    expect([...keyValueStorage.values.keys()]).toEqual(expectedKeys);
  });
});

it.each([/^Forget mat/, /^Restore a backup/, /^Delete all data/])(
  'explains that %s needs monitoring stopped',
  async (name) => {
    await renderApp();
    await startMonitoring();
    await openTab('Settings');
    await press(name);
    expect(getHeading('Stop monitoring first')).toBeOnTheScreen();
  },
);

describe('Delete all data', () => {
  it('deletes nothing when cancelled', async () => {
    const { services } = await renderSettings();
    await press('Delete all data');
    await press('Cancel');
    expect(services.settings.store.getState().baby).not.toBeNull();
  });

  it('returns to onboarding', async () => {
    await renderSettingsWithHistory();
    await press('Delete all data');
    await press('Delete everything');
    expect(getHeading('Welcome to Lulltide')).toBeOnTheScreen();
  });

  it('withdraws a pending Undo', async () => {
    await renderApp();
    await openTab('Feeding');
    await press('Log feed now');
    await openTab('Settings');
    await press('Delete all data');
    await press('Delete everything');
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('reports a failure', async () => {
    const { keyValueStorage } = await renderSettings();
    keyValueStorage.remainingWriteCount = 0;
    await press('Delete all data');
    await press('Delete everything');
    expect(getHeading('Could not delete everything')).toBeOnTheScreen();
  });
});

describe('backup', () => {
  it('shares the rest after saying that a value is unreadable', async () => {
    const { keyValueStorage, fileAccess } = await renderSettings();
    keyValueStorage.values.set('lulltide:1:trend/old', '[[');

    await press(/^Back up,/);
    await press('Back up the rest');

    expect(fileAccess.sharedFiles[0].text).toContain('"omittedCount":1');
  });

  it('reports a backup that could not be shared', async () => {
    const { fileAccess } = await renderSettings();
    fileAccess.isShareFailing = true;
    await press(/^Back up,/);
    expect(getHeading('No backup was made')).toBeOnTheScreen();
  });
});

describe('restore', () => {
  async function pickBackup(file = BACKUP_FILE) {
    const app = await renderSettings();
    app.fileAccess.nextPickedFiles = [file];
    await press('Restore a backup');
    return app;
  }

  it('says what the backup holds and what it replaces', async () => {
    await pickBackup();
    expect(
      screen.getByText(/has 1 sleep session, 1 feed and 2 reminders\.\s+It replaces Mia’s details/),
    ).toBeOnTheScreen();
  });

  it('changes nothing when cancelled', async () => {
    const { services } = await pickBackup();
    await press('Cancel');
    expect(services.settings.store.getState().baby.name).toBe('Mia');
  });

  it('shows progress until the writes are done', async () => {
    const { keyValueStorage } = await pickBackup();
    const { setItem } = keyValueStorage;
    keyValueStorage.setItem = async (key, value) => {
      await new Promise((resolve) => setTimeout(resolve, 100));
      return setItem(key, value);
    };

    await press('Replace and restore');
    await advanceSeconds(0.55);

    expect(screen.getByRole('progressbar', { name: 'Restoring', value: { now: 67 } })).toBeOnTheScreen();
  });

  it('shows the restored limits', async () => {
    await pickBackup();
    await press('Replace and restore');
    expect(screen.getByRole('button', { name: 'Slow breathing, Below 18' })).toBeOnTheScreen();
  });

  it('names the cause of a refusal', async () => {
    await pickBackup({ ...BACKUP_FILE, text: BACKUP_FILE.text.slice(0, 5000) });
    expect(screen.getByText(/^The end of this backup is missing/)).toBeOnTheScreen();
  });

  it('restores from onboarding and still shows the safety notice', async () => {
    const { fileAccess, services } = await renderApp({ isPaired: false });
    fileAccess.nextPickedFiles = [BACKUP_FILE];

    await press('Restore a backup');
    await press('Restore');

    expect(services.settings.store.getState().baby.name).toBe('Zoë 小雨');
    expect(screen.queryByLabelText('Sleep Log')).toBeNull();
  });
});
