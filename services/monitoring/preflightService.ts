import { createStore } from 'zustand/vanilla';

import type { AlarmOutput } from '@/adapters/alarmOutput/types';
import type { DeviceControl } from '@/adapters/deviceControl/types';
import type { Notifier } from '@/adapters/notifier/types';
import { getDischargingPercent } from '@/domain/monitoring/battery';
import { findPreflightProblems } from '@/domain/monitoring/preflight';
import type { PreflightProblem } from '@/domain/monitoring/types';
import type { MatService } from '@/services/mat/types';
import type { SettingsService } from '@/services/settings/settingsService';

import type { PhoneReadiness, PreflightService, PreflightState } from './types';

interface Dependencies {
  alarmOutput: AlarmOutput;
  notifier: Notifier;
  deviceControl: DeviceControl;
  settings: SettingsService;
  mat: MatService;
}

export function createPreflightService(dependencies: Dependencies): PreflightService {
  const { alarmOutput, notifier, deviceControl, settings, mat } = dependencies;
  const store = createStore<PreflightState>(() => ({ readiness: null, matBatteryPercent: null, problems: [] }));

  async function readReadiness(): Promise<PhoneReadiness> {
    const [notificationPermission, outputStatus, phoneBattery] = await Promise.all([
      // A permission that cannot be read must neither block Start nor pass as granted.
      notifier.getPermission().catch(() => 'undetermined' as const),
      alarmOutput.getStatus(),
      deviceControl.getBattery(),
    ]);
    return { notificationPermission, alarmOutput: outputStatus, phoneBattery };
  }

  async function check(): Promise<PreflightProblem[]> {
    const readiness = await readReadiness();
    const { permission, alarmRoute, volume, canRaiseVolume } = readiness.alarmOutput;
    const isVolumeRaised = canRaiseVolume && settings.store.getState().settings.isVolumeOverrideEnabled;
    const matBatteryPercent = mat.store.getState().mat?.lastBattery ?? null;
    const problems = findPreflightProblems({
      areNotificationsAllowed: readiness.notificationPermission === 'granted',
      isAlarmPermissionMissing: permission === 'denied' || permission === 'undetermined',
      isAlarmRouteExternal: alarmRoute === 'external',
      alarmVolume: isVolumeRaised ? null : volume,
      matBatteryPercent,
      phoneBatteryPercent: getDischargingPercent(readiness.phoneBattery),
    });
    store.setState({ readiness, matBatteryPercent, problems });
    return problems;
  }

  deviceControl.onForegroundChange((isForeground) => {
    if (isForeground) void check();
  });

  return {
    store,
    check,

    async requestNotificationPermission() {
      if ((await notifier.getPermission()) === 'undetermined') await notifier.requestPermission();
      else await deviceControl.openAppSettings();
      await check();
    },

    async requestAlarmPermission() {
      await alarmOutput.requestPermission();
      await check();
    },
  };
}
