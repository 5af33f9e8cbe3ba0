import { z } from 'zod';

import { feedLogSchema, reminderSchema, type FeedingReminder, type FeedLog } from '@/domain/feeding/types';
import type { Collection } from '@/services/storage/collection';
import { getMonthPartition, getMonthPartitions } from '@/services/storage/monthPartitions';
import type { StorageService } from '@/services/storage/storageService';

export const remindersCollection: Collection<FeedingReminder[]> = {
  name: 'reminders',
  schema: z.array(reminderSchema),
};
/** Partitioned by `getMonthPartition`. */
export const feedsCollection: Collection<FeedLog[]> = { name: 'feeds', schema: z.array(feedLogSchema) };

/** Resolves with the feeds from `startAt` until before `endAt`, oldest first. Rejects if a month is unreadable. */
export async function readFeeds(storage: StorageService, startAt: number, endAt: number): Promise<FeedLog[]> {
  const months = await Promise.all(
    getMonthPartitions({ startAt, endAt }).map((partition) => storage.read(feedsCollection, partition)),
  );
  return months
    .flatMap((feeds) => feeds ?? [])
    .filter(({ at }) => at >= startAt && at < endAt)
    .sort((first, second) => first.at - second.at);
}

async function readOtherFeedsOfMonth(storage: StorageService, feed: FeedLog): Promise<FeedLog[]> {
  const feeds = await storage.read(feedsCollection, getMonthPartition(feed.at));
  return (feeds ?? []).filter(({ id }) => id !== feed.id);
}

/** Adds `feed` to its month, replacing the one with the same id. Calls must not overlap. */
export async function writeFeed(storage: StorageService, feed: FeedLog): Promise<void> {
  const otherFeeds = await readOtherFeedsOfMonth(storage, feed);
  await storage.write(feedsCollection, [...otherFeeds, feed], getMonthPartition(feed.at));
}

/** Removes `feed` from its month. Calls must not overlap. */
export async function removeFeed(storage: StorageService, feed: FeedLog): Promise<void> {
  await storage.write(feedsCollection, await readOtherFeedsOfMonth(storage, feed), getMonthPartition(feed.at));
}
