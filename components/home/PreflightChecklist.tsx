import type { ReactNode } from 'react';

import type { AlarmOutputStatus } from '@/adapters/alarmOutput/types';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import type { PreflightProblem } from '@/domain/monitoring/types';
import { usePreflightState } from '@/hooks/useMonitoring';
import { useSettings } from '@/hooks/useSettings';
import { formatPercent } from '@/utils/format';

interface Check {
  icon: string;
  title: string;
  subtitle: string;
  /** Any of these fails the check. */
  problems: PreflightProblem[];
  /** The phone does not report enough to pass or fail the check. */
  isUnknown?: boolean;
}

function describeAlarmOutput(output: AlarmOutputStatus, isVolumeOverrideEnabled: boolean): string {
  if (output.alarmRoute === 'unknown') return 'Use Test alarm to hear where it plays';
  if (output.canRaiseVolume && isVolumeOverrideEnabled) return 'Phone speaker · full volume';
  return output.volume === null ? 'Phone speaker' : `Phone speaker · volume ${formatPercent(output.volume * 100)}`;
}

/** The preflight checks that found no problem. */
export function PreflightChecklist({ isMatConnected }: { isMatConnected: boolean }): ReactNode {
  const { readiness, matBatteryPercent, problems } = usePreflightState();
  const { isVolumeOverrideEnabled } = useSettings();
  if (readiness === null) return null;

  const { phoneBattery, alarmOutput } = readiness;
  const checks: Check[] = [
    {
      icon: 'wave-square',
      title: 'Mat',
      subtitle: isMatConnected ? `Connected · ${formatPercent(matBatteryPercent)}` : 'Not connected',
      problems: ['matBatteryLow'],
      isUnknown: !isMatConnected,
    },
    {
      icon: 'mobile-screen',
      title: 'Phone',
      subtitle: phoneBattery.isCharging ? 'Charging' : `Battery ${formatPercent(phoneBattery.percent)}`,
      problems: ['phoneBatteryLow'],
      isUnknown: !phoneBattery.isCharging && phoneBattery.percent === null,
    },
    { icon: 'bell', title: 'Notifications', subtitle: 'Allowed', problems: ['notificationsDenied'] },
    {
      icon: 'volume-high',
      title: 'Alarm sound',
      subtitle: describeAlarmOutput(alarmOutput, isVolumeOverrideEnabled),
      problems: ['alarmPermissionDenied', 'alarmRouteExternal', 'alarmVolumeLow'],
      isUnknown: alarmOutput.alarmRoute === 'unknown',
    },
  ];
  const remainingChecks = checks.filter((check) => !check.problems.some((problem) => problems.includes(problem)));
  if (remainingChecks.length === 0) return null;

  return (
    <ListGroup>
      {remainingChecks.map(({ icon, title, subtitle, isUnknown }) => (
        <ListRow
          key={title}
          tone="breathing"
          icon={icon}
          title={title}
          subtitle={subtitle}
          accessory={
            <Icon
              name={isUnknown ? 'circle-question' : 'circle-check'}
              size="lg"
              color={isUnknown ? 'textSecondary' : 'good'}
            />
          }
        />
      ))}
    </ListGroup>
  );
}
