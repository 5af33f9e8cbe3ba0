import type { NotificationChannelInput, NotificationContentInput, NotificationHandler } from 'expo-notifications';
import { Platform } from 'react-native';

import { createEmitter } from '@/domain/emitter';

export * from 'expo-notifications/build/NotificationChannelManager.types';
export {
  AndroidNotificationPriority,
  SchedulableTriggerInputTypes,
} from 'expo-notifications/build/Notifications.types';
export { PermissionStatus } from 'expo';

/** Every scheduling call takes this long, and cancelling takes no time. */
export const SCHEDULE_LATENCY_MS = 50;

interface Request {
  identifier: string;
  content: NotificationContentInput;
  trigger: { date?: number; seconds?: number; channelId: string } | null;
}

function createState() {
  return {
    permission: { status: 'granted', granted: true, canAskAgain: true },
    promptResult: { status: 'granted', granted: true, canAskAgain: true },
    channels: new Map<string, NotificationChannelInput>(),
    pending: new Map<string, Request>(),
    delivered: new Map<string, Request>(),
    handler: null as NotificationHandler | null,
    lastResponse: null as object | null,
    responses: createEmitter<object>(),
  };
}

export const library = createState();

export function resetLibrary() {
  Object.assign(library, createState());
}

export function tapNotification(id: string) {
  library.lastResponse = { notification: { request: library.delivered.get(id) } };
  library.responses.emit(library.lastResponse);
}

export async function scheduleNotificationAsync(request: Request) {
  await new Promise((resolve) => setTimeout(resolve, SCHEDULE_LATENCY_MS));
  const { identifier, trigger } = request;
  const isAndroid = Platform.OS === 'android';
  // Android would use a fallback channel, which has the default sound.
  if (isAndroid && !library.channels.has(trigger?.channelId ?? '')) throw new Error('Unknown channel');
  if (trigger?.seconds !== undefined) {
    if (!isAndroid && trigger.seconds < 60) throw new Error('time interval must be at least 60 if repeating');
    library.pending.set(identifier, request);
  } else if (trigger?.date === undefined) {
    library.delivered.set(identifier, request);
  } else if (isAndroid) {
    if (trigger.date >= Date.now()) library.pending.set(identifier, request);
    else library.pending.delete(identifier);
  } else {
    if (Math.floor(trigger.date / 1000) * 1000 <= Date.now()) throw new Error('time interval must be greater than 0');
    library.pending.set(identifier, request);
  }
}

/** An existing channel keeps its sound and importance. */
export async function setNotificationChannelAsync(id: string, channel: NotificationChannelInput) {
  if (!library.channels.has(id)) library.channels.set(id, channel);
}

export const getNotificationChannelsAsync = async () =>
  [...library.channels].map(([id, channel]) => ({ ...channel, id }));
export const getPermissionsAsync = async () => library.permission;
export const requestPermissionsAsync = async () => (library.permission = library.promptResult);
export const cancelScheduledNotificationAsync = async (id: string) => library.pending.delete(id);
export const cancelAllScheduledNotificationsAsync = async () => library.pending.clear();
export const dismissNotificationAsync = async (id: string) => library.delivered.delete(id);
export const dismissAllNotificationsAsync = async () => library.delivered.clear();
export const getAllScheduledNotificationsAsync = async () => [...library.pending.values()];
export const setNotificationHandler = (handler: NotificationHandler) => (library.handler = handler);
export const getLastNotificationResponse = () => library.lastResponse;
export const addNotificationResponseReceivedListener = (listener: (response: object) => void) => ({
  remove: library.responses.subscribe(listener),
});
