import { z } from 'zod';

export const MIN_INTERVAL_HOURS = 0.5;
export const MAX_INTERVAL_HOURS = 12;
export const MAX_TIME_COUNT = 12;
export const MAX_LABEL_LENGTH = 40;
export const MAX_NOTE_LENGTH = 100;

/** A local wall-clock time as `HH:mm`. */
export const timeOfDaySchema = z.iso.time({ precision: -1 });

const reminderBaseSchema = z.object({ id: z.string(), label: z.string(), enabled: z.boolean() });

export const reminderSchema = z.discriminatedUnion('type', [
  reminderBaseSchema.extend({
    type: z.literal('interval'),
    intervalHours: z.number().min(MIN_INTERVAL_HOURS).max(MAX_INTERVAL_HOURS),
    startTime: timeOfDaySchema,
  }),
  reminderBaseSchema.extend({
    type: z.literal('fixed'),
    times: z.array(timeOfDaySchema).min(1).max(MAX_TIME_COUNT),
  }),
]);
export type FeedingReminder = z.infer<typeof reminderSchema>;

export type ReminderRule =
  { type: 'interval'; intervalHours: number; startTime: string } | { type: 'fixed'; times: string[] };

export const feedLogSchema = z.object({ id: z.string(), at: z.number(), note: z.string().max(MAX_NOTE_LENGTH) });
export type FeedLog = z.infer<typeof feedLogSchema>;
