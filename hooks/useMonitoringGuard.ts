import { useConfirm } from '@/contexts/ConfirmContext';

import { useMonitoringState } from './useMonitoring';

export const STOP_MONITORING_FIRST = 'Stop monitoring first';

interface MonitoringGuard {
  isMonitoring: boolean;
  /** Runs `action` if monitoring is stopped, and otherwise explains why it cannot run. */
  runIfStopped(action: () => Promise<void>): void;
}

export function useMonitoringGuard(): MonitoringGuard {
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

  return { isMonitoring, runIfStopped: (action) => void (isMonitoring ? showExplanation() : action()) };
}
