import { createProgressReporter } from '@/services/backup/progressReporter';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('createProgressReporter', () => {
  it('reports nothing within a time slice', async () => {
    const onProgress = jest.fn();
    const reportProgress = createProgressReporter(onProgress);
    jest.advanceTimersByTime(49);

    await reportProgress(0.1);

    expect(onProgress).not.toHaveBeenCalled();
  });

  it('reports and lets a due timer run once the time slice has passed', async () => {
    const calls: unknown[] = [];
    const reportProgress = createProgressReporter((fraction) => calls.push(fraction));
    jest.advanceTimersByTime(50);
    setTimeout(() => calls.push('timer'), 0);

    void reportProgress(0.5).then(() => calls.push('resumed'));
    await jest.advanceTimersByTimeAsync(0);

    expect(calls).toEqual([0.5, 'timer', 'resumed']);
  });
});
