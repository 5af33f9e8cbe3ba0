import type { ReactNode } from 'react';

import { SummaryCard } from '@/components/ui/SummaryCard';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFeeding } from '@/hooks/useFeeding';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { formatLastFeed, formatNextFeed } from '@/utils/feedingLabels';

import { FEED_ICON } from './icons';

/** Home's summary of the Feeding tab. */
export function NextFeedCard(): ReactNode {
  const navigation = useAppNavigation();
  const { uses24HourClock } = useTimeFormat();
  const { now, reminders, nextReminder, recentFeeds, notificationPermission, hasSchedulingFailed } = useFeeding();
  const isSilent = nextReminder !== null && (notificationPermission === 'denied' || hasSchedulingFailed);

  return (
    <SummaryCard
      tone="feeding"
      icon={FEED_ICON}
      label="Next feed"
      title={formatNextFeed(reminders, uses24HourClock)}
      detail={`${formatLastFeed(recentFeeds, now)}${isSilent ? ' · reminders won’t sound' : ''}`}
      onPress={() => navigation.navigate('Tabs', { screen: 'Feeding' })}
    />
  );
}
