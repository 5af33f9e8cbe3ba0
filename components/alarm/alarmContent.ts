import { OVERLAY_COLORS } from '@/constants/colors';
import type { Alarm } from '@/domain/monitoring/types';
import { isBreathingAlarm } from '@/domain/sleep/events';
import type { EventType } from '@/domain/sleep/types';
import { EVENT_ICONS } from '@/utils/eventIcons';
import { EVENT_LABELS } from '@/utils/eventLabels';
import { getAlarmMessage } from '@/utils/monitorLabels';

/** A longer name would push the third step off a small screen. */
const MAX_NAME_LENGTH = 16;

const COLORS: Record<EventType, string> = {
  apnea: OVERLAY_COLORS.urgent,
  disconnect: OVERLAY_COLORS.urgent,
  slow: OVERLAY_COLORS.urgent,
  fast: OVERLAY_COLORS.urgent,
  battery: OVERLAY_COLORS.battery,
  wake: OVERLAY_COLORS.wake,
};

interface AlarmContent {
  color: string;
  icon: string;
  title: string;
  message: string;
  steps: string[];
}

function getSteps(type: EventType, babyName: string): string[] {
  if (type !== 'apnea') return [];
  return [
    `Turn on a light. Look at ${babyName}’s chest and colour.`,
    `Touch ${babyName} and call their name. Never shake a baby.`,
    'Not breathing normally or not responding? Call emergency services now.',
  ];
}

export function getAlarmContent(alarm: Alarm, name: string | undefined): AlarmContent {
  const babyName = name !== undefined && name.length <= MAX_NAME_LENGTH ? name : 'your baby';
  const needsCheckNow = isBreathingAlarm(alarm) && alarm.clearedAt === null;
  return {
    color: COLORS[alarm.type],
    icon: EVENT_ICONS[alarm.type],
    title: EVENT_LABELS[alarm.type],
    message: needsCheckNow ? `Check ${babyName} now` : getAlarmMessage(alarm),
    steps: getSteps(alarm.type, babyName),
  };
}

/** The slowest rate of a slow alarm or the fastest of a fast one, so that it stays on screen after the episode. */
export function getAlarmBpm(alarm: Alarm): number | null {
  if (alarm.type === 'slow') return alarm.minBpm;
  return alarm.type === 'fast' ? alarm.maxBpm : null;
}
