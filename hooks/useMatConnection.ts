import { useStore } from 'zustand';

import type { ToneName } from '@/constants/colors';
import { useServices } from '@/contexts/ServicesContext';

import { useAppNavigation } from './useAppNavigation';

interface MatConnection {
  label: string;
  tone: ToneName;
  icon: string;
  /** What to do about it. Absent once connected. */
  hint?: string;
  action?: { label: string; onPress: () => void };
}

/** Describes the mat's connection on Home, with the step that restores it. */
export function useMatConnection(): MatConnection {
  const services = useServices();
  const navigation = useAppNavigation();
  const { mat, connectionState, bluetoothState } = useStore(services.mat.store);

  if (mat === null) {
    return {
      label: 'No mat paired',
      tone: 'neutral',
      icon: 'link-slash',
      hint: 'Pair your mat to start monitoring.',
      action: { label: 'Pair a mat', onPress: () => navigation.navigate('PairMat') },
    };
  }
  if (connectionState === 'connected') return { label: 'Connected', tone: 'good', icon: 'circle-check' };

  const problem = { tone: 'warning', icon: 'link-slash' } as const;
  if (bluetoothState === 'off') {
    return {
      ...problem,
      label: 'Bluetooth is off',
      hint: 'Turn on Bluetooth to reach the mat.',
      action: { label: 'Open Settings', onPress: () => void services.device.openBluetoothSettings() },
    };
  }
  if (bluetoothState === 'denied') {
    return {
      ...problem,
      label: 'Bluetooth not allowed',
      hint: 'Lulltide needs Bluetooth to reach the mat.',
      action: { label: 'Open Settings', onPress: () => void services.device.openAppSettings() },
    };
  }
  const hint = 'Check that the mat is on and in range.';
  if (connectionState === 'connecting') return { label: 'Connecting…', tone: 'neutral', icon: 'link', hint };
  return { ...problem, label: 'Disconnected', hint };
}
