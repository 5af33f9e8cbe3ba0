import { Platform } from 'react-native';

import { type AndroidAlarmModule, type IosAlarmModule, loadAlarmModule } from '@/modules/alarm-output';

import type { Notifier } from '../notifier/types';
import type { AlarmPath } from './alarmPath';
import { PLAYBACK_CHECK_INTERVAL_MS } from './alarmSignals';
import { createAndroidPath } from './androidPath';
import { tryCall, tryCallAsync } from './failures';
import { createFallbackPath, UNKNOWN_STATUS } from './fallbackPath';
import { createIosPath } from './iosPath';
import { createMediaLoop } from './mediaLoop';
import type { AlarmOutput } from './types';

function selectPath(): AlarmPath {
  const mediaLoop = createMediaLoop();
  if (Platform.OS === 'android') {
    const nativeModule = loadAlarmModule<AndroidAlarmModule>();
    return nativeModule ? createAndroidPath(nativeModule, mediaLoop) : createFallbackPath(mediaLoop);
  }
  const nativeModule = loadAlarmModule<IosAlarmModule>();
  return nativeModule ? createIosPath(nativeModule, mediaLoop) : createFallbackPath(mediaLoop);
}

export function createDeviceAlarmOutput({ notifier }: { notifier: Notifier }): AlarmOutput {
  const path = selectPath();
  let playbackCheckTimer: ReturnType<typeof setInterval> | undefined;

  return {
    async startAlarm(request) {
      clearInterval(playbackCheckTimer);
      playbackCheckTimer = setInterval(() => path.sustain(request), PLAYBACK_CHECK_INTERVAL_MS);
      path.start(request);
    },
    async stopAlarm() {
      clearInterval(playbackCheckTimer);
      await path.stop();
    },
    shouldMuteNotification: () => tryCall('reading the outputs', () => path.shouldMuteNotification?.()) ?? false,
    // A notification accompanies a system alarm: it has the body text, opens the app, and covers a failure of either.
    async scheduleAlarm(request) {
      await Promise.all([
        path.systemAlarms?.schedule(request),
        tryCallAsync(`scheduling notification "${request.id}"`, () => notifier.schedule({ ...request, kind: 'alarm' })),
      ]);
    },
    async cancelAlarm(id) {
      await Promise.all([
        path.systemAlarms?.cancel(id),
        tryCallAsync(`cancelling notification "${id}"`, () => notifier.cancel(id)),
      ]);
    },
    getStatus: async () => tryCall('reading the status', path.getStatus) ?? UNKNOWN_STATUS,
    requestPermission: () => tryCallAsync('requesting the permission', path.requestPermission),
  };
}
