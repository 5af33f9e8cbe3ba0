import type { EventType } from '@/domain/sleep/types';

export const EVENT_LABELS: Record<EventType, string> = {
  apnea: 'No breathing',
  disconnect: 'Mat disconnected',
  slow: 'Slow breathing',
  fast: 'Fast breathing',
  battery: 'Battery low',
  wake: 'Woke up',
};
