import type { BannerProps } from '@/components/ui/Banner';
import { useServices } from '@/contexts/ServicesContext';
import type { PreflightProblem } from '@/domain/monitoring/types';
import { formatPercent } from '@/utils/format';

import { usePreflightState } from './useMonitoring';

/** Names each preflight problem and its fix. */
export function usePreflightBanners(): Record<PreflightProblem, BannerProps> {
  const { preflight, device } = useServices();
  const { readiness, matBatteryPercent } = usePreflightState();
  const canPrompt = readiness?.notificationPermission === 'undetermined';

  return {
    notificationsDenied: {
      icon: 'bell-slash',
      title: 'Notifications are off',
      message: 'Alarms only sound while the app is open. Allow notifications and their sounds.',
      action: {
        label: canPrompt ? 'Allow notifications' : 'Open Settings',
        onPress: () => void preflight.requestNotificationPermission(),
      },
    },
    alarmPermissionDenied: {
      icon: 'clock',
      title: 'Allow alarms',
      message: 'Without this, an alarm can come late or be silenced while the phone is locked.',
      action: { label: 'Allow alarms', onPress: () => void preflight.requestAlarmPermission() },
    },
    alarmRouteExternal: {
      icon: 'headphones',
      title: 'Alarms will not sound on this phone',
      message: `They would play on ${readiness?.alarmOutput.mediaOutput.name ?? 'a speaker or headphones'}. Disconnect it to hear them here.`,
      action: { label: 'Open Settings', onPress: () => void device.openBluetoothSettings() },
    },
    alarmVolumeLow: {
      icon: 'volume-low',
      title: 'Turn up the volume',
      message: 'The alarm may be too quiet to wake you.',
    },
    matBatteryLow: {
      icon: 'battery-quarter',
      title: 'Charge the mat',
      message: `At ${formatPercent(matBatteryPercent)} it may not last the night.`,
    },
    phoneBatteryLow: {
      icon: 'plug',
      title: 'Plug in this phone',
      message: `At ${formatPercent(readiness?.phoneBattery.percent ?? null)} it may not last the night.`,
    },
  };
}
