import { addDays, setHours, startOfDay } from 'date-fns';

import type { SleepSession, TimeRange } from './types';

const NIGHT_START_HOUR = 19;
const NIGHT_END_HOUR = 7;

/** The night that ends on the calendar day of `morningAt`. */
export function getNightRange(morningAt: number): TimeRange {
  const morning = startOfDay(morningAt);
  return {
    startAt: setHours(addDays(morning, -1), NIGHT_START_HOUR).getTime(),
    endAt: setHours(morning, NIGHT_END_HOUR).getTime(),
  };
}

/** The night that contains the session's midpoint, or null for a daytime session. */
export function getSessionNight(session: SleepSession): TimeRange | null {
  const midpointAt = (session.startAt + session.recordedUntilAt) / 2;
  const nights = [getNightRange(midpointAt), getNightRange(addDays(midpointAt, 1).getTime())];
  return nights.find((night) => night.startAt <= midpointAt && midpointAt < night.endAt) ?? null;
}

export function getNightSessions(sessions: readonly SleepSession[], night: TimeRange): SleepSession[] {
  return sessions.filter((session) => getSessionNight(session)?.startAt === night.startAt);
}
