import { z } from 'zod';

const MAX_TITLE_LENGTH = 120;
const MIN_RESUMABLE_DURATION_SEC = 10 * 60;
const EXTENSION_PATTERN = /\.[a-z0-9]{2,5}$/i;

export const trackSchema = z.object({
  id: z.string(),
  title: z.string(),
  /** A name within app storage. The URI is not stored, because the iOS container path changes on update. */
  fileName: z.string(),
  durationSec: z.number(),
  addedAt: z.number(),
});
export type Track = z.infer<typeof trackSchema>;

export function isAudiobook({ fileName }: Track): boolean {
  return fileName.endsWith('.m4b');
}

/** Whether the track resumes where it stopped. Long tracks do, because audiobooks also come as MP3 files. */
export function isResumable(track: Track): boolean {
  return isAudiobook(track) || track.durationSec >= MIN_RESUMABLE_DURATION_SEC;
}

/** Keeps only the extension of `pickedName`, so the result is unique and needs no URI escaping. */
export function createStoredFileName(trackId: string, pickedName: string): string {
  return trackId + (EXTENSION_PATTERN.exec(pickedName)?.[0].toLowerCase() ?? '');
}

/** Returns `pickedName` without its extension, numbered if one of `tracks` already has that title. */
export function createTitle(pickedName: string, tracks: readonly Track[]): string {
  const characters = [...pickedName.normalize().replace(EXTENSION_PATTERN, '').trim()];
  const baseTitle = characters.slice(0, MAX_TITLE_LENGTH).join('') || 'Untitled';
  const existingTitles = new Set(tracks.map(({ title }) => title));
  let title = baseTitle;
  for (let copyNumber = 2; existingTitles.has(title); copyNumber += 1) title = `${baseTitle} (${copyNumber})`;
  return title;
}
