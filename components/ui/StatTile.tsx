import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useLayout } from '@/contexts/LayoutContext';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { UNKNOWN_VALUE } from '@/utils/format';

import { AppText, type TextColor } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';

const FULL_SIZE_VALUE_MIN_WIDTH = 360;

interface StatTileProps {
  icon: string;
  label: string;
  value: string;
  detail?: string;
  detailColor?: TextColor;
  /** For a tile inside a card. */
  isOutlined?: boolean;
  children?: ReactNode;
}

export function StatTile({
  icon,
  label,
  value,
  detail,
  detailColor = 'textSecondary',
  isOutlined,
  children,
}: StatTileProps): ReactNode {
  const styles = useStyles();
  const { width } = useLayout();
  const spokenValue = value === UNKNOWN_VALUE ? 'unknown' : value;
  return (
    <Card
      accessible
      aria-label={[`${label}: ${spokenValue}`, detail].filter(Boolean).join('. ')}
      style={[styles.tile, isOutlined && styles.outlined]}
    >
      <View style={styles.labelRow}>
        <Icon name={icon} size="sm" />
        <AppText variant="footnote" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
      </View>
      <AppText variant={width < FULL_SIZE_VALUE_MIN_WIDTH ? 'headline' : 'section'}>{value}</AppText>
      {detail !== undefined && (
        <AppText variant="footnote" color={detailColor}>
          {detail}
        </AppText>
      )}
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { flexGrow: 1, padding: SPACING.md, gap: SPACING.xs },
  outlined: { borderWidth: 1, borderColor: colors.border, boxShadow: [] },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
}));
