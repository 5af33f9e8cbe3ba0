import { pickFiles } from '@/adapters/fileAccess/pickFiles';
import type { FileAccess } from '@/adapters/fileAccess/types';

const CACHE_NAME = 'lulltide-files';
const PATH_PREFIX = '/files/';
const CHUNK_BYTE_COUNT = 256 * 1024;

function downloadBlob(blob: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
}

/** Keeps stored files in Cache Storage, so they survive a reload. Sharing downloads the file or opens it to print. */
export function createBrowserFileAccess(): FileAccess {
  const objectUrls = new Map<string, string>();

  async function deleteStoredFile(fileName: string): Promise<void> {
    URL.revokeObjectURL(objectUrls.get(fileName) ?? '');
    objectUrls.delete(fileName);
    await (await caches.open(CACHE_NAME)).delete(PATH_PREFIX + fileName);
  }

  return {
    pickFiles,
    deleteStoredFile,
    getStoredFileUri: (fileName) => objectUrls.get(fileName) ?? null,
    getAvailableByteCount: () => Infinity,

    async *readChunks(file, startByte = 0) {
      const blob = await (await fetch(file.uri)).blob();
      for (let offset = startByte; offset < blob.size; offset += CHUNK_BYTE_COUNT) {
        yield new Uint8Array(await blob.slice(offset, offset + CHUNK_BYTE_COUNT).arrayBuffer());
      }
    },

    async shareText({ fileName, mimeType, chunks }) {
      const parts: string[] = [];
      for await (const chunk of chunks) parts.push(chunk);
      downloadBlob(new Blob(parts, { type: mimeType }), fileName);
    },

    async listStoredFileNames() {
      const cache = await caches.open(CACHE_NAME);
      for (const request of await cache.keys()) {
        const fileName = new URL(request.url).pathname.slice(PATH_PREFIX.length);
        const response = objectUrls.has(fileName) ? undefined : await cache.match(request);
        if (response) objectUrls.set(fileName, URL.createObjectURL(await response.blob()));
      }
      return [...objectUrls.keys()];
    },

    async storeFile(file, fileName) {
      const blob = await (await fetch(file.uri)).blob();
      await (await caches.open(CACHE_NAME)).put(PATH_PREFIX + fileName, new Response(blob));
      objectUrls.set(fileName, URL.createObjectURL(blob));
    },

    async sharePdf({ html }) {
      const tab = window.open(URL.createObjectURL(new Blob([html], { type: 'text/html;charset=utf-8' })));
      if (!tab) throw new Error('window.open was blocked by the browser.');
    },

    async deleteAllFiles() {
      await Promise.all([...objectUrls.keys()].map(deleteStoredFile));
    },
  };
}
