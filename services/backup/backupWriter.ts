import { BackupError } from '@/domain/backup/backupError';
import { assertBackupSize, serializeHeader, serializeLine, type BackupFooter } from '@/domain/backup/backupFormat';
import { interruptSession } from '@/domain/sleep/session';
import { sessionsCollection } from '@/services/sleep/sleepRepository';
import { getCollectionKey, type Collection } from '@/services/storage/collection';
import type { StorageService } from '@/services/storage/storageService';

import { PARTITIONED_COLLECTIONS, SINGLE_VALUE_COLLECTIONS } from './backupCollections';
import type { ProgressReporter } from './progressReporter';

const CHUNK_LENGTH = 256 * 1024;

export interface BackupWriterOptions {
  storage: StorageService;
  createdAt: number;
  /** If false, an unreadable value aborts the backup. If true, it is counted in the footer. */
  shouldOmitUnreadable: boolean;
  reportProgress: ProgressReporter;
}

interface ValueAddress {
  collection: Collection;
  partition?: string;
}

async function listAddresses(storage: StorageService): Promise<ValueAddress[]> {
  const addressLists = await Promise.all(
    PARTITIONED_COLLECTIONS.map(async (collection) =>
      (await storage.listPartitions(collection)).map((partition) => ({ collection, partition })),
    ),
  );
  return [...SINGLE_VALUE_COLLECTIONS.map((collection) => ({ collection })), ...addressLists.flat()];
}

async function readValue(storage: StorageService, { collection, partition }: ValueAddress): Promise<unknown> {
  if (collection !== sessionsCollection) return storage.read(collection, partition);
  // A session that is restored as active would make the other phone resume monitoring.
  const sessions = await storage.read(sessionsCollection, partition);
  return sessions?.map(interruptSession) ?? null;
}

async function* generateLines(options: BackupWriterOptions): AsyncGenerator<string> {
  const { storage, createdAt, shouldOmitUnreadable, reportProgress } = options;
  const addresses = await listAddresses(storage);
  const footer: BackupFooter = { entryCount: 0, omittedCount: 0 };

  yield serializeHeader({ createdAt });
  for (const [index, address] of addresses.entries()) {
    const key = getCollectionKey(address.collection, address.partition);
    const value = await readValue(storage, address).catch((cause: unknown) => {
      if (!shouldOmitUnreadable) throw new BackupError('unreadableValue', `Key "${key}" is unreadable.`, { cause });
      footer.omittedCount += 1;
      return null;
    });
    if (value !== null) {
      footer.entryCount += 1;
      yield serializeLine([key, value]);
    }
    await reportProgress((index + 1) / addresses.length);
  }
  yield serializeLine(footer);
}

/** Yields the text of a backup file. Throws instead of completing a file that a restore would refuse for its size. */
export async function* generateBackupChunks(options: BackupWriterOptions): AsyncGenerator<string> {
  const encoder = new TextEncoder();
  let chunk = '';
  let byteCount = 0;

  for await (const line of generateLines(options)) {
    byteCount += encoder.encode(line).length;
    assertBackupSize(byteCount);
    chunk += line;
    if (chunk.length >= CHUNK_LENGTH) {
      yield chunk;
      chunk = '';
    }
  }
  yield chunk;
}
