import { Path } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';

import type { SeriesPoint } from '@/domain/sleep/trend';

import { createLinePath } from './geometry';

interface SeriesLineProps {
  runs: readonly SeriesPoint[][];
  getX: (at: number) => number;
  getY: (value: number) => number;
  color: string;
}

export function SeriesLine({ runs, getX, getY, color }: SeriesLineProps): ReactNode {
  if (runs.length === 0) return null;
  return (
    <Path
      path={createLinePath(runs, getX, getY)}
      style="stroke"
      strokeWidth={1.5}
      strokeCap="round"
      strokeJoin="round"
      color={color}
    />
  );
}
