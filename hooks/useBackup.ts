import { useState } from 'react';

import { useConfirm } from '@/contexts/ConfirmContext';
import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import { BackupError } from '@/domain/backup/backupError';
import type { ProgressListener } from '@/services/backup/progressReporter';
import { getBackupErrorMessage, getRestoreQuestion } from '@/utils/backupMessages';

import { useBaby } from './useSettings';

interface BackupActions {
  /** The running step, or null. */
  progress: { title: string; fraction: number } | null;
  shareBackup(): Promise<void>;
  restoreBackup(): Promise<void>;
  deleteAllData(): Promise<void>;
}

/** The actions ask, report and never reject. The caller renders `progress`. */
export function useBackup(): BackupActions {
  const { backup } = useServices();
  const baby = useBaby();
  const confirm = useConfirm();
  const showToast = useToast();
  const [progress, setProgress] = useState<BackupActions['progress']>(null);

  function runWithProgress<Result>(
    title: string,
    run: (onProgress: ProgressListener) => Promise<Result>,
  ): Promise<Result> {
    setProgress({ title, fraction: 0 });
    return run((fraction) => setProgress({ title, fraction })).finally(() => setProgress(null));
  }

  async function showError(title: string, message: string): Promise<void> {
    await confirm({ title, message, confirmLabel: 'OK', cancelLabel: null });
  }

  async function shareBackup(shouldOmitUnreadable = false): Promise<void> {
    try {
      await runWithProgress('Making the backup', (onProgress) =>
        backup.shareBackup({ shouldOmitUnreadable, onProgress }),
      );
    } catch (error) {
      const message = getBackupErrorMessage(error, 'Check that this phone has free space, then try again.');
      if (!(error instanceof BackupError && error.code === 'unreadableValue'))
        return showError('No backup was made', message);
      const isConfirmed = await confirm({
        title: 'Back up the rest?',
        message: `${message} A backup made now will not include it.`,
        confirmLabel: 'Back up the rest',
      });
      if (isConfirmed) await shareBackup(true);
    }
  }

  async function restoreBackup(): Promise<void> {
    try {
      const file = await backup.pickBackup();
      if (file === null) return;
      const summary = await runWithProgress('Checking the backup', (onProgress) =>
        backup.inspectBackup(file, onProgress),
      );
      const isConfirmed = await confirm({
        title: 'Restore this backup?',
        message: getRestoreQuestion(summary, baby?.name ?? null),
        confirmLabel: baby ? 'Replace and restore' : 'Restore',
        isDestructive: baby !== null,
      });
      if (!isConfirmed) return;
      await runWithProgress('Restoring', (onProgress) => backup.restoreBackup(file, onProgress));
      showToast({ message: 'Backup restored' });
    } catch (error) {
      const message = getBackupErrorMessage(
        error,
        'Check that the file is saved on this phone and that there is free space, then try again.',
      );
      await showError('Could not restore', `${message}\n\nNothing on this phone was changed.`);
    }
  }

  async function deleteAllData(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete all data?',
      message:
        'This removes your baby’s details, sleep history, feeds, reminders, audio, settings and the mat’s pairing from this phone. It cannot be undone. To keep a copy, back up first.',
      confirmLabel: 'Delete everything',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await runWithProgress('Deleting', backup.deleteAllData);
      // Replaces a pending Undo, which would write its record into the emptied storage.
      showToast({ message: 'All data deleted' });
    } catch (error) {
      await showError(
        'Could not delete everything',
        getBackupErrorMessage(error, 'Some data is still on this phone. Try again.'),
      );
    }
  }

  return { progress, shareBackup: () => shareBackup(), restoreBackup, deleteAllData };
}
