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
