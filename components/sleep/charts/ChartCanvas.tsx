import { Canvas } from '@shopify/react-native-skia';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ChartBoundary } from '@/components/ui/ChartBoundary';

interface ChartCanvasProps {
  height: number;
  /** Returns Skia elements, which cannot read the app's React contexts. */
  draw: (width: number) => ReactNode;
}

function Drawing({ width, height, draw }: ChartCanvasProps & { width: number }): ReactNode {
  return <Canvas style={{ width, height }}>{draw(width)}</Canvas>;
}

/** A Skia canvas as wide as its parent. Its parent provides the form that screen readers speak. */
export function ChartCanvas({ height, draw }: ChartCanvasProps): ReactNode {
  const [width, setWidth] = useState(0);
  return (
    <View style={{ height, pointerEvents: 'none' }} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <ChartBoundary height={height}>
        {width > 0 && <Drawing width={width} height={height} draw={draw} />}
      </ChartBoundary>
    </View>
  );
}
