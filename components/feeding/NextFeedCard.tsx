import type { ReactNode } from 'react';

import { SummaryCard } from '@/components/ui/SummaryCard';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFeeding } from '@/hooks/useFeeding';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { formatLastFeed } from '@/utils/feedingLabels';

import { FEED_ICON } from './icons';

/** Home's summary of the Feeding tab. */
export function NextFeedCard(): ReactNode {
  const navigation = useAppNavigation();
  const { formatTime } = useTimeFormat();
  const { now, reminders, nextReminder, lastFeed, notificationPermission, hasSchedulingFailed } = useFeeding();
  const isSilent = nextReminder !== null && (notificationPermission === 'denied' || hasSchedulingFailed);
  const titleWithoutReminder = reminders === null ? 'Reminders unavailable' : 'No reminder set';

  return (
    <SummaryCard
      tone="feeding"
      icon={FEED_ICON}
      label="Next feed"
      title={nextReminder ? formatTime(nextReminder.nextAt) : titleWithoutReminder}
      detail={`${formatLastFeed(lastFeed, now)}${isSilent ? ' · reminders won’t sound' : ''}`}
      onPress={() => navigation.navigate('Tabs', { screen: 'Feeding' })}
    />
  );
}
