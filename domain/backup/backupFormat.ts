import { z } from 'zod';

import { BackupError } from './backupError';

// A backup is JSON Lines: a header, one `[key, value]` entry per stored value, and a footer. See docs/backup.md.

const BACKUP_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 200;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

const FORMAT_NAME = 'lulltide-backup';

const signatureSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int().positive() });
const headerSchema = z.object({ createdAt: z.int().min(0).max(8.64e15) });
const entrySchema = z.tuple([z.string(), z.unknown()]);
const footerSchema = z.object({ entryCount: z.int(), omittedCount: z.int().nonnegative() });

export type BackupHeader = z.infer<typeof headerSchema>;
export type BackupEntry = readonly [key: string, value: unknown];
export type BackupFooter = z.infer<typeof footerSchema>;

export interface BackupSummary {
  createdAt: number;
  babyName: string | null;
  sessionCount: number;
  feedCount: number;
  reminderCount: number;
  /** Values that were unreadable when the backup was made. */
  omittedCount: number;
}

/** Returns undefined, which every schema here rejects, if `text` is not JSON. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function serializeLine(content: object): string {
  return `${JSON.stringify(content)}\n`;
}

export function serializeHeader({ createdAt }: BackupHeader): string {
  return serializeLine({ format: FORMAT_NAME, version: BACKUP_VERSION, createdAt });
}

export function parseHeader(text: string): BackupHeader {
  const content = parseJson(text);
  const signature = signatureSchema.safeParse(content);
  if (!signature.success) throw new BackupError('foreignFile', `The first line is not a ${FORMAT_NAME} header.`);
  if (signature.data.version > BACKUP_VERSION) {
    throw new BackupError('newerVersion', `Backup version ${signature.data.version} exceeds ${BACKUP_VERSION}.`);
  }
  const header = headerSchema.safeParse(content);
  if (!header.success) throw new BackupError('corrupt', 'The header has no valid createdAt.');
  return header.data;
}

export function parseEntry(text: string): BackupEntry {
  const entry = entrySchema.safeParse(parseJson(text));
  if (!entry.success) throw new BackupError('corrupt', `A line is not a [key, value] entry: ${text.slice(0, 40)}`);
  return entry.data;
}

export function parseFooter(text: string): BackupFooter {
  const footer = footerSchema.safeParse(parseJson(text));
  if (!footer.success) throw new BackupError('truncated', 'The last line is not a footer.');
  return footer.data;
}

export function assertBackupSize(byteCount: number): void {
  if (byteCount > MAX_BACKUP_BYTES) {
    throw new BackupError('tooLarge', `The backup has ${byteCount} bytes; the limit is ${MAX_BACKUP_BYTES}.`);
  }
}
