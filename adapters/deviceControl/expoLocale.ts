import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from './types';

export function getDeviceLocale(): DeviceLocale {
  const [{ regionCode, temperatureUnit }] = getLocales();
  const [{ uses24hourClock }] = getCalendars();
  return {
    regionCode,
    uses24HourClock: uses24hourClock ?? true,
    tempUnit: temperatureUnit === 'fahrenheit' ? 'F' : 'C',
  };
}
