import { addMinutes, setHours } from 'date-fns';

import type { TimeRange } from '@/domain/sleep/types';
import { MINUTE_MS } from '@/domain/time';

import type { SampleRandom } from './sampleRandom';

const NAP_HOURS = [
  [8.5, 10.25],
  [12, 14.5],
  [16.25, 17.5],
];
const BEDTIME_HOUR = 19.25;
// Hours from 24 on are in the next day.
const WAKE_UP_HOUR = 30.75;
const NIGHT_FEED_HOURS = [[], [26], [25.5], [23, 27.25], [22.5, 27]];

/** The sessions from the morning of `day` until the next morning: three naps and a night that feeds may split. */
export function planSessions(day: Date, random: SampleRandom): TimeRange[] {
  function getTimeNear(hour: number): number {
    return addMinutes(setHours(day, Math.floor(hour)), (hour % 1) * 60 + random.getInteger(-25, 25)).getTime();
  }

  const ranges = NAP_HOURS.filter(() => random.isHit(0.95)).map(([startHour, endHour]) => ({
    startAt: getTimeNear(startHour),
    endAt: getTimeNear(endHour),
  }));
  let startAt = getTimeNear(BEDTIME_HOUR);
  for (const feedHour of random.pickItem(NIGHT_FEED_HOURS)) {
    const feedAt = getTimeNear(feedHour);
    ranges.push({ startAt, endAt: feedAt });
    startAt = feedAt + random.getInteger(15, 35) * MINUTE_MS;
  }
  return [...ranges, { startAt, endAt: getTimeNear(WAKE_UP_HOUR) }];
}
