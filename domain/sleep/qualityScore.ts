import { MINUTE_MS } from '@/domain/time';

import type { SleepSession } from './types';

export const MAX_QUALITY_SCORE = 100;

type ScoreInputs = Pick<SleepSession, 'awakenings' | 'eventCounts' | 'offMatMs'>;

export interface ScoreDeduction {
  reason: 'awakening' | 'apnea' | 'slow' | 'fast' | 'offMatMinute';
  count: number;
  points: number;
}

const POINTS_PER_REASON: Record<ScoreDeduction['reason'], number> = {
  awakening: 5,
  apnea: 10,
  slow: 3,
  fast: 3,
  offMatMinute: 0.5,
};

function createDeduction(reason: ScoreDeduction['reason'], count = 0): ScoreDeduction {
  return { reason, count, points: Math.round(count * POINTS_PER_REASON[reason]) };
}

/** The deductions that cost at least one point. */
export function getScoreDeductions({ awakenings, eventCounts, offMatMs }: ScoreInputs): ScoreDeduction[] {
  return [
    createDeduction('awakening', awakenings),
    createDeduction('apnea', eventCounts.apnea),
    createDeduction('slow', eventCounts.slow),
    createDeduction('fast', eventCounts.fast),
    createDeduction('offMatMinute', Math.round(offMatMs / MINUTE_MS)),
  ].filter(({ points }) => points > 0);
}

export function getQualityScore(inputs: ScoreInputs): number {
  const deductedPoints = getScoreDeductions(inputs).reduce((sum, { points }) => sum + points, 0);
  return Math.max(0, MAX_QUALITY_SCORE - deductedPoints);
}
