import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ToneName } from '@/constants/colors';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useTheme } from '@/contexts/ThemeContext';

import { AppText, getTextColor, type TextColor } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'solid' | 'outline' | 'soft' | 'text';
  /** Defaults to the tint, and for `outline` to the text colour. */
  tone?: ToneName;
  icon?: string;
  /** For a button inside a row or a banner. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'solid',
  tone,
  icon,
  isCompact,
  isDisabled,
  isBusy,
  accessibilityLabel,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const toneName = tone ?? 'tint';
  const appearances: Record<typeof variant, { container: ViewStyle; color: TextColor }> = {
    solid: { container: { backgroundColor: colors.tones[toneName].text }, color: 'onTint' },
    outline: { container: { borderWidth: 1, borderColor: colors.track }, color: tone ?? 'textStrong' },
    soft: { container: { backgroundColor: colors.tones[toneName].badge }, color: toneName },
    text: { container: styles.textButton, color: toneName },
  };
  const { container, color } = appearances[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, container, isCompact && styles.compactButton, style]}
    >
      {isBusy && <ActivityIndicator color={getTextColor(colors, color)} />}
      {icon && !isBusy && <Icon name={icon} color={color} />}
      <AppText variant="button" color={color} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.lg,
  },
  compactButton: { minHeight: TOUCH_TARGET_SIZE, borderRadius: RADIUS.md },
  textButton: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: SPACING.sm },
  label: { flexShrink: 1 },
});
