import { AUDIO_COLLECTIONS } from '@/services/audio/audioRepository';
import { feedsCollection, remindersCollection } from '@/services/feeding/feedingRepository';
import { matCollection } from '@/services/mat/matRepository';
import { babyCollection, settingsCollection } from '@/services/settings/settingsRepository';
import { SLEEP_COLLECTIONS } from '@/services/sleep/sleepRepository';
import type { Collection } from '@/services/storage/collection';

export const SINGLE_VALUE_COLLECTIONS: Collection[] = [babyCollection, settingsCollection, remindersCollection];

export const PARTITIONED_COLLECTIONS: Collection[] = [feedsCollection, ...SLEEP_COLLECTIONS];

/** Collections that describe this phone. A backup leaves them out and a restore keeps them. */
export const DEVICE_COLLECTIONS: Collection[] = [matCollection, ...AUDIO_COLLECTIONS];

export function findBackupCollection(key: string): Collection | undefined {
  return (
    SINGLE_VALUE_COLLECTIONS.find(({ name }) => key === name) ??
    PARTITIONED_COLLECTIONS.find(({ name }) => key.startsWith(`${name}/`))
  );
}
