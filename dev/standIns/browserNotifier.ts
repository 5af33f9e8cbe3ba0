import type { NotificationRequest, NotificationTap, Notifier, PermissionStatus } from '@/adapters/notifier/types';
import { createEmitter } from '@/domain/emitter';

import { createTimedQueue } from './timedQueue';

/** A request whose `at` is its delivery time. */
type StoredNotification = NotificationRequest & { at: number };

export interface BrowserNotifier extends Notifier {
  permission: PermissionStatus;
  /** The result of the prompt, which is shown only while `permission` is `undetermined`. */
  promptResult: PermissionStatus;
  /** Not yet delivered, soonest first. */
  readonly pending: StoredNotification[];
  /** Delivered and not dismissed, oldest first. */
  readonly delivered: StoredNotification[];
  /** Every delivery, including those dismissed or replaced since. */
  readonly deliveryHistory: StoredNotification[];
  setPermission(permission: PermissionStatus): void;
  /** Taps a delivered notification, which dismisses it. */
  tap(id: string): void;
}

/** Keeps notifications in memory and displays none. */
export function createBrowserNotifier(): BrowserNotifier {
  const queue = createTimedQueue<StoredNotification>();
  const taps = createEmitter<NotificationTap>();

  const notifier: BrowserNotifier = {
    permission: 'granted',
    promptResult: 'granted',
    get pending() {
      return queue.getPending();
    },
    get delivered() {
      return queue.getDue();
    },
    get deliveryHistory() {
      return queue.getHistory();
    },
    setPermission(permission) {
      notifier.permission = permission;
    },
    tap(id) {
      const notification = notifier.delivered.find((candidate) => candidate.id === id);
      if (!notification) throw new Error(`No delivered notification has id "${id}".`);
      queue.remove(id);
      taps.emit({ id, kind: notification.kind });
    },
    getPermission: async () => notifier.permission,
    async requestPermission() {
      if (notifier.permission === 'undetermined') notifier.permission = notifier.promptResult;
      return notifier.permission;
    },
    async schedule(request) {
      if (notifier.permission !== 'granted') return false;
      queue.add({ ...request, at: Math.max(request.at ?? 0, Date.now()) });
      return true;
    },
    cancel: async (id) => queue.remove(id),
    cancelAll: async () => queue.clear(),
    getPendingIds: async () => notifier.pending.map(({ id }) => id),
    onTap: taps.subscribe,
  };
  return notifier;
}
