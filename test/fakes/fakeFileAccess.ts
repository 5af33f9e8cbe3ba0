import type { FileAccess, PickedFile } from '@/adapters/fileAccess/types';

const URI_PREFIX = 'data:,';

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
  /** The size of the chunks of `readChunks`. */
  chunkByteCount: number;
  isCopyFailing: boolean;
  isShareFailing: boolean;
}

/** A file's URI is a data URI of its content. Pass the `storedFiles` of another fake to simulate a relaunch. */
export function createFakeFileAccess(storedFiles = new Map<string, string>()): FakeFileAccess {
  function recordShare(file: FakeFileAccess['sharedFiles'][number]): void {
    if (fake.isShareFailing) throw new Error('Simulated share failure.');
    fake.sharedFiles.push(file);
  }

  function toPickedFile({ name, text, sizeBytes = Buffer.byteLength(text) }: FakeFile): PickedFile {
    return { uri: URI_PREFIX + text, name, sizeBytes };
  }

  const fake: FakeFileAccess = {
    nextPickedFiles: [],
    storedFiles,
    sharedFiles: [],
    availableByteCount: Infinity,
    chunkByteCount: 256 * 1024,
    isCopyFailing: false,
    isShareFailing: false,
    pickFiles: async () => fake.nextPickedFiles.splice(0).map(toPickedFile),
    getStoredFileUri: (fileName) => (storedFiles.has(fileName) ? URI_PREFIX + storedFiles.get(fileName) : null),
    listStoredFileNames: async () => [...storedFiles.keys()],
    getAvailableByteCount: () => fake.availableByteCount,
    sharePdf: async ({ fileName, html }) => recordShare({ fileName, mimeType: 'application/pdf', text: html }),
    async *readChunks(file, startByte = 0) {
      const bytes = Buffer.from(file.uri.slice(URI_PREFIX.length));
      for (let offset = startByte; offset < bytes.length; offset += fake.chunkByteCount) {
        yield new Uint8Array(bytes.subarray(offset, offset + fake.chunkByteCount));
      }
    },
    async storeFile(file, fileName) {
      if (fake.isCopyFailing) throw new Error('Simulated copy failure.');
      storedFiles.set(fileName, file.uri.slice(URI_PREFIX.length));
    },
    async deleteStoredFile(fileName) {
      storedFiles.delete(fileName);
    },
    async shareText({ fileName, mimeType, chunks }) {
      const parts: string[] = [];
      for await (const chunk of chunks) parts.push(chunk);
      recordShare({ fileName, mimeType, text: parts.join('') });
    },
    async deleteAllFiles() {
      storedFiles.clear();
      fake.sharedFiles = [];
    },
  };
  return fake;
}
