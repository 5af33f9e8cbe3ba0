import type { SoundName } from '@/domain/settings/settings';

/** Alternating off and on durations. One pass lasts `PLAYBACK_CHECK_INTERVAL_MS`. */
export const VIBRATION_PATTERN_MS = [0, 700, 300];

/** How often a sounding alarm is checked, and restarted if the OS has stopped it. */
export const PLAYBACK_CHECK_INTERVAL_MS = 1000;

/** The name of the native resource that app.json bundles for `sound`. */
export function getSoundFileName(sound: SoundName): string {
  return `${sound}.wav`;
}
