import type { ToneName } from '@/constants/colors';
import type { EventType } from '@/domain/sleep/types';

export const EVENT_APPEARANCES: Record<EventType, { icon: string; tone: ToneName }> = {
  apnea: { icon: 'triangle-exclamation', tone: 'danger' },
  slow: { icon: 'arrow-trend-down', tone: 'warning' },
  fast: { icon: 'arrow-trend-up', tone: 'warning' },
  disconnect: { icon: 'link-slash', tone: 'neutral' },
  battery: { icon: 'battery-quarter', tone: 'neutral' },
  wake: { icon: 'eye', tone: 'sleep' },
};
