import type { ReactNode } from 'react';

import { useMonitoringState } from '@/hooks/useMonitoring';

import { HomeScreen } from './home';
import { MonitorScreen } from './monitor';

/** Home before Start, the live screen after it. */
export function MonitorTab(): ReactNode {
  return useMonitoringState((state) => state.isMonitoring) ? <MonitorScreen /> : <HomeScreen />;
}
