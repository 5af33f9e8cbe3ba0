import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardHeader } from '@/components/sleep/CardHeader';
import { TimeAxis, VALUE_AXIS_WIDTH } from '@/components/sleep/charts/Axes';
import { getTimeTicks } from '@/components/sleep/charts/geometry';
import { TrendChart } from '@/components/sleep/charts/TrendChart';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/layout';
import { convertFromCelsius } from '@/domain/settings/temperature';
import { getGaps } from '@/domain/sleep/gaps';
import { getSessionRange } from '@/domain/sleep/session';
import { getTrendRuns, type SeriesPoint } from '@/domain/sleep/trend';
import type { SessionRecord } from '@/domain/sleep/types';
import { useSettings } from '@/hooks/useSettings';
import { useTimeFormat } from '@/hooks/useTimeFormat';

const CHART_HEIGHT = 64;

interface RoomTrend {
  label: string;
  tone: 'feeding' | 'tint';
  unit: string;
  fractionDigitCount: number;
  minSpan: number;
  runs: SeriesPoint[][];
}

export function RoomCard({ record: { session, segments, trendPoints } }: { record: SessionRecord }): ReactNode {
  const { tempUnit } = useSettings();
  const { formatTime } = useTimeFormat();
  const range = getSessionRange(session);
  // The mat still senses the room while the baby is off it.
  const signalGaps = getGaps(segments).filter(({ cause }) => cause !== 'offMat');
  const temperatureRuns = getTrendRuns(trendPoints, 'tempC', signalGaps).map((run) =>
    run.map(({ at, value }) => ({ at, value: convertFromCelsius(value, tempUnit) })),
  );

  function renderTrend({ label, unit, fractionDigitCount, runs, ...chartProps }: RoomTrend): ReactNode {
    const values = runs.flat().map(({ value }) => value);
    const extremes = new Set(
      [Math.min(...values), Math.max(...values)].map((value) => value.toFixed(fractionDigitCount)),
    );
    return (
      <View style={styles.trend}>
        <CardHeader
          title={label}
          detail={values.length === 0 ? 'No readings' : `${[...extremes].join(' – ')} ${unit}`}
        />
        {values.length > 0 && (
          <TrendChart
            {...chartProps}
            label={label}
            height={CHART_HEIGHT}
            range={range}
            runs={runs}
            formatValue={(value) => `${value.toFixed(fractionDigitCount)} ${unit}`}
          />
        )}
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      {renderTrend({
        label: 'Room temperature',
        tone: 'feeding',
        unit: `°${tempUnit}`,
        fractionDigitCount: 1,
        minSpan: 3,
        runs: temperatureRuns,
      })}
      {renderTrend({
        label: 'Room sound',
        tone: 'tint',
        unit: 'dB',
        fractionDigitCount: 0,
        minSpan: 20,
        runs: getTrendRuns(trendPoints, 'soundDb', signalGaps),
      })}
      {trendPoints.length > 0 && (
        <View style={styles.timeAxis}>
          <TimeAxis ticks={getTimeTicks(range, formatTime)} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xl },
  trend: { gap: SPACING.sm },
  timeAxis: { marginLeft: VALUE_AXIS_WIDTH, marginTop: -SPACING.lg },
});
