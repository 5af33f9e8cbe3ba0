import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useLayout } from '@/contexts/LayoutContext';

interface ColumnsProps {
  primary: ReactNode;
  secondary: ReactNode;
  /** For content so short that two columns would leave most of an upright tablet empty. */
  isStackedInPortrait?: boolean;
}

/** Side by side on a wide screen, otherwise one after the other. */
export function Columns({ primary, secondary, isStackedInPortrait }: ColumnsProps): ReactNode {
  const { isWide, isPortrait } = useLayout();
  const isRow = isWide && !(isStackedInPortrait && isPortrait);
  const columnStyle = [styles.stack, isRow && styles.wideColumn];
  return (
    <View style={isRow ? styles.row : styles.stack}>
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
