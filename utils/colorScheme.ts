import type { ColorScheme } from '@/constants/colors';
import type { Settings } from '@/domain/settings/settings';

const NIGHT_HOURS = { start: 22, end: 7 };

export function isNightTime(at: number): boolean {
  const hour = new Date(at).getHours();
  return hour >= NIGHT_HOURS.start || hour < NIGHT_HOURS.end;
}

export function selectColorScheme(
  appearance: Settings['appearance'],
  systemScheme: ColorScheme,
  isNight: boolean,
): ColorScheme {
  if (appearance === 'light' || appearance === 'dark') return appearance;
  return appearance === 'darkAtNight' && isNight ? 'dark' : systemScheme;
}
