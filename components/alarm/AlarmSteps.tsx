import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { OVERLAY_COLORS } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';

export function AlarmSteps({ steps, color }: { steps: string[]; color: string }): ReactNode {
  return (
    <View style={styles.panel}>
      {steps.map((step, index) => (
        <View key={step} accessible aria-label={`Step ${index + 1}. ${step}`} style={styles.step}>
          <View style={styles.number}>
            <AppText variant="button" maxFontSizeMultiplier={1} style={{ color }}>
              {index + 1}
            </AppText>
          </View>
          <AppText variant="label" style={styles.text}>
            {step}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignSelf: 'stretch',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.xl,
    backgroundColor: OVERLAY_COLORS.panel,
  },
  step: { flexDirection: 'row', gap: SPACING.md },
  number: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: OVERLAY_COLORS.text,
  },
  text: { flex: 1, paddingTop: 3, color: OVERLAY_COLORS.text },
});
