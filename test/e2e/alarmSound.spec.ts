import { expect, type Page, test } from '@playwright/test';

import { openApp, openTab } from './support';

function getPlayback(page: Page) {
  return page.locator('#alarm-sound').evaluate(({ paused, loop, duration, currentTime }: HTMLAudioElement) => ({
    paused,
    loop,
    duration,
    hasAdvanced: currentTime > 0,
  }));
}

test('Test alarm loops the bundled sound and then stops', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  // The paused clock keeps the test from ending while the sound loads.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);

  await page.getByRole('button', { name: 'Play test alarm' }).click();
  await expect.poll(() => getPlayback(page)).toEqual({ paused: false, loop: true, duration: 16, hasAdvanced: true });

  await page.clock.resume();
  await expect.poll(() => getPlayback(page)).toMatchObject({ paused: true });
});
