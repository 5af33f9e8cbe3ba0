import { z } from 'zod';

import { feedLogSchema, reminderSchema, type FeedingReminder, type FeedLog } from '@/domain/feeding/types';
import type { Collection } from '@/services/storage/collection';
import type { StorageService } from '@/services/storage/storageService';

export const remindersCollection: Collection<FeedingReminder[]> = {
  name: 'reminders',
  schema: z.array(reminderSchema),
};
/** Partitioned by `getFeedPartition`. */
export const feedsCollection: Collection<FeedLog[]> = { name: 'feeds', schema: z.array(feedLogSchema) };

/** Returns the month of `at` as `yyyy-MM`. It is in UTC, so that a change of time zone moves no feed. */
export function getFeedPartition(at: number): string {
  return new Date(at).toISOString().slice(0, 7);
}

function getFeedPartitions(startAt: number, endAt: number): string[] {
  const partitions = [];
  const month = new Date(getFeedPartition(startAt));
  while (month.getTime() < endAt) {
    partitions.push(getFeedPartition(month.getTime()));
    month.setUTCMonth(month.getUTCMonth() + 1);
  }
  return partitions;
}

/** Resolves with the feeds from `startAt` until before `endAt`, oldest first. Rejects if a month is unreadable. */
export async function readFeeds(storage: StorageService, startAt: number, endAt: number): Promise<FeedLog[]> {
  const months = await Promise.all(
    getFeedPartitions(startAt, endAt).map((partition) => storage.read(feedsCollection, partition)),
  );
  return months
    .flatMap((feeds) => feeds ?? [])
    .filter(({ at }) => at >= startAt && at < endAt)
    .sort((first, second) => first.at - second.at);
}

async function readOtherFeedsOfMonth(storage: StorageService, feed: FeedLog): Promise<FeedLog[]> {
  const feeds = await storage.read(feedsCollection, getFeedPartition(feed.at));
  return (feeds ?? []).filter(({ id }) => id !== feed.id);
}

/** Adds `feed` to its month, replacing the one with the same id. Calls must not overlap. */
export async function writeFeed(storage: StorageService, feed: FeedLog): Promise<void> {
  const otherFeeds = await readOtherFeedsOfMonth(storage, feed);
  await storage.write(feedsCollection, [...otherFeeds, feed], getFeedPartition(feed.at));
}

/** Removes `feed` from its month. Calls must not overlap. */
export async function removeFeed(storage: StorageService, feed: FeedLog): Promise<void> {
  await storage.write(feedsCollection, await readOtherFeedsOfMonth(storage, feed), getFeedPartition(feed.at));
}
