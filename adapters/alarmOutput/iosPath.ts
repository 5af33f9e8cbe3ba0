import { Linking } from 'react-native';

import { SECOND_MS } from '@/domain/time';
import type { IosAlarmModule } from '@/modules/alarm-output';

import { createAlarmKit } from './alarmKit';
import type { AlarmPath } from './alarmPath';
import { tryCall } from './failures';
import { vibrateOnce } from './fallbackPath';
import type { MediaLoop } from './mediaLoop';
import type { AlarmRequest } from './types';

const SOUNDING_ALARM_ID = 'sounding-alarm';
/** The system alert's Stop button does not acknowledge the alarm. This is the time to open the app before it rings again. */
export const REALERT_DELAY_MS = 15 * SECOND_MS;

interface SoundingAlarm {
  request: AlarmRequest;
  alarmKitState: 'scheduling' | 'scheduled' | 'failed';
}

/** Rings through AlarmKit, and adds `mediaLoop` unless that would play on a headset or the mat. */
export function createIosPath(nativeModule: IosAlarmModule, mediaLoop: MediaLoop): AlarmPath {
  const alarmKit = createAlarmKit(nativeModule);
  let soundingAlarm: SoundingAlarm | null = null;

  function updateMediaLoop({ request, alarmKitState }: SoundingAlarm): void {
    const outputKind = tryCall('reading the media output', () => nativeModule.getMediaOutput().kind);
    const isExternal = outputKind !== undefined && outputKind !== 'phoneSpeaker';
    // An alarm on the wrong output is better than none.
    if (isExternal && alarmKitState !== 'failed') mediaLoop.stop();
    else mediaLoop.play(request.sound);
  }

  async function scheduleAlert(alarm: SoundingAlarm, at: number): Promise<void> {
    const { title, sound } = alarm.request;
    alarm.alarmKitState = 'scheduling';
    const isScheduled = await alarmKit.schedule({ id: SOUNDING_ALARM_ID, at, title, sound });
    alarm.alarmKitState = isScheduled ? 'scheduled' : 'failed';
    if (alarm === soundingAlarm) updateMediaLoop(alarm);
  }

  async function restoreStoppedAlert(alarm: SoundingAlarm): Promise<void> {
    if (alarm.alarmKitState !== 'scheduled' || (await alarmKit.hasAlarm(SOUNDING_ALARM_ID))) return;
    if (alarm === soundingAlarm) await scheduleAlert(alarm, Date.now() + REALERT_DELAY_MS);
  }

  return {
    systemAlarms: alarmKit,
    start(request) {
      soundingAlarm = { request, alarmKitState: 'scheduling' };
      void scheduleAlert(soundingAlarm, Date.now());
      updateMediaLoop(soundingAlarm);
      vibrateOnce();
    },
    sustain() {
      if (!soundingAlarm) return;
      void restoreStoppedAlert(soundingAlarm);
      updateMediaLoop(soundingAlarm);
      vibrateOnce();
    },
    stop() {
      soundingAlarm = null;
      mediaLoop.stop();
      return alarmKit.cancel(SOUNDING_ALARM_ID);
    },
    getStatus() {
      const permission = nativeModule.getAuthorization();
      const mediaOutput = nativeModule.getMediaOutput();
      const isMediaOnPhone = mediaOutput.kind === 'phoneSpeaker';
      return {
        alarmRoute: permission === 'granted' || isMediaOnPhone ? 'phoneSpeaker' : 'external',
        // AlarmKit rings at the ringer volume, which apps cannot read.
        volume: isMediaOnPhone ? nativeModule.getMediaVolume() : null,
        canRaiseVolume: false,
        permission,
        mediaOutput,
      };
    },
    async requestPermission() {
      // iOS shows the prompt only once.
      if (nativeModule.getAuthorization() === 'denied') await Linking.openSettings();
      else await nativeModule.requestAuthorization();
    },
  };
}
