import { RoundedRect } from '@shopify/react-native-skia';
import { format } from 'date-fns';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity } from '@/constants/colors';
import { useLayout } from '@/contexts/LayoutContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { SleepDay } from '@/domain/sleep/days';
import { formatDay } from '@/utils/format';
import { formatDayTotal } from '@/utils/sleepLabels';

import { TimeAxis, ValueAxis } from './Axes';
import { ChartCanvas } from './ChartCanvas';
import { ChartInspector } from './ChartInspector';
import { getValuePosition } from './geometry';
import { ValueGrid } from './ValueGrid';

const HEIGHTS = { phone: 140, tablet: 260 };
const TOP_PADDING = 8;
const AXIS_STEP_HOURS = 4;
const BAR_WIDTH_RATIO = 0.68;
const MAX_BAR_WIDTH = 56;
const MIN_BAR_HEIGHT = 2;
const DAYS_PER_WEEK = 7;

interface DailySleepChartProps {
  days: readonly SleepDay[];
  selectedDay: SleepDay;
  onSelectDay: (dayAt: number) => void;
}

export function DailySleepChart({ days, selectedDay, onSelectDay }: DailySleepChartProps): ReactNode {
  const { colors } = useTheme();
  const height = useLayout().isTablet ? HEIGHTS.tablet : HEIGHTS.phone;
  const bars = days.map((day, index) => ({ day, position: (index + 0.5) / days.length }));
  const longestHours = Math.max(...days.map((day) => day.asleepMinutes / 60));
  const maxHours = Math.max(1, Math.ceil(longestHours / AXIS_STEP_HOURS)) * AXIS_STEP_HOURS;

  function getY(hours: number): number {
    return TOP_PADDING + getValuePosition(hours, { min: 0, max: maxHours }) * (height - TOP_PADDING - 1);
  }

  const valueTicks = [0, maxHours / 2, maxHours].map((hours) => ({ y: getY(hours), label: `${hours} h` }));
  const isWeek = days.length <= DAYS_PER_WEEK;
  const dayTicks = bars
    .filter((_, index) => isWeek || index % DAYS_PER_WEEK === (DAYS_PER_WEEK + 1) / 2)
    .map(({ day, position }) => ({
      position,
      label: format(day.startAt, isWeek ? 'EEE' : 'd MMM'),
      isEmphasized: day === selectedDay,
    }));

  function drawBars(width: number): ReactNode {
    const barWidth = Math.min(MAX_BAR_WIDTH, (BAR_WIDTH_RATIO * width) / days.length);
    return (
      <>
        <ValueGrid ticks={valueTicks} width={width} colors={colors} />
        {bars
          .filter(({ day }) => day.sessions.length > 0)
          .map(({ day, position }) => {
            const barHeight = Math.max(MIN_BAR_HEIGHT, getY(0) - getY(day.asleepMinutes / 60));
            const bar = {
              x: position * width - barWidth / 2,
              y: getY(0) - barHeight,
              width: barWidth,
              height: barHeight,
              r: barWidth / 4,
            };
            return [
              // Hides the grid behind a translucent bar.
              <RoundedRect key="backing" {...bar} color={colors.card} />,
              <RoundedRect
                key="bar"
                {...bar}
                color={applyOpacity(colors.tones.sleep.chart, day === selectedDay ? 1 : 0.35)}
              />,
            ];
          })}
      </>
    );
  }

  return (
    <View style={styles.row}>
      <ValueAxis ticks={valueTicks} />
      <View style={styles.plot}>
        <ChartInspector
          label="Sleep per day"
          entries={bars}
          describeEntry={({ day }) => ({ title: formatDay(day.startAt), value: formatDayTotal(day) })}
          selectedIndex={days.indexOf(selectedDay)}
          onSelect={({ day }) => onSelectDay(day.startAt)}
        >
          <ChartCanvas height={height} draw={drawBars} />
        </ChartInspector>
        <TimeAxis ticks={dayTicks} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, plot: { flex: 1, gap: 4 } });
