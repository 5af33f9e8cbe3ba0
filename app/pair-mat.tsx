import { useEffect, useState, type ReactNode } from 'react';

import { MatSearch } from '@/components/mat/MatSearch';
import { PairingPage } from '@/components/mat/PairingPage';
import { SetupHero } from '@/components/onboarding/SetupHero';
import { Button } from '@/components/ui/Button';
import { LoadingState } from '@/components/ui/LoadingState';
import { useServices } from '@/contexts/ServicesContext';
import { useMat } from '@/hooks/useMat';

export function PairMatScreen(): ReactNode {
  const { device, mat } = useServices();
  const bluetoothState = useMat((state) => state.bluetoothState);
  const [scanNumber, setScanNumber] = useState(1);

  useEffect(() => {
    if (bluetoothState === 'undetermined') void mat.requestPermission();
  }, [bluetoothState, mat]);

  switch (bluetoothState) {
    case 'ready':
      return <MatSearch key={scanNumber} onRescan={() => setScanNumber(scanNumber + 1)} />;
    case 'undetermined':
      return (
        <PairingPage>
          <LoadingState label="Checking Bluetooth" />
        </PairingPage>
      );
    case 'off':
      return (
        <PairingPage action={<Button label="Open Settings" onPress={() => void device.openBluetoothSettings()} />}>
          <SetupHero
            icon="bluetooth-b"
            tone="warning"
            title="Bluetooth is off"
            message="Turn it on in your phone’s settings. The search then starts by itself."
          />
        </PairingPage>
      );
    case 'denied':
      return (
        <PairingPage action={<Button label="Open Settings" onPress={() => void device.openAppSettings()} />}>
          <SetupHero
            icon="lock"
            tone="warning"
            title="Bluetooth is not allowed"
            message="Lulltide needs it to find the mat. In Settings, allow Bluetooth. Android calls it Nearby devices, or Location on older phones."
          />
        </PairingPage>
      );
    case 'unsupported':
      return (
        <PairingPage>
          <SetupHero
            icon="ban"
            tone="warning"
            title="This device can’t reach the mat"
            message="The mat needs a phone or tablet with Bluetooth Low Energy. You can still use feeding reminders and audio."
          />
        </PairingPage>
      );
  }
}
