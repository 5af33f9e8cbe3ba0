import type { BackupSummary } from '@/domain/backup/backupFormat';
import { feedsCollection, remindersCollection } from '@/services/feeding/feedingRepository';
import { babyCollection } from '@/services/settings/settingsRepository';
import { sessionsCollection } from '@/services/sleep/sleepRepository';

import { findBackupCollection } from './backupCollections';
import type { BackupReader } from './backupReader';
import type { ProgressReporter } from './progressReporter';

export async function summarizeBackup(reader: BackupReader, reportProgress: ProgressReporter): Promise<BackupSummary> {
  // A session that crosses the end of a month is listed in both months.
  const sessionIds = new Set<string>();
  let babyName: string | null = null;
  let feedCount = 0;
  let reminderCount = 0;

  for await (const [key, value] of reader.readEntries(reportProgress)) {
    switch (findBackupCollection(key)) {
      case babyCollection:
        babyName = babyCollection.schema.parse(value).name;
        break;
      case remindersCollection:
        reminderCount = remindersCollection.schema.parse(value).length;
        break;
      case feedsCollection:
        feedCount += feedsCollection.schema.parse(value).length;
        break;
      case sessionsCollection:
        sessionsCollection.schema.parse(value).forEach(({ id }) => sessionIds.add(id));
        break;
    }
  }

  const { createdAt, omittedCount } = reader;
  return { createdAt, babyName, sessionCount: sessionIds.size, feedCount, reminderCount, omittedCount };
}
