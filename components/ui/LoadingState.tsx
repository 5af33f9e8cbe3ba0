import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';

export function LoadingState({ label }: { label: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View accessible aria-busy aria-label={label} style={styles.container}>
      <ActivityIndicator color={colors.tint} />
      <AppText color="textSecondary" isCentered>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignItems: 'center', gap: SPACING.md, padding: SPACING.xxxl } });
