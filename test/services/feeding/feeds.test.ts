import { HOUR_MS, MINUTE_MS } from '@/domain/time';

import { launchFeeding } from './feedingHarness';

const NOW = Date.parse('2027-02-01T00:10');
const ALL_TIME = [Date.parse('2026-01-01'), Date.parse('2028-01-01')] as const;

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

describe('the feed log', () => {
  it('keeps a logged feed after a relaunch', async () => {
    const { feeding, keyValueStorage } = await launchFeeding();
    await feeding.logFeed();

    const relaunched = await launchFeeding({ keyValueStorage });

    expect(relaunched.feeding.store.getState().recentFeeds).toMatchObject([{ at: NOW, note: '' }]);
  });

  it('keeps every one of several overlapping changes', async () => {
    const { feeding } = await launchFeeding();

    await Promise.all([feeding.logFeed(), feeding.logFeed(), feeding.logFeed()]);

    expect(await feeding.getFeeds(...ALL_TIME)).toHaveLength(3);
  });

  it('reorders the recent feeds when a time is edited', async () => {
    const { feeding } = await launchFeeding();
    await feeding.saveFeed({ id: 'first', at: NOW - 5 * MINUTE_MS, note: '' });
    await feeding.saveFeed({ id: 'second', at: NOW, note: '' });

    await feeding.saveFeed({ id: 'second', at: NOW - 9 * MINUTE_MS, note: '' });

    expect(feeding.store.getState().recentFeeds?.map(({ id }) => id)).toEqual(['first', 'second']);
  });

  it('stores a feed once when an edit moves it to the previous month', async () => {
    const { feeding } = await launchFeeding();
    const movedFeed = { ...(await feeding.logFeed()), at: NOW - HOUR_MS };

    await feeding.saveFeed(movedFeed);

    expect(await feeding.getFeeds(...ALL_TIME)).toEqual([movedFeed]);
  });

  it('removes a deleted feed from storage', async () => {
    const { feeding } = await launchFeeding();
    const feed = await feeding.logFeed();

    await feeding.deleteFeed(feed.id);

    expect(await feeding.getFeeds(...ALL_TIME)).toEqual([]);
  });

  it('keeps the feeds of an old month when the clock is set back into it', async () => {
    const { feeding, keyValueStorage } = await launchFeeding();
    await feeding.saveFeed({ id: 'old', at: Date.parse('2026-06-10'), note: '' });
    const relaunched = await launchFeeding({ keyValueStorage });
    jest.setSystemTime(Date.parse('2026-06-20'));

    await relaunched.feeding.logFeed();

    expect(await relaunched.feeding.getFeeds(...ALL_TIME)).toHaveLength(2);
  });

  it('includes the start of a range and excludes its end', async () => {
    const { feeding } = await launchFeeding();
    await feeding.saveFeed({ id: 'start', at: NOW - HOUR_MS, note: '' });
    await feeding.saveFeed({ id: 'end', at: NOW, note: '' });

    expect(await feeding.getFeeds(NOW - HOUR_MS, NOW)).toMatchObject([{ id: 'start' }]);
  });

  it('refuses a note of 101 characters', async () => {
    const { feeding } = await launchFeeding();

    await expect(feeding.saveFeed({ id: 'feed', at: NOW, note: 'a'.repeat(101) })).rejects.toThrow('note');
  });

  it('saves a feed whose write failed once storage recovers', async () => {
    const { feeding, keyValueStorage } = await launchFeeding();
    keyValueStorage.remainingWriteCount = 0;
    const feed = await feeding.logFeed();

    keyValueStorage.remainingWriteCount = Infinity;
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    const relaunched = await launchFeeding({ keyValueStorage });
    expect(relaunched.feeding.store.getState().recentFeeds).toEqual([feed]);
  });

  it('does not overwrite an unreadable month', async () => {
    const { feeding, keyValueStorage } = await launchFeeding();
    keyValueStorage.values.set('lulltide:1:feeds/2027-02', '[{');

    await expect(feeding.logFeed()).rejects.toThrow('unreadable');

    expect(keyValueStorage.values.get('lulltide:1:feeds/2027-02')).toBe('[{');
  });
});
