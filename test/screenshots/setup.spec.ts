import { expect, test, type Page } from '@playwright/test';

import { openApp } from '../e2e/support';
import { capture } from './capture';

function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).click();
}

async function waitForHeading(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

test('onboarding and baby setup', async ({ page }) => {
  await openApp(page, { isPaired: false });
  await waitForHeading(page, 'Welcome to Lulltide');
  await capture(page, 'onboarding-welcome');

  await clickButton(page, 'Get started');
  await capture(page, 'onboarding-safety');
  await page.getByRole('checkbox', { name: 'I understand' }).click();
  await capture(page, 'onboarding-safety-end', () => page.getByText(/^Low volume/).scrollIntoViewIfNeeded());

  await clickButton(page, 'Continue');
  await capture(page, 'onboarding-permissions');
  await page.evaluate(() => lulltide.adapters.notifier.setPermission('denied'));
  await clickButton(page, 'Continue');
  await capture(page, 'onboarding-permissions-denied');

  await clickButton(page, 'Continue anyway');
  await capture(page, 'baby-setup');
  await clickButton(page, 'Save and continue');
  await capture(page, 'baby-setup-errors');
  await page.getByLabel('Name').fill('Maximiliana Wilhelmina Roberts');
  await clickButton(page, /^Birth date/);
  await page.getByLabel('Birth date picker').fill('2025-08-14');
  await clickButton(page, /^Birth date/);
  await capture(page, 'baby-setup-toddler');
});

test('pair mat', async ({ page }) => {
  await openApp(page, { isPaired: false });
  await waitForHeading(page, 'Welcome to Lulltide');
  await page.evaluate(async () => {
    lulltide.simulatedMat.setBluetoothState('off');
    await lulltide.services.settings.updateSettings({ disclaimerAcceptedAt: Date.now() });
    await lulltide.services.settings.saveBaby({ name: 'Mia', birthDate: '2026-10-03' });
  });
  for (const state of ['off', 'denied', 'unsupported'] as const) {
    await page.evaluate((value) => lulltide.simulatedMat.setBluetoothState(value), state);
    await capture(page, `pair-mat-bluetooth-${state}`);
  }

  // The test settles each scan and connect itself, so that no state ends while it is being captured.
  const pendingCall = await page.evaluateHandle(() => {
    const call = { resolve: () => {}, reject: (_error: Error) => {}, onDiscover: (_mat: unknown) => {} };
    const { link } = lulltide.simulatedMat;
    link.scan = (_timeoutMs, onDiscover) =>
      new Promise((resolve, reject) => Object.assign(call, { resolve, reject, onDiscover }));
    link.connect = () => new Promise((_resolve, reject) => Object.assign(call, { reject }));
    lulltide.simulatedMat.setBluetoothState('ready');
    return call;
  });
  await waitForHeading(page, 'Looking for your mat');
  await capture(page, 'pair-mat-scanning');
  await pendingCall.evaluate((call) => call.reject(new Error('Simulated scan failure.')));
  await capture(page, 'pair-mat-scan-failed');
  await clickButton(page, 'Rescan');
  await pendingCall.evaluate((call) => call.resolve());
  await capture(page, 'pair-mat-none-found');

  await clickButton(page, 'Rescan');
  await pendingCall.evaluate((call) => {
    call.onDiscover({ id: 'strong', name: 'Lulltide Mat 3B92', rssi: -52 });
    call.onDiscover({ id: 'fair', name: 'Lulltide Mat 7C05', rssi: -74 });
    call.onDiscover({ id: 'weak', name: 'Lulltide Mat A41F', rssi: -89 });
    call.resolve();
  });
  await capture(page, 'pair-mat-results');
  await clickButton(page, /A41F/);
  await capture(page, 'pair-mat-connecting');
  await pendingCall.evaluate((call) => call.reject(new Error('Simulated connect failure.')));
  await capture(page, 'pair-mat-failed');
});

test('simulator panel', async ({ page }) => {
  await openApp(page, { hasPanel: true });
  await clickButton(page, 'Simulator');
  await capture(page, 'simulator-panel');
});
