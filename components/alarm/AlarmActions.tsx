import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { OVERLAY_COLORS } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useServices } from '@/contexts/ServicesContext';
import { useEmergencyCall } from '@/hooks/useEmergencyCall';

function EmergencyCallButton(): ReactNode {
  const { label, onPress } = useEmergencyCall();
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, styles.callButton]}>
      <Icon name="phone" style={styles.callText} />
      <AppText variant="button" isCentered style={[styles.callText, styles.callLabel]}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function AlarmActions({ color, hasCallButton }: { color: string; hasCallButton: boolean }): ReactNode {
  const { monitoring } = useServices();
  return (
    <View style={styles.actions}>
      {hasCallButton && <EmergencyCallButton />}
      <Touchable
        aria-label="Acknowledge"
        onPress={() => monitoring.acknowledge()}
        style={[styles.button, styles.acknowledgeButton]}
      >
        <AppText variant="section" style={{ color }}>
          Acknowledge
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.md },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.lg,
  },
  callButton: { minHeight: 52, borderWidth: 1, borderColor: OVERLAY_COLORS.text },
  callText: { color: OVERLAY_COLORS.text },
  callLabel: { flexShrink: 1 },
  acknowledgeButton: { minHeight: 68, backgroundColor: OVERLAY_COLORS.text },
});
