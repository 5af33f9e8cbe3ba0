import { useRef } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import type { FeedingReminder, FeedLog } from '@/domain/feeding/types';

import { useTimeFormat } from './useTimeFormat';

const DOUBLE_TAP_MS = 1000;

/** No action rejects: a failure is shown in a toast. `onSuccess` lets an editor stay open after one. */
interface FeedingActions {
  logFeed(): Promise<void>;
  saveFeed(feed: FeedLog, onSuccess: () => void): Promise<void>;
  deleteFeed(feed: FeedLog, onSuccess: () => void): Promise<void>;
  saveReminder(reminder: FeedingReminder, onSuccess?: () => void): Promise<void>;
  deleteReminder(reminder: FeedingReminder, onSuccess: () => void): Promise<void>;
  requestNotificationPermission(): Promise<void>;
  rescheduleReminders(): Promise<void>;
  reload(): Promise<void>;
}

export function useFeedingActions(): FeedingActions {
  const { feeding, preflight } = useServices();
  const showToast = useToast();
  const { formatTime } = useTimeFormat();
  const lastLogTapMs = useRef(-Infinity);

  async function runChange(change: () => Promise<void>, onSuccess?: () => void): Promise<void> {
    try {
      await change();
      onSuccess?.();
    } catch {
      showToast({ message: 'That wasn’t saved, because Lulltide can’t read its feeding data.', isError: true });
    }
  }

  function offerUndo(message: string, undo: () => Promise<void>): void {
    showToast({ message, action: { label: 'Undo', onPress: () => void runChange(undo) } });
  }

  async function requestNotificationPermission(): Promise<void> {
    await preflight.requestNotificationPermission();
    await feeding.rescheduleReminders();
  }

  return {
    requestNotificationPermission,
    rescheduleReminders: feeding.rescheduleReminders,
    reload: feeding.load,

    async logFeed() {
      if (performance.now() - lastLogTapMs.current < DOUBLE_TAP_MS) return;
      lastLogTapMs.current = performance.now();
      await runChange(async () => {
        const feed = await feeding.logFeed();
        offerUndo(`Feed logged at ${formatTime(feed.at)}`, () => feeding.deleteFeed(feed.id));
      });
    },

    saveFeed: (feed, onSuccess) => runChange(() => feeding.saveFeed(feed), onSuccess),

    deleteFeed: (feed, onSuccess) =>
      runChange(async () => {
        await feeding.deleteFeed(feed.id);
        offerUndo('Feed deleted', () => feeding.saveFeed(feed));
      }, onSuccess),

    saveReminder: (reminder, onSuccess) =>
      runChange(async () => {
        await feeding.saveReminder(reminder);
        const canPrompt = preflight.store.getState().readiness?.notificationPermission === 'undetermined';
        if (reminder.enabled && canPrompt) void requestNotificationPermission();
      }, onSuccess),

    deleteReminder: (reminder, onSuccess) =>
      runChange(async () => {
        await feeding.deleteReminder(reminder.id);
        offerUndo('Reminder deleted', () => feeding.saveReminder(reminder));
      }, onSuccess),
  };
}
