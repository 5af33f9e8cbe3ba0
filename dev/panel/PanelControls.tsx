import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { PALETTES } from '@/constants/colors';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { TYPOGRAPHY } from '@/constants/typography';

/** The panel is outside the app's theme provider, and is always dark. */
export const PANEL_COLORS = PALETTES.dark;

interface PanelSectionProps extends PropsWithChildren {
  title: string;
  /** The result of the section's latest action, or a note on it. */
  message?: string;
}

export function PanelSection({ title, message, children }: PanelSectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <Text role="heading" style={styles.sectionTitle}>
        {title}
      </Text>
      <View style={styles.grid}>{children}</View>
      {message !== undefined && <Text style={styles.description}>{message}</Text>}
    </View>
  );
}

interface PanelButtonProps {
  label: string;
  description?: string;
  isActive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function PanelButton({ label, description, isActive, isDisabled, onPress }: PanelButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={`Simulate: ${label}`}
      aria-selected={isActive}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isActive && styles.activeButton]}
    >
      <Text style={styles.label}>{label}</Text>
      {description !== undefined && <Text style={styles.description}>{description}</Text>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  sectionTitle: { ...TYPOGRAPHY.overline, color: PANEL_COLORS.textSecondary },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: {
    flexGrow: 1,
    flexBasis: 140,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderColor: PANEL_COLORS.border,
    borderRadius: RADIUS.md,
    backgroundColor: PANEL_COLORS.card,
  },
  activeButton: { borderColor: PANEL_COLORS.tint, backgroundColor: PANEL_COLORS.tones.tint.badge },
  label: { ...TYPOGRAPHY.footnote, fontWeight: '600', color: PANEL_COLORS.textStrong },
  description: { ...TYPOGRAPHY.caption, color: PANEL_COLORS.textSecondary },
});
