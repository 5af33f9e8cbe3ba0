import { HOUR_MS, SECOND_MS } from '@/domain/time';

import { getOccurrences } from './occurrences';
import type { FeedingReminder } from './types';

/** iOS keeps 64 pending notifications per app. The remainder is reserved for alarms and the watchdog. */
const MAX_PENDING_COUNT = 50;

const HORIZON_MS = 48 * HOUR_MS;
/** Android can deliver a notification late, and cancelling it in that time would lose it. */
const LATE_DELIVERY_MS = HOUR_MS;
/** Replacing a notification this close to its time could pass the OS a past date, which Android drops. */
const MIN_REPLACEMENT_LEAD_MS = 10 * SECOND_MS;
const ID_PREFIX = 'reminder:';

export interface PlannedNotification {
  id: string;
  at: number;
  /** The labels of all reminders due at `at`, which share one notification. */
  labels: string[];
  isLast: boolean;
}

export interface NotificationPlan {
  idsToCancel: string[];
  notificationsToSchedule: PlannedNotification[];
}

function groupLabelsByOccurrence(reminders: readonly FeedingReminder[], now: number): Map<number, Set<string>> {
  const labelsByOccurrence = new Map<number, Set<string>>();
  for (const reminder of reminders.filter(({ enabled }) => enabled)) {
    for (const at of getOccurrences(reminder, now - LATE_DELIVERY_MS, now + HORIZON_MS)) {
      labelsByOccurrence.set(at, (labelsByOccurrence.get(at) ?? new Set<string>()).add(reminder.label));
    }
  }
  return labelsByOccurrence;
}

/**
 * Returns the changes that leave the soonest occurrences of `reminders` pending. An id derives from its time, so
 * applying a plan twice changes nothing. Ids in `pendingIds` that belong to other features are never cancelled.
 */
export function planNotifications(
  reminders: readonly FeedingReminder[],
  pendingIds: readonly string[],
  now: number,
): NotificationPlan {
  const notifications = [...groupLabelsByOccurrence(reminders, now)]
    .map(([at, labels]) => ({ id: `${ID_PREFIX}${at}`, at, labels: [...labels] }))
    .filter(({ id, at }) => at > now || pendingIds.includes(id))
    .sort((first, second) => first.at - second.at)
    .slice(0, MAX_PENDING_COUNT)
    .map((notification, index, { length }) => ({ ...notification, isLast: index === length - 1 }));
  const plannedIds = new Set(notifications.map(({ id }) => id));

  return {
    idsToCancel: pendingIds.filter((id) => id.startsWith(ID_PREFIX) && !plannedIds.has(id)),
    notificationsToSchedule: notifications.filter(
      ({ id, at }) => at > now + MIN_REPLACEMENT_LEAD_MS || !pendingIds.includes(id),
    ),
  };
}
