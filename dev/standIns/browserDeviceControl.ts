import { getDeviceLocale } from '@/adapters/deviceControl/expoLocale';

import { createMemoryDeviceControl, type MemoryDeviceControl } from './memoryDeviceControl';

export type BrowserDeviceControl = MemoryDeviceControl;

/** Uses the browser's locale, and treats a hidden tab as the background. */
export function createBrowserDeviceControl(): BrowserDeviceControl {
  const control = createMemoryDeviceControl(getDeviceLocale());
  document.addEventListener('visibilitychange', () => control.setForeground(!document.hidden));
  return control;
}
