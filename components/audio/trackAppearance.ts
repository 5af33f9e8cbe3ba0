import type { ToneName } from '@/constants/colors';
import { isAudiobook, type Track } from '@/domain/audio/track';
import { formatStopwatch } from '@/utils/format';

interface TrackAppearance {
  icon: string;
  tone: ToneName;
  detail: string;
}

export function getTrackAppearance(track: Track, isUnavailable = false): TrackAppearance {
  if (isUnavailable) return { icon: 'file-circle-exclamation', tone: 'neutral', detail: 'File unavailable' };
  return {
    icon: isAudiobook(track) ? 'book-open' : 'music',
    tone: 'audio',
    detail: formatStopwatch(track.durationSec),
  };
}
