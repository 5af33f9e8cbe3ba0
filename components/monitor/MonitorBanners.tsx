import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { ALARM_RULES } from '@/domain/monitoring/alarmRules';
import type { Alarm, Notice, PreflightProblem } from '@/domain/monitoring/types';
import { SECOND_MS } from '@/domain/time';
import { useEmergencyCall } from '@/hooks/useEmergencyCall';
import { useMonitoringState, usePreflightState } from '@/hooks/useMonitoring';
import { usePreflightBanners } from '@/hooks/usePreflightBanners';
import { EVENT_LABELS } from '@/utils/eventLabels';
import { formatStopwatch } from '@/utils/format';
import { NOTICE_MESSAGES, SIGNAL_LOSS_MESSAGES } from '@/utils/monitorLabels';

const NOTICE_ICONS: Record<Notice, string> = {
  matBatteryLow: 'battery-quarter',
  phoneBatteryLow: 'plug',
  roomCold: 'temperature-low',
  roomWarm: 'temperature-high',
  offMat: 'baby',
};

/** The battery problems are left out: while monitoring, notices cover them. */
const PERSISTENT_PROBLEMS: PreflightProblem[] = [
  'notificationsDenied',
  'alarmPermissionDenied',
  'alarmRouteExternal',
  'alarmVolumeLow',
];

function AcknowledgedAlarmBanner({ alarm }: { alarm: Alarm }): ReactNode {
  const now = useMonitoringState((state) => state.now);
  const emergencyCall = useEmergencyCall();
  const countdown =
    alarm.realarmAt === null
      ? 'Sounds again if it continues once breathing can be watched.'
      : `Sounds again in ${formatStopwatch(Math.ceil((alarm.realarmAt - now) / SECOND_MS))} if it continues.`;
  return (
    <Banner
      tone="danger"
      icon="bell"
      title={EVENT_LABELS[alarm.type]}
      message={alarm.cause === null ? countdown : `${SIGNAL_LOSS_MESSAGES[alarm.cause]} ${countdown}`}
      action={alarm.type === 'apnea' ? emergencyCall : undefined}
    />
  );
}

/** Everything that the parent should know while monitoring, most urgent first. */
export function MonitorBanners(): ReactNode {
  const alarms = useMonitoringState((state) => state.alarms);
  const notices = useMonitoringState((state) => state.notices);
  const canRunInBackground = useMonitoringState((state) => state.canRunInBackground);
  const problems = usePreflightState().problems.filter((problem) => PERSISTENT_PROBLEMS.includes(problem));
  const problemBanners = usePreflightBanners();

  return (
    <>
      {alarms
        .filter((alarm) => !alarm.isSounding && ALARM_RULES[alarm.type].isRepeating)
        .map((alarm) => (
          <AcknowledgedAlarmBanner key={alarm.id} alarm={alarm} />
        ))}
      {!canRunInBackground && (
        <Banner
          icon="mobile-screen"
          title="Keep Lulltide on screen"
          message="This phone did not let it keep watching in the background."
        />
      )}
      {problems.map((problem) => (
        <Banner key={problem} {...problemBanners[problem]} />
      ))}
      {notices.map((notice) => (
        <Banner
          key={notice}
          icon={NOTICE_ICONS[notice]}
          title={NOTICE_MESSAGES[notice].title}
          message={NOTICE_MESSAGES[notice].body}
        />
      ))}
    </>
  );
}
