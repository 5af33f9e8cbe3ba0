import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useFeedingActions } from '@/hooks/useFeedingActions';

import { FEED_ICON } from './icons';

export function LogFeedButton(): ReactNode {
  const { logFeed } = useFeedingActions();
  return <Button label="Log feed now" icon={FEED_ICON} tone="feeding" onPress={logFeed} />;
}
