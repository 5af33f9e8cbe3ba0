import { expect, type Page } from '@playwright/test';

const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  'phone-landscape': { width: 844, height: 390 },
  'tablet-portrait': { width: 820, height: 1180 },
  'tablet-landscape': { width: 1180, height: 820 },
};
const SETTLE_FRAME_COUNT = 10;
const FRAME_MS = 17;
const HIDE_REFRESH_BADGE = '.__expo_fast_refresh { display: none !important }';

// `VIEWPORTS=phone,small SCHEMES=dark npm run screenshots` captures a subset.
const viewportNames = process.env.VIEWPORTS?.split(',') ?? Object.keys(VIEWPORTS);
const schemes = process.env.SCHEMES?.split(',') ?? ['light', 'dark'];

/** So that a state that lasts seconds is the same in every picture. `pauseAt` rejects a time that has just passed. */
async function pauseClock(page: Page): Promise<void> {
  await expect(async () => page.clock.pauseAt((await page.evaluate(() => Date.now())) + 500)).toPass();
}

/** Alternates the browser's layout passes with the app's timers and animation frames, which need the clock. */
async function runFrames(page: Page): Promise<void> {
  for (let index = 0; index < SETTLE_FRAME_COUNT; index += 1) {
    await page.evaluate(
      () => new Promise<void>((resolve) => new ResizeObserver(() => resolve()).observe(document.body)),
    );
    await page.clock.runFor(FRAME_MS);
  }
}

/** Saves the current state as `screenshots/VIEWPORT/NAME.SCHEME.png`. `prepareView` can scroll after each resize. */
export async function capture(page: Page, name: string, prepareView?: () => Promise<unknown>): Promise<void> {
  await pauseClock(page);
  for (const viewportName of viewportNames) {
    await page.setViewportSize(VIEWPORTS[viewportName]);
    for (const scheme of schemes) {
      await page.emulateMedia({ colorScheme: scheme });
      await runFrames(page);
      await prepareView?.();
      await page.screenshot({ path: `screenshots/${viewportName}/${name}.${scheme}.png`, style: HIDE_REFRESH_BADGE });
    }
  }
  await page.setViewportSize(VIEWPORTS.phone);
  await page.emulateMedia({ colorScheme: 'light' });
  await runFrames(page);
  await page.clock.resume();
}
