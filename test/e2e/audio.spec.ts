import { expect, test, type Page } from '@playwright/test';

import { createNumberedFiles, pickAudioFiles, readAudioFile } from './audioSupport';
import { openApp, openTab } from './support';

const files = [
  readAudioFile('tone.mp3', 'Été #1 100%.mp3'),
  readAudioFile('tone.m4a', 'Rain.m4a'),
  readAudioFile('tone.wav', 'Rain.wav'),
];
const titles = ['Été #1 100%', 'Rain', 'Rain (2)'];

async function expectQueue(page: Page, expectedTitles: string[]): Promise<void> {
  const rows = page.getByRole('button', { name: /, \d+:\d\d$/ });
  await expect(rows).toContainText(expectedTitles);
}

/** The list ignores a press until it has measured its rows, so this presses again until the row is enlarged. */
async function startDraggingFirstRow(page: Page): Promise<void> {
  const handle = page.getByTestId('drag-handle').first();
  const isEnlarged = () =>
    handle.evaluate((view: HTMLElement) => view.getBoundingClientRect().width > view.offsetWidth + 1);
  await expect(async () => {
    await page.mouse.up();
    await handle.hover();
    await page.mouse.down();
    await expect.poll(isEnlarged, { timeout: 3000 }).toBe(true);
  }).toPass();
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Audio');
});

test('MP3, M4A and WAV files import and play to their ends in order', async ({ page }) => {
  await pickAudioFiles(page, files);
  await expectQueue(page, titles);
  await page.getByRole('button', { name: 'Play', exact: true }).click();
  for (const title of titles) {
    await expect(page.getByRole('button', { name: `${title}, Playing` })).toBeVisible();
    await expect(page.getByRole('slider', { name: 'Position' })).toHaveAttribute('aria-valuetext', /^0:0[12] of/);
  }
  await expect(page.getByRole('button', { name: 'Play', exact: true })).toBeVisible();
  await expect(page.getByText('File unavailable')).toHaveCount(0);
});

test('a file that is not audio is refused and not stored', async ({ page }) => {
  await pickAudioFiles(page, [readAudioFile('README.md', 'Notes.mp3')]);
  await expect(page.getByText('Can’t be played')).toBeVisible();
  expect(await page.evaluate(() => lulltide.adapters.fileAccess.listStoredFileNames())).toEqual([]);
});

test('every row of a large import is shown when it ends', async ({ page }) => {
  await pickAudioFiles(page, createNumberedFiles(15));
  await expect(page.getByTestId('drag-handle')).toHaveCount(15);
});

test('dragging a row reorders the queue, also after a reload', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 1100 });
  await pickAudioFiles(page, files);
  await expectQueue(page, titles);
  const handles = page.getByTestId('drag-handle');
  await startDraggingFirstRow(page);
  const target = (await handles.last().boundingBox())!;
  await page.mouse.move(target.x + target.width / 2, target.y + target.height, { steps: 20 });
  await expect.poll(async () => (await handles.last().boundingBox())!.y).toBeLessThan(target.y - target.height / 2);
  await page.mouse.up();

  const expectedTitles = [titles[1], titles[2], titles[0]];
  await expectQueue(page, expectedTitles);
  await page.reload();
  await openTab(page, 'Audio');
  await expectQueue(page, expectedTitles);
});

test('a row held at the bottom edge scrolls the queue', async ({ page }) => {
  await pickAudioFiles(page, createNumberedFiles(15));
  const handles = page.getByTestId('drag-handle');
  await expect(handles).toHaveCount(15);
  await startDraggingFirstRow(page);
  await page.mouse.move(350, 780, { steps: 20 });
  await expect(handles.last()).toBeInViewport();
});

test('an audiobook resumes after a reload at the position chosen on the seek bar', async ({ page }) => {
  await pickAudioFiles(page, [readAudioFile('silence.m4b')]);
  const seekBar = page.getByRole('slider', { name: 'Position' });
  await seekBar.click();
  await expect(seekBar).toHaveAttribute('aria-valuetext', /^6:[12]\d of 12:4\d$/);
  const chosenPosition = (await seekBar.getAttribute('aria-valuetext'))!;

  await page.reload();
  await openTab(page, 'Audio');
  await page.getByRole('button', { name: 'Play', exact: true }).click();
  await expect(seekBar).not.toHaveAttribute('aria-valuetext', chosenPosition);
  await expect(seekBar).toHaveAttribute('aria-valuetext', /^6:/);
});
