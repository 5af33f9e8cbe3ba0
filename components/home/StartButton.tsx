import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { applyOpacity } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useLayout } from '@/contexts/LayoutContext';
import { useTheme } from '@/contexts/ThemeContext';

const MAX_LABEL_SCALE = 1.3;

export function StartButton({ isDisabled, onPress }: { isDisabled: boolean; onPress: () => void }): ReactNode {
  const { colors } = useTheme();
  const { isShort, isTablet } = useLayout();
  const color = isDisabled ? colors.textSecondary : colors.tint;
  const diameter = isTablet ? 260 : 158;
  const ringWidth = isTablet ? SPACING.xxl : 14;
  const getRingStyle = (opacity: number): ViewStyle => ({
    padding: isShort ? SPACING.sm : ringWidth,
    borderRadius: RADIUS.full,
    backgroundColor: applyOpacity(color, opacity),
  });

  return (
    <View style={[styles.outerRing, getRingStyle(0.07)]}>
      <View style={getRingStyle(0.13)}>
        <Touchable
          aria-label="Start Monitoring"
          disabled={isDisabled}
          onPress={() => onPress()}
          style={[styles.button, { width: diameter, height: diameter, backgroundColor: color }]}
        >
          <Icon name="play" size={isTablet ? 'xxl' : 'xl'} color="onTint" />
          <AppText
            variant={isTablet ? 'largeTitle' : 'headline'}
            color="onTint"
            isCentered
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
          >
            {'Start\nMonitoring'}
          </AppText>
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  outerRing: { alignSelf: 'center' },
  button: { alignItems: 'center', justifyContent: 'center', gap: SPACING.sm, borderRadius: RADIUS.full },
});
