import { existsSync } from 'node:fs';

import { expect, test, type Page } from '@playwright/test';

import { advanceSeconds, openApp, startMonitoring } from './support';

const RECORDING_PATH = '../shared/recordings/pics_pause/infant02_073008.i16';

test.use({ viewport: { width: 1280, height: 900 } });

async function playRecording(page: Page, file: string | { name: string; mimeType: string; buffer: Buffer }) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Simulate: Play a recording' }).click();
  await (await fileChooser).setFiles(file);
}

/** Returns the fraction of the waveform's pixel rows that hold the teal trace. */
async function measureTraceHeight(page: Page): Promise<number> {
  const png = await page.getByRole('img', { name: /^Breathing waveform/ }).screenshot();
  return page.evaluate(
    async (bytes) => {
      const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d')!;
      context.drawImage(image, 0, 0);
      const { data } = context.getImageData(0, 0, image.width, image.height);
      const traceRows = new Set<number>();
      for (let offset = 0; offset < data.length; offset += 4) {
        const [red, green] = data.subarray(offset, offset + 2);
        if (green - red > 50) traceRows.add(Math.floor(offset / 4 / image.width));
      }
      return traceRows.size / image.height;
    },
    [...png],
  );
}

test('a real infant recording draws its waveform and raises "No breathing" at its pause', async ({ page }) => {
  test.skip(!existsSync(RECORDING_PATH), `${RECORDING_PATH} is absent.`);
  await openApp(page, { hasPanel: true });
  await startMonitoring(page);
  await playRecording(page, RECORDING_PATH);
  await expect(page.getByText(/^infant02_073008/)).toBeVisible();
  const startAt = await page.evaluate(() => Date.now());
  async function advanceTo(recordingSec: number): Promise<void> {
    await advanceSeconds(page, recordingSec - ((await page.evaluate(() => Date.now())) - startAt) / 1000);
  }
  const alarmHeading = page.getByRole('heading', { name: 'No breathing' });

  await advanceTo(30);
  await expect.poll(() => measureTraceHeight(page)).toBeGreaterThan(0.3);

  // The pause starts at 120 s.
  await advanceTo(120);
  await expect(alarmHeading).toBeHidden();
  await advanceTo(141);
  await expect(alarmHeading).toBeVisible({ timeout: 2000 });
});

test('a recording of odd length is refused by name', async ({ page }) => {
  await openApp(page, { hasPanel: true });
  await playRecording(page, { name: 'cut.i16', mimeType: 'application/octet-stream', buffer: Buffer.alloc(3) });
  await expect(page.getByText(/"cut.i16" is empty or has an odd length/)).toBeVisible();
});

test('a silent mat is not shown as connected', async ({ page }) => {
  await openApp(page, { hasPanel: true });
  await page.getByRole('button', { name: 'Simulate: Silent mat' }).click();
  await expect(page.getByText('Connected', { exact: true })).toBeHidden();
});

test('denied notifications are named before monitoring starts', async ({ page }) => {
  await openApp(page, { hasPanel: true });
  await page.getByRole('button', { name: 'Simulate: Notifications denied' }).click();
  await page.getByRole('button', { name: 'Start Monitoring' }).click();
  await expect(page.getByText(/only sound while the app is open/i).first()).toBeVisible();
});

test('a month of sample history puts last night on Home', async ({ page }) => {
  await openApp(page, { hasPanel: true });
  await page.getByRole('button', { name: 'Simulate: One month' }).click();
  await expect(page.getByText(/\d+ h.* asleep/).first()).toBeVisible();
});
