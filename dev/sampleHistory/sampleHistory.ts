import { eachDayOfInterval, formatISO, subDays } from 'date-fns';

import { SIMULATED_MAT } from '@/dev/mat/simulatedMat';
import type { FeedLog } from '@/domain/feeding/types';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings';
import { isBreathingAlarm } from '@/domain/sleep/events';
import { getSessionRange } from '@/domain/sleep/session';
import type { SessionRecord, SleepSession } from '@/domain/sleep/types';
import { MINUTE_MS } from '@/domain/time';
import { feedsCollection, remindersCollection } from '@/services/feeding/feedingRepository';
import { matCollection } from '@/services/mat/matRepository';
import { babyCollection, settingsCollection } from '@/services/settings/settingsRepository';
import {
  encodeSegment,
  encodeTrendPoint,
  eventsCollection,
  segmentsCollection,
  sessionsCollection,
  trendCollection,
  waveformsCollection,
} from '@/services/sleep/sleepRepository';
import { getCollectionKey, type Collection } from '@/services/storage/collection';
import { getMonthPartition, getMonthPartitions } from '@/services/storage/monthPartitions';
import { getPagePartition, splitIntoPages, type PagedCollection } from '@/services/storage/pagedList';
import type { StoredEntry } from '@/services/storage/storageService';

import { createSampleRandom, type SampleRandom } from './sampleRandom';
import { planSessions } from './sampleSchedule';
import { createSampleSession } from './sampleSession';
import { createSampleWaveform } from './sampleWaveform';

const BABY_ID = 'sample-baby';
const AGE_DAYS_AT_FIRST_SESSION = 1;
const MIN_AGE_DAYS = 75;
const FEED_DELAY_MS = 4 * MINUTE_MS;
const FEED_NOTES = ['', '', 'Left side, 15 min', 'Right side, 12 min', 'Both sides', '90 ml', '120 ml'];

function createEntry<Value>(collection: Collection<Value>, value: Value, partition?: string): StoredEntry {
  return [getCollectionKey(collection, partition), value];
}

function createPageEntries<Item>(collection: PagedCollection<Item>, items: Item[], listId: string): StoredEntry[] {
  return splitIntoPages(items, collection.pageSize).map((page, index) =>
    createEntry(collection, page, getPagePartition(listId, index)),
  );
}

function appendToList<Item>(lists: Map<string, Item[]>, key: string, item: Item): void {
  lists.set(key, [...(lists.get(key) ?? []), item]);
}

function createProfileEntries(dayCount: number, endAt: number): StoredEntry[] {
  const createdAt = subDays(endAt, dayCount).getTime();
  const bornAt = subDays(endAt, Math.max(MIN_AGE_DAYS, dayCount + AGE_DAYS_AT_FIRST_SESSION));
  const birthDate = formatISO(bornAt, { representation: 'date' });
  const { id, name } = SIMULATED_MAT;
  return [
    createEntry(babyCollection, { id: BABY_ID, name: 'Mia', birthDate, createdAt }),
    createEntry(settingsCollection, { ...DEFAULT_SETTINGS, disclaimerAcceptedAt: createdAt }),
    createEntry(matCollection, { id, name, firmware: null, lastBattery: null, lastSeenAt: endAt }),
    createEntry(remindersCollection, [
      {
        id: 'sample-daytime',
        label: 'Daytime feeds',
        enabled: true,
        type: 'interval',
        intervalHours: 3,
        startTime: '08:00',
      },
      { id: 'sample-dream', label: 'Dream feed', enabled: true, type: 'fixed', times: ['22:30'] },
      { id: 'sample-solids', label: 'Solids', enabled: false, type: 'fixed', times: ['12:00', '17:00'] },
    ]),
  ];
}

function* createChildEntries(record: SessionRecord, random: SampleRandom): Generator<StoredEntry> {
  const { session, segments, events, trendPoints } = record;
  for (const event of events.filter(isBreathingAlarm)) {
    yield createEntry(waveformsCollection, createSampleWaveform(event, random), event.id);
  }
  const trendTuples = trendPoints.map((point) => encodeTrendPoint(session, point));
  yield* createPageEntries(segmentsCollection, segments.map(encodeSegment), session.id);
  yield* createPageEntries(eventsCollection, events, session.id);
  yield* createPageEntries(trendCollection, trendTuples, session.id);
}

/**
 * Yields the keys and values of a baby, the paired simulated mat, reminders, and `dayCount` days of sessions and feeds
 * that end before `endAt`. Each day is seeded by its date, so a longer history ends with the same days as a shorter one.
 */
export function* createSampleHistory({ dayCount, endAt }: { dayCount: number; endAt: number }): Generator<StoredEntry> {
  const { slowBpm, fastBpm, apneaSeconds } = DEFAULT_SETTINGS;
  const header = {
    babyId: BABY_ID,
    matId: SIMULATED_MAT.id,
    state: 'ended',
    limits: { slowBpm, fastBpm, apneaSeconds },
  } as const;
  const sessionsByMonth = new Map<string, SleepSession[]>();
  const feedsByMonth = new Map<string, FeedLog[]>();

  yield* createProfileEntries(dayCount, endAt);
  for (const day of eachDayOfInterval({ start: subDays(endAt, dayCount), end: endAt })) {
    const random = createSampleRandom(day.getTime() / MINUTE_MS);
    for (const range of planSessions(day, random)) {
      const feedAt = range.endAt + FEED_DELAY_MS;
      if (feedAt > endAt) break;
      const id = `sample-${range.startAt / MINUTE_MS}`;
      const record = createSampleSession({ ...header, id }, range, random);
      yield* createChildEntries(record, random);
      getMonthPartitions(getSessionRange(record.session)).forEach((month) =>
        appendToList(sessionsByMonth, month, record.session),
      );
      appendToList(feedsByMonth, getMonthPartition(feedAt), { id, at: feedAt, note: random.pickItem(FEED_NOTES) });
    }
  }
  for (const [month, sessions] of sessionsByMonth) yield createEntry(sessionsCollection, sessions, month);
  for (const [month, feeds] of feedsByMonth) yield createEntry(feedsCollection, feeds, month);
}
