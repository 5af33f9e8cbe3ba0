import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/layout';
import type { FeedingView } from '@/hooks/useFeeding';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { formatLastFeed, formatNextFeed, formatTimeUntil } from '@/utils/feedingLabels';

import { LogFeedButton } from './LogFeedButton';

type FeedingOverviewProps = Pick<FeedingView, 'reminders' | 'nextReminder' | 'recentFeeds' | 'now'>;

export function FeedingOverview({ reminders, nextReminder, recentFeeds, now }: FeedingOverviewProps): ReactNode {
  const { uses24HourClock } = useTimeFormat();
  return (
    <Card tone="feeding">
      <View accessible style={styles.summary}>
        <AppText variant="overline" color="feeding">
          Next feed
        </AppText>
        <View style={styles.time}>
          <AppText variant={nextReminder ? 'largeTitle' : 'title'}>
            {formatNextFeed(reminders, uses24HourClock)}
          </AppText>
          {nextReminder && (
            <AppText variant="label" color="textBody">
              {formatTimeUntil(nextReminder.nextAt, now)}
            </AppText>
          )}
        </View>
        <AppText variant="footnote" color="textBody">
          {formatLastFeed(recentFeeds, now)}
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
