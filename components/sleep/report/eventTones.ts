import type { ToneName } from '@/constants/colors';
import type { EventType } from '@/domain/sleep/types';

export const EVENT_TONES: Record<EventType, ToneName> = {
  apnea: 'danger',
  slow: 'warning',
  fast: 'warning',
  disconnect: 'neutral',
  battery: 'neutral',
  wake: 'sleep',
};
