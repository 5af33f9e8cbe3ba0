import { test, type Page } from '@playwright/test';

import { openApp, openTab } from '../e2e/support';
import { capture } from './capture';

const NOW = '2027-01-11T09:00:00Z';

function press(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).first().click();
}

test('feeding with history', async ({ page }) => {
  await openApp(page, { now: NOW, dayCount: 3 });
  await openTab(page, 'Feeding');
  await capture(page, 'feeding');

  await press(page, /^Daytime feeds/);
  await capture(page, 'feeding-reminder-interval');
  await page.getByLabel('Hours between feeds').fill('15');
  await press(page, 'Save');
  await capture(page, 'feeding-reminder-error');
  await press(page, 'Close');
  await press(page, 'Discard');

  await press(page, /^Solids/);
  await capture(page, 'feeding-reminder-fixed');
  // A click would scroll the button into view, and in a browser that also shifts the sheet.
  for (let count = 2; count <= 12; count += 1)
    await page.getByRole('button', { name: 'Add a time' }).dispatchEvent('click');
  await capture(page, 'feeding-reminder-full', async () => {
    await page.mouse.move((page.viewportSize()?.width ?? 0) / 2, 300);
    await page.mouse.wheel(0, 2000);
    await page.waitForTimeout(300);
  });
  await press(page, 'Save');

  await press(page, /^Feed at/);
  await capture(page, 'feeding-feed-editor');
  await press(page, 'Delete');
  await capture(page, 'feeding-undo', () => page.getByText('Yesterday').scrollIntoViewIfNeeded());
});

test('feeding when empty or failing', async ({ page }) => {
  await openApp(page, { now: NOW });
  await openTab(page, 'Feeding');
  await capture(page, 'feeding-empty');

  await page.evaluate(() =>
    lulltide.services.feeding.store.setState({ reminders: null, recentFeeds: null, hasSchedulingFailed: true }),
  );
  await capture(page, 'feeding-error');
});

test('feeding with long text, denied notifications and a 12-hour clock', async ({ page }) => {
  await openApp(page, { now: NOW, babyName: 'Alexandria-Josephine Wolfeschl' });
  await page.evaluate(async () => {
    const { feeding, preflight } = lulltide.services;
    lulltide.adapters.deviceControl.locale.uses24HourClock = false;
    lulltide.adapters.notifier.setPermission('denied');
    await preflight.check();
    await feeding.saveReminder({
      id: 'long',
      label: 'Top-up bottle with the vitamin D drops',
      enabled: true,
      type: 'interval',
      intervalHours: 2.5,
      startTime: '10:30',
    });
    await feeding.saveFeed({
      id: 'long',
      at: Date.now(),
      note: 'Left side for 15 minutes, fell asleep, then 60 ml from the bottle. Brought a little back up after.',
    });
  });
  await openTab(page, 'Feeding');
  await capture(page, 'feeding-denied');
  await capture(page, 'feeding-long-text', () => page.getByText(/^Left side/).scrollIntoViewIfNeeded());
});
