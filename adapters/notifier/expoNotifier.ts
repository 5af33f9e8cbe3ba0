import * as Notifications from 'expo-notifications';

import { createSerialQueue } from '@/domain/serialQueue';
import { SECOND_MS } from '@/domain/time';

import { getSoundFileName, VIBRATION_PATTERN_MS } from '../alarmOutput/alarmSignals';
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

function getTrigger({ kind, at, sound, isRepeating }: NotificationRequest): Notifications.NotificationTriggerInput {
  const channelId = getChannelId(kind, sound);
  if (at === null) return { channelId };
  if (!isRepeating) return { type: SchedulableTriggerInputTypes.DATE, date: getTriggerDate(at), channelId };
  const seconds = Math.ceil((at - Date.now()) / SECOND_MS);
  return { type: SchedulableTriggerInputTypes.TIME_INTERVAL, seconds, repeats: true, channelId };
}

function getContent({ kind, title, body, sound }: NotificationRequest): Notifications.NotificationContentInput {
  // Android shows no banner for content that has neither a sound nor a vibration.
  const signals = sound === null ? { sound: false, vibrate: VIBRATION_PATTERN_MS } : { sound: getSoundFileName(sound) };
  return { ...KIND_CONTENT[kind], ...signals, title, body, data: { kind } };
}

async function getPermission(): Promise<PermissionStatus> {
  // Android 13+ reports `denied` before the first prompt, and sets `granted` even when notifications are turned off.
  const { status, canAskAgain, granted, ios } = await Notifications.getPermissionsAsync();
  if (status !== LibraryPermission.GRANTED) return canAskAgain && !granted ? 'undetermined' : 'denied';
  return ios?.allowsSound === false || (await hasMutedAlarmChannel()) ? 'denied' : 'granted';
}

async function scheduleNotification(request: NotificationRequest): Promise<boolean> {
  const { id, kind, at, sound } = request;
  const { status } = await Notifications.getPermissionsAsync();
  if (status !== LibraryPermission.GRANTED) return false;
  await createChannel(kind, sound);

  const isImmediate = at === null || at <= Date.now();
  // A dated request replaces a pending one atomically. On Android an immediate request does not.
  if (isImmediate) await Notifications.cancelScheduledNotificationAsync(id);
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: getContent(request),
    trigger: getTrigger(isImmediate ? { ...request, at: null } : request),
  });
  // A postponed alarm no longer applies, and Android plays its sound until it is dismissed.
  if (kind === 'alarm' && !isImmediate) await Notifications.dismissNotificationAsync(id);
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
