import type { BreathingLimits } from '@/domain/breathing/types';
import type { FeedLog } from '@/domain/feeding/types';
import type { Baby } from '@/domain/settings/baby';
import type { Gap, GapCause } from '@/domain/sleep/gaps';
import type {
  BreathEvent,
  SessionRecord,
  SleepSegment,
  SleepSession,
  TimeRange,
  TrendPoint,
} from '@/domain/sleep/types';

/** Everything that a report is derived from. */
export interface ReportSource {
  scope: 'session' | 'days';
  /** Ends at `createdAt` at the latest. */
  range: TimeRange;
  createdAt: number;
  baby: Baby | null;
  currentLimits: BreathingLimits;
  /** The sessions that overlap `range`, oldest first. They may extend beyond it. */
  records: SessionRecord[];
  /** Oldest first. */
  feeds: FeedLog[];
  /** False if a stored value was unreadable. */
  isComplete: boolean;
}

/** `low` and `high` are the 10th and 90th percentiles. */
export interface Percentiles {
  low: number;
  median: number;
  high: number;
}

/** What was recorded within one range of time. */
export interface ReportPeriod extends TimeRange {
  segments: SleepSegment[];
  gaps: Gap[];
  awakenings: number;
  trendPoints: TrendPoint[];
  breathingAlarms: BreathEvent[];
  feeds: FeedLog[];
  /** Time with a signal and the baby on the mat. */
  watchedMs: number;
  /** Time outside every session. */
  unmonitoredMs: number;
  bpmPercentiles: Percentiles | null;
  tempCPercentiles: Percentiles | null;
}

export interface ReportDay extends ReportPeriod {
  /** Null if the day has no session. */
  asleepMinutes: number | null;
}

export interface GapTotal {
  cause: GapCause;
  count: number;
  totalMs: number;
  longestMs: number;
}

/** Consecutive sessions that had the same limits. */
export interface LimitsPeriod extends TimeRange {
  limits: BreathingLimits;
}

export interface Report extends Omit<ReportSource, 'range' | 'records' | 'feeds'> {
  period: ReportPeriod;
  /** Calendar days, with the first and last cut to the period. */
  days: ReportDay[];
  sessions: SleepSession[];
  dailyAverageMinutes: number | null;
  gapTotals: GapTotal[];
  limitsPeriods: LimitsPeriod[];
}
