import { format } from 'date-fns';

import type { SleepDay } from '@/domain/sleep/days';
import { ALARM_TYPES, sumEventCount } from '@/domain/sleep/events';
import type { GapCause } from '@/domain/sleep/gaps';
import { getSessionNight } from '@/domain/sleep/night';
import type { ScoreDeduction } from '@/domain/sleep/qualityScore';
import type { BreathEvent, EventType, SegmentKind, SleepSession, TimeRange } from '@/domain/sleep/types';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';

import { EVENT_LABELS } from './eventLabels';
import { formatCount, formatMinutes, formatTime } from './format';

export const SEGMENT_LABELS: Record<SegmentKind, string> = {
  asleep: 'Asleep',
  awake: 'Awake',
  offMat: 'Not on mat',
  noSignal: 'No signal',
};

export const GAP_CAUSE_LABELS: Record<GapCause, string> = {
  offMat: 'Baby not on mat',
  linkLost: 'Mat disconnected',
  bluetoothOff: 'Bluetooth was off',
  matSilent: 'Mat sent no data',
  appStopped: 'Lulltide was not running',
};

/** "18 s" below a minute, otherwise as `formatMinutes`. */
export function formatDuration(durationMs: number): string {
  const secondCount = Math.round(durationMs / SECOND_MS);
  return secondCount < 60 ? `${secondCount} s` : formatMinutes(durationMs / MINUTE_MS);
}

/** "19:40 – 06:35". */
export function formatTimeRange({ startAt, endAt }: TimeRange, uses24HourClock: boolean): string {
  return `${formatTime(startAt, uses24HourClock)} – ${formatTime(endAt, uses24HourClock)}`;
}

/** "Sunday night" or "Monday nap". */
export function formatSessionTitle(session: SleepSession): string {
  const night = getSessionNight(session);
  return night ? `${format(night.startAt, 'EEEE')} night` : `${format(session.startAt, 'EEEE')} nap`;
}

function formatAwakenings(count: number): string {
  if (count === 1) return 'Woke once';
  return count === 2 ? 'Woke twice' : `Woke ${count} times`;
}

function formatAlarmCount(type: EventType, count: number): string {
  if (type === 'disconnect') return formatCount(count, 'disconnection');
  if (type === 'battery') return formatCount(count, 'battery alarm');
  return `${count} ${EVENT_LABELS[type].toLowerCase()}`;
}

/** "Woke twice · 1 slow breathing", or "No events". */
export function formatEventSummary(sessions: readonly SleepSession[]): string {
  const awakeningCount = sessions.reduce((sum, session) => sum + session.awakenings, 0);
  const alarmParts = ALARM_TYPES.map((type) => ({ type, count: sumEventCount(sessions, type) }))
    .filter(({ count }) => count > 0)
    .map(({ type, count }) => formatAlarmCount(type, count));
  const parts = awakeningCount > 0 ? [formatAwakenings(awakeningCount), ...alarmParts] : alarmParts;
  return parts.length === 0 ? 'No events' : parts.join(' · ');
}

/** "2 awakenings" or "1 slow breathing event". */
export function formatScoreDeduction({ reason, count }: ScoreDeduction): string {
  if (reason === 'awakening') return formatCount(count, 'awakening');
  if (reason === 'offMatMinute') return `${formatMinutes(count)} off the mat`;
  return formatCount(count, `${EVENT_LABELS[reason].toLowerCase()} event`);
}

/** A day without a session was not watched, which differs from a day without sleep. */
export function formatDayTotal(day: SleepDay): string {
  return day.sessions.length === 0 ? 'Not recorded' : formatMinutes(day.asleepMinutes);
}

/** "Lowest rate 15 breaths per minute. Acknowledged after 8 s." */
export function formatEventDetails({ type, minBpm, maxBpm, raisedAt, acknowledgedAt }: BreathEvent): string {
  const sentences = [
    type === 'slow' && minBpm !== null && `Lowest rate ${Math.round(minBpm)} breaths per minute.`,
    type === 'fast' && maxBpm !== null && `Highest rate ${Math.round(maxBpm)} breaths per minute.`,
    acknowledgedAt === null ? 'Not acknowledged.' : `Acknowledged after ${formatDuration(acknowledgedAt - raisedAt)}.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

/** "19:40 – 06:35", or "19:40 – now" for the active session. */
export function formatSessionTimes({ startAt, endAt }: SleepSession, uses24HourClock: boolean): string {
  return endAt === null
    ? `${formatTime(startAt, uses24HourClock)} – now`
    : formatTimeRange({ startAt, endAt }, uses24HourClock);
}
