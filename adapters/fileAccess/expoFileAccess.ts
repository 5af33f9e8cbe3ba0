import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { pickFiles } from './pickFiles';
import type { FileAccess, PickedFile } from './types';

const CHUNK_BYTE_COUNT = 256 * 1024;
/** A4, in points. Only iOS takes the margins from here; Android reads the document's `@page` rule. */
const PDF_PAGE = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } };

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Runs `write` on a new file in `directory`, replacing one with the same name. A failure leaves no partial file. */
async function createFile(directory: Directory, fileName: string, write: (file: File) => Promise<void>): Promise<File> {
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  deleteIfPresent(file);
  try {
    await write(file);
    return file;
  } catch (error) {
    deleteIfPresent(file);
    throw error;
  }
}

/** Opens a handle per read: Android may garbage-collect the descriptor of a content URI between reads. */
function readChunk(file: File, startByte: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = startByte;
    return handle.readBytes(CHUNK_BYTE_COUNT);
  } finally {
    handle.close();
  }
}

async function* readChunks({ uri }: PickedFile, startByte = 0): AsyncIterable<Uint8Array> {
  const file = new File(uri);
  let offset = startByte;
  for (let chunk = readChunk(file, offset); chunk.length > 0; chunk = readChunk(file, offset)) {
    offset += chunk.length;
    yield chunk;
  }
}

export function createExpoFileAccess(): FileAccess {
  const storageDirectory = new Directory(Paths.document, 'files');
  // An exported file outlives the share sheet, because the receiving app may read it later.
  const exportDirectory = new Directory(Paths.cache, 'exports');
  // expo-document-picker never deletes its copies, so they are deleted at each launch.
  const pickerDirectory = new Directory(Paths.cache, 'DocumentPicker');
  try {
    deleteIfPresent(pickerDirectory);
  } catch (error) {
    console.warn('The copies of picked files could not be deleted.', error);
  }

  return {
    pickFiles,
    readChunks,
    listStoredFileNames: async () => (storageDirectory.exists ? storageDirectory.list().map(({ name }) => name) : []),
    deleteStoredFile: async (fileName) => deleteIfPresent(new File(storageDirectory, fileName)),
    getAvailableByteCount: () => Paths.availableDiskSpace,

    async storeFile(file, fileName) {
      await createFile(storageDirectory, fileName, (storedFile) => new File(file.uri).copy(storedFile));
    },

    getStoredFileUri(fileName) {
      const file = new File(storageDirectory, fileName);
      return file.exists ? file.uri : null;
    },

    async shareText({ fileName, mimeType, chunks }) {
      const file = await createFile(exportDirectory, fileName, async (exportedFile) => {
        exportedFile.create();
        for await (const chunk of chunks) exportedFile.write(chunk, { append: true });
      });
      await shareAsync(file.uri, { mimeType });
    },

    async sharePdf({ fileName, html }) {
      // expo-print chooses a random name, which the recipient would see.
      const { uri } = await printToFileAsync({ html, ...PDF_PAGE });
      const file = await createFile(exportDirectory, fileName, (exportedFile) => new File(uri).move(exportedFile));
      await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
    },

    async deleteAllFiles() {
      deleteIfPresent(storageDirectory);
      deleteIfPresent(exportDirectory);
      deleteIfPresent(pickerDirectory);
    },
  };
}
