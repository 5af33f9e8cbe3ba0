import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement, lazy, Suspense } from 'react';
import { Platform } from 'react-native';

// In a browser, Skia's modules read CanvasKit as they are imported, so the app is imported after it has loaded.
const DevApp = lazy(async () => {
  if (Platform.OS === 'web') {
    const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
    await LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` });
  }
  const { createDevApp } = await import('./createDevApp');
  return { default: createDevApp() };
});

registerRootComponent(() => createElement(Suspense, null, createElement(DevApp)));
