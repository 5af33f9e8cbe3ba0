import { expect, test } from '@playwright/test';

import { advanceSeconds, openApp, openTab, startMonitoring } from '../e2e/support';
import { capture } from './capture';

async function playScenario(page, name, seconds) {
  await page.evaluate((scenario) => lulltide.simulatedMat.playScenario(scenario), name);
  await advanceSeconds(page, seconds);
}

async function acknowledge(page) {
  await page.getByRole('button', { name: 'Acknowledge' }).click();
}

test('home', async ({ page }) => {
  await openApp(page);
  await capture(page, 'home-first-day');
  await page.evaluate(() => lulltide.loadSampleHistory(7));
  await expect(page.getByText('Connected', { exact: true })).toBeVisible();
  await capture(page, 'home');
  await playScenario(page, 'powerOff', 20);
  await capture(page, 'home-disconnected');
  await page.evaluate(() => lulltide.simulatedMat.setBluetoothState('off'));
  await capture(page, 'home-bluetooth-off');
  await page.evaluate(() => lulltide.services.mat.forgetMat());
  await capture(page, 'home-no-mat');
});

test('preflight', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => lulltide.adapters.deviceControl.setBattery({ percent: 34, isCharging: false }));
  await page.getByRole('button', { name: 'Start Monitoring' }).click();
  await capture(page, 'preflight');
  await page.evaluate(() => {
    lulltide.adapters.notifier.setPermission('denied');
    lulltide.simulatedMat.setBattery(18);
  });
  await expect(page.getByText('Charge the mat')).toBeVisible();
  await capture(page, 'preflight-several');
  await page.getByRole('button', { name: 'Start anyway' }).click();
  await advanceSeconds(page, 35);
  await capture(page, 'monitor-warnings');
});

test('monitor', async ({ page }) => {
  await openApp(page);
  await page.getByRole('button', { name: 'Start Monitoring' }).click();
  await capture(page, 'monitor-finding');
  await advanceSeconds(page, 200);
  await capture(page, 'monitor-normal');
  await openTab(page, 'Feeding');
  await capture(page, 'monitor-strip');
  await openTab(page, 'Monitor');
  await playScenario(page, 'offMat', 65);
  await capture(page, 'monitor-off-mat');
  await page.getByRole('button', { name: 'Stop' }).click();
  await capture(page, 'monitor-stop');
});

for (const [scenario, seconds] of [
  ['longApnea', 24],
  ['slow', 13],
  ['fast', 45],
  ['powerOff', 8],
  ['lowBattery', 10],
  ['wake', 22],
]) {
  test(`alarm for ${scenario}`, async ({ page }) => {
    await openApp(page);
    await startMonitoring(page);
    await playScenario(page, scenario, seconds);
    await capture(page, `alarm-${scenario}`);
    await acknowledge(page);
    await capture(page, `monitor-after-${scenario}`);
  });
}

test('two alarms at once', async ({ page }) => {
  await openApp(page);
  await startMonitoring(page);
  await playScenario(page, 'longApnea', 24);
  await page.evaluate(() => lulltide.simulatedMat.setPower(false));
  await advanceSeconds(page, 8);
  await capture(page, 'alarm-several');
});

test('failed write and interrupted monitoring', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => {
    lulltide.services.monitoring.store.setState({ interruptedAt: Date.now() - 3_600_000 });
    lulltide.services.storage.store.setState({ hasUnsavedWrites: true });
  });
  await capture(page, 'home-unsaved-interrupted');
});

test('30-character name', async ({ page }) => {
  await openApp(page, { babyName: 'Wilhelmina-Alexandrina Mombasa' });
  await capture(page, 'home-long-name');
  await startMonitoring(page);
  await playScenario(page, 'longApnea', 24);
  await capture(page, 'alarm-long-name');
});

test('storage faults', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => localStorage.setItem('lulltide:1:reminders', '{'));
  await page.reload();
  await expect(page.getByText('Some saved data could not be read')).toBeVisible();
  await capture(page, 'storage-unreadable');
  await page.evaluate(() => localStorage.setItem('lulltide:pointer', '{"formatVersion":99}'));
  await page.reload();
  await expect(page.getByText('Update Lulltide to continue')).toBeVisible();
  await capture(page, 'storage-newer-format');
});

test('12-hour clock and Fahrenheit', async ({ page }) => {
  await openApp(page, { now: '2027-01-11T22:42:00Z', dayCount: 7 });
  await page.evaluate(() => {
    lulltide.adapters.deviceControl.locale.uses24HourClock = false;
    return lulltide.services.settings.updateSettings({ tempUnit: 'F' });
  });
  await capture(page, 'us-home');
  await startMonitoring(page);
  await capture(page, 'us-monitor');
  await openTab(page, 'Sleep Log');
  await capture(page, 'us-sleep-log', () => page.getByText('Edit sessions').scrollIntoViewIfNeeded());
  await page
    .getByRole('button', { name: /^Session / })
    .last()
    .click();
  await capture(page, 'us-session-report');
  await capture(page, 'us-session-report-end', () => page.getByText('Delete session').scrollIntoViewIfNeeded());
});
