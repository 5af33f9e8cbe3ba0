import { getDocumentAsync } from 'expo-document-picker';

import type { FileAccess } from './types';

export const pickFiles: FileAccess['pickFiles'] = async ({ mimeTypes, allowMultiple }) => {
  // The picker's own cache copy blocks Android's main thread, doubles the space needed and has no progress.
  const { assets } = await getDocumentAsync({ type: mimeTypes, multiple: allowMultiple, copyToCacheDirectory: false });
  return (assets ?? []).map(({ uri, name, size }) => ({ uri, name, sizeBytes: size ?? null }));
};
