import { format, setHours } from 'date-fns';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TimeAxis } from '@/components/sleep/charts/Axes';
import { getTimePosition } from '@/components/sleep/charts/geometry';
import { TimelineBar } from '@/components/sleep/charts/TimelineBar';
import { SPACING } from '@/constants/layout';
import type { SleepDay } from '@/domain/sleep/days';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { formatTimeRange } from '@/utils/sleepLabels';

const TICK_HOURS = [0, 6, 12, 18, 24];

/** When the baby slept, from midnight to midnight. */
export function DayStrip({ day }: { day: SleepDay }): ReactNode {
  const { uses24HourClock } = useTimeFormat();
  const blocks = day.sessions
    .flatMap((session) => session.asleepSpans)
    .map((span) => ({
      kind: 'asleep' as const,
      startAt: Math.max(span.startAt, day.startAt),
      endAt: Math.min(span.endAt, day.endAt),
    }))
    .filter(({ startAt, endAt }) => startAt < endAt);
  const ticks = TICK_HOURS.map((hour) => {
    const at = setHours(day.startAt, hour).getTime();
    return {
      position: getTimePosition(at, day),
      label: uses24HourClock ? String(hour).padStart(2, '0') : format(at, 'h a'),
    };
  });
  const spokenTimes = blocks.map((block) => formatTimeRange(block, uses24HourClock)).join(', ');

  return (
    <View accessible role="img" aria-label={`Asleep: ${spokenTimes || 'none recorded'}`} style={{ gap: SPACING.xs }}>
      <TimelineBar range={day} blocks={blocks} hasTrack />
      <TimeAxis ticks={ticks} />
    </View>
  );
}
