import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { useServices } from '@/contexts/ServicesContext';

/** True while the screen is focused and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const { device } = useServices();
  const isForeground = useSyncExternalStore(device.onForegroundChange, device.isForeground);
  return useIsFocused() && isForeground;
}
