import type { Page } from '@playwright/test';

const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  'phone-landscape': { width: 844, height: 390 },
  'tablet-portrait': { width: 820, height: 1180 },
  'tablet-landscape': { width: 1180, height: 820 },
};
const SETTLE_MS = 600;
const HIDE_REFRESH_BADGE = '.__expo_fast_refresh { display: none !important }';

// `VIEWPORTS=phone,small SCHEMES=dark npm run screenshots` captures a subset.
const viewportNames = process.env.VIEWPORTS?.split(',') ?? Object.keys(VIEWPORTS);
const schemes = process.env.SCHEMES?.split(',') ?? ['light', 'dark'];

/** Saves the current state as `screenshots/VIEWPORT/NAME.SCHEME.png`. `beforeEach` can scroll after each resize. */
export async function capture(page: Page, name: string, beforeEach?: () => Promise<unknown>): Promise<void> {
  for (const viewportName of viewportNames) {
    await page.setViewportSize(VIEWPORTS[viewportName]);
    for (const scheme of schemes) {
      await page.emulateMedia({ colorScheme: scheme });
      await page.waitForTimeout(SETTLE_MS);
      await beforeEach?.();
      await page.screenshot({ path: `screenshots/${viewportName}/${name}.${scheme}.png`, style: HIDE_REFRESH_BADGE });
    }
  }
  await page.setViewportSize(VIEWPORTS.phone);
  await page.emulateMedia({ colorScheme: 'light' });
  await page.waitForTimeout(SETTLE_MS);
}
