import type { FeedingReminder } from '@/domain/feeding/types';

export const FEED_ICON = 'bottle-droplet';

export const REMINDER_ICONS: Record<FeedingReminder['type'], string> = { interval: 'arrows-rotate', fixed: 'clock' };
