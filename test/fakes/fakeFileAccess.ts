import type { FileAccess, PickedFile } from '@/adapters/fileAccess/types';

export interface FakeFile {
  name: string;
  text: string;
  /** Defaults to the byte length of `text`. */
  sizeBytes?: number | null;
}

export interface FakeFileAccess extends FileAccess {
  /** What the next `pickFiles` returns. Empty means that the picker is cancelled. */
  nextPickedFiles: FakeFile[];
  /** Content by file name. */
  storedFiles: Map<string, string>;
  /** Oldest first. The `text` of a PDF is its HTML. */
  sharedFiles: { fileName: string; mimeType: string; text: string }[];
  availableByteCount: number;
  isCopyFailing: boolean;
  isShareFailing: boolean;
}

/** A file's URI is a data URI of its content. Pass the `storedFiles` of another fake to simulate a relaunch. */
export function createFakeFileAccess(storedFiles = new Map<string, string>()): FakeFileAccess {
  const URI_PREFIX = 'data:,';

  function toPickedFile({ name, text, sizeBytes = Buffer.byteLength(text) }: FakeFile): PickedFile {
    return { uri: URI_PREFIX + text, name, sizeBytes };
  }

  const fake: FakeFileAccess = {
    nextPickedFiles: [],
    storedFiles,
    sharedFiles: [],
    availableByteCount: Infinity,
    isCopyFailing: false,
    isShareFailing: false,
    pickFiles: async () => fake.nextPickedFiles.splice(0).map(toPickedFile),
    readText: async (file) => file.uri.slice(URI_PREFIX.length),
    getStoredFileUri: (fileName) => (storedFiles.has(fileName) ? URI_PREFIX + storedFiles.get(fileName) : null),
    listStoredFileNames: async () => [...storedFiles.keys()],
    getAvailableByteCount: () => fake.availableByteCount,
    sharePdf: ({ fileName, html }) => fake.shareText({ fileName, mimeType: 'application/pdf', text: html }),
    async storeFile(file, fileName) {
      if (fake.isCopyFailing) throw new Error('Simulated copy failure.');
      storedFiles.set(fileName, await fake.readText(file));
    },
    async deleteStoredFile(fileName) {
      storedFiles.delete(fileName);
    },
    async shareText(file) {
      if (fake.isShareFailing) throw new Error('Simulated share failure.');
      fake.sharedFiles.push(file);
    },
    async deleteAllFiles() {
      storedFiles.clear();
      fake.sharedFiles = [];
    },
  };
  return fake;
}
