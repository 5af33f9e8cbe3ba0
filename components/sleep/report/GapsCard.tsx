import type { ReactNode } from 'react';

import { CardHeader } from '@/components/sleep/CardHeader';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/layout';
import { getGaps, getUnwatchedMs, getWatchedPercent } from '@/domain/sleep/gaps';
import { getDurationMs } from '@/domain/sleep/segments';
import type { SessionRecord } from '@/domain/sleep/types';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { formatDuration, formatTimeRange, GAP_CAUSE_LABELS } from '@/utils/sleepLabels';

import { FigureRow } from './FigureRow';
import { usePagedList } from './usePagedList';

export function GapsCard({ record: { session, segments } }: { record: SessionRecord }): ReactNode {
  const { uses24HourClock } = useTimeFormat();
  const { visibleItems, showMoreButton } = usePagedList(getGaps(segments), 'gaps');
  const unwatchedMs = getUnwatchedMs(session);
  return (
    <Card style={{ gap: SPACING.sm }}>
      <CardHeader
        title={`Watched ${getWatchedPercent([session])}% of the time`}
        detail={unwatchedMs > 0 ? `${formatDuration(unwatchedMs)} not watched` : undefined}
      />
      {unwatchedMs === 0 && <AppText color="textSecondary">No gaps in this session.</AppText>}
      {visibleItems.map((gap) => (
        <FigureRow
          key={gap.startAt}
          label={GAP_CAUSE_LABELS[gap.cause]}
          detail={formatTimeRange(gap, uses24HourClock)}
          value={formatDuration(getDurationMs(gap))}
        />
      ))}
      {showMoreButton}
    </Card>
  );
}
