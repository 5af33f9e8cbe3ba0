import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ToneName } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useLayout } from '@/contexts/LayoutContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useTimeFormat } from '@/hooks/useTimeFormat';

import { AppText } from './AppText';
import { Card } from './Card';
import { Touchable } from './Touchable';

const RAIL_WIDTHS = { clock24Hour: 62, clock12Hour: 88 };

interface TimeRailItemProps {
  tone: ToneName;
  startAt: number;
  endAt?: number | null;
  accessibilityLabel: string;
  onPress: () => void;
  children: ReactNode;
}

/** A card with its time on a rail beside it, or above it under large text. */
export function TimeRailItem({
  tone,
  startAt,
  endAt,
  accessibilityLabel,
  onPress,
  children,
}: TimeRailItemProps): ReactNode {
  const { colors } = useTheme();
  const { hasLargeText } = useLayout();
  const { formatTime, uses24HourClock } = useTimeFormat();
  const minWidth = uses24HourClock ? RAIL_WIDTHS.clock24Hour : RAIL_WIDTHS.clock12Hour;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.item, !hasLargeText && styles.row]}
    >
      <View style={[styles.rail, { minWidth }]}>
        <View style={[styles.dot, { backgroundColor: colors.tones[tone].chart }]} />
        <View>
          <AppText variant="bodyStrong">{formatTime(startAt)}</AppText>
          {typeof endAt === 'number' && (
            <AppText variant="footnote" color="textSecondary">
              {formatTime(endAt)}
            </AppText>
          )}
        </View>
      </View>
      <Card style={[styles.card, !hasLargeText && styles.cardInRow]}>{children}</Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  rail: { flexDirection: 'row', gap: SPACING.sm, paddingTop: SPACING.md },
  dot: { width: 10, height: 10, marginTop: 6, borderRadius: RADIUS.full },
  card: { paddingVertical: SPACING.md, gap: 2 },
  cardInRow: { flex: 1 },
});
