import { AccessibilityInfo } from 'react-native';

import { createExpoAudioPlayer } from '@/adapters/audioPlayer/expoAudioPlayer';
import type { MatLink } from '@/adapters/matLink/types';
import type { Adapters } from '@/adapters/types';

import { createBrowserAlarmOutput, type BrowserAlarmOutput } from './browserAlarmOutput';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { createBrowserDeviceControl, type BrowserDeviceControl } from './browserDeviceControl';
import { createBrowserFileAccess } from './browserFileAccess';
import { createBrowserNotifier, type BrowserNotifier } from './browserNotifier';
import { createBrowserStorage, type BrowserStorage } from './browserStorage';

export interface BrowserAdapters extends Adapters {
  notifier: BrowserNotifier;
  alarmOutput: BrowserAlarmOutput;
  deviceControl: BrowserDeviceControl;
  keyValueStorage: BrowserStorage;
}

export function createBrowserAdapters(matLink: MatLink): BrowserAdapters {
  // react-native-web does not have this method, with which the alarm takes a screen reader's focus.
  AccessibilityInfo.sendAccessibilityEvent = () => {};

  return {
    matLink,
    notifier: createBrowserNotifier(),
    alarmOutput: createBrowserAlarmOutput(),
    audioPlayer: createExpoAudioPlayer(),
    fileAccess: createBrowserFileAccess(),
    keyValueStorage: createBrowserStorage(),
    deviceControl: createBrowserDeviceControl(),
    DateTimePicker: BrowserDateTimePicker,
  };
}
