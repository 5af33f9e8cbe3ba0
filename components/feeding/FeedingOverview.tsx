import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/layout';
import type { UpcomingReminder } from '@/domain/feeding/occurrences';
import type { FeedLog } from '@/domain/feeding/types';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { formatLastFeed, formatTimeUntil } from '@/utils/feedingLabels';

import { LogFeedButton } from './LogFeedButton';

interface FeedingOverviewProps {
  nextReminder: UpcomingReminder | null;
  lastFeed: FeedLog | null;
  now: number;
}

export function FeedingOverview({ nextReminder, lastFeed, now }: FeedingOverviewProps): ReactNode {
  const { formatTime } = useTimeFormat();
  return (
    <Card tone="feeding">
      <View accessible style={styles.summary}>
        <AppText variant="overline" color="feeding">
          Next feed
        </AppText>
        {nextReminder ? (
          <View style={styles.time}>
            <AppText variant="largeTitle">{formatTime(nextReminder.nextAt)}</AppText>
            <AppText variant="label" color="textBody">
              {formatTimeUntil(nextReminder.nextAt, now)}
            </AppText>
          </View>
        ) : (
          <AppText variant="title">No reminder set</AppText>
        )}
        <AppText variant="footnote" color="textBody">
          {formatLastFeed(lastFeed, now)}
        </AppText>
      </View>
      <LogFeedButton />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2 },
  time: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
});
