import { RESERVED_BYTE_COUNT } from '@/services/audio/trackImporter';
import { createFakeAudioFile } from '@/test/fakes/fakeAudioPlayer';

import { createAudioContext, createNumberedFiles, createQueuedContext } from './createAudioContext';

const lullaby = createFakeAudioFile('Lullaby.mp3', 200);

test('imported files are queued in the picked order', async () => {
  const { getQueueTitles } = await createQueuedContext();
  expect(getQueueTitles()).toEqual(['A', 'B', 'C']);
});

test('a track has the duration of its file', async () => {
  const { getTrack } = await createQueuedContext([lullaby]);
  expect(getTrack('Lullaby').durationSec).toBe(200);
});

test('progress is published for each file and cleared at the end', async () => {
  const { audio, importFiles } = await createAudioContext();
  const progressValues = new Set();
  audio.store.subscribe(({ importProgress }) => importProgress && progressValues.add(importProgress));
  await importFiles(createNumberedFiles(2));
  expect([...progressValues]).toEqual([
    { fileName: 'Track 1.mp3', completedCount: 0, totalCount: 2, initialQueueLength: 0 },
    { fileName: 'Track 2.mp3', completedCount: 1, totalCount: 2, initialQueueLength: 0 },
  ]);
  expect(audio.store.getState().importProgress).toBeNull();
});

test('two files with one name both survive', async () => {
  const { getQueueTitles, fileAccess } = await createQueuedContext([lullaby, createFakeAudioFile('Lullaby.mp3', 90)]);
  expect(getQueueTitles()).toEqual(['Lullaby', 'Lullaby (2)']);
  expect([...fileAccess.storedFiles.values()]).toEqual(['audio:200', 'audio:90']);
});

test('an unplayable file is reported and deleted, and the next file is imported', async () => {
  const { getState, fileAccess } = await createQueuedContext([{ name: 'Notes.mp3', text: 'text' }, lullaby]);
  expect(getState().importFailures).toEqual([{ fileName: 'Notes.mp3', reason: 'unplayable' }]);
  expect([...fileAccess.storedFiles.values()]).toEqual([lullaby.text]);
});

test('a file that would use the reserved space is refused before it is copied', async () => {
  const { getState, fileAccess, importFiles } = await createAudioContext();
  const storeFile = jest.spyOn(fileAccess, 'storeFile');
  fileAccess.availableByteCount = RESERVED_BYTE_COUNT + 999;
  await importFiles([{ ...lullaby, sizeBytes: 1000 }]);
  expect(getState().importFailures).toEqual([{ fileName: 'Lullaby.mp3', reason: 'diskFull' }]);
  expect(storeFile).not.toHaveBeenCalled();
});

test('a failed copy is reported and adds no track', async () => {
  const { getState, fileAccess, importFiles } = await createAudioContext();
  fileAccess.isCopyFailing = true;
  await importFiles([lullaby]);
  expect(getState()).toMatchObject({ tracks: [], importFailures: [{ reason: 'copyFailed' }] });
});

test('the 101st file is refused before it is copied', async () => {
  const { getState, fileAccess, importFiles } = await createAudioContext();
  const storeFile = jest.spyOn(fileAccess, 'storeFile');
  expect(await importFiles(createNumberedFiles(101))).toBe(100);
  expect(getState().importFailures).toEqual([{ fileName: 'Track 101.mp3', reason: 'queueFull' }]);
  expect(storeFile).toHaveBeenCalledTimes(100);
});

test('cancelling keeps the finished tracks and discards the file being copied', async () => {
  const { audio, getQueueTitles, getState, fileAccess, importFiles } = await createAudioContext();
  audio.store.subscribe(({ importProgress }) => importProgress?.completedCount === 1 && audio.cancelImport());
  await importFiles(createNumberedFiles(3));
  expect(getQueueTitles()).toEqual(['Track 1']);
  expect(fileAccess.storedFiles.size).toBe(1);
  expect(getState().importFailures).toEqual([]);
});

test('a second call during an import opens no second picker', async () => {
  const { audio, fileAccess, importFiles } = await createAudioContext();
  const pickFiles = jest.spyOn(fileAccess, 'pickFiles');
  await Promise.all([importFiles([lullaby]), audio.importFiles()]);
  expect(pickFiles).toHaveBeenCalledTimes(1);
});

test('an import works after the picker has failed', async () => {
  const { fileAccess, importFiles } = await createAudioContext();
  jest.spyOn(fileAccess, 'pickFiles').mockRejectedValueOnce(new Error('No activity.'));
  await expect(importFiles([lullaby])).rejects.toThrow('No activity.');
  expect(await importFiles([lullaby])).toBe(1);
});

test('the picker also offers the types that providers give to audiobooks', async () => {
  const { fileAccess, importFiles } = await createAudioContext();
  const pickFiles = jest.spyOn(fileAccess, 'pickFiles');
  await importFiles([]);
  expect(pickFiles).toHaveBeenCalledWith({
    allowMultiple: true,
    mimeTypes: expect.arrayContaining(['audio/*', 'video/mp4', 'application/octet-stream']),
  });
});
