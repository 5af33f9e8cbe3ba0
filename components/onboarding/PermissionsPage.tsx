import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/contexts/ServicesContext';
import { useOnboardingPermissions } from '@/hooks/useOnboardingPermissions';

import { OnboardingPage } from './OnboardingPage';
import { SetupHero } from './SetupHero';

interface PermissionRowProps {
  icon: string;
  title: string;
  purpose: string;
  consequence: string;
  isAnswered: boolean;
  isAllowed: boolean;
}

function PermissionRow({ icon, title, purpose, consequence, isAnswered, isAllowed }: PermissionRowProps): ReactNode {
  if (!isAnswered) return <ListRow icon={icon} title={title} subtitle={purpose} />;
  const tone = isAllowed ? 'good' : 'warning';
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={title}
      subtitle={isAllowed ? 'Allowed' : `Not allowed. ${consequence}`}
      accessory={<Icon name={isAllowed ? 'circle-check' : 'triangle-exclamation'} size="lg" color={tone} />}
    />
  );
}

export function PermissionsPage({ onBack }: { onBack: () => void }): ReactNode {
  const { device } = useServices();
  const { phase, isBluetoothAllowed, areNotificationsAllowed, requestPermissions, finishOnboarding } =
    useOnboardingPermissions();
  const isAnswered = phase === 'answered';
  const isPermissionMissing = isAnswered && !(isBluetoothAllowed && areNotificationsAllowed);

  const actions = isPermissionMissing ? (
    <>
      <Button label="Open Settings" onPress={() => void device.openAppSettings()} />
      <Button label="Continue anyway" variant="text" onPress={finishOnboarding} />
    </>
  ) : (
    <Button label="Continue" isBusy={phase === 'asking'} onPress={() => void requestPermissions()} />
  );

  return (
    <OnboardingPage pageIndex={2} onBack={onBack} actions={actions}>
      <SetupHero
        icon="bell"
        tone="tint"
        title="Let Lulltide wake you"
        message={
          isPermissionMissing
            ? 'Monitoring needs both permissions. You can allow them in your phone’s settings.'
            : 'Your phone will ask for two permissions. Monitoring needs both.'
        }
      />
      <ListGroup>
        <PermissionRow
          icon="bluetooth-b"
          title="Bluetooth"
          purpose="To stay connected to the mat all night."
          consequence="Lulltide cannot reach the mat."
          isAnswered={isAnswered}
          isAllowed={isBluetoothAllowed}
        />
        <PermissionRow
          icon="bell"
          title="Notifications"
          purpose="To reach you while the phone is locked or another app is open."
          consequence="Alarms only sound while the app is open."
          isAnswered={isAnswered}
          isAllowed={areNotificationsAllowed}
        />
      </ListGroup>
    </OnboardingPage>
  );
}
