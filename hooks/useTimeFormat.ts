import { useMemo } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { formatTime } from '@/utils/format';

interface TimeFormat {
  uses24HourClock: boolean;
  formatTime: (at: number | Date) => string;
}

/** Formats times of day by the phone's 12- or 24-hour setting. */
export function useTimeFormat(): TimeFormat {
  const { uses24HourClock } = useServices().device.getLocale();
  return useMemo(() => ({ uses24HourClock, formatTime: (at) => formatTime(at, uses24HourClock) }), [uses24HourClock]);
}
