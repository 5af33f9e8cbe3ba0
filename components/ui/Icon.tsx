import FontAwesome6 from '@expo/vector-icons/FontAwesome6';
import type { ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import { ICON_SIZE } from '@/constants/layout';
import { useTheme } from '@/contexts/ThemeContext';

import { getTextColor, type TextColor } from './AppText';

interface IconProps {
  /** A solid FontAwesome 6 Free icon. */
  name: string;
  size?: keyof typeof ICON_SIZE;
  color?: TextColor;
  style?: StyleProp<TextStyle>;
}

/** Decorative: screen readers skip it. */
export function Icon({ name, size = 'md', color = 'textSecondary', style }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <FontAwesome6
      name={name}
      solid
      size={ICON_SIZE[size]}
      color={getTextColor(colors, color)}
      style={style}
      aria-hidden
    />
  );
}
