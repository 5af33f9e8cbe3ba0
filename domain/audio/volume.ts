import { SECOND_MS } from '@/domain/time';

/** The first volume, and the highest after a launch, because the speaker is next to the baby. */
export const INITIAL_VOLUME = 0.3;
export const DUCKED_GAIN = 0.15;
const FADE_DURATION_MS = 10 * SECOND_MS;

interface VolumeInputs {
  volume: number;
  isDucked: boolean;
  /** Null without a sleep timer. */
  timerRemainingMs: number | null;
}

/** Returns the player's volume, from 0 to `volume`. */
export function getEffectiveVolume({ volume, isDucked, timerRemainingMs }: VolumeInputs): number {
  const fadeGain = timerRemainingMs === null ? 1 : Math.min(1, timerRemainingMs / FADE_DURATION_MS);
  return volume * fadeGain * (isDucked ? DUCKED_GAIN : 1);
}
