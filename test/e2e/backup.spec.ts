import { expect, test } from '@playwright/test';

import { openApp, openTab } from './support';

test('a downloaded backup restores the history after Delete all data', async ({ page }, testInfo) => {
  const countSessions = () =>
    page.evaluate(async () => {
      const { sessions } = await lulltide.services.sleep.readSessions({
        startAt: Date.UTC(2026, 0),
        endAt: Date.now(),
      });
      return sessions.length;
    });
  const clickButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).click();
  const backupPath = testInfo.outputPath('backup.jsonl');
  await openApp(page, { dayCount: 60 });
  const expectedSessionCount = await countSessions();
  await openTab(page, 'Settings');

  const download = page.waitForEvent('download');
  await clickButton(/^Back up,/);
  await (await download).saveAs(backupPath);
  await clickButton('Delete all data');
  await clickButton('Delete everything');
  await expect(page.getByText('Welcome to Lulltide')).toBeVisible();
  await expect.poll(countSessions).toBe(0);

  const fileChooser = page.waitForEvent('filechooser');
  await clickButton('Restore a backup');
  await (await fileChooser).setFiles(backupPath);
  await clickButton('Restore');

  await expect(page.getByText('Backup restored')).toBeVisible();
  expect(await countSessions()).toBe(expectedSessionCount);
});
