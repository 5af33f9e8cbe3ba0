import { createSerialQueue } from '@/domain/serialQueue';

it('runs the next operation after a rejection', async () => {
  const enqueue = createSerialQueue();
  const failure = enqueue('key', () => Promise.reject(new Error('Failed')));
  const success = enqueue('key', async () => 'result');
  await expect(failure).rejects.toThrow('Failed');
  await expect(success).resolves.toBe('result');
});

it('does not block one key behind another', async () => {
  const enqueue = createSerialQueue();
  void enqueue('blocked', () => new Promise(() => {}));
  await expect(enqueue('other', async () => 'result')).resolves.toBe('result');
});
