import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { TYPOGRAPHY } from '@/constants/typography';

import type { AxisTick } from './geometry';

export const VALUE_AXIS_WIDTH = 36;

// Axis labels cannot wrap or move apart. Their content is also in the tooltips, which scale fully.
const MAX_FONT_SCALE = 1.2;
const LABEL_HEIGHT = TYPOGRAPHY.caption.lineHeight * MAX_FONT_SCALE;
const LABEL_WIDTH = 96;

function AxisLabel({ label, isEmphasized }: { label: string; isEmphasized?: boolean }): ReactNode {
  return (
    <AppText
      variant="caption"
      color={isEmphasized ? 'textStrong' : 'textSecondary'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      numberOfLines={1}
      style={isEmphasized && styles.emphasized}
    >
      {label}
    </AppText>
  );
}

function getTimeLabelStyle(position: number): ViewStyle {
  if (position === 0) return { left: 0 };
  if (position === 1) return { right: 0 };
  return { left: `${position * 100}%`, width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2, alignItems: 'center' };
}

export function TimeAxis({ ticks }: { ticks: readonly (AxisTick & { isEmphasized?: boolean })[] }): ReactNode {
  return (
    <View aria-hidden style={styles.timeAxis}>
      {ticks.map(({ position, label, isEmphasized }) => (
        <View key={position} style={[styles.label, getTimeLabelStyle(position)]}>
          <AxisLabel label={label} isEmphasized={isEmphasized} />
        </View>
      ))}
    </View>
  );
}

export function ValueAxis({ ticks }: { ticks: readonly { y: number; label: string }[] }): ReactNode {
  return (
    <View aria-hidden style={styles.valueAxis}>
      {ticks.map(({ y, label }) => (
        <View key={label} style={[styles.label, { top: y - LABEL_HEIGHT / 2 }]}>
          <AxisLabel label={label} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  timeAxis: { height: LABEL_HEIGHT },
  valueAxis: { width: VALUE_AXIS_WIDTH },
  label: { position: 'absolute', height: LABEL_HEIGHT, justifyContent: 'center' },
  emphasized: { fontWeight: '700' },
});
