import { z } from 'zod';

// Every `...At` field is a Unix time in milliseconds.

const breathingLimitsSchema = z.object({ slowBpm: z.int(), fastBpm: z.int(), apneaSeconds: z.int() });

export const sleepSegmentSchema = z.object({
  kind: z.enum(['asleep', 'awake', 'offMat', 'noSignal']),
  /** Why there was no signal. Null for the other kinds. */
  cause: z.enum(['linkLost', 'bluetoothOff', 'matSilent', 'appStopped']).nullable(),
  startAt: z.number(),
  endAt: z.number(),
});
export type SleepSegment = z.infer<typeof sleepSegmentSchema>;
export type SegmentKind = SleepSegment['kind'];
export type SignalLossCause = NonNullable<SleepSegment['cause']>;

export const breathEventSchema = z.object({
  id: z.string(),
  type: z.enum(['apnea', 'disconnect', 'slow', 'fast', 'battery', 'wake']),
  /** When the condition began; for apnea, the last breath. */
  startAt: z.number(),
  /** When the alarm first sounded. */
  raisedAt: z.number(),
  endAt: z.number().nullable(),
  minBpm: z.number().nullable(),
  maxBpm: z.number().nullable(),
  acknowledgedAt: z.number().nullable(),
  note: z.string(),
});
export type BreathEvent = z.infer<typeof breathEventSchema>;
export type EventType = BreathEvent['type'];

export const sleepSessionSchema = z.object({
  id: z.string(),
  babyId: z.string(),
  matId: z.string(),
  startAt: z.number(),
  endAt: z.number().nullable(),
  state: z.enum(['active', 'ended', 'interrupted']),
  limits: breathingLimitsSchema,
  asleepMinutes: z.int(),
  avgBpm: z.number().nullable(),
  awakenings: z.int(),
  qualityScore: z.int(),
});
export type SleepSession = z.infer<typeof sleepSessionSchema>;

export interface TrendPoint {
  at: number;
  bpm: number | null;
  soundDb: number;
  tempC: number;
}
