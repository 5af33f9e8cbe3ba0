import type { Services } from './createServices';

/** Whether the JavaScript runtime can be replaced without interrupting monitoring or audio, or losing a write. */
export function isAppIdle({ monitoring, audio, storage }: Pick<Services, 'monitoring' | 'audio' | 'storage'>): boolean {
  const { isPlaying, importProgress } = audio.store.getState();
  return (
    !monitoring.store.getState().isMonitoring &&
    !isPlaying &&
    importProgress === null &&
    !storage.store.getState().hasUnsavedWrites
  );
}
