import { AndroidAudioUsage, AndroidImportance, type Notification } from 'expo-notifications';
import { Platform } from 'react-native';

import { createExpoNotifier } from '@/adapters/notifier/expoNotifier';
import type { NotificationRequest, Notifier } from '@/adapters/notifier/types';

import { library, resetLibrary, SCHEDULE_LATENCY_MS, tapNotification } from './expoNotificationsMock';

jest.mock('expo-notifications', () => jest.requireActual('./expoNotificationsMock'));

const NOW = Date.UTC(2027, 0, 11, 2);
const request: NotificationRequest = { id: 'a', kind: 'alarm', at: null, title: 'Title', body: 'Body', sound: 'pulse' };

let notifier: Notifier;

async function scheduleNotification(changes: Partial<NotificationRequest> = {}) {
  const result = notifier.schedule({ ...request, ...changes });
  await jest.advanceTimersByTimeAsync(SCHEDULE_LATENCY_MS);
  return result;
}

function getDeliveredChannel(id: string) {
  return library.channels.get(library.delivered.get(id)!.trigger!.channelId)!;
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  resetLibrary();
  notifier = createExpoNotifier();
});

afterEach(() => jest.restoreAllMocks());

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', platform));

  it('delivers a request without a time at once', async () => {
    expect(await scheduleNotification()).toBe(true);
    expect(library.delivered.get('a')?.content).toMatchObject({ title: 'Title', body: 'Body', sound: 'pulse.wav' });
  });

  it('delivers a request whose time has passed', async () => {
    await scheduleNotification({ at: NOW - 1 });
    expect(library.delivered.has('a')).toBe(true);
  });

  it('keeps a request that falls due during the native call', async () => {
    await scheduleNotification({ at: NOW + 10 });
    expect(await notifier.getPendingIds()).toEqual(['a']);
  });

  it('rounds a time up to the second, so that it never fires early', async () => {
    await scheduleNotification({ at: NOW + 3500 });
    expect(library.pending.get('a')?.trigger?.date).toBe(NOW + 4000);
  });

  it('keeps the earlier request pending while it is being postponed', async () => {
    await scheduleNotification({ at: NOW + 30_000 });
    void notifier.schedule({ ...request, at: NOW + 40_000 });

    await jest.advanceTimersByTimeAsync(SCHEDULE_LATENCY_MS - 1);
    expect(library.pending.get('a')?.trigger?.date).toBe(NOW + 30_000);
    await jest.advanceTimersByTimeAsync(1);
    expect(library.pending.get('a')?.trigger?.date).toBe(NOW + 40_000);
  });

  it('replaces a pending request with an immediate one', async () => {
    await scheduleNotification({ at: NOW + 30_000 });
    await scheduleNotification();
    expect(library.pending.size).toBe(0);
  });

  it.each(['cancel', 'cancelAll'] as const)('%s removes a request that is still being scheduled', async (method) => {
    void notifier.schedule({ ...request, at: NOW + 30_000 });
    void notifier[method]('a');
    await jest.advanceTimersByTimeAsync(SCHEDULE_LATENCY_MS);
    expect(library.pending.size).toBe(0);
  });

  it.each(['cancel', 'cancelAll'] as const)('%s dismisses a delivered notification', async (method) => {
    await scheduleNotification();
    await notifier[method]('a');
    expect(library.delivered.size).toBe(0);
  });

  it('schedules nothing without the permission', async () => {
    library.permission = { status: 'denied', granted: false, canAskAgain: false };
    expect(await scheduleNotification()).toBe(false);
    expect(library.delivered.size).toBe(0);
  });
});

it('marks an alarm as time-sensitive', async () => {
  await scheduleNotification();
  expect(library.delivered.get('a')?.content.interruptionLevel).toBe('timeSensitive');
});

describe('Android channels', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  it('plays an alarm on the alarm stream with the highest importance', async () => {
    await scheduleNotification();
    expect(getDeliveredChannel('a')).toMatchObject({
      importance: AndroidImportance.MAX,
      audioAttributes: { usage: AndroidAudioUsage.ALARM },
    });
  });

  it('plays the new sound after the alarm sound changes', async () => {
    await scheduleNotification({ sound: 'pulse' });
    await scheduleNotification({ sound: 'bells' });
    expect(getDeliveredChannel('a').sound).toBe('bells.wav');
  });

  it('keeps a reminder off the alarm stream', async () => {
    await scheduleNotification({ kind: 'reminder', sound: 'notice' });
    expect(getDeliveredChannel('a').audioAttributes).toBeUndefined();
  });

  it.each([
    ['alarm', 'denied'],
    ['notice', 'granted'],
  ] as const)('reports a muted %s channel as %s', async (kind, expectedPermission) => {
    await scheduleNotification({ kind });
    getDeliveredChannel('a').importance = AndroidImportance.LOW;
    expect(await notifier.getPermission()).toBe(expectedPermission);
  });
});

describe('permission', () => {
  it.each([
    ['iOS before the prompt', { status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
    ['Android 13 before the prompt', { status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
    [
      'iOS with sounds off',
      { status: 'granted', granted: true, canAskAgain: true, ios: { allowsSound: false } },
      'denied',
    ],
    ['a final refusal', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
    ['Android 13 with notifications turned off', { status: 'denied', granted: true, canAskAgain: true }, 'denied'],
  ])('is read for %s', async (_name, permission, expectedPermission) => {
    library.permission = permission;
    expect(await notifier.getPermission()).toBe(expectedPermission);
  });

  it('is granted after an accepted prompt', async () => {
    library.permission = { status: 'undetermined', granted: false, canAskAgain: true };
    expect(await notifier.requestPermission()).toBe('granted');
  });

  it('is denied after a refused prompt that could be shown again', async () => {
    library.promptResult = { status: 'denied', granted: false, canAskAgain: true };
    expect(await notifier.requestPermission()).toBe('denied');
  });
});

it.each([
  ['alarm', true],
  ['reminder', true],
  ['notice', false],
] as const)('in the foreground, a notification of kind %s sounds, with banner %s', async (kind, shouldShowBanner) => {
  await scheduleNotification({ kind });
  const notification = { request: library.delivered.get('a') } as Notification;
  expect(await library.handler?.handleNotification(notification)).toMatchObject({
    shouldPlaySound: true,
    shouldShowBanner,
  });
});

describe('taps', () => {
  const listener = jest.fn();

  beforeEach(async () => {
    listener.mockClear();
    await scheduleNotification({ kind: 'reminder' });
  });

  it('reports the id and kind', () => {
    notifier.onTap(listener);
    tapNotification('a');
    expect(listener.mock.calls).toEqual([[{ id: 'a', kind: 'reminder' }]]);
  });

  it('reports the tap that launched the app', () => {
    tapNotification('a');
    createExpoNotifier().onTap(listener);
    expect(listener.mock.calls).toEqual([[{ id: 'a', kind: 'reminder' }]]);
  });

  it('reports nothing after unsubscribing', () => {
    notifier.onTap(listener)();
    tapNotification('a');
    expect(listener).not.toHaveBeenCalled();
  });
});
