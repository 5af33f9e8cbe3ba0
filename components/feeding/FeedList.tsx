import { isSameDay, subDays } from 'date-fns';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TimeRailItem } from '@/components/ui/TimeRailItem';
import type { FeedLog } from '@/domain/feeding/types';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { formatCount } from '@/utils/format';

import { FEED_ICON } from './icons';
import { UnreadableCard } from './UnreadableCard';

interface FeedDayProps {
  title: string;
  feeds: FeedLog[];
  onEdit: (feed: FeedLog) => void;
}

function FeedDay({ title, feeds, onEdit }: FeedDayProps): ReactNode {
  const { formatTime } = useTimeFormat();
  const count = feeds.length > 0 && <AppText color="textSecondary">{formatCount(feeds.length, 'feed')}</AppText>;
  return (
    <>
      <SectionHeader title={title} accessory={count} />
      {feeds.map((feed) => (
        <TimeRailItem
          key={feed.id}
          tone="feeding"
          startAt={feed.at}
          accessibilityLabel={[`Feed at ${formatTime(feed.at)}`, feed.note].filter(Boolean).join(', ')}
          onPress={() => onEdit(feed)}
        >
          <AppText variant="bodyStrong">Feed</AppText>
          <AppText variant="footnote" color={feed.note ? 'textBody' : 'textSecondary'}>
            {feed.note || 'Add a note'}
          </AppText>
        </TimeRailItem>
      ))}
    </>
  );
}

interface FeedListProps {
  recentFeeds: FeedLog[] | null;
  now: number;
  onEdit: (feed: FeedLog) => void;
}

/** Yesterday follows today, so that the feed before midnight is still in view during the night. */
export function FeedList({ recentFeeds, now, onEdit }: FeedListProps): ReactNode {
  const [todayFeeds, yesterdayFeeds] = [now, subDays(now, 1)].map(
    (day) => recentFeeds?.filter(({ at }) => isSameDay(at, day)) ?? [],
  );
  return (
    <>
      <FeedDay title="Today" feeds={todayFeeds} onEdit={onEdit} />
      {recentFeeds === null && <UnreadableCard title="Your feeds could not be read" />}
      {recentFeeds !== null && todayFeeds.length === 0 && (
        <ListGroup>
          <ListRow
            icon={FEED_ICON}
            tone="feeding"
            title="No feeds logged today"
            subtitle="Tap Log feed now. You can add a note afterwards."
          />
        </ListGroup>
      )}
      {yesterdayFeeds.length > 0 && <FeedDay title="Yesterday" feeds={yesterdayFeeds} onEdit={onEdit} />}
    </>
  );
}
