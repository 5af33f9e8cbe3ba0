import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ToneName } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface ChipProps {
  label: string;
  tone: ToneName;
  icon?: string;
}

export function Chip({ label, tone, icon }: ChipProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.chip, { backgroundColor: colors.tones[tone].badge }]}>
      {icon && <Icon name={icon} size="sm" color={tone} />}
      <AppText variant="bodyStrong" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.full,
  },
  label: { flexShrink: 1 },
});
