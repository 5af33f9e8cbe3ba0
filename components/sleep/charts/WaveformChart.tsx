import { Line, RoundedRect } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { applyOpacity } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/contexts/ThemeContext';
import type { BreathEvent, EventWaveform } from '@/domain/sleep/types';
import { getWaveformRuns, getWaveformValueRange } from '@/domain/sleep/waveform';
import { EVENT_LABELS } from '@/utils/eventLabels';
import { formatDuration } from '@/utils/sleepLabels';

import { TimeAxis } from './Axes';
import { ChartCanvas } from './ChartCanvas';
import { ChartInspector } from './ChartInspector';
import { getTimePosition, getValuePosition } from './geometry';
import { SeriesLine } from './SeriesLine';

const HEIGHT = 72;
const VERTICAL_PADDING = 8;

function formatAlarmOffset(offsetMs: number): string {
  if (offsetMs === 0) return 'Alarm';
  return `${formatDuration(Math.abs(offsetMs))} ${offsetMs < 0 ? 'before' : 'after'}`;
}

/** What the mat sensed around a breathing alarm. The shaded part is the event. */
export function WaveformChart({ event, waveform }: { event: BreathEvent; waveform: EventWaveform }): ReactNode {
  const { colors } = useTheme();
  const runs = getWaveformRuns(waveform);
  const valueRange = getWaveformValueRange(waveform);
  const ticks = [waveform.startAt, event.raisedAt, waveform.endAt].map((at) => ({
    position: getTimePosition(at, waveform),
    label: formatAlarmOffset(at - event.raisedAt),
  }));
  const entries = [
    { at: event.startAt, value: `${EVENT_LABELS[event.type]} began` },
    { at: event.raisedAt, value: 'The alarm sounded' },
    ...(event.endAt === null ? [] : [{ at: event.endAt, value: `${EVENT_LABELS[event.type]} ended` }]),
  ].map((entry) => ({ ...entry, position: getTimePosition(entry.at, waveform) }));

  function getY(value: number): number {
    return VERTICAL_PADDING + getValuePosition(value, valueRange) * (HEIGHT - 2 * VERTICAL_PADDING);
  }

  function drawWaveform(width: number): ReactNode {
    const getX = (at: number): number => getTimePosition(at, waveform) * width;
    const eventWidth = getX(event.endAt ?? waveform.endAt) - getX(event.startAt);
    const alarmX = getX(event.raisedAt);
    const { warning, breathing } = colors.tones;
    return (
      <>
        <RoundedRect
          x={getX(event.startAt)}
          y={0}
          width={eventWidth}
          height={HEIGHT}
          r={RADIUS.sm}
          color={applyOpacity(warning.chart, 0.22)}
        />
        <Line p1={{ x: alarmX, y: 0 }} p2={{ x: alarmX, y: HEIGHT }} strokeWidth={1} color={warning.text} />
        <SeriesLine runs={runs} getX={getX} getY={getY} color={breathing.chart} />
      </>
    );
  }

  return (
    <View style={{ gap: SPACING.xs }}>
      <ChartInspector
        label="Breathing around the alarm"
        entries={entries}
        describeEntry={({ at, value }) => ({ title: formatAlarmOffset(at - event.raisedAt), value })}
      >
        <ChartCanvas height={HEIGHT} draw={drawWaveform} />
      </ChartInspector>
      <TimeAxis ticks={ticks} />
    </View>
  );
}
