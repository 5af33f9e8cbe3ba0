import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import type { Notice, PreflightProblem } from '@/domain/monitoring/types';
import { useMonitoringState, usePreflightState } from '@/hooks/useMonitoring';
import { usePreflightBanners } from '@/hooks/usePreflightBanners';
import { NOTICE_MESSAGES } from '@/utils/monitorLabels';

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

/** What the parent should know while monitoring, short of an alarm, most urgent first. */
export function WarningBanners(): ReactNode {
  const notices = useMonitoringState((state) => state.notices);
  const canRunInBackground = useMonitoringState((state) => state.canRunInBackground);
  const problems = usePreflightState().problems.filter((problem) => PERSISTENT_PROBLEMS.includes(problem));
  const problemBanners = usePreflightBanners();

  return (
    <>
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
