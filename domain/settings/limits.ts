import { differenceInMonths, parseISO } from 'date-fns';
import { z } from 'zod';

import type { BreathingLimits } from '@/domain/breathing/types';

import { parseTypedNumber } from './typedNumber';

export const LIMIT_RANGES = {
  slowBpm: { min: 10, max: 40 },
  fastBpm: { min: 40, max: 100 },
  apneaSeconds: { min: 10, max: 30 },
} as const;

export const TODDLER_SLOW_BPM = 15;
const TODDLER_AGE_MONTHS = 12;

const LIMIT_NAMES = { slowBpm: 'Slow limit', fastBpm: 'Fast limit', apneaSeconds: 'The delay' };

function createLimitSchema(field: keyof BreathingLimits): z.ZodNumber {
  const { min, max } = LIMIT_RANGES[field];
  const rangeMessage = `${LIMIT_NAMES[field]} must be between ${min} and ${max}.`;
  return z
    .number(`Enter a number between ${min} and ${max}.`)
    .min(min, rangeMessage)
    .max(max, rangeMessage)
    .int('Enter a whole number.');
}

export const limitsSchema = z.object({
  slowBpm: createLimitSchema('slowBpm'),
  fastBpm: createLimitSchema('fastBpm'),
  apneaSeconds: createLimitSchema('apneaSeconds'),
});

/** The order of the two rates is checked first: its message replaces the range messages. */
export const limitsFormSchema = z
  .object({ slowBpm: z.string(), fastBpm: z.string(), apneaSeconds: z.string() })
  .transform((fields) => ({
    slowBpm: parseTypedNumber(fields.slowBpm),
    fastBpm: parseTypedNumber(fields.fastBpm),
    apneaSeconds: parseTypedNumber(fields.apneaSeconds),
  }))
  // A field that is not a number is NaN, which passes here and is reported by limitsSchema.
  .refine(({ slowBpm, fastBpm }) => !(slowBpm >= fastBpm), {
    path: ['slowBpm'],
    error: 'Slow limit must be below fast limit.',
  })
  .pipe(limitsSchema);
export type LimitsFields = z.input<typeof limitsFormSchema>;

export function getLimitsFields({ slowBpm, fastBpm, apneaSeconds }: BreathingLimits): LimitsFields {
  return { slowBpm: String(slowBpm), fastBpm: String(fastBpm), apneaSeconds: String(apneaSeconds) };
}

/** `birthDate` is an ISO date, taken in the local time zone. */
export function shouldOfferToddlerLimit(birthDate: string, slowBpm: number, now: number): boolean {
  return slowBpm > TODDLER_SLOW_BPM && differenceInMonths(now, parseISO(birthDate)) >= TODDLER_AGE_MONTHS;
}
