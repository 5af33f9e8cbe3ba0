import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { useLayout } from '@/contexts/LayoutContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useMonitoringState } from '@/hooks/useMonitoring';
import { UNKNOWN_VALUE } from '@/utils/format';

import { STATUS_CHIPS } from './statusChips';

export function LiveRate(): ReactNode {
  const { isShort } = useLayout();
  const chip = STATUS_CHIPS[useMonitoringState((state) => state.status)];
  const bpm = useMonitoringState(({ readings }) => (readings.bpm === null ? null : Math.round(readings.bpm)));
  useAnnouncement(chip.label);

  return (
    <View style={styles.centered}>
      <View accessible aria-label={`Status: ${chip.label}`}>
        <Chip {...chip} />
      </View>
      <View
        accessible
        aria-label={bpm === null ? 'Breathing rate unknown' : `${bpm} breaths per minute`}
        style={styles.centered}
      >
        <AppText
          variant={isShort ? 'alarmReading' : 'liveReading'}
          color={bpm === null ? 'textSecondary' : 'textStrong'}
        >
          {bpm ?? UNKNOWN_VALUE}
        </AppText>
        <AppText color="textSecondary">breaths per minute</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ centered: { alignItems: 'center' } });
