import { z } from 'zod';

import { createStorageService } from '@/services/storage/storageService';
import { RETRY_DELAY_MS } from '@/services/storage/writeQueue';
import { createFakeStorage } from '@/test/fakes/fakeStorage';

const numbers = { name: 'numbers', schema: z.array(z.number()) };

async function openStorage(values = new Map()) {
  const keyValueStorage = createFakeStorage(values);
  const storage = createStorageService({ keyValueStorage });
  await storage.open();
  await storage.flush();
  return { storage, keyValueStorage, values };
}

beforeEach(() => jest.useFakeTimers());

test('a written value is read after a relaunch', async () => {
  const { storage, values } = await openStorage();
  await storage.write(numbers, [1, 2], '2027-01');
  const relaunched = await openStorage(values);
  expect(await relaunched.storage.read(numbers, '2027-01')).toEqual([1, 2]);
});

describe('a failed write', () => {
  async function failWrite() {
    const context = await openStorage();
    context.keyValueStorage.remainingWriteCount = 0;
    await context.storage.write(numbers, [1], 'a');
    return context;
  }

  test('is reported', async () => {
    const { storage } = await failWrite();
    expect(storage.store.getState().hasUnsavedWrites).toBe(true);
  });

  test('is still readable', async () => {
    const { storage } = await failWrite();
    expect(await storage.read(numbers, 'a')).toEqual([1]);
  });

  test('is still listed', async () => {
    const { storage } = await failWrite();
    expect(await storage.listPartitions(numbers)).toEqual(['a']);
  });

  test('is retried', async () => {
    const { keyValueStorage, values } = await failWrite();
    keyValueStorage.remainingWriteCount = Infinity;
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);
    expect(values.get('lulltide:1:numbers/a')).toBe('[1]');
  });

  test('is saved before later writes', async () => {
    const { storage, keyValueStorage, values } = await failWrite();
    keyValueStorage.remainingWriteCount = 1;
    await storage.write(numbers, [2], 'b');
    expect([...values.keys()]).toEqual(['lulltide:pointer', 'lulltide:1:numbers/a']);
  });
});

describe('an invalid value', () => {
  const createValues = () => new Map([['lulltide:1:numbers', '["text"]']]);

  test('rejects the read and is reported', async () => {
    const { storage } = await openStorage(createValues());
    await expect(storage.read(numbers)).rejects.toThrow('"numbers" is unreadable');
    expect(storage.store.getState().unreadableKeys).toEqual(['numbers']);
  });

  test('is not overwritten', async () => {
    const { storage, values } = await openStorage(createValues());
    await storage.read(numbers).catch(() => null);
    await storage.write(numbers, []);
    expect(values.get('lulltide:1:numbers')).toBe('["text"]');
  });
});

test('data of a newer format version is refused and not overwritten', async () => {
  const pointerEntry = ['lulltide:pointer', '{"formatVersion":2}'] as const;
  const { storage, values } = await openStorage(new Map([pointerEntry]));
  await storage.write(numbers, [1]);
  expect(storage.store.getState().status).toBe('newerFormat');
  expect([...values]).toEqual([pointerEntry]);
});

test('replaceAll leaves only the new generation', async () => {
  const { storage, values } = await openStorage();
  await storage.write(numbers, [1], 'old');
  await storage.replaceAll([['numbers/new', [2]]]);
  expect([...values.keys()]).toEqual(['lulltide:pointer', 'lulltide:2:numbers/new']);
});

test.each([0, 1, 2, 3])('replaceAll interrupted after %i writes leaves the existing data', async (writeCount) => {
  const { storage, keyValueStorage, values } = await openStorage();
  await storage.write(numbers, [1]);
  keyValueStorage.remainingWriteCount = writeCount;
  await expect(
    storage.replaceAll([
      ['numbers', [2]],
      ['numbers/a', [3]],
    ]),
  ).rejects.toThrow();
  const relaunched = await openStorage(values);
  expect(await relaunched.storage.read(numbers)).toEqual([1]);
});

test('clear leaves only the pointer', async () => {
  const { storage, values } = await openStorage();
  await storage.write(numbers, [1]);
  await storage.clear();
  expect([...values.keys()]).toEqual(['lulltide:pointer']);
});
