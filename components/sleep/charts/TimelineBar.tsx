import { CornerPathEffect, Group, Path, RoundedRect } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';

import type { Palette } from '@/constants/colors';
import { useTheme } from '@/contexts/ThemeContext';
import { clamp } from '@/domain/clamp';
import type { SegmentKind, TimeRange } from '@/domain/sleep/types';

import { ChartCanvas } from './ChartCanvas';
import { getTimePosition } from './geometry';

const HEIGHT = 14;
const CORNER_RADIUS = 3;
// A short awakening or gap stays visible in a whole night.
const MIN_BLOCK_WIDTH = 4;
const INSET = 0.75;

/** Also the drawing order: a gap is never hidden by the sleep around it. */
export const SEGMENT_KINDS: readonly SegmentKind[] = ['asleep', 'awake', 'offMat', 'noSignal'];

/** Time without signal is hollow, so that it reads as a gap. */
export function getSegmentColors(colors: Palette, kind: SegmentKind): { fill: string; outline: string } {
  if (kind === 'noSignal') return { fill: colors.card, outline: colors.textSecondary };
  const { chart } = colors.tones[({ asleep: 'sleep', awake: 'warning', offMat: 'neutral' } as const)[kind]];
  return { fill: chart, outline: chart };
}

function createBlockPath(block: TimeRange, range: TimeRange, width: number): string {
  const startX = getTimePosition(block.startAt, range) * width;
  const endX = getTimePosition(block.endAt, range) * width;
  const blockWidth = Math.max(MIN_BLOCK_WIDTH, endX - startX - 4 * INSET);
  const x = clamp((startX + endX - blockWidth) / 2, INSET, width - blockWidth - INSET);
  return `M${x} ${INSET}h${blockWidth}V${HEIGHT - INSET}H${x}Z`;
}

interface TimelineBarProps {
  range: TimeRange;
  blocks: readonly (TimeRange & { kind: SegmentKind })[];
  /** Shows the parts of `range` that no block covers. */
  hasTrack?: boolean;
}

export function TimelineBar({ range, blocks, hasTrack }: TimelineBarProps): ReactNode {
  const { colors } = useTheme();

  function drawKind(kind: SegmentKind, width: number): ReactNode {
    const path = blocks
      .filter((block) => block.kind === kind)
      .map((block) => createBlockPath(block, range, width))
      .join('');
    if (path === '') return null;
    const { fill, outline } = getSegmentColors(colors, kind);
    return (
      <Group key={kind}>
        <CornerPathEffect r={CORNER_RADIUS} />
        <Path path={path} color={fill} />
        <Path path={path} color={outline} style="stroke" strokeWidth={1} />
      </Group>
    );
  }

  function drawTimeline(width: number): ReactNode {
    return (
      <>
        {hasTrack && <RoundedRect x={0} y={0} width={width} height={HEIGHT} r={CORNER_RADIUS} color={colors.border} />}
        {SEGMENT_KINDS.map((kind) => drawKind(kind, width))}
      </>
    );
  }

  return <ChartCanvas height={HEIGHT} draw={drawTimeline} />;
}
