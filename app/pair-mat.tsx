import { useEffect, useState, type ReactNode } from 'react';

import { BluetoothProblem } from '@/components/mat/BluetoothProblem';
import { MatSearch } from '@/components/mat/MatSearch';
import { PairingPage } from '@/components/mat/PairingPage';
import { SetupHero } from '@/components/onboarding/SetupHero';
import { LoadingState } from '@/components/ui/LoadingState';
import { useServices } from '@/contexts/ServicesContext';
import { useMat } from '@/hooks/useMat';

export function PairMatScreen(): ReactNode {
  const { mat } = useServices();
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
    case 'denied':
      return <BluetoothProblem state={bluetoothState} />;
    case 'unsupported':
      return (
        <PairingPage>
          <SetupHero
            icon="ban"
            tone="warning"
            title="No Bluetooth here"
            message="The mat needs a phone or tablet with Bluetooth Low Energy. You can still use feeding reminders and audio."
          />
        </PairingPage>
      );
  }
}
