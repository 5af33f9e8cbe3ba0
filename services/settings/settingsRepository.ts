import { babySchema, type Baby } from '@/domain/settings/baby';
import { settingsSchema, type Settings } from '@/domain/settings/settings';
import type { Collection } from '@/services/storage/collection';

export const settingsCollection: Collection<Settings> = { name: 'settings', schema: settingsSchema };
export const babyCollection: Collection<Baby> = { name: 'baby', schema: babySchema };
