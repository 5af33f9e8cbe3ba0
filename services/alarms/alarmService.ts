import { createStore } from 'zustand/vanilla';

import type { AlarmOutput, AlarmRequest } from '@/adapters/alarmOutput/types';
import type { DeviceControl } from '@/adapters/deviceControl/types';
import type { Notifier } from '@/adapters/notifier/types';
import type { Alarm } from '@/domain/monitoring/types';
import type { Settings } from '@/domain/settings/settings';
import { SECOND_MS } from '@/domain/time';
import type { AudioService } from '@/services/audio/audioService';
import type { SettingsService } from '@/services/settings/settingsService';
import { EVENT_LABELS } from '@/utils/eventLabels';
import { getAlarmMessage, TEST_ALARM_TITLE } from '@/utils/monitorLabels';

import { createAlarmNotifications } from './alarmNotifications';
import { createScheduledAlarms } from './scheduledAlarms';
import type { AlarmService, AlarmTestState } from './types';

const TEST_DURATION_MS = 5 * SECOND_MS;

interface Dependencies {
  alarmOutput: AlarmOutput;
  notifier: Notifier;
  deviceControl: Pick<DeviceControl, 'isForeground' | 'onForegroundChange'>;
  settings: SettingsService;
  audio: Pick<AudioService, 'setDucked'>;
}

function getAlarmRequest({ type }: Alarm, settings: Settings): AlarmRequest {
  const title = EVENT_LABELS[type];
  if (type === 'wake') return { title, sound: 'wake', shouldRaiseVolume: false };
  return { title, sound: settings.alarmSound, shouldRaiseVolume: settings.isVolumeOverrideEnabled };
}

export function createAlarmService(dependencies: Dependencies): AlarmService {
  const { alarmOutput, notifier, deviceControl, settings, audio } = dependencies;
  const store = createStore<AlarmTestState>(() => ({ testSound: null }));
  const notifications = createAlarmNotifications(notifier, alarmOutput);
  const scheduledAlarms = createScheduledAlarms(alarmOutput, () => getSettings().alarmSound);
  let soundingAlarm: Alarm | null = null;
  let testTimer: ReturnType<typeof setTimeout> | undefined;

  function getSettings(): Settings {
    return settings.store.getState().settings;
  }

  function setOutput(request: AlarmRequest | null): void {
    void (request === null ? alarmOutput.stopAlarm() : alarmOutput.startAlarm(request));
    audio.setDucked(request !== null);
  }

  function updateNotification(): void {
    if (soundingAlarm === null || deviceControl.isForeground()) {
      notifications.setAlarm(null);
      return;
    }
    const { title, sound } = getAlarmRequest(soundingAlarm, getSettings());
    notifications.setAlarm({ title, sound, body: getAlarmMessage(soundingAlarm) });
  }

  /** Returns whether a test was running. Leaves the output as it is. */
  function endTest(): boolean {
    if (store.getState().testSound === null) return false;
    clearTimeout(testTimer);
    store.setState({ testSound: null });
    return true;
  }

  function stopTest(): void {
    if (endTest()) setOutput(null);
  }

  function setSoundingAlarm(alarm: Alarm | null): void {
    const previousAlarm = soundingAlarm;
    soundingAlarm = alarm;
    if (alarm?.id !== previousAlarm?.id) {
      setOutput(alarm && getAlarmRequest(alarm, getSettings()));
      endTest();
      updateNotification();
    } else if (alarm && previousAlarm && getAlarmMessage(alarm) !== getAlarmMessage(previousAlarm)) {
      updateNotification();
    }
  }

  deviceControl.onForegroundChange((isForeground) => {
    // The timer that ends a test may not fire in the background.
    if (!isForeground) stopTest();
    updateNotification();
  });

  return {
    store,
    stopTest,
    setSoundingAlarm,
    setNotices: notifications.setNotices,
    scheduleDisconnectAlarm: scheduledAlarms.scheduleDisconnectAlarm,
    postponeWatchdogIfDue: scheduledAlarms.postponeWatchdogIfDue,
    cancelWatchdog: scheduledAlarms.cancelWatchdog,
    repeatNotificationIfDue: notifications.repeatIfDue,

    startTest(sound) {
      if (soundingAlarm !== null) return;
      clearTimeout(testTimer);
      testTimer = setTimeout(stopTest, TEST_DURATION_MS);
      setOutput({ title: TEST_ALARM_TITLE, sound, shouldRaiseVolume: getSettings().isVolumeOverrideEnabled });
      store.setState({ testSound: sound });
    },

    cancelAlarms() {
      soundingAlarm = null;
      endTest();
      setOutput(null);
      scheduledAlarms.scheduleDisconnectAlarm(null);
      notifications.cancelAll();
    },
  };
}
