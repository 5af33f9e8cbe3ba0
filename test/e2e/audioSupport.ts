import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

interface PickedFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Returns the content of `audioFiles/fixtureName` under `name`. */
export function readAudioFile(fixtureName: string, name = fixtureName): PickedFile {
  return { name, mimeType: '', buffer: readFileSync(join(__dirname, 'audioFiles', fixtureName)) };
}

export function createNumberedFiles(fileCount: number): PickedFile[] {
  return Array.from({ length: fileCount }, (_, index) => readAudioFile('tone.mp3', `Lullaby ${index + 1}.mp3`));
}

export async function pickAudioFiles(page: Page, files: PickedFile[]): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add from device' }).first().click();
  await (await chooser).setFiles(files);
}
