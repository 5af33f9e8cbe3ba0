import { expect, test } from '@playwright/test';

import { advanceSeconds, openApp, startMonitoring } from './support';

async function raiseApnea(page) {
  await page.evaluate(() => lulltide.simulatedMat.playScenario('longApnea'));
  await advanceSeconds(page, 22);
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await startMonitoring(page);
});

test('the waveform moves', async ({ page }) => {
  const waveform = page.getByRole('img', { name: /^Breathing waveform/ });
  await expect(waveform.locator('canvas')).toBeVisible();
  await page.waitForTimeout(1000);
  const firstFrame = await waveform.screenshot();
  await expect.poll(async () => (await waveform.screenshot()).equals(firstFrame)).toBe(false);
});

test('the alarm sound plays until Acknowledge', async ({ page }) => {
  const isPlaying = () => page.locator('#alarm-sound').evaluate((audio) => !audio.paused && audio.currentTime > 0);
  await raiseApnea(page);
  await expect.poll(isPlaying).toBe(true);
  await page.getByRole('button', { name: 'Acknowledge' }).click();
  await expect.poll(isPlaying).toBe(false);
});

test('the alarm covers an open dialog', async ({ page }) => {
  await page.getByRole('button', { name: 'Stop' }).click();
  await raiseApnea(page);
  const topmostLabel = await page.evaluate(
    () => document.elementFromPoint(innerWidth / 2, innerHeight / 2).closest('[role=alertdialog]').ariaLabel,
  );
  expect(topmostLabel).toBe('Alarm: No breathing');
});

test("the alarm's buttons stay on a 320×568 screen with text at 200%", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await raiseApnea(page);
  await page.addStyleTag({ content: '[role=alertdialog] [dir=auto] { zoom: 2 }' });
  await expect(page.getByRole('button', { name: 'Acknowledge' })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Call 999' })).toBeInViewport({ ratio: 1 });
});

test('a reload resumes monitoring', async ({ page }) => {
  await page.reload();
  await expect(page.getByLabel('Status: Normal')).toBeVisible();
});
