import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { useFeedingActions } from '@/hooks/useFeedingActions';

export function UnreadableCard({ title }: { title: string }): ReactNode {
  const { reload } = useFeedingActions();
  return (
    <Card>
      <EmptyState
        icon="triangle-exclamation"
        tone="warning"
        title={title}
        hint="Nothing has been deleted. If this keeps happening, restart your phone or restore a backup."
        action={{ label: 'Try again', onPress: reload }}
      />
    </Card>
  );
}
