import { sumDurationMs } from '@/domain/sleep/segments';
import type { TimeRange } from '@/domain/sleep/types';
import type { SessionDetail, SleepService } from '@/services/sleep/types';

export async function readSessionDetails(sleep: SleepService, range: TimeRange): Promise<SessionDetail[]> {
  const { sessions } = await sleep.readSessions(range);
  const details = await Promise.all(sessions.map(({ id, startAt }) => sleep.readSession({ sessionId: id, startAt })));
  return details.filter((detail) => detail !== null);
}

function findCoverageViolations({ session, segments, isComplete }: SessionDetail): string[] {
  const name = `The session from ${new Date(session.startAt).toISOString()}`;
  if (!isComplete || session.endAt === null) return [`${name} is unreadable or still active.`];
  const expectedStartTimes = [session.startAt, ...segments.map(({ endAt }) => endAt)];
  const isCovered =
    segments.every(({ startAt, endAt }, index) => startAt === expectedStartTimes[index] && endAt >= startAt) &&
    expectedStartTimes[segments.length] === session.endAt;
  return isCovered ? [] : [`${name} is not covered exactly by its segments.`];
}

/** Checks the sessions of a night after Stop. `maxWatchedMs` bounds the time with signal and presence. */
export function findSessionViolations(details: readonly SessionDetail[], maxWatchedMs: number): string[] {
  const violations = details.flatMap(findCoverageViolations);
  const segments = details.flatMap((detail) => detail.segments);
  const loggedMs = sumDurationMs(segments, 'asleep') + sumDurationMs(segments, 'awake');
  if (details.length === 0) violations.push('No session was saved.');
  if (loggedMs > maxWatchedMs) violations.push(`${loggedMs - maxWatchedMs} ms are logged as watched but were not.`);
  return violations;
}
