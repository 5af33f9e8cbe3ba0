import { readFileSync } from 'node:fs';

import { expect, test, type Page } from '@playwright/test';

import { openApp, openTab, startMonitoring } from '../e2e/support';
import { capture } from './capture';

const BACKUP = readFileSync('test/fixtures/backup/version1.jsonl');

function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

function captureFromHeading(page: Page, name: string, heading: string): Promise<void> {
  return capture(page, name, () =>
    page.getByRole('heading', { name: heading, exact: true }).evaluate((element) => element.scrollIntoView()),
  );
}

async function pickBackup(page: Page, buffer: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Restore a backup');
  await (await fileChooser).setFiles({ name: 'backup.jsonl', mimeType: 'application/octet-stream', buffer });
}

test('groups', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await capture(page, 'settings-top');
  await captureFromHeading(page, 'settings-notices', 'Notices');
  await captureFromHeading(page, 'settings-data', 'For the doctor');
});

test('sheets', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  const rowNames = [
    'Edit baby',
    'Wake sensitivity',
    'Alarm sound',
    'Emergency number',
    'Room range',
    'Appearance',
    'Safety notice',
  ];
  for (const rowName of rowNames) {
    await clickButton(page, new RegExp(`^${rowName}`));
    await capture(page, `settings-${rowName.toLowerCase().replace(' ', '-')}`);
    await clickButton(page, 'Close');
  }

  await clickButton(page, /^Slow breathing/);
  await capture(page, 'settings-limits');
  await page.getByLabel('Slow limit').fill('50');
  await page.getByLabel('Fast limit').fill('45');
  await clickButton(page, 'Save');
  await capture(page, 'settings-limits-error');
});

test('toddler with a long name, and a lost or forgotten mat', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => {
    lulltide.simulatedMat.setPower(false);
    return lulltide.services.settings.saveBaby({ name: 'Maximiliana Wilhelmina Johanna', birthDate: '2025-09-20' });
  });
  await openTab(page, 'Settings');
  await capture(page, 'settings-toddler');
  await captureFromHeading(page, 'settings-mat-disconnected', 'Mat');
  await clickButton(page, 'Forget mat');
  await capture(page, 'settings-forget-mat');
  await clickButton(page, 'Cancel');
  await page.evaluate(() => lulltide.services.mat.forgetMat());
  await captureFromHeading(page, 'settings-no-mat', 'Mat');
});

test('backup dialogs', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await clickButton(page, 'Delete all data');
  await capture(page, 'settings-delete');
  await clickButton(page, 'Cancel');

  await pickBackup(page, BACKUP.subarray(0, 5000));
  await expect(page.getByText('Could not restore')).toBeVisible();
  await capture(page, 'restore-refused');
  await clickButton(page, 'OK');

  await pickBackup(page, BACKUP);
  await expect(page.getByText('Restore this backup?')).toBeVisible();
  await capture(page, 'restore-question');
  await page.evaluate(() => {
    lulltide.services.backup.restoreBackup = (_file, onProgress) => new Promise(() => onProgress(0.4));
  });
  await clickButton(page, 'Replace and restore');
  await capture(page, 'restore-progress');
});

test('while monitoring', async ({ page }) => {
  await openApp(page);
  await startMonitoring(page);
  await openTab(page, 'Settings');
  await captureFromHeading(page, 'settings-monitoring', 'Your data');
  await clickButton(page, /^Delete all data/);
  await capture(page, 'settings-stop-first');
});
