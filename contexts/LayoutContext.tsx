import { useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { WIDE_LAYOUT_MIN_WIDTH } from '@/constants/layout';

import { createRequiredContext } from './createRequiredContext';

const SHORT_LAYOUT_MAX_HEIGHT = 700;
/** At the default text size. */
const VERY_SHORT_LAYOUT_MAX_HEIGHT = 480;
const LARGE_TEXT_MIN_SCALE = 1.3;

export interface Layout {
  width: number;
  height: number;
  isWide: boolean;
  isShort: boolean;
  /** Few lines fit, as on a phone on its side or under large text. Footers scroll and decoration is left out. */
  isVeryShort: boolean;
  isTablet: boolean;
  isPortrait: boolean;
  /** Rows of buttons or tiles become columns. */
  hasLargeText: boolean;
}

const [Provider, useLayout] = createRequiredContext<Layout>('layout');
export { useLayout };

/** Measures the root view of the app. */
export function LayoutProvider({ children }: PropsWithChildren): ReactNode {
  const window = useWindowDimensions();
  const [{ width, height }, setSize] = useState({ width: window.width, height: window.height });
  const layout = useMemo(
    () => ({
      width,
      height,
      isWide: width >= WIDE_LAYOUT_MIN_WIDTH,
      isShort: height <= SHORT_LAYOUT_MAX_HEIGHT,
      isVeryShort: height / window.fontScale <= VERY_SHORT_LAYOUT_MAX_HEIGHT,
      isTablet: width >= WIDE_LAYOUT_MIN_WIDTH && height > SHORT_LAYOUT_MAX_HEIGHT,
      isPortrait: height > width,
      hasLargeText: window.fontScale >= LARGE_TEXT_MIN_SCALE,
    }),
    [width, height, window.fontScale],
  );
  return (
    <View style={styles.root} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <Provider value={layout}>{children}</Provider>
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
