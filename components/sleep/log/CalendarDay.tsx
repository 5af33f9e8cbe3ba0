import { parseISO } from 'date-fns';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { formatDay } from '@/utils/format';

const CIRCLE_SIZE = 38;
// Seven columns cannot grow wider.
export const MAX_FONT_SCALE = 1.3;

interface CalendarDayProps {
  date?: DateData;
  state?: string;
  marking?: { marked?: boolean; selected?: boolean; accessibilityLabel?: string };
  onPress?: (date?: DateData) => void;
}

/** Replaces the calendar's own day, whose touch target is 32 points. */
export function CalendarDay({ date, state, marking, onPress }: CalendarDayProps): ReactNode {
  const styles = useStyles();
  if (!date) return null;
  const isSelected = marking?.selected === true;
  const unselectedColor = state === 'today' ? 'tint' : 'textStrong';
  return (
    <Touchable
      aria-label={[formatDay(parseISO(date.dateString)), marking?.accessibilityLabel].filter(Boolean).join(': ')}
      aria-selected={isSelected}
      disabled={state === 'disabled'}
      onPress={() => onPress?.(date)}
      style={styles.target}
    >
      <View style={[styles.circle, isSelected && styles.selectedCircle]}>
        <AppText
          variant={state === 'today' ? 'button' : 'label'}
          color={isSelected ? 'onTint' : unselectedColor}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {date.day}
        </AppText>
        {marking?.marked && <View style={[styles.dot, isSelected && styles.selectedDot]} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { alignSelf: 'stretch', height: TOUCH_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  selectedCircle: { backgroundColor: colors.tones.sleep.chart },
  dot: {
    position: 'absolute',
    bottom: 3,
    width: 5,
    height: 5,
    borderRadius: RADIUS.full,
    backgroundColor: colors.tones.sleep.chart,
  },
  selectedDot: { backgroundColor: colors.onTint },
}));
