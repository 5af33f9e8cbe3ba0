import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useLayout } from '@/contexts/LayoutContext';

/** Side by side on a tablet, one after the other on a phone. */
export function Columns({ primary, secondary }: { primary: ReactNode; secondary: ReactNode }): ReactNode {
  const { isWide } = useLayout();
  const columnStyle = [styles.stack, isWide && styles.wideColumn];
  return (
    <View style={isWide ? styles.row : styles.stack}>
      <View style={columnStyle}>{primary}</View>
      <View style={columnStyle}>{secondary}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.xl },
  wideColumn: { flex: 1 },
});
