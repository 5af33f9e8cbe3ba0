import { useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';

import { useMat } from './useMat';

interface OnboardingPermissions {
  phase: 'unasked' | 'asking' | 'answered';
  isBluetoothAllowed: boolean;
  areNotificationsAllowed: boolean;
  /** Shows the prompts one after the other, and finishes onboarding if both permissions are granted. */
  requestPermissions(): Promise<void>;
  finishOnboarding(): void;
}

export function useOnboardingPermissions(): OnboardingPermissions {
  const { mat, preflight, settings } = useServices();
  const [phase, setPhase] = useState<OnboardingPermissions['phase']>('unasked');
  const bluetoothState = useMat((state) => state.bluetoothState);
  const notificationPermission = useStore(preflight.store, (state) => state.readiness?.notificationPermission);

  function getNotificationPermission(): typeof notificationPermission {
    return preflight.store.getState().readiness?.notificationPermission;
  }

  function finishOnboarding(): void {
    void settings.updateSettings({ disclaimerAcceptedAt: Date.now() });
  }

  async function requestPermissions(): Promise<void> {
    setPhase('asking');
    try {
      await mat.requestPermission();
      await preflight.check();
      // In any other state the request would open the system settings.
      if (getNotificationPermission() === 'undetermined') await preflight.requestNotificationPermission();
    } finally {
      setPhase('answered');
    }
    const isBluetoothDenied = mat.store.getState().bluetoothState === 'denied';
    if (!isBluetoothDenied && getNotificationPermission() === 'granted') finishOnboarding();
  }

  return {
    phase,
    isBluetoothAllowed: bluetoothState !== 'denied' && bluetoothState !== 'undetermined',
    areNotificationsAllowed: notificationPermission === 'granted',
    requestPermissions,
    finishOnboarding,
  };
}
