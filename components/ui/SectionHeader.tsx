import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { AppText } from './AppText';

export function SectionHeader({ title, accessory }: { title: string; accessory?: ReactNode }): ReactNode {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="headline" style={styles.title}>
        {title}
      </AppText>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginTop: SPACING.xs },
  title: { flex: 1 },
});
