import type { Page } from '@playwright/test';

const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  'phone-landscape': { width: 844, height: 390 },
  'tablet-portrait': { width: 820, height: 1180 },
  'tablet-landscape': { width: 1180, height: 820 },
};
const SETTLE_FRAME_COUNT = 12;
const HIDE_REFRESH_BADGE = '.__expo_fast_refresh { display: none !important }';

// `VIEWPORTS=phone,small SCHEMES=dark npm run screenshots` captures a subset.
const viewportNames = process.env.VIEWPORTS?.split(',') ?? Object.keys(VIEWPORTS);
const schemes = process.env.SCHEMES?.split(',') ?? ['light', 'dark'];

/** Counts frames and not time, since a busy machine draws a resized canvas late. */
async function waitForFrames(page: Page): Promise<void> {
  await page.evaluate(async (frameCount) => {
    for (let index = 0; index < frameCount; index += 1) await new Promise(requestAnimationFrame);
  }, SETTLE_FRAME_COUNT);
}

/** Saves the current state as `screenshots/VIEWPORT/NAME.SCHEME.png`. `prepareView` can scroll after each resize. */
export async function capture(page: Page, name: string, prepareView?: () => Promise<unknown>): Promise<void> {
  for (const viewportName of viewportNames) {
    await page.setViewportSize(VIEWPORTS[viewportName]);
    for (const scheme of schemes) {
      await page.emulateMedia({ colorScheme: scheme });
      await waitForFrames(page);
      await prepareView?.();
      await page.screenshot({ path: `screenshots/${viewportName}/${name}.${scheme}.png`, style: HIDE_REFRESH_BADGE });
    }
  }
  await page.setViewportSize(VIEWPORTS.phone);
  await page.emulateMedia({ colorScheme: 'light' });
  await waitForFrames(page);
}
