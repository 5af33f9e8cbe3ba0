import { useStore } from 'zustand';

import type { PermissionStatus } from '@/adapters/notifier/types';
import { useServices } from '@/contexts/ServicesContext';
import { sortByNextOccurrence, type UpcomingReminder } from '@/domain/feeding/occurrences';
import type { FeedLog } from '@/domain/feeding/types';

import { useNow } from './useNow';

export interface FeedingView {
  now: number;
  /** Soonest first, with the disabled ones last. Null while unreadable. */
  reminders: UpcomingReminder[] | null;
  nextReminder: UpcomingReminder | null;
  /** Newest first. Null while unreadable. */
  recentFeeds: FeedLog[] | null;
  hasSchedulingFailed: boolean;
  /** Undefined until the first check. */
  notificationPermission: PermissionStatus | undefined;
}

export function useFeeding(): FeedingView {
  const { feeding, preflight } = useServices();
  const now = useNow();
  const { reminders, recentFeeds, hasSchedulingFailed } = useStore(feeding.store);
  const notificationPermission = useStore(preflight.store, (state) => state.readiness?.notificationPermission);
  const sortedReminders = reminders && sortByNextOccurrence(reminders, now);

  return {
    now,
    reminders: sortedReminders,
    nextReminder: sortedReminders?.find(({ reminder }) => reminder.enabled) ?? null,
    recentFeeds,
    hasSchedulingFailed,
    notificationPermission,
  };
}
