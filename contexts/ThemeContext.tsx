import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { CARD_SHADOW, PALETTES, type ColorScheme, type Palette } from '@/constants/colors';
import { useNow } from '@/hooks/useNow';
import { useSettings } from '@/hooks/useSettings';
import { isNightTime, selectColorScheme } from '@/utils/colorScheme';

import { createRequiredContext } from './createRequiredContext';

export interface Theme {
  scheme: ColorScheme;
  colors: Palette;
  /** A `boxShadow` value. Dark cards have none. */
  cardShadow: string | undefined;
  /** False at night and under reduced motion. */
  hasDecorativeMotion: boolean;
}

const [Provider, useTheme] = createRequiredContext<Theme>('theme');
export { useTheme };

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { appearance } = useSettings();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const isNight = isNightTime(useNow());
  const isMotionReduced = useReducedMotion();
  const scheme = selectColorScheme(appearance, systemScheme, isNight);

  const theme = useMemo(
    () => ({
      scheme,
      colors: PALETTES[scheme],
      cardShadow: scheme === 'light' ? CARD_SHADOW : undefined,
      hasDecorativeMotion: !isNight && !isMotionReduced,
    }),
    [scheme, isNight, isMotionReduced],
  );
  return <Provider value={theme}>{children}</Provider>;
}

/** Returns a hook that gives the style sheet for the current theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: Theme) => Styles,
): () => Styles {
  return function useThemedStyles() {
    const theme = useTheme();
    return useMemo(() => StyleSheet.create(defineStyles(theme)), [theme]);
  };
}
