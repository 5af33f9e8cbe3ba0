import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useLayout } from '@/contexts/LayoutContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useMonitoringState } from '@/hooks/useMonitoring';

import { STATUS_CHIPS } from './statusChips';

/** The live status above the tab bar, while another tab is open. */
export function MonitoringStrip({ onPress }: { onPress: () => void }): ReactNode {
  const { colors } = useTheme();
  const { hasLargeText } = useLayout();
  const status = useMonitoringState((state) => (state.isMonitoring ? state.status : null));
  const bpm = useMonitoringState((state) => state.readings.bpm);
  if (status === null) return null;

  const { label, tone, icon } = STATUS_CHIPS[status];
  const text = bpm === null ? label : `${label} · ${Math.round(bpm)} breaths per minute`;
  return (
    <Touchable
      aria-label={`${text}. Open Monitor`}
      onPress={() => onPress()}
      style={[styles.strip, { backgroundColor: colors.tones[tone].fill }]}
    >
      <Icon name={icon} color={tone} />
      <AppText variant="bodyStrong" color={tone} numberOfLines={1} style={styles.text}>
        {hasLargeText ? label : text}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  text: { flexShrink: 1 },
});
