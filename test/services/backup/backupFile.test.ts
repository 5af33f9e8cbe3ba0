import { MAX_BACKUP_BYTES } from '@/domain/backup/backupFormat';
import { MAX_LINE_BYTES } from '@/domain/backup/lines';

import {
  corruptStoredValue,
  createBackupText,
  getStoredValues,
  installFakeTimersForEachTest,
  launchPhone,
  NOW,
  pickBackupFile,
  restoreBackupText,
  type Phone,
} from './backupHarness';

installFakeTimersForEachTest();

let phone: Phone;
let text: string;

beforeEach(async () => {
  phone = await launchPhone({ dayCount: 40 });
  text = await createBackupText(phone);
});

async function inspectText(fileText: string, sizeBytes?: number | null) {
  return phone.backup.inspectBackup(await pickBackupFile(phone, fileText, sizeBytes));
}

describe('shareBackup', () => {
  it('names the file by its date', () => {
    expect(phone.fileAccess.sharedFiles[0].fileName).toBe('Lulltide-backup-2027-01-11.jsonl');
  });

  it('includes every stored key except the pairing', () => {
    const keys = text
      .trim()
      .split('\n')
      .slice(1, -1)
      .map((line) => JSON.parse(line)[0]);
    expect([...keys, 'mat'].sort()).toEqual(Object.keys(getStoredValues(phone)).sort());
  });

  it('includes a change whose write is still failing', async () => {
    phone.keyValueStorage.remainingWriteCount = 0;
    await phone.settings.saveBaby({ name: 'Noor', birthDate: '2026-10-01' });
    expect((await inspectText(await createBackupText(phone))).babyName).toBe('Noor');
  });

  it('shares nothing if a value is unreadable', async () => {
    phone.fileAccess.sharedFiles = [];
    corruptStoredValue(phone, 'trend/');
    await expect(phone.backup.shareBackup()).rejects.toMatchObject({ code: 'unreadableValue' });
    expect(phone.fileAccess.sharedFiles).toEqual([]);
  });

  it('rejects instead of making a file that is over the size limit', async () => {
    phone.storage.read = async () => Array(1000).fill('x'.repeat(1000));
    await expect(phone.backup.shareBackup()).rejects.toMatchObject({ code: 'tooLarge' });
  });

  it('records the count of unreadable values when asked to omit them', async () => {
    corruptStoredValue(phone, 'trend/');
    await phone.backup.shareBackup({ shouldOmitUnreadable: true });
    expect((await inspectText(phone.fileAccess.sharedFiles[1].text)).omittedCount).toBe(1);
  });
});

describe('inspectBackup', () => {
  it('counts what the backup holds', async () => {
    const { sessions } = await phone.sleep.readSessions({ startAt: Date.UTC(2026, 0), endAt: NOW });
    const feeds = await phone.feeding.getFeeds(Date.UTC(2026, 0), NOW);
    expect(await inspectText(text)).toEqual({
      createdAt: Date.now(),
      babyName: 'Mia',
      sessionCount: sessions.length,
      feedCount: feeds.length,
      reminderCount: 3,
      omittedCount: 0,
    });
  });

  it('writes nothing', async () => {
    const { writtenByteCount } = phone.keyValueStorage;
    await inspectText(text);
    expect(phone.keyValueStorage.writtenByteCount).toBe(writtenByteCount);
  });

  it.each<[string, (text: string) => string]>([
    ['a byte order mark', (text) => `\ufeff${text}`],
    ['CRLF line endings', (text) => text.replaceAll('\n', '\r\n')],
    ['no final line break', (text) => text.trim()],
    ['blank lines', (text) => `\n${text.replaceAll('\n', '\n\n')}`],
  ])('accepts a file with %s', async (_name, transformText) => {
    expect(await inspectText(transformText(text))).toEqual(await inspectText(text));
  });

  it('accepts a file whose size the picker does not report', async () => {
    expect(await inspectText(text, null)).toEqual(await inspectText(text));
  });

  it('decodes a character that spans two chunks', async () => {
    const smallPhone = await launchPhone();
    await smallPhone.settings.saveBaby({ name: '小雨 🌙', birthDate: '2026-10-01' });
    phone.fileAccess.chunkByteCount = 1;
    expect((await inspectText(await createBackupText(smallPhone))).babyName).toBe('小雨 🌙');
  });
});

describe('a refused file', () => {
  const QUICK_REFUSALS: [name: string, code: string, transformText: (text: string) => string][] = [
    ['an empty file', 'foreignFile', () => ''],
    ['JSON of another app', 'foreignFile', () => '{"version":1,"babies":[]}'],
    ['a large file without a line break', 'foreignFile', () => 'x'.repeat(5 * MAX_LINE_BYTES)],
    ['a newer version', 'newerVersion', (text) => text.replace('"version":1', '"version":2')],
    ['a file cut within a line', 'truncated', (text) => text.slice(0, -100)],
    ['a file cut after a line', 'truncated', (text) => text.slice(0, text.lastIndexOf('{"entryCount"'))],
    ['a header alone', 'truncated', (text) => text.split('\n')[0]],
  ];
  const CONTENT_REFUSALS: typeof QUICK_REFUSALS = [
    ['a missing entry', 'corrupt', (text) => text.replace(/\["reminders".*\n/, '')],
    ['a repeated key', 'corrupt', (text) => text.replace(/(\["baby".*\n)\["settings".*\n/, '$1$1')],
    ['two joined backups', 'corrupt', (text) => text + text],
    ['an entry that is not JSON', 'corrupt', (text) => text.replace('["baby",', '["baby"')],
    ['an unknown key', 'corrupt', (text) => text.replace('["reminders"', '["mat"')],
    ['an invalid trend point', 'corrupt', (text) => text.replace(/(\["trend\/.*?",\[\[)\d+/, '$1"x"')],
    ['an alarm limit out of range', 'corrupt', (text) => text.replace('"apneaSeconds":20', '"apneaSeconds":200')],
  ];

  function countReadBytes(): { byteCount: number } {
    const counter = { byteCount: 0 };
    const { readChunks } = phone.fileAccess;
    phone.fileAccess.readChunks = async function* (file, startByte) {
      for await (const chunk of readChunks(file, startByte)) {
        counter.byteCount += chunk.length;
        yield chunk;
      }
    };
    return counter;
  }

  it.each([...QUICK_REFUSALS, ...CONTENT_REFUSALS])('reports %s as %s', async (_name, code, transformText) => {
    await expect(inspectText(transformText(text))).rejects.toMatchObject({ code });
  });

  it.each(CONTENT_REFUSALS)('changes nothing when restoring %s', async (_name, code, transformText) => {
    const expectedValues = new Map(phone.keyValueStorage.values);
    await expect(restoreBackupText(phone, transformText(text))).rejects.toMatchObject({ code });
    expect(phone.keyValueStorage.values).toEqual(expectedValues);
  });

  it('is not read at all if it is over the size limit', async () => {
    const counter = countReadBytes();
    await expect(inspectText(text, MAX_BACKUP_BYTES + 1)).rejects.toMatchObject({ code: 'tooLarge' });
    expect(counter.byteCount).toBe(0);
  });

  it('is read only at its ends if it is truncated', async () => {
    phone.fileAccess.chunkByteCount = 1024;
    const counter = countReadBytes();
    await expect(inspectText(text.slice(0, -100))).rejects.toMatchObject({ code: 'truncated' });
    expect(counter.byteCount).toBe(2048);
  });
});
