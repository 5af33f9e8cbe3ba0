import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { ALARM_RULES } from '@/domain/monitoring/alarmRules';
import type { Alarm } from '@/domain/monitoring/types';
import { SECOND_MS } from '@/domain/time';
import { useEmergencyCall } from '@/hooks/useEmergencyCall';
import { useMonitoringState } from '@/hooks/useMonitoring';
import { EVENT_LABELS } from '@/utils/eventLabels';
import { formatStopwatch } from '@/utils/format';
import { SIGNAL_LOSS_MESSAGES } from '@/utils/monitorLabels';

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

/** The acknowledged alarms that will sound again. */
export function AlarmBanners(): ReactNode {
  return useMonitoringState((state) => state.alarms)
    .filter((alarm) => !alarm.isSounding && ALARM_RULES[alarm.type].isRepeating)
    .map((alarm) => <AcknowledgedAlarmBanner key={alarm.id} alarm={alarm} />);
}
