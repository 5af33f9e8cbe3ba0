import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useLayout } from '@/contexts/LayoutContext';

/** Gives buttons or tiles equal widths in a row, and stacks them under large text. */
export function EqualRow({ children }: PropsWithChildren): ReactNode {
  const { hasLargeText } = useLayout();
  if (hasLargeText) return <View style={styles.column}>{children}</View>;
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={styles.cell}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  cell: { flex: 1 },
});
