import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { ALARM_SOUNDS, type SoundName } from '@/domain/settings/settings';

import { getSoundFileName, VIBRATION_PATTERN_MS } from '../alarmOutput/alarmSignals';
import type { NotificationKind } from './types';

const { AndroidAudioContentType, AndroidAudioUsage, AndroidImportance, AndroidNotificationVisibility } = Notifications;

const NO_SOUND_NAME = 'silent';

const KIND_LABELS: Record<NotificationKind, string> = {
  alarm: 'Alarms',
  notice: 'Notices',
  reminder: 'Feeding reminders',
};

const KIND_OPTIONS: Record<NotificationKind, Omit<Notifications.NotificationChannelInput, 'name'>> = {
  alarm: {
    importance: AndroidImportance.MAX,
    // Alarm usage selects the alarm volume, which silent mode leaves on.
    audioAttributes: { usage: AndroidAudioUsage.ALARM, contentType: AndroidAudioContentType.SONIFICATION },
    lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
    enableVibrate: true,
    vibrationPattern: VIBRATION_PATTERN_MS,
  },
  notice: { importance: AndroidImportance.DEFAULT, enableVibrate: false },
  reminder: { importance: AndroidImportance.HIGH, enableVibrate: true },
};

/** Android fixes a channel's sound when it is created, so each pair of kind and sound has its own channel. */
export function getChannelId(kind: NotificationKind, sound: SoundName | null): string {
  return `${kind}-${sound ?? NO_SOUND_NAME}`;
}

/** The user has turned the channel off, or set it to silent. */
function isMuted({ importance }: Notifications.NotificationChannel): boolean {
  return importance < AndroidImportance.DEFAULT;
}

/** Creates the Android channel if it does not exist. */
export async function createChannel(kind: NotificationKind, sound: SoundName | null): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(getChannelId(kind, sound), {
    ...KIND_OPTIONS[kind],
    name: kind === 'alarm' ? `${KIND_LABELS.alarm} (${sound ?? NO_SOUND_NAME})` : KIND_LABELS[kind],
    sound: sound && getSoundFileName(sound),
  });
}

export async function hasMutedAlarmChannel(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channels = await Notifications.getNotificationChannelsAsync();
  return ALARM_SOUNDS.some((sound) =>
    channels.some((channel) => channel.id === getChannelId('alarm', sound) && isMuted(channel)),
  );
}
