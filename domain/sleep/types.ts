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

/** Consecutive `asleep` segments less than a minute apart. `asleepMs` excludes the time between them. */
const asleepSpanSchema = z.object({ startAt: z.number(), endAt: z.number(), asleepMs: z.number() });
export type AsleepSpan = z.infer<typeof asleepSpanSchema>;

/** A session, with enough derived data to list it and split it into days without reading its segments or events. */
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
  /** The end of the last segment. Equals `endAt` once the session is no longer active. */
  recordedUntilAt: z.number(),
  asleepSpans: z.array(asleepSpanSchema),
  offMatMs: z.number(),
  noSignalMs: z.number(),
  eventCounts: z.partialRecord(breathEventSchema.shape.type, z.int()),
});
export type SleepSession = z.infer<typeof sleepSessionSchema>;

export interface TrendPoint {
  at: number;
  bpm: number | null;
  soundDb: number;
  tempC: number;
}

/** The breath samples around an alarm. Each run is continuous at 25 Hz; there was no signal between runs. */
export const eventWaveformSchema = z.object({
  startAt: z.number(),
  endAt: z.number(),
  runs: z.array(z.object({ startAt: z.number(), samples: z.array(z.number()) })),
});
export type EventWaveform = z.infer<typeof eventWaveformSchema>;

/** Each list is oldest first. The segments cover the session without overlap. */
export interface SessionChildren {
  segments: SleepSegment[];
  events: BreathEvent[];
  trendPoints: TrendPoint[];
}

export interface SessionRecord extends SessionChildren {
  session: SleepSession;
}

/** Includes `startAt` and excludes `endAt`. */
export interface TimeRange {
  startAt: number;
  endAt: number;
}
