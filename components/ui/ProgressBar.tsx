import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ToneName } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { useTheme } from '@/contexts/ThemeContext';
import { clamp } from '@/domain/clamp';

interface ProgressBarProps {
  /** The name that screen readers speak. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
  tone?: ToneName;
}

export function ProgressBar({ label, fraction, tone = 'tint' }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.border }]}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors.tones[tone].chart }]} />
    </View>
  );
}

const styles = StyleSheet.create({ track: { height: 6, borderRadius: RADIUS.full } });
