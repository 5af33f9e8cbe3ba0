import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/layout';

interface FigureRowProps {
  label: string;
  detail?: string;
  value: string;
  isTotal?: boolean;
}

export function FigureRow({ label, detail, value, isTotal }: FigureRowProps): ReactNode {
  const variant = isTotal ? 'bodyStrong' : 'body';
  return (
    <View accessible aria-label={[label, detail, value].filter(Boolean).join(', ')} style={styles.row}>
      <View style={styles.label}>
        <AppText variant={variant}>{label}</AppText>
        {detail !== undefined && (
          <AppText variant="footnote" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
      <AppText variant={variant}>{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: SPACING.md }, label: { flex: 1 } });
