import { expect, test } from '@playwright/test';

import { openLatestReport, recordEventfulNap } from './sleepSupport';
import { openApp, openTab } from './support';

test('tapping a bar selects its day', async ({ page }) => {
  await openApp(page, { dayCount: 30 });
  await openTab(page, 'Sleep Log');
  const chart = page.getByRole('slider', { name: 'Sleep per day' });
  await expect(chart.locator('canvas')).toBeVisible();
  await chart.click({ position: { x: 20, y: 80 } });
  await expect(page.getByRole('heading', { name: 'Tuesday 5 January' })).toBeVisible();
});

test('tapping the breathing chart shows the rate at that time', async ({ page }) => {
  await openApp(page);
  await recordEventfulNap(page, 0);
  await openLatestReport(page);
  await page.getByRole('slider', { name: 'Breathing rate' }).click({ position: { x: 98, y: 60 } });
  await expect(page.getByText(/^11:00\d+ breaths per minute$/).last()).toBeVisible();
});

test('opening each of 24 waveforms keeps the charts drawn and the canvases bounded', async ({ page }) => {
  await openApp(page);
  await recordEventfulNap(page, 24);
  await openLatestReport(page);
  await page.getByRole('button', { name: /^Show more events/ }).click();
  for (const event of (await page.getByRole('button', { name: /^No breathing, / }).all()).slice(1)) {
    await event.click();
    await expect(page.getByRole('slider', { name: 'Breathing around the alarm' }).locator('canvas')).toBeVisible();
  }
  const lostStates = await page
    .locator('canvas')
    .evaluateAll((canvases) => canvases.map((canvas) => canvas.getContext('webgl2').isContextLost()));
  expect(lostStates.length).toBeLessThanOrEqual(10);
  expect(lostStates).not.toContain(true);
});
