import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import type { MonitoringState, PreflightState } from '@/services/monitoring/types';

export function useMonitoringState<Value>(select: (state: MonitoringState) => Value): Value {
  return useStore(useServices().monitoring.store, select);
}

export function useIsAlarmSounding(): boolean {
  return useMonitoringState((state) => state.alarms.some((alarm) => alarm.isSounding));
}

export function usePreflightState(): PreflightState {
  return useStore(useServices().preflight.store);
}
