import { Circle } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ToneName } from '@/constants/colors';
import { useTheme } from '@/contexts/ThemeContext';
import { clamp } from '@/domain/clamp';
import type { SeriesPoint } from '@/domain/sleep/trend';
import type { TimeRange } from '@/domain/sleep/types';
import { getValueRange } from '@/domain/sleep/valueRange';
import { useTimeFormat } from '@/hooks/useTimeFormat';

import { ValueAxis } from './Axes';
import { ChartCanvas } from './ChartCanvas';
import { ChartInspector } from './ChartInspector';
import { getTimePosition, getValuePosition } from './geometry';
import { SeriesLine } from './SeriesLine';
import { ValueGrid } from './ValueGrid';

const VERTICAL_PADDING = 8;
const MARKER_RADIUS = 5;

interface TrendChartProps {
  label: string;
  height: number;
  tone: ToneName;
  range: TimeRange;
  runs: readonly SeriesPoint[][];
  formatValue: (value: number) => string;
  /** The value axis spans at least this much. */
  minSpan: number;
  /** The lower and upper limit, drawn as dashed lines. */
  limits?: readonly [number, number];
  markers?: readonly (SeriesPoint & { tone: ToneName })[];
}

/** One reading over the time of a session. */
export function TrendChart({
  label,
  height,
  tone,
  range,
  runs,
  formatValue,
  minSpan,
  limits,
  markers = [],
}: TrendChartProps): ReactNode {
  const { colors } = useTheme();
  const { formatTime } = useTimeFormat();
  const entries = runs.flat().map((point) => ({ ...point, position: getTimePosition(point.at, range) }));
  const valueRange = getValueRange([...[...entries, ...markers].map(({ value }) => value), ...(limits ?? [])], minSpan);

  function getY(value: number): number {
    return VERTICAL_PADDING + getValuePosition(value, valueRange) * (height - 2 * VERTICAL_PADDING);
  }

  const tickValues = limits ? [...limits, ...(valueRange.min === 0 ? [0] : [])] : [valueRange.min, valueRange.max];
  const ticks = tickValues.map((value) => ({ y: getY(value), label: String(value), isLimit: limits?.includes(value) }));

  function drawTrend(width: number): ReactNode {
    const getX = (at: number): number => getTimePosition(at, range) * width;
    return (
      <>
        <ValueGrid ticks={ticks} width={width} colors={colors} />
        <SeriesLine runs={runs} getX={getX} getY={getY} color={colors.tones[tone].chart} />
        {markers.map((marker, index) => (
          <Circle
            key={index}
            cx={clamp(getX(marker.at), MARKER_RADIUS, width - MARKER_RADIUS)}
            cy={getY(marker.value)}
            r={MARKER_RADIUS}
            color={colors.tones[marker.tone].text}
          />
        ))}
      </>
    );
  }

  return (
    <View style={styles.row}>
      <ValueAxis ticks={ticks} />
      <View style={styles.plot}>
        <ChartInspector
          label={label}
          entries={entries}
          describeEntry={({ at, value }) => ({ title: formatTime(at), value: formatValue(value) })}
        >
          <ChartCanvas height={height} draw={drawTrend} />
        </ChartInspector>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, plot: { flex: 1 } });
