import * as Notifications from 'expo-notifications';

import { createSerialQueue } from '@/domain/serialQueue';
import { SECOND_MS } from '@/domain/time';

import { getSoundFileName } from '../alarmOutput/alarmSignals';
import { createChannel, getChannelId, hasMutedAlarmChannel } from './channels';
import type { NotificationKind, NotificationRequest, NotificationTap, Notifier, PermissionStatus } from './types';

const {
  AndroidNotificationPriority,
  PermissionStatus: LibraryPermission,
  SchedulableTriggerInputTypes,
} = Notifications;

const KIND_CONTENT: Record<NotificationKind, Notifications.NotificationContentInput> = {
  alarm: { interruptionLevel: 'timeSensitive', priority: AndroidNotificationPriority.MAX },
  notice: { interruptionLevel: 'active', priority: AndroidNotificationPriority.DEFAULT },
  reminder: { interruptionLevel: 'timeSensitive', priority: AndroidNotificationPriority.HIGH },
};

function getKind({ request }: Notifications.Notification): NotificationKind {
  const kind = request.content.data?.kind;
  return kind === 'alarm' || kind === 'reminder' ? kind : 'notice';
}

function parseTap({ notification }: Notifications.NotificationResponse): NotificationTap {
  return { id: notification.request.identifier, kind: getKind(notification) };
}

/** Both platforms lose a date that has passed when the native call runs, and iOS truncates it to the second. */
function getTriggerDate(at: number): number {
  return Math.ceil(Math.max(at, Date.now() + SECOND_MS) / SECOND_MS) * SECOND_MS;
}

async function getPermission(): Promise<PermissionStatus> {
  // Android 13+ reports `denied` before the first prompt, and sets `granted` even when notifications are turned off.
  const { status, canAskAgain, granted } = await Notifications.getPermissionsAsync();
  if (status === LibraryPermission.GRANTED) return (await hasMutedAlarmChannel()) ? 'denied' : 'granted';
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

async function scheduleNotification({ id, kind, at, title, body, sound }: NotificationRequest): Promise<boolean> {
  const { status } = await Notifications.getPermissionsAsync();
  if (status !== LibraryPermission.GRANTED) return false;
  await createChannel(kind, sound);

  const isImmediate = at === null || at <= Date.now();
  // A dated request replaces a pending one atomically. On Android an immediate request does not.
  if (isImmediate) await Notifications.cancelScheduledNotificationAsync(id);
  const channelId = getChannelId(kind, sound);
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { ...KIND_CONTENT[kind], title, body, sound: getSoundFileName(sound), data: { kind } },
    trigger: isImmediate
      ? { channelId }
      : { type: SchedulableTriggerInputTypes.DATE, date: getTriggerDate(at), channelId },
  });
  return true;
}

async function cancelNotification(id: string): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(id);
  await Notifications.dismissNotificationAsync(id);
}

export function createExpoNotifier(): Notifier {
  const enqueue = createSerialQueue();
  const runningSchedules = new Set<Promise<boolean>>();

  // Without a handler, the library drops notifications that arrive in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async (notification) => ({
      // The app shows its own banner for a notice.
      shouldShowBanner: getKind(notification) !== 'notice',
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission,
    async requestPermission() {
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      return (await getPermission()) === 'granted' ? 'granted' : 'denied';
    },
    schedule(request) {
      const result = enqueue(request.id, () => scheduleNotification(request));
      runningSchedules.add(result);
      return result.finally(() => runningSchedules.delete(result));
    },
    cancel: (id) => enqueue(id, () => cancelNotification(id)),
    async cancelAll() {
      await Promise.allSettled([...runningSchedules]);
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    async getPendingIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    onTap(listener) {
      // The tap that launches the app precedes every listener.
      const lastResponse = Notifications.getLastNotificationResponse();
      if (lastResponse) listener(parseTap(lastResponse));
      const subscription = Notifications.addNotificationResponseReceivedListener((response) =>
        listener(parseTap(response)),
      );
      return () => subscription.remove();
    },
  };
}
