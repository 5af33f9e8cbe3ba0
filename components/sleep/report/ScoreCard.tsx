import type { ReactNode } from 'react';

import { CardHeader } from '@/components/sleep/CardHeader';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/layout';
import { getScoreDeductions, MAX_QUALITY_SCORE } from '@/domain/sleep/qualityScore';
import type { SleepSession } from '@/domain/sleep/types';
import { formatScoreDeduction } from '@/utils/sleepLabels';

import { FigureRow } from './FigureRow';

export function ScoreCard({ session }: { session: SleepSession }): ReactNode {
  return (
    <Card style={{ gap: SPACING.sm }}>
      <CardHeader title="How the score adds up" />
      <FigureRow label="Starting score" value={String(MAX_QUALITY_SCORE)} />
      {getScoreDeductions(session).map((deduction) => (
        <FigureRow key={deduction.reason} label={formatScoreDeduction(deduction)} value={`−${deduction.points}`} />
      ))}
      <FigureRow isTotal label="Quality score" value={String(session.qualityScore)} />
    </Card>
  );
}
