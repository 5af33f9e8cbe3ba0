import { z } from 'zod';

import { normalizeDigits, parseTypedNumber } from '@/domain/settings/typedNumber';

import { mergeTimes } from './timeOfDay';
import {
  MAX_INTERVAL_HOURS,
  MAX_LABEL_LENGTH,
  MAX_TIME_COUNT,
  MIN_INTERVAL_HOURS,
  timeOfDaySchema,
  type FeedingReminder,
  type ReminderRule,
} from './types';

export const DEFAULT_LABEL = 'Feed';
export const TOO_MANY_TIMES_MESSAGE = `A reminder holds up to ${MAX_TIME_COUNT} times. Remove one to add another.`;

const INTERVAL_MESSAGE = `Enter a number of hours from ${MIN_INTERVAL_HOURS} to ${MAX_INTERVAL_HOURS}.`;
const HOURS_SUFFIX = /(h|hrs?|hours?)$/i;
const HOURS_AND_MINUTES = /^(\d+)\s*[:h]\s*([0-5]\d)\s*(?:m|mins?)?$/i;

/** Parses "3", "2.5", "2,5", "3 h", "2:30" and "2h30". Returns NaN for anything else. */
function parseHours(text: string): number {
  const [, hours, minutes] = HOURS_AND_MINUTES.exec(normalizeDigits(text)) ?? [];
  if (hours) return Number(hours) + Number(minutes) / 60;
  // The leading zero makes ",5" a decimal.
  return parseTypedNumber(`0${text.replace(HOURS_SUFFIX, '')}`);
}

const intervalRuleSchema = z.object({
  type: z.literal('interval'),
  intervalHours: z
    .string()
    .trim()
    .transform(parseHours)
    .pipe(
      z.number(INTERVAL_MESSAGE).min(MIN_INTERVAL_HOURS, INTERVAL_MESSAGE).max(MAX_INTERVAL_HOURS, INTERVAL_MESSAGE),
    ),
  startTime: timeOfDaySchema,
});

const fixedRuleSchema = z.object({
  type: z.literal('fixed'),
  times: z
    .array(timeOfDaySchema)
    .transform(mergeTimes)
    .pipe(z.array(z.string()).min(1, 'Add at least one time.').max(MAX_TIME_COUNT, TOO_MANY_TIMES_MESSAGE)),
});

const ruleSchema = z.discriminatedUnion('type', [intervalRuleSchema, fixedRuleSchema]);

const detailsShape = {
  label: z
    .string()
    .trim()
    .max(MAX_LABEL_LENGTH, `Use up to ${MAX_LABEL_LENGTH} characters.`)
    .transform((label) => label || DEFAULT_LABEL),
  enabled: z.boolean(),
};

/** The form holds the fields of both types, so that switching type loses no input. */
export interface ReminderFormValues {
  label: string;
  enabled: boolean;
  type: ReminderRule['type'];
  intervalHours: string;
  startTime: string;
  times: string[];
}

/** Validates and returns only the fields of the selected type. */
export const reminderFormSchema = z.preprocess(
  (values: ReminderFormValues) => values,
  z.discriminatedUnion('type', [intervalRuleSchema.extend(detailsShape), fixedRuleSchema.extend(detailsShape)]),
);

const DEFAULT_VALUES: ReminderFormValues = {
  label: '',
  enabled: true,
  type: 'interval',
  intervalHours: '3',
  startTime: '08:00',
  times: [],
};

function formatHoursInput(hours: number): string {
  const minuteCount = Math.round(hours * 60);
  if (minuteCount % 15 === 0) return String(minuteCount / 60);
  return `${Math.floor(minuteCount / 60)}:${String(minuteCount % 60).padStart(2, '0')}`;
}

/** Returns the editor's initial values for `reminder`, or for a new reminder if it is null. */
export function getReminderFormValues(reminder: FeedingReminder | null): ReminderFormValues {
  if (reminder === null) return DEFAULT_VALUES;
  const values = { ...DEFAULT_VALUES, label: reminder.label, enabled: reminder.enabled, type: reminder.type };
  return reminder.type === 'fixed'
    ? { ...values, times: reminder.times }
    : { ...values, intervalHours: formatHoursInput(reminder.intervalHours), startTime: reminder.startTime };
}

/** Returns the rule that `values` describe, or null while its fields are invalid. */
export function parseReminderRule(values: Partial<ReminderFormValues>): ReminderRule | null {
  return ruleSchema.safeParse(values).data ?? null;
}
