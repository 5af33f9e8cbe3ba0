import { nanoid } from 'nanoid/non-secure';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceControl } from '@/adapters/deviceControl/types';
import type { Notifier } from '@/adapters/notifier/types';
import { feedLogSchema, reminderSchema, type FeedingReminder, type FeedLog } from '@/domain/feeding/types';
import { createSerialQueue } from '@/domain/serialQueue';
import { HOUR_MS } from '@/domain/time';
import { getMonthPartition } from '@/services/storage/monthPartitions';
import type { StorageService } from '@/services/storage/storageService';

import { readFeeds, remindersCollection, removeFeed, writeFeed } from './feedingRepository';
import { createReminderScheduler } from './reminderScheduler';

/** Feeds this close to the launch time are kept in the store. The future is included for a clock that was set back. */
const RECENT_FEED_WINDOW_MS = 72 * HOUR_MS;

export interface FeedingState {
  /** Null while the stored reminders are unreadable. */
  reminders: FeedingReminder[] | null;
  /** Newest first. Null while the stored feeds are unreadable. */
  recentFeeds: FeedLog[] | null;
  /** True if the latest attempt to schedule notifications failed for a reason other than the permission. */
  hasSchedulingFailed: boolean;
}

/** A change rejects if its value is invalid or the stored value is unreadable. Storage retries a failed write. */
export interface FeedingService {
  store: StoreApi<FeedingState>;
  load(): Promise<void>;
  /** Never rejects. Also runs on load, on every edit, on every return to the foreground and hourly. */
  rescheduleReminders(): Promise<void>;
  /** Adds `reminder`, or replaces the one with the same id. */
  saveReminder(reminder: FeedingReminder): Promise<void>;
  deleteReminder(reminderId: string): Promise<void>;
  logFeed(): Promise<FeedLog>;
  /** Adds `feed`, or replaces the recent one with the same id. */
  saveFeed(feed: FeedLog): Promise<void>;
  deleteFeed(feedId: string): Promise<void>;
  /** Resolves with the feeds from `startAt` until before `endAt`, oldest first. Rejects if a month is unreadable. */
  getFeeds(startAt: number, endAt: number): Promise<FeedLog[]>;
}

interface FeedingDependencies {
  storage: StorageService;
  notifier: Notifier;
  deviceControl: Pick<DeviceControl, 'onForegroundChange'>;
}

function sortNewestFirst(feeds: FeedLog[]): FeedLog[] {
  return feeds.sort((first, second) => second.at - first.at);
}

export function createFeedingService({ storage, notifier, deviceControl }: FeedingDependencies): FeedingService {
  const store = createStore<FeedingState>(() => ({ reminders: null, recentFeeds: null, hasSchedulingFailed: false }));
  const scheduler = createReminderScheduler(notifier);
  const enqueue = createSerialQueue();
  let rescheduleTimer: ReturnType<typeof setTimeout> | undefined;

  async function rescheduleReminders(): Promise<void> {
    const { reminders } = store.getState();
    clearTimeout(rescheduleTimer);
    // Without readable reminders, the notifications that are already pending are the best available.
    if (reminders === null) return;
    if (reminders.some(({ enabled }) => enabled)) rescheduleTimer = setTimeout(rescheduleReminders, HOUR_MS);
    store.setState({ hasSchedulingFailed: !(await scheduler.schedule(reminders)) });
  }

  function getOtherReminders(reminderId: string): FeedingReminder[] {
    const { reminders } = store.getState();
    if (reminders === null) throw new Error(`Cannot change reminder "${reminderId}": the reminders are unreadable.`);
    return reminders.filter(({ id }) => id !== reminderId);
  }

  async function setReminders(reminders: FeedingReminder[]): Promise<void> {
    store.setState({ reminders });
    await Promise.all([storage.write(remindersCollection, reminders), rescheduleReminders()]);
  }

  /** Replaces the feed `feedId` with `nextFeed`; null deletes it. */
  async function replaceFeed(feedId: string, nextFeed: FeedLog | null): Promise<void> {
    const { recentFeeds } = store.getState();
    if (recentFeeds === null) throw new Error(`Cannot change feed "${feedId}": the recent feeds are unreadable.`);
    const previousFeed = recentFeeds.find(({ id }) => id === feedId);
    // A feed that moves to another month is written before it is removed, so that an interruption cannot lose it.
    if (nextFeed) await writeFeed(storage, nextFeed);
    if (previousFeed && (!nextFeed || getMonthPartition(nextFeed.at) !== getMonthPartition(previousFeed.at))) {
      await removeFeed(storage, previousFeed);
    }
    const otherFeeds = recentFeeds.filter(({ id }) => id !== feedId);
    store.setState({ recentFeeds: nextFeed ? sortNewestFirst([nextFeed, ...otherFeeds]) : otherFeeds });
  }

  /** Each change reads a month and writes it back, so changes run one at a time. */
  function enqueueFeedChange(feedId: string, nextFeed: FeedLog | null): Promise<void> {
    return enqueue('feeds', () => replaceFeed(feedId, nextFeed));
  }

  deviceControl.onForegroundChange((isForeground) => {
    if (isForeground) void rescheduleReminders();
  });

  return {
    store,
    rescheduleReminders,

    async load() {
      const now = Date.now();
      const [reminders, recentFeeds] = await Promise.all([
        storage.read(remindersCollection).then(
          (storedReminders) => storedReminders ?? [],
          () => null,
        ),
        readFeeds(storage, now - RECENT_FEED_WINDOW_MS, now + RECENT_FEED_WINDOW_MS).then(sortNewestFirst, () => null),
      ]);
      store.setState({ reminders, recentFeeds, hasSchedulingFailed: false });
      // Not awaited, so that launch does not wait for up to 50 calls to the OS.
      void rescheduleReminders();
    },

    saveReminder: async (reminder) => setReminders([...getOtherReminders(reminder.id), reminderSchema.parse(reminder)]),

    deleteReminder: async (reminderId) => setReminders(getOtherReminders(reminderId)),

    async logFeed() {
      const feed = { id: nanoid(), at: Date.now(), note: '' };
      await enqueueFeedChange(feed.id, feed);
      return feed;
    },

    saveFeed: async (feed) => enqueueFeedChange(feed.id, feedLogSchema.parse(feed)),

    deleteFeed: (feedId) => enqueueFeedChange(feedId, null),

    getFeeds: (startAt, endAt) => readFeeds(storage, startAt, endAt),
  };
}
