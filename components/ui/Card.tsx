import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { ToneName } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/contexts/ThemeContext';

interface CardProps extends ViewProps {
  /** Gives the card the tone's pastel fill. */
  tone?: ToneName;
}

export function Card({ tone, style, ...props }: CardProps): ReactNode {
  const { colors, cardShadow } = useTheme();
  const backgroundColor = tone ? colors.tones[tone].fill : colors.card;
  return <View style={[styles.card, { backgroundColor, boxShadow: cardShadow }, style]} {...props} />;
}

const styles = StyleSheet.create({ card: { padding: SPACING.lg, gap: SPACING.md, borderRadius: RADIUS.lg } });
