import { expect, test } from '@playwright/test';

import { openApp, openTab } from './support';

test('a reminder made in the sheet of a small phone is still listed after a reload', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, { now: '2027-01-11T09:00:00Z' });
  await openTab(page, 'Feeding');

  await page.getByRole('button', { name: 'Add reminder' }).click();
  await page.getByLabel('Label').pressSequentially('Night feeds');
  await page.getByLabel('Hours between feeds').fill('2,5');
  await page.getByRole('button', { name: /^Starting at/ }).click();
  await page.getByLabel('Starting at picker').fill('07:15');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('switch', { name: 'Night feeds' })).toBeChecked();
  await page.reload();
  await openTab(page, 'Feeding');

  await expect(page.getByText('Every 2 h 30 min from 07:15 · next 09:45')).toBeVisible();
});
