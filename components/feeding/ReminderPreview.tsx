import { addDays } from 'date-fns';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/layout';
import { getOccurrences } from '@/domain/feeding/occurrences';
import type { ReminderRule } from '@/domain/feeding/types';
import { useNow } from '@/hooks/useNow';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { formatComingDay } from '@/utils/feedingLabels';

const MAX_PREVIEW_COUNT = 8;

/** The coming times of `rule` within the next day. */
export function ReminderPreview({ rule, isEnabled }: { rule: ReminderRule; isEnabled: boolean }): ReactNode {
  const now = useNow();
  const { formatTime } = useTimeFormat();
  const occurrences = getOccurrences(rule, now, addDays(now, 1).getTime());
  const shownOccurrences = occurrences.slice(0, MAX_PREVIEW_COUNT);
  const days = [...new Set(shownOccurrences.map((at) => formatComingDay(at, now)))];

  return (
    <Card tone="feeding" accessible style={styles.card}>
      <AppText variant="overline" color="feeding">
        {isEnabled ? 'Coming up' : 'Coming up, once switched on'}
      </AppText>
      {days.map((day) => (
        <View key={day} style={styles.row}>
          <AppText color="textBody" style={styles.day}>
            {day}
          </AppText>
          <AppText variant="bodyStrong" style={styles.times}>
            {shownOccurrences
              .filter((at) => formatComingDay(at, now) === day)
              .map(formatTime)
              .join(', ')}
          </AppText>
        </View>
      ))}
      {occurrences.length > MAX_PREVIEW_COUNT && (
        <AppText variant="footnote" color="textBody">
          {`and ${occurrences.length - MAX_PREVIEW_COUNT} more by this time tomorrow`}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.sm },
  day: { minWidth: 72 },
  times: { flex: 1 },
});
