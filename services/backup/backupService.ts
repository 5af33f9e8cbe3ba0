import { format } from 'date-fns';

import type { FileAccess, PickedFile } from '@/adapters/fileAccess/types';
import type { Notifier } from '@/adapters/notifier/types';
import { BackupError } from '@/domain/backup/backupError';
import type { BackupEntry, BackupSummary } from '@/domain/backup/backupFormat';
import type { AudioService } from '@/services/audio/audioService';
import type { MatService } from '@/services/mat/types';
import type { MonitoringService } from '@/services/monitoring/types';
import { settingsCollection } from '@/services/settings/settingsRepository';
import type { SettingsService } from '@/services/settings/settingsService';
import type { StorageService } from '@/services/storage/storageService';

import { DEVICE_COLLECTIONS } from './backupCollections';
import { openBackup } from './backupReader';
import { summarizeBackup } from './backupSummary';
import { generateBackupChunks } from './backupWriter';
import { createProgressReporter, type ProgressListener } from './progressReporter';

/** Each method rejects with a `BackupError` for a refusal, and with the underlying error for a failure. */
export interface BackupService {
  shareBackup(options?: { shouldOmitUnreadable?: boolean; onProgress?: ProgressListener }): Promise<void>;
  /** Resolves with null if the picker is cancelled. */
  pickBackup(): Promise<PickedFile | null>;
  /** Validates the whole of `file` and changes nothing. */
  inspectBackup(file: PickedFile, onProgress?: ProgressListener): Promise<BackupSummary>;
  /** On rejection the stored data is unchanged. */
  restoreBackup(file: PickedFile, onProgress?: ProgressListener): Promise<void>;
  /** After a rejection, part of the data may remain. Calling it again removes the rest. */
  deleteAllData(): Promise<void>;
}

interface BackupDependencies {
  storage: StorageService;
  settings: Pick<SettingsService, 'store'>;
  mat: Pick<MatService, 'forgetMat'>;
  audio: Pick<AudioService, 'stop'>;
  monitoring: Pick<MonitoringService, 'store'>;
  notifier: Notifier;
  fileAccess: FileAccess;
  reloadServices(): Promise<void>;
}

export function createBackupService(dependencies: BackupDependencies): BackupService {
  const { storage, settings, mat, audio, monitoring, notifier, fileAccess, reloadServices } = dependencies;

  function assertMonitoringStopped(): void {
    if (monitoring.store.getState().isMonitoring) throw new BackupError('monitoringActive', 'Monitoring is active.');
  }

  async function* generateDeviceEntries(): AsyncGenerator<BackupEntry> {
    for (const collection of DEVICE_COLLECTIONS) {
      const wasUnreadable = storage.store.getState().unreadableKeys.includes(collection.name);
      const value = await storage.read(collection).catch((error: unknown) => {
        // A value that the app already runs without must not block the restore that repairs the storage.
        if (wasUnreadable) return null;
        throw error;
      });
      if (value !== null) yield [collection.name, value];
    }
  }

  async function* generateRestoredEntries(backupEntries: AsyncIterable<BackupEntry>): AsyncGenerator<BackupEntry> {
    const currentSettings = settings.store.getState().settings;
    let restoredSettings = currentSettings;
    for await (const [key, value] of backupEntries) {
      if (key === settingsCollection.name) restoredSettings = settingsCollection.schema.parse(value);
      else yield [key, value];
    }
    // The safety notice and the permissions that follow it are accepted on each phone.
    yield [
      settingsCollection.name,
      { ...restoredSettings, disclaimerAcceptedAt: currentSettings.disclaimerAcceptedAt },
    ];
    yield* generateDeviceEntries();
    // This runs directly before the generation switch, in case monitoring started meanwhile.
    assertMonitoringStopped();
  }

  return {
    shareBackup({ shouldOmitUnreadable = false, onProgress } = {}) {
      const createdAt = Date.now();
      const reportProgress = createProgressReporter(onProgress);
      return fileAccess.shareText({
        fileName: `Lulltide-backup-${format(createdAt, 'yyyy-MM-dd')}.jsonl`,
        mimeType: 'application/octet-stream',
        chunks: generateBackupChunks({ storage, createdAt, shouldOmitUnreadable, reportProgress }),
      });
    },

    async pickBackup() {
      assertMonitoringStopped();
      // File providers disagree on the MIME type of `.jsonl`, so the content identifies a backup.
      const files = await fileAccess.pickFiles({ mimeTypes: ['*/*'], allowMultiple: false });
      return files[0] ?? null;
    },

    async inspectBackup(file, onProgress) {
      return summarizeBackup(await openBackup(fileAccess, file), createProgressReporter(onProgress));
    },

    async restoreBackup(file, onProgress) {
      assertMonitoringStopped();
      const reader = await openBackup(fileAccess, file);
      await storage.replaceAll(generateRestoredEntries(reader.readEntries(createProgressReporter(onProgress))));
      await reloadServices();
    },

    async deleteAllData() {
      assertMonitoringStopped();
      try {
        // Playback, an import and a connected mat would each write their record back.
        audio.stop();
        await mat.forgetMat();
        await fileAccess.deleteAllFiles();
        await notifier.cancelAll();
        // Last, because empty storage opens onboarding, where a failed step could not be retried.
        await storage.clear();
      } finally {
        await reloadServices();
      }
    },
  };
}
