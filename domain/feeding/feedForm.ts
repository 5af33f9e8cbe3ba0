import { isSameDay, subDays } from 'date-fns';
import { z } from 'zod';

import { getMinuteOfDay, getTimeOfDay, resolveMinuteOfDay } from './timeOfDay';
import { MAX_NOTE_LENGTH, timeOfDaySchema, type FeedLog } from './types';

const feedFormSchema = z.object({
  day: z.enum(['today', 'yesterday']),
  time: timeOfDaySchema,
  note: z.string().trim().max(MAX_NOTE_LENGTH, `Use up to ${MAX_NOTE_LENGTH} characters.`),
});
export type FeedFormValues = z.infer<typeof feedFormSchema>;

/** `openedAt` is when the editor opened, which fixes the meaning of "today" across midnight. */
export function getFeedFormValues(feed: FeedLog, openedAt: number): FeedFormValues {
  return { day: isSameDay(feed.at, openedAt) ? 'today' : 'yesterday', time: getTimeOfDay(feed.at), note: feed.note };
}

/** Returns a schema that turns the editor's values into the edited `feed`. It refuses a time after `getNow()`. */
export function createFeedFormSchema(
  feed: FeedLog,
  openedAt: number,
  getNow: () => number,
): z.ZodType<FeedLog, FeedFormValues> {
  const initialValues = getFeedFormValues(feed, openedAt);

  function resolveFeedTime({ day, time }: FeedFormValues): number {
    // An unchanged time keeps its seconds, and its side of an hour that daylight saving repeats.
    if (day === initialValues.day && time === initialValues.time) return feed.at;
    return resolveMinuteOfDay(day === 'today' ? openedAt : subDays(openedAt, 1), getMinuteOfDay(time));
  }

  return feedFormSchema
    .refine((values) => resolveFeedTime(values) <= Math.max(getNow(), feed.at), {
      path: ['time'],
      error: 'That time is still to come. Choose an earlier time, or Yesterday.',
    })
    .transform((values) => ({ id: feed.id, at: resolveFeedTime(values), note: values.note }));
}
