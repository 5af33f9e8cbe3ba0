import { pickFiles } from '@/adapters/fileAccess/pickFiles';
import type { FileAccess } from '@/adapters/fileAccess/types';

const CACHE_NAME = 'lulltide-files';
const PATH_PREFIX = '/files/';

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
    readText: async (file) => (await fetch(file.uri)).text(),
    getStoredFileUri: (fileName) => objectUrls.get(fileName) ?? null,
    getAvailableByteCount: () => Infinity,
    shareText: async ({ fileName, mimeType, text }) => downloadBlob(new Blob([text], { type: mimeType }), fileName),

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
