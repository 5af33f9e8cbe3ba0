import { expect, test, type Page } from '@playwright/test';

import type { MediaOutput } from '@/domain/audio/output';

import { createNumberedFiles, pickAudioFiles, readAudioFile } from '../e2e/audioSupport';
import { openApp, openTab } from '../e2e/support';
import { capture } from './capture';

const files = [
  readAudioFile('silence.m4b', 'Brahms’ Lullaby.m4a'),
  readAudioFile('tone.wav', 'Soft rain.wav'),
  readAudioFile('silence.m4b', 'The Owl Who Counted Every Star Above the Sleeping Harbour, Chapter 12.m4b'),
  readAudioFile('tone.mp3', 'Twinkle.mp3'),
];

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

async function setOutput(page: Page, mediaOutput: MediaOutput): Promise<void> {
  await page.evaluate((mediaOutput) => lulltide.adapters.alarmOutput.setStatus({ mediaOutput }), mediaOutput);
}

/** Deletes the files of the tracks from `startIndex` on. */
async function deleteFiles(page: Page, startIndex: number): Promise<void> {
  await page.evaluate(async (startIndex) => {
    const { services, adapters } = lulltide;
    const tracks = services.audio.store.getState().tracks.slice(startIndex);
    await Promise.all(tracks.map(({ fileName }) => adapters.fileAccess.deleteStoredFile(fileName)));
    services.audio.refreshAvailability();
  }, startIndex);
}

async function importFiles(page: Page): Promise<void> {
  await pickAudioFiles(page, files);
  await expect(page.getByText('Added 4 tracks')).toBeVisible();
  await expect(page.getByText('Added 4 tracks')).toBeHidden();
}

async function captureSheet(page: Page, buttonName: string, name: string): Promise<void> {
  await getButton(page, buttonName).click();
  await capture(page, name);
  await getButton(page, 'Close').click();
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Audio');
});

test('the player and its sheets', async ({ page }) => {
  await importFiles(page);
  await getButton(page, 'Next track').click();
  await capture(page, 'audio-on-phone');
  await captureSheet(page, 'Speaker', 'audio-speaker-sheet');

  await setOutput(page, { kind: 'bluetooth', name: 'LT-Speaker 7F3A' });
  await expect(getButton(page, 'Yes')).toBeVisible();
  await capture(page, 'audio-confirm-speaker');

  await getButton(page, 'Yes').click();
  await deleteFiles(page, 3);
  await getButton(page, 'Previous track').click();
  await page.getByRole('slider', { name: 'Position' }).click();
  await page.getByRole('radio', { name: '15 minutes' }).click();
  await getButton(page, 'Play').click();
  await capture(page, 'audio-playing');
  await captureSheet(page, 'Library', 'audio-library');
  await captureSheet(page, 'Options for Soft rain', 'audio-track-options');
});

test('the states without a playable track', async ({ page }) => {
  await capture(page, 'audio-empty');
  await importFiles(page);
  await deleteFiles(page, 0);
  await capture(page, 'audio-all-unavailable');
  await page.evaluate(() =>
    lulltide.services.audio.store.getState().queue.forEach(lulltide.services.audio.removeFromQueue),
  );
  await capture(page, 'audio-empty-queue');
});

test('an import in progress', async ({ page }) => {
  await page.evaluate(() => {
    const { fileAccess } = lulltide.adapters;
    const { storeFile } = fileAccess;
    fileAccess.storeFile = (file, name) => (file.name.endsWith('.m4b') ? new Promise(() => {}) : storeFile(file, name));
  });
  await pickAudioFiles(page, files);
  await expect(page.getByText('Adding 3 of 4')).toBeVisible();
  await capture(page, 'audio-importing');
});

test('a full queue and refused files', async ({ page }) => {
  await pickAudioFiles(page, [readAudioFile('README.md', 'Notes.mp3'), ...createNumberedFiles(105)]);
  await expect(page.getByText('6 files weren’t added')).toBeVisible({ timeout: 120_000 });
  await capture(page, 'audio-refused-files');
  await capture(page, 'audio-full-queue', () => getButton(page, 'Options for Lullaby 100').scrollIntoViewIfNeeded());
});
