import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

const INSET = 3;

interface SegmentedControlProps<Value> {
  /** The name that screen readers speak. */
  label: string;
  options: readonly { value: Value; label: string; accessibilityLabel?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Fills a column's width, and takes only the width of its labels in a row. */
export function SegmentedControl<Value>({ label, options, value, onChange }: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText variant="bodyStrong" color={isSelected ? 'textStrong' : 'textBody'} isCentered>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, scheme, cardShadow }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    borderRadius: RADIUS.md,
    backgroundColor: scheme === 'light' ? colors.tones.neutral.fill : colors.border,
  },
  target: { flexGrow: 1, minWidth: TOUCH_TARGET_SIZE, minHeight: TOUCH_TARGET_SIZE, padding: INSET },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm + 2,
    borderRadius: RADIUS.md - INSET,
  },
  // Dark has no shadow, so an outline marks the selection.
  selectedSegment: { backgroundColor: colors.card, boxShadow: cardShadow ?? `0 0 0 1px ${colors.textSecondary}` },
}));
