import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';

import { AppText } from './AppText';

/** Keeps a chart's `height` and the rest of the screen if the chart throws. */
export function ChartBoundary({ height, children }: { height: number; children: ReactNode }): ReactNode {
  const fallback = (
    <View style={{ minHeight: height, justifyContent: 'center' }}>
      <AppText color="textSecondary" isCentered>
        This chart could not be drawn.
      </AppText>
    </View>
  );
  return <ErrorBoundary fallback={fallback}>{children}</ErrorBoundary>;
}
