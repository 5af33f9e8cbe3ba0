import { isSameDay } from 'date-fns';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useServices } from '@/contexts/ServicesContext';
import { useMonitoringState } from '@/hooks/useMonitoring';
import { useNow } from '@/hooks/useNow';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { formatDay } from '@/utils/format';

/** Says when monitoring stopped without a Stop. */
export function InterruptionBanner(): ReactNode {
  const { monitoring } = useServices();
  const { formatTime } = useTimeFormat();
  const now = useNow();
  const interruptedAt = useMonitoringState((state) => state.interruptedAt);
  if (interruptedAt === null) return null;

  const daySuffix = isSameDay(interruptedAt, now) ? '' : ` on ${formatDay(interruptedAt)}`;
  return (
    <Banner
      icon="eye-slash"
      title={`Monitoring stopped at ${formatTime(interruptedAt)}${daySuffix}`}
      message="Lulltide was closed or the phone turned off. Nothing was watched after that."
      action={{ label: 'Dismiss', onPress: monitoring.dismissInterruption }}
    />
  );
}
