import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, Text } from 'react-native';
import { useStore } from 'zustand';

import type { ServiceAdapters } from '@/adapters/types';
import { SPACING } from '@/constants/layout';
import { TYPOGRAPHY } from '@/constants/typography';
import type { SimulatedMat } from '@/dev/mat/simulatedMat';
import type { Services } from '@/services/createServices';

import { createLinkFaults, createPhoneFaults } from './faults';
import { FaultSection } from './FaultSection';
import { HistorySection } from './HistorySection';
import { PANEL_COLORS } from './PanelControls';
import { ScenarioSection } from './ScenarioSection';

export interface SimulatorPanelProps {
  simulatedMat: SimulatedMat;
  services: Services;
  adapters: ServiceAdapters;
  onLoadSampleHistory: (dayCount: number) => Promise<void>;
}

export function SimulatorPanel({
  simulatedMat,
  services,
  adapters,
  onLoadSampleHistory,
}: SimulatorPanelProps): ReactNode {
  const isMonitoring = useStore(services.monitoring.store, (state) => state.isMonitoring);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Text role="heading" style={styles.title}>
        Simulator
      </Text>
      <ScenarioSection simulatedMat={simulatedMat} />
      <FaultSection
        faults={[...createLinkFaults(simulatedMat), ...createPhoneFaults(adapters)]}
        onChange={() => void services.preflight.check()}
      />
      <HistorySection isMonitoring={isMonitoring} onLoad={onLoadSampleHistory} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: SPACING.lg },
  title: { ...TYPOGRAPHY.title, color: PANEL_COLORS.textStrong },
});
