import type { ReactNode, Ref } from 'react';
import { Text, type TextProps } from 'react-native';

import type { Palette, ToneName } from '@/constants/colors';
import { getMaxFontScale, TYPOGRAPHY, type TextVariant } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';

export type TextColor = 'textStrong' | 'textBody' | 'textSecondary' | 'onTint' | ToneName;

export function getTextColor(colors: Palette, color: TextColor): string {
  const isToneName = (name: TextColor): name is ToneName => name in colors.tones;
  return isToneName(color) ? colors.tones[color].text : colors[color];
}

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
  isCentered?: boolean;
  ref?: Ref<Text>;
}

/** All text in the app. Figures are tabular, so that a changing reading does not shift. */
export function AppText({
  variant = 'body',
  color = 'textStrong',
  isCentered,
  style,
  ...props
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        TYPOGRAPHY[variant],
        { color: getTextColor(colors, color), fontVariant: ['tabular-nums'] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
