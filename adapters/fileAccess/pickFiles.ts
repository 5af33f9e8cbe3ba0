import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import type { FileAccess } from './types';

export const pickFiles: FileAccess['pickFiles'] = async ({ mimeTypes, allowMultiple }) => {
  // iOS deletes a picked file after about a minute, which a restore outlasts, unless it is copied to the cache.
  // Android keeps it readable, and the copy there would block the main thread and double the space needed.
  const copyToCacheDirectory = Platform.OS === 'ios';
  const { assets } = await getDocumentAsync({ type: mimeTypes, multiple: allowMultiple, copyToCacheDirectory });
  return (assets ?? []).map(({ uri, name, size }) => ({ uri, name, sizeBytes: size ?? null }));
};
