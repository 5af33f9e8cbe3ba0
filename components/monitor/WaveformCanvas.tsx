import {
  Canvas,
  Circle,
  DashPathEffect,
  Group,
  Line,
  LinearGradient,
  Path,
  rect,
  Skia,
  vec,
} from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { useDerivedValue, useFrameCallback, useSharedValue, type SharedValue } from 'react-native-reanimated';

import { applyOpacity } from '@/constants/colors';
import { useTheme } from '@/contexts/ThemeContext';
import { SAMPLE_RATE_HZ } from '@/domain/mat/types';
import { SECOND_MS } from '@/domain/time';
import { MAX_LAG_SAMPLE_COUNT, VISIBLE_SAMPLE_COUNT, type LiveWaveform } from '@/utils/liveWaveform';

const HEAD_RADIUS = 11;
const GRID_FRACTIONS = [0.25, 0.5, 0.75];
/** The scroll speeds up or slows down by `SPEED_CORRECTION` per sample that the lag is off `TARGET_LAG_SAMPLE_COUNT`. */
const TARGET_LAG_SAMPLE_COUNT = 8;
const SPEED_CORRECTION = 0.02;

function getSampleY({ center, range }: LiveWaveform, sample: number, height: number): number {
  'worklet';
  const fraction = Math.min(0.5, Math.max(-0.5, (sample - center) / range));
  return height / 2 - fraction * (height - 2 * HEAD_RADIUS);
}

interface WaveformCanvasProps {
  waveform: SharedValue<LiveWaveform>;
  width: number;
  height: number;
}

/** The path is rebuilt once per packet. Between packets only its translation changes, on the UI thread. */
export function WaveformCanvas({ waveform, width, height }: WaveformCanvasProps): ReactNode {
  const { colors } = useTheme();
  const color = colors.tones.breathing.chart;
  const headX = width - 2 * HEAD_RADIUS;
  const sampleWidth = headX / VISIBLE_SAMPLE_COUNT;

  // The fractional count of samples drawn so far. It never passes the newest sample.
  const drawnCount = useSharedValue(0);
  useFrameCallback(({ timeSincePreviousFrame }) => {
    const { totalCount } = waveform.get();
    const speed = 1 + SPEED_CORRECTION * (totalCount - drawnCount.get() - TARGET_LAG_SAMPLE_COUNT);
    const nextCount = drawnCount.get() + (speed * SAMPLE_RATE_HZ * (timeSincePreviousFrame ?? 0)) / SECOND_MS;
    const isTooFarBehind = totalCount - nextCount > MAX_LAG_SAMPLE_COUNT;
    drawnCount.set(isTooFarBehind ? totalCount - TARGET_LAG_SAMPLE_COUNT : Math.min(nextCount, totalCount));
  });

  const path = useDerivedValue(() => {
    const current = waveform.get();
    const points = current.samples.map((sample, index) => ({
      x: headX - (current.samples.length - 1 - index) * sampleWidth,
      y: getSampleY(current, sample, height),
    }));
    return Skia.PathBuilder.Make().addPoly(points, false).build();
  });
  const transform = useDerivedValue(() => [
    { translateX: (waveform.get().totalCount - drawnCount.get()) * sampleWidth },
  ]);
  const headY = useDerivedValue(() => {
    const current = waveform.get();
    const position = Math.max(0, current.samples.length - 1 - (current.totalCount - drawnCount.get()));
    const before = current.samples[Math.floor(position)] ?? current.center;
    const after = current.samples[Math.ceil(position)] ?? before;
    return getSampleY(current, before + (after - before) * (position % 1), height);
  });

  return (
    <Canvas style={{ width, height }}>
      {GRID_FRACTIONS.map((fraction) => (
        <Line
          key={fraction}
          p1={vec(headX * fraction, 0)}
          p2={vec(headX * fraction, height)}
          color={colors.border}
          strokeWidth={1}
        >
          <DashPathEffect intervals={[3, 5]} />
        </Line>
      ))}
      <Group clip={rect(0, 0, headX, height)}>
        <Group transform={transform}>
          <Path path={path} style="stroke" strokeWidth={2.5} strokeJoin="round" strokeCap="round">
            <LinearGradient start={vec(0, 0)} end={vec(headX / 2, 0)} colors={[applyOpacity(color, 0.15), color]} />
          </Path>
        </Group>
      </Group>
      <Circle cx={headX} cy={headY} r={HEAD_RADIUS} color={applyOpacity(color, 0.2)} />
      <Circle cx={headX} cy={headY} r={HEAD_RADIUS / 2.2} color={color} />
    </Canvas>
  );
}
