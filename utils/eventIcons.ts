import type { EventType } from '@/domain/sleep/types';

export const EVENT_ICONS: Record<EventType, string> = {
  apnea: 'triangle-exclamation',
  disconnect: 'link-slash',
  slow: 'arrow-down',
  fast: 'arrow-up',
  battery: 'battery-quarter',
  wake: 'eye',
};
