import { expect, test } from '@playwright/test';

import { openApp, openTab } from './support';

test('a sheet that shrinks, as under a keyboard, keeps the focused field above its footer', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Slow breathing/ }).click();
  const field = page.getByLabel('No-breathing delay');
  await field.click();
  await page.setViewportSize({ width: 390, height: 330 });

  await expect(page.getByRole('button', { name: 'Save' })).toBeInViewport({ ratio: 1 });
  await expect(field).toBeInViewport({ ratio: 1 });
  const [fieldBox, saveBox] = [
    await field.boundingBox(),
    await page.getByRole('button', { name: 'Save' }).boundingBox(),
  ];
  expect(fieldBox.y + fieldBox.height).toBeLessThanOrEqual(saveBox.y);
});

test('an open sheet stays in view when the phone is turned on its side', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => lulltide.adapters.notifier.setPermission('denied'));
  await page.getByRole('button', { name: 'Start Monitoring' }).click();
  const startButton = page.getByRole('button', { name: 'Start anyway' });
  await expect(startButton).toBeInViewport({ ratio: 1 });
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(startButton).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('heading', { name: /before you start$/ })).toBeInViewport({ ratio: 1 });
});
