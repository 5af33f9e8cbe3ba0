import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { MINUTE_MS } from '@/domain/time';

/** Returns the time, updated each minute and on a return to the foreground. */
export function useNow(): number {
  const { device } = useServices();
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setTimeout(() => setNow(Date.now()), MINUTE_MS - (Date.now() % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [now]);
  useEffect(() => device.onForegroundChange(() => setNow(Date.now())), [device]);

  return now;
}
