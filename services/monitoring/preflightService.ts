import { createStore } from 'zustand/vanilla';

import type { AlarmOutput } from '@/adapters/alarmOutput/types';
import type { DeviceControl } from '@/adapters/deviceControl/types';
import type { Notifier } from '@/adapters/notifier/types';
import { getDischargingPercent } from '@/domain/monitoring/battery';
import { findPreflightProblems } from '@/domain/monitoring/preflight';
import type { PreflightProblem } from '@/domain/monitoring/types';
import type { MatService } from '@/services/mat/types';

import type { PhoneReadiness, PreflightService, PreflightState } from './types';

interface Dependencies {
  alarmOutput: AlarmOutput;
  notifier: Notifier;
  deviceControl: DeviceControl;
  mat: MatService;
}

export function createPreflightService(dependencies: Dependencies): PreflightService {
  const { alarmOutput, notifier, deviceControl, mat } = dependencies;
  const store = createStore<PreflightState>(() => ({ readiness: null, matBatteryPercent: null, problems: [] }));

  async function readReadiness(): Promise<PhoneReadiness> {
    // A failed read must not block Start, and a permission that cannot be read does not pass as granted.
    const [notificationPermission, outputStatus, phoneBattery] = await Promise.all([
      notifier.getPermission().catch(() => 'undetermined' as const),
      alarmOutput.getStatus(),
      deviceControl.getBattery().catch(() => ({ percent: null, isCharging: false })),
    ]);
    return { notificationPermission, alarmOutput: outputStatus, phoneBattery };
  }

  async function check(): Promise<PreflightProblem[]> {
    const readiness = await readReadiness();
    const { permission, alarmRoute, volume } = readiness.alarmOutput;
    const matBatteryPercent = mat.store.getState().mat?.lastBattery ?? null;
    const problems = findPreflightProblems({
      areNotificationsAllowed: readiness.notificationPermission === 'granted',
      isAlarmPermissionMissing: permission === 'denied' || permission === 'undetermined',
      isAlarmRouteExternal: alarmRoute === 'external',
      alarmVolume: volume,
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
