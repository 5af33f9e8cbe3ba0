import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { MINUTE_MS } from '@/domain/time';

/** Returns the time, updated at each multiple of `intervalMs` and on a return to the foreground. */
export function useNow(intervalMs = MINUTE_MS): number {
  const { device } = useServices();
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setTimeout(() => setNow(Date.now()), intervalMs - (Date.now() % intervalMs));
    return () => clearTimeout(timer);
  }, [now, intervalMs]);
  useEffect(() => device.onForegroundChange(() => setNow(Date.now())), [device]);

  return now;
}
