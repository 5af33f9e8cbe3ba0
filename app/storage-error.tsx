import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

interface StorageErrorScreenProps {
  isNewerFormat: boolean;
  onRetry: () => void;
}

export function StorageErrorScreen({ isNewerFormat, onRetry }: StorageErrorScreenProps): ReactNode {
  const title = isNewerFormat ? 'Update Lulltide to continue' : 'Your data could not be opened';
  const advice = isNewerFormat
    ? 'Your data was saved by a newer version of the app.'
    : 'Check that this phone has free space, or restart it.';
  return (
    <Screen isNarrow headerTitle="Lulltide">
      <EmptyState
        icon="triangle-exclamation"
        tone="warning"
        title={title}
        hint={`${advice} Nothing has been changed or deleted. Lulltide is not monitoring.`}
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </Screen>
  );
}
