import { expect, type Page } from '@playwright/test';

interface OpenOptions {
  /** The time at launch. The clock then runs, and `page.clock.runFor` advances it. */
  now?: string;
  /** False for a fresh install. */
  isPaired?: boolean;
  babyName?: string;
  /** Days of sample history. */
  dayCount?: number;
  hasPanel?: boolean;
}

async function waitForServices(page: Page): Promise<void> {
  await page.waitForFunction(() => globalThis.lulltide?.services.storage.store.getState().status === 'open', null, {
    timeout: 240_000,
  });
}

/** Opens the dev entry. In `page.evaluate`, the global `lulltide` has the services, the mat and the stand-ins. */
export async function openApp(page: Page, options: OpenOptions = {}): Promise<void> {
  const { now = '2027-01-11T19:42:00Z', isPaired = true, babyName, dayCount, hasPanel = false } = options;
  // Focusing or clicking in a sheet that is still sliding in makes the browser scroll the sheet's clipping view.
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.clock.install({ time: new Date(now) });
  await page.goto(hasPanel ? '/' : '/?panel=off', { timeout: 240_000 });
  await waitForServices(page);
  if (!isPaired) return;

  await page.evaluate((name) => lulltide.savePairedState(name), babyName);
  await page.reload();
  await waitForServices(page);
  if (dayCount) await page.evaluate((count) => lulltide.loadSampleHistory(count), dayCount);
  await expect(page.getByText('Connected', { exact: true }).first()).toBeVisible();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}

/** Advances the clock as if the app were in the background, so that the waveform's frames are not drawn one by one. */
export async function advanceSeconds(page: Page, seconds: number): Promise<void> {
  await page.evaluate(() => lulltide.adapters.deviceControl.setForeground(false));
  await page.clock.runFor(seconds * 1000);
  await page.evaluate(() => lulltide.adapters.deviceControl.setForeground(true));
}

/** Taps Start and lets normal breathing fill the rate window. */
export async function startMonitoring(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Start Monitoring' }).click();
  await expect(page.getByRole('button', { name: 'Stop' })).toBeVisible();
  await advanceSeconds(page, 35);
}
