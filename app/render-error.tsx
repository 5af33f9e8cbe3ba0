import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useMonitoringState } from '@/hooks/useMonitoring';

export function RenderErrorScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const isMonitoring = useMonitoringState((state) => state.isMonitoring);
  return (
    <Screen isNarrow>
      <EmptyState
        icon="triangle-exclamation"
        tone="warning"
        title="This screen could not be shown"
        hint={
          isMonitoring ? 'Monitoring is still on and alarms will sound.' : 'Monitoring is off. Nothing saved was lost.'
        }
        action={{ label: 'Try again', onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
