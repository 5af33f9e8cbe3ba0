import type { SoundName } from '@/domain/settings/settings';

/** Metro asset ids. app.json also bundles these files as native resources. */
export const SOUND_ASSETS: Record<SoundName, number> = {
  pulse: require('../../assets/sounds/pulse.wav'),
  siren: require('../../assets/sounds/siren.wav'),
  bells: require('../../assets/sounds/bells.wav'),
  wake: require('../../assets/sounds/wake.wav'),
  notice: require('../../assets/sounds/notice.wav'),
};
