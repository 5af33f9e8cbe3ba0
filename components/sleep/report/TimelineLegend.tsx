import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getSegmentColors, SEGMENT_KINDS } from '@/components/sleep/charts/TimelineBar';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/contexts/ThemeContext';
import { sumDurationMs } from '@/domain/sleep/segments';
import type { SleepSegment } from '@/domain/sleep/types';
import { formatDuration, SEGMENT_LABELS } from '@/utils/sleepLabels';

/** The colour and total time of each kind that occurs in `segments`. */
export function TimelineLegend({ segments }: { segments: readonly SleepSegment[] }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.legend}>
      {SEGMENT_KINDS.filter((kind) => segments.some((segment) => segment.kind === kind)).map((kind) => {
        const { fill, outline } = getSegmentColors(colors, kind);
        return (
          <View key={kind} style={styles.item}>
            <View style={[styles.swatch, { backgroundColor: fill, borderColor: outline }]} />
            <AppText variant="footnote" color="textBody">
              {`${SEGMENT_LABELS[kind]} ${formatDuration(sumDurationMs(segments, kind))}`}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg, rowGap: SPACING.xs },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 10, height: 10, borderRadius: 3, borderWidth: 1 },
});
