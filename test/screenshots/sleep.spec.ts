import { test, type Page } from '@playwright/test';

import { openLatestReport, recordEventfulNap } from '../e2e/sleepSupport';
import { advanceSeconds, openApp, openTab, startMonitoring } from '../e2e/support';
import { capture } from './capture';

function scrollTo(page: Page, text: string): () => Promise<void> {
  return () =>
    page
      .getByText(text, { exact: true })
      .last()
      .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test('sleep log and report with a month of history', async ({ page }) => {
  await openApp(page, { dayCount: 45 });
  await openTab(page, 'Sleep Log');
  await capture(page, 'sleep-log');
  await page.getByRole('radio', { name: '30 days' }).click();
  await page.getByRole('slider', { name: 'Sleep per day' }).click();
  await capture(page, 'sleep-log-30-days');
  await page.getByRole('button', { name: 'Edit sessions' }).click();
  await capture(page, 'sleep-log-editing', scrollTo(page, 'Done'));
  await page.getByRole('button', { name: 'Choose a day' }).click();
  await capture(page, 'sleep-log-calendar');
  await page.getByRole('button', { name: 'Today', exact: true }).click();
  await page
    .getByRole('button', { name: /^Session .*on this day/ })
    .last()
    .click();
  await capture(page, 'session-report');
  await capture(page, 'session-report-end', scrollTo(page, 'Delete session'));
});

test('report of an interrupted session with alarms and gaps', async ({ page }) => {
  await openApp(page);
  await recordEventfulNap(page, 2);
  await openLatestReport(page);
  await page.getByRole('slider', { name: 'Breathing rate' }).click();
  await capture(page, 'session-report-interrupted');
  await capture(page, 'session-report-waveform', scrollTo(page, 'Add a note'));
  await page.getByRole('button', { name: 'Add a note' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Had rolled to the edge of the mat.');
  await capture(page, 'session-report-note');
});

test('sleep log without history, then during monitoring', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Sleep Log');
  await capture(page, 'sleep-log-empty');
  await openTab(page, 'Monitor');
  await startMonitoring(page);
  await advanceSeconds(page, 90);
  await openTab(page, 'Sleep Log');
  await capture(page, 'sleep-log-in-progress');
  await openLatestReport(page);
  await capture(page, 'session-report-in-progress');
});

test('sleep log with an unreadable month', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => lulltide.adapters.keyValueStorage.setItem('lulltide:1:sessions/2027-01', '['));
  await recordEventfulNap(page, 0);
  await openTab(page, 'Sleep Log');
  await capture(page, 'sleep-log-unreadable');
});
