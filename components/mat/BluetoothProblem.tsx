import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { SetupHero } from '@/components/onboarding/SetupHero';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/contexts/ServicesContext';

import { PairingPage } from './PairingPage';

const PROBLEMS = {
  off: {
    icon: 'bluetooth-b',
    title: 'Bluetooth is off',
    message: 'Lulltide reaches the mat over Bluetooth.',
    fix: 'Turn on Bluetooth',
    fixHint: Platform.select({
      android: 'The switch is at the top of the page.',
      default: 'It is near the top of the main Settings list.',
    }),
  },
  denied: {
    icon: 'lock',
    title: 'Bluetooth is not allowed',
    message: 'Lulltide needs it to find the mat, and uses it for nothing else.',
    fix: Platform.select({ android: 'Allow Nearby devices', default: 'Allow Bluetooth' }),
    fixHint: Platform.select({
      android: 'It is under Permissions. On Android 11 or older, allow Location.',
      default: 'The switch is on Lulltide’s page.',
    }),
  },
};

/** A Bluetooth state that the parent can fix in the system settings, and the steps to do it. */
export function BluetoothProblem({ state }: { state: keyof typeof PROBLEMS }): ReactNode {
  const { device } = useServices();
  const { icon, title, message, fix, fixHint } = PROBLEMS[state];
  const openSettings = (): Promise<void> =>
    state === 'off' ? device.openBluetoothSettings() : device.openAppSettings();
  return (
    <PairingPage action={<Button label="Open Settings" onPress={() => void openSettings()} />}>
      <SetupHero icon={icon} tone="warning" title={title} message={message} />
      <ListGroup>
        <ListRow icon="1" title={fix} subtitle={fixHint} />
        <ListRow icon="2" title="Come back here" subtitle="The search starts by itself." />
      </ListGroup>
    </PairingPage>
  );
}
