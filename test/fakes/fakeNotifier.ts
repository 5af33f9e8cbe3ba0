import { type BrowserNotifier, createBrowserNotifier } from '@/dev/standIns/browserNotifier';

const IOS_MAX_PENDING_COUNT = 64;

export type FakeNotifier = BrowserNotifier;

/** In-memory notifications with the permission granted. As on iOS, only the soonest 64 stay pending. */
export function createFakeNotifier(): FakeNotifier {
  const notifier = createBrowserNotifier();
  const { schedule, cancel } = notifier;
  notifier.schedule = (request) => {
    const result = schedule(request);
    notifier.pending.slice(IOS_MAX_PENDING_COUNT).forEach(({ id }) => void cancel(id));
    return result;
  };
  return notifier;
}
