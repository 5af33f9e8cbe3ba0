import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ToneName } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { useTheme } from '@/contexts/ThemeContext';

import { Icon } from './Icon';

const SIZES = {
  row: { side: 40, borderRadius: RADIUS.md, iconSize: 'md' },
  card: { side: 48, borderRadius: RADIUS.md, iconSize: 'lg' },
  artwork: { side: 64, borderRadius: RADIUS.lg, iconSize: 'xl' },
  circle: { side: 80, borderRadius: RADIUS.full, iconSize: 'xl' },
  hero: { side: 120, borderRadius: RADIUS.full, iconSize: 'xxl' },
} as const;

interface IconBadgeProps {
  icon: string;
  tone: ToneName;
  size?: keyof typeof SIZES;
}

export function IconBadge({ icon, tone, size = 'row' }: IconBadgeProps): ReactNode {
  const { colors } = useTheme();
  const { side, borderRadius, iconSize } = SIZES[size];
  return (
    <View
      style={[styles.badge, { width: side, height: side, borderRadius, backgroundColor: colors.tones[tone].badge }]}
    >
      <Icon name={icon} size={iconSize} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ badge: { alignItems: 'center', justifyContent: 'center' } });
