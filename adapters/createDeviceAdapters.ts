import AsyncStorage from '@react-native-async-storage/async-storage';

import { createDeviceAlarmOutput } from './alarmOutput/deviceAlarmOutput';
import { createExpoAudioPlayer } from './audioPlayer/expoAudioPlayer';
import { NativeDateTimePicker } from './dateTimePicker/NativeDateTimePicker';
import { createExpoDeviceControl } from './deviceControl/expoDeviceControl';
import { createExpoFileAccess } from './fileAccess/expoFileAccess';
import type { MatLink } from './matLink/types';
import { createExpoNotifier } from './notifier/expoNotifier';
import type { Adapters } from './types';

/** The phone's real capabilities, around `matLink`. */
export function createDeviceAdapters(matLink: MatLink): Adapters {
  const notifier = createExpoNotifier();
  return {
    matLink,
    notifier,
    audioPlayer: createExpoAudioPlayer(),
    alarmOutput: createDeviceAlarmOutput({ notifier }),
    fileAccess: createExpoFileAccess(),
    keyValueStorage: AsyncStorage,
    deviceControl: createExpoDeviceControl(),
    DateTimePicker: NativeDateTimePicker,
  };
}
