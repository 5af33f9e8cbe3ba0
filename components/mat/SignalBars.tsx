import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import type { SignalStrength } from '@/domain/mat/signalStrength';

const BAR_HEIGHTS = [8, 13, 18];
const FILLED_BAR_COUNTS: Record<SignalStrength, number> = { strong: 3, fair: 2, weak: 1 };

/** Decorative: the row's text names the strength. */
export function SignalBars({ strength }: { strength: SignalStrength }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.bars}>
      {BAR_HEIGHTS.map((height, index) => {
        const backgroundColor = index < FILLED_BAR_COUNTS[strength] ? colors.tones.breathing.chart : colors.track;
        return <View key={height} style={[styles.bar, { height, backgroundColor }]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  bar: { width: 5, borderRadius: 2 },
});
