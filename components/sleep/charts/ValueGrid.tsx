import { DashPathEffect, Line } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';

import type { Palette } from '@/constants/colors';

const LIMIT_DASH_INTERVALS = [3, 4];

interface ValueGridProps {
  /** A limit is dashed and amber. */
  ticks: readonly { y: number; isLimit?: boolean }[];
  width: number;
  colors: Palette;
}

export function ValueGrid({ ticks, width, colors }: ValueGridProps): ReactNode {
  return ticks.map(({ y, isLimit }) => (
    <Line
      key={y}
      p1={{ x: 0, y }}
      p2={{ x: width, y }}
      strokeWidth={1}
      color={isLimit ? colors.tones.warning.chart : colors.border}
    >
      {isLimit && <DashPathEffect intervals={LIMIT_DASH_INTERVALS} />}
    </Line>
  ));
}
