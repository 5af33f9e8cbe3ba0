import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createExpoFileAccess } from '@/adapters/fileAccess/expoFileAccess';
import type { PickedFile } from '@/adapters/fileAccess/types';

// jest-expo backs expo-file-system with the library's own in-memory file system.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const fileAccess = createExpoFileAccess();
const pickerOptions = { mimeTypes: ['audio/*'], allowMultiple: true };

function createPickedFile(name: string, text: string): PickedFile {
  const file = new File(Paths.cache, name);
  file.write(text);
  return { uri: file.uri, name, sizeBytes: file.size };
}

function createPickerCopy(): File {
  const file = new File(Paths.cache, 'DocumentPicker', '7F3A.jsonl');
  file.create({ intermediates: true });
  return file;
}

function getSharedFile(): File {
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

async function shareChunks(chunks: (string | Error)[]): Promise<void> {
  async function* generateChunks() {
    for (const chunk of chunks) {
      if (chunk instanceof Error) throw chunk;
      yield chunk;
    }
  }
  await fileAccess.shareText({ fileName: 'backup.json', mimeType: 'application/json', chunks: generateChunks() });
}

afterEach(async () => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  await fileAccess.deleteAllFiles();
});

describe('pickFiles', () => {
  test('returns no files when cancelled', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await fileAccess.pickFiles(pickerOptions)).toEqual([]);
  });

  test.each([
    ['ios', true],
    ['android', false],
  ] as const)('on %s passes copyToCacheDirectory %s', async (os, copyToCacheDirectory) => {
    jest.replaceProperty(Platform, 'OS', os);
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    await fileAccess.pickFiles(pickerOptions);
    expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ copyToCacheDirectory }));
  });

  test('returns a null size when the provider gives none', async () => {
    const assets = [{ uri: 'content://provider/1', name: 'Story.m4b', lastModified: 0 }];
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
    expect(await fileAccess.pickFiles(pickerOptions)).toEqual([
      { uri: assets[0].uri, name: 'Story.m4b', sizeBytes: null },
    ]);
  });
});

describe('storeFile', () => {
  test('copies a file whose name has spaces, accents, "#" and "%"', async () => {
    await fileAccess.storeFile(createPickedFile('Été #1 100%.mp3', 'content'), 'id.mp3');
    expect(await new File(fileAccess.getStoredFileUri('id.mp3')!).text()).toBe('content');
  });

  test('deletes the partial file when the asynchronous copy fails', async () => {
    jest.spyOn(File.prototype, 'copy').mockImplementation(async (destination) => {
      await Promise.resolve();
      (destination as File).write('cont');
      throw new Error('ENOSPC');
    });
    await expect(fileAccess.storeFile(createPickedFile('a.mp3', 'content'), 'id.mp3')).rejects.toThrow('ENOSPC');
    expect(await fileAccess.listStoredFileNames()).toEqual([]);
  });
});

test('a deleted file has no URI, and deleting it again succeeds', async () => {
  await fileAccess.storeFile(createPickedFile('a.mp3', 'content'), 'id.mp3');
  await fileAccess.deleteStoredFile('id.mp3');
  await fileAccess.deleteStoredFile('id.mp3');
  expect(fileAccess.getStoredFileUri('id.mp3')).toBeNull();
});

test('readChunks yields the bytes from startByte in chunks of 256 KB', async () => {
  const text = '0123456789'.repeat(30_000);
  const chunks: Uint8Array[] = [];
  for await (const chunk of fileAccess.readChunks(createPickedFile('backup.json', text), 5)) chunks.push(chunk);
  expect(chunks.map(({ length }) => length)).toEqual([262_144, 37_851]);
  expect(Buffer.concat(chunks).toString()).toBe(text.slice(5));
});

describe('shareText', () => {
  test('shares the joined chunks and replaces an earlier export', async () => {
    await shareChunks(['old']);
    await shareChunks(['Zo', 'ë']);
    expect(await getSharedFile().text()).toBe('Zoë');
  });

  test('shares nothing and leaves no file when the chunks throw', async () => {
    const error = new Error('Unreadable key.');
    await expect(shareChunks(['start', error])).rejects.toBe(error);
    expect(shareAsync).not.toHaveBeenCalled();
    expect(new Directory(Paths.cache, 'exports').list()).toEqual([]);
  });
});

test('sharePdf moves the printed file to the given name', async () => {
  const { uri } = createPickedFile('7F3A.pdf', '%PDF');
  jest.mocked(printToFileAsync).mockResolvedValue({ uri, numberOfPages: 1 });
  await fileAccess.sharePdf({ fileName: 'report.pdf', html: '<p>Report</p>' });
  expect([getSharedFile().name, await getSharedFile().text()]).toEqual(['report.pdf', '%PDF']);
  expect(new File(uri).exists).toBe(false);
});

test('deleteAllFiles deletes stored and exported files', async () => {
  await fileAccess.storeFile(createPickedFile('a.mp3', 'content'), 'id.mp3');
  await shareChunks(['text']);
  await fileAccess.deleteAllFiles();
  expect([fileAccess.getStoredFileUri('id.mp3'), getSharedFile().exists]).toEqual([null, false]);
});

describe("the picker's copy of a file", () => {
  test('is deleted by the next launch', () => {
    const file = createPickerCopy();
    createExpoFileAccess();
    expect(file.exists).toBe(false);
  });

  test('is deleted by deleteAllFiles', async () => {
    const file = createPickerCopy();
    await fileAccess.deleteAllFiles();
    expect(file.exists).toBe(false);
  });
});
