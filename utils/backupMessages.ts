import { BackupError, type BackupErrorCode } from '@/domain/backup/backupError';
import { MAX_BACKUP_MEGABYTES, type BackupSummary } from '@/domain/backup/backupFormat';

import { formatCount, formatDate } from './format';

const REFUSAL_MESSAGES: Record<BackupErrorCode, string> = {
  monitoringActive: 'Monitoring is on. Stop it on the Monitor tab, then try again.',
  tooLarge: `The file is larger than ${MAX_BACKUP_MEGABYTES} MB, the limit for a backup.`,
  foreignFile: 'This file is not a Lulltide backup. Look for a name that starts with “Lulltide-backup”.',
  newerVersion: 'This backup was made by a newer version of Lulltide. Update the app, then try again.',
  truncated: 'The end of this backup is missing. Copy it to this phone again, or make a new one.',
  corrupt: 'This backup is damaged. Copy it to this phone again, or make a new one.',
  unreadableValue: 'Some saved data on this phone could not be read.',
};

/** Returns the cause of a refusal, or `failureMessage` for any other `error`. */
export function getBackupErrorMessage(error: unknown, failureMessage: string): string {
  return error instanceof BackupError ? REFUSAL_MESSAGES[error.code] : failureMessage;
}

/** States what the backup holds and what restoring it replaces. `currentBabyName` is null on a new phone. */
export function getRestoreQuestion(summary: BackupSummary, currentBabyName: string | null): string {
  const { createdAt, babyName, sessionCount, feedCount, reminderCount, omittedCount } = summary;
  const owner = babyName === null ? 'This backup' : `${babyName}’s backup`;
  const contents = `${formatCount(sessionCount, 'sleep session')}, ${formatCount(feedCount, 'feed')} and ${formatCount(reminderCount, 'reminder')}`;

  return [
    `${owner} from ${formatDate(createdAt)} has ${contents}.`,
    omittedCount > 0 && `It was made without ${formatCount(omittedCount, 'item')} that could not be read.`,
    currentBabyName === null
      ? 'It also replaces this phone’s settings, including the alarm limits.'
      : `It replaces ${currentBabyName}’s details, sleep history, feeds and reminders on this phone, and your settings, including the alarm limits. Your mat and audio stay.`,
  ]
    .filter(Boolean)
    .join('\n\n');
}
