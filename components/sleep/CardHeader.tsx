import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/layout';

export function CardHeader({ title, detail }: { title: string; detail?: string }): ReactNode {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="bodyStrong">
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="footnote" color="textSecondary">
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
