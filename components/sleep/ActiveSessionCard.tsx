import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Card } from '@/components/ui/Card';
import { useServices } from '@/contexts/ServicesContext';
import { getDurationMs } from '@/domain/sleep/segments';
import { MINUTE_MS } from '@/domain/time';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { formatMinutes } from '@/utils/format';
import { SEGMENT_LABELS } from '@/utils/sleepLabels';

import { CardHeader } from './CardHeader';
import { SessionTimeline } from './charts/SessionTimeline';

/** The timeline of the active session. Renders nothing between sessions. */
export function ActiveSessionCard(): ReactNode {
  const segments = useStore(useServices().sleep.store, (state) => state.activeSegments);
  const { formatTime } = useTimeFormat();
  if (!segments) return null;

  const currentSegment = segments[segments.length - 1];
  const minuteCount = Math.floor(getDurationMs(currentSegment) / MINUTE_MS);
  const label = SEGMENT_LABELS[currentSegment.kind];
  return (
    <Card>
      <CardHeader
        title={minuteCount === 0 ? `${label} for under a minute` : `${label} for ${formatMinutes(minuteCount)}`}
        detail={`Started ${formatTime(segments[0].startAt)}`}
      />
      <SessionTimeline segments={segments} />
    </Card>
  );
}
