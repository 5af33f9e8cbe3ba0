import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { getDurationMs } from '@/domain/sleep/segments';
import type { SleepSegment } from '@/domain/sleep/types';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { formatDuration, formatTimeRange, SEGMENT_LABELS } from '@/utils/sleepLabels';

import { ChartInspector } from './ChartInspector';
import { getTimePosition } from './geometry';
import { TimelineBar } from './TimelineBar';

/** The segments of one session, of which there is at least one. */
export function SessionTimeline({ segments }: { segments: readonly SleepSegment[] }): ReactNode {
  const { uses24HourClock } = useTimeFormat();
  const range = { startAt: segments[0].startAt, endAt: segments[segments.length - 1].endAt };
  const entries = segments.map((segment) => ({
    segment,
    position: getTimePosition((segment.startAt + segment.endAt) / 2, range),
  }));
  return (
    <View style={styles.container}>
      <ChartInspector
        label="Sleep timeline"
        entries={entries}
        describeEntry={({ segment }) => ({
          title: formatTimeRange(segment, uses24HourClock),
          value: `${SEGMENT_LABELS[segment.kind]}, ${formatDuration(getDurationMs(segment))}`,
        })}
      >
        <View style={styles.touchArea}>
          <TimelineBar range={range} blocks={segments} />
        </View>
      </ChartInspector>
    </View>
  );
}

// The bar is thin, so its touch area reaches into the space around it.
const styles = StyleSheet.create({
  container: { marginVertical: -SPACING.lg },
  touchArea: { paddingVertical: SPACING.lg },
});
