import { useConfirm } from '@/contexts/ConfirmContext';

import { useMonitoringState } from './useMonitoring';

const STOP_MONITORING_FIRST = 'Stop monitoring first';

type GuardedRowProps = { subtitle: string | undefined; onPress: () => void };

/** Returns a function that gives the props of a row which runs `action` only while monitoring is stopped. */
export function useMonitoringGuard(): (action: () => Promise<void>) => GuardedRowProps {
  const confirm = useConfirm();
  const isMonitoring = useMonitoringState((state) => state.isMonitoring);

  function showExplanation(): Promise<boolean> {
    return confirm({
      title: STOP_MONITORING_FIRST,
      message: 'This would interrupt monitoring. Tap Stop on the Monitor tab, then come back.',
      confirmLabel: 'OK',
      cancelLabel: null,
    });
  }

  return (action) => ({
    subtitle: isMonitoring ? STOP_MONITORING_FIRST : undefined,
    onPress: () => void (isMonitoring ? showExplanation() : action()),
  });
}
