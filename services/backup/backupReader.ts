import type { FileAccess, PickedFile } from '@/adapters/fileAccess/types';
import { BackupError } from '@/domain/backup/backupError';
import {
  assertBackupSize,
  parseEntry,
  parseFooter,
  parseHeader,
  type BackupEntry,
  type BackupFooter,
  type BackupHeader,
} from '@/domain/backup/backupFormat';
import { splitLines } from '@/domain/backup/lines';

import { findBackupCollection } from './backupCollections';
import type { ProgressReporter } from './progressReporter';

/** Covers the footer and any blank lines after it. */
const TAIL_BYTES = 1024;

export interface BackupReader extends BackupHeader, BackupFooter {
  /** Reads the file from its start and validates each entry. Throws at the first fault, which may follow the last entry. */
  readEntries(reportProgress: ProgressReporter): AsyncGenerator<BackupEntry>;
}

async function readHeader(chunks: AsyncIterable<Uint8Array>): Promise<BackupHeader> {
  try {
    for await (const { text } of splitLines(chunks)) return parseHeader(text);
  } catch (error) {
    if (!(error instanceof BackupError) || error.code !== 'corrupt') throw error;
  }
  throw new BackupError('foreignFile', 'The file does not start with a valid header.');
}

async function readFooter(tailChunks: AsyncIterable<Uint8Array>): Promise<BackupFooter> {
  let lastLine = '';
  for await (const { text } of splitLines(tailChunks)) lastLine = text;
  return parseFooter(lastLine);
}

function validateEntry([key, value]: BackupEntry): BackupEntry {
  const collection = findBackupCollection(key);
  if (collection === undefined) throw new BackupError('corrupt', `Key "${key}" belongs to no backup collection.`);
  const result = collection.schema.safeParse(value);
  if (!result.success)
    throw new BackupError('corrupt', `The value of key "${key}" is invalid.`, { cause: result.error });
  return [key, result.data];
}

/** Checks the size, the header and the footer, so its cost does not depend on the size of `file`. */
export async function openBackup(fileAccess: Pick<FileAccess, 'readChunks'>, file: PickedFile): Promise<BackupReader> {
  const sizeBytes = file.sizeBytes ?? 0;
  assertBackupSize(sizeBytes);
  const header = await readHeader(fileAccess.readChunks(file));
  const footer = await readFooter(fileAccess.readChunks(file, Math.max(0, sizeBytes - TAIL_BYTES)));

  async function* readEntries(reportProgress: ProgressReporter): AsyncGenerator<BackupEntry> {
    const keys = new Set<string>();
    let lineCount = 0;

    for await (const { text, endByte } of splitLines(fileAccess.readChunks(file))) {
      assertBackupSize(endByte);
      const isEntry = lineCount >= 1 && lineCount <= footer.entryCount;
      lineCount += 1;
      if (!isEntry) continue;
      const entry = validateEntry(parseEntry(text));
      keys.add(entry[0]);
      yield entry;
      await reportProgress(keys.size / footer.entryCount);
    }

    if (keys.size !== footer.entryCount || lineCount !== footer.entryCount + 2) {
      throw new BackupError(
        'corrupt',
        `entryCount is ${footer.entryCount}; found ${keys.size} keys in ${lineCount} lines.`,
      );
    }
  }

  return { ...header, ...footer, readEntries };
}
