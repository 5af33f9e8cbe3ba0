import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

function getTimeZone(): string | null {
  return getCalendars()[0].timeZone;
}

/**
 * Hermes caches the time zone for the life of its runtime and React Native never resets that cache, so `Date` keeps
 * the old zone. This starts a new runtime on the first return to the foreground at which `canReload` is true.
 */
export function reloadOnTimeZoneChange(canReload: () => boolean): void {
  const launchTimeZone = getTimeZone();
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active' && getTimeZone() !== launchTimeZone && canReload()) {
      void reloadAppAsync('The time zone changed.');
    }
  });
}
