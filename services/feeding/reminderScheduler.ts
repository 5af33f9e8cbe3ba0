import type { NotificationRequest, Notifier } from '@/adapters/notifier/types';
import { planNotifications, type PlannedNotification } from '@/domain/feeding/notificationPlan';
import type { FeedingReminder } from '@/domain/feeding/types';

export interface ReminderScheduler {
  /** Makes the pending notifications match `reminders`. Never rejects; resolves with false if the OS call failed. */
  schedule(reminders: readonly FeedingReminder[]): Promise<boolean>;
}

function createRequest({ id, at, labels, isLast }: PlannedNotification): NotificationRequest {
  return {
    id,
    at,
    kind: 'reminder',
    sound: 'notice',
    title: labels.join(', '),
    body: isLast ? 'Time for a feed. Open Lulltide so that your reminders continue.' : 'Time for a feed.',
  };
}

/** Applies one plan at a time. Calls made during a run share the next run, which uses the latest reminders. */
export function createReminderScheduler(notifier: Notifier): ReminderScheduler {
  let latestReminders: readonly FeedingReminder[] = [];
  let lastRun = Promise.resolve(true);
  let isRunQueued = false;

  async function applyPlan(): Promise<boolean> {
    isRunQueued = false;
    try {
      const pendingIds = await notifier.getPendingIds();
      const plan = planNotifications(latestReminders, pendingIds, Date.now());
      // Cancelling comes first, so that the pending count stays within its limit throughout.
      for (const id of plan.idsToCancel) await notifier.cancel(id);
      for (const notification of plan.notificationsToSchedule) await notifier.schedule(createRequest(notification));
      return true;
    } catch {
      return false;
    }
  }

  return {
    schedule(reminders) {
      latestReminders = reminders;
      if (!isRunQueued) {
        isRunQueued = true;
        lastRun = lastRun.then(applyPlan);
      }
      return lastRun;
    },
  };
}
