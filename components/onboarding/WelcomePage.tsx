import type { ReactNode } from 'react';

import { RestoreBackupButton } from '@/components/backup/RestoreBackupButton';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';

import { OnboardingPage } from './OnboardingPage';
import { SetupHero } from './SetupHero';

const APP_ICON: number = require('../../assets/images/icon.png');

export function WelcomePage({ onNext }: { onNext: () => void }): ReactNode {
  const actions = (
    <>
      <Button label="Get started" onPress={onNext} />
      <RestoreBackupButton />
    </>
  );
  return (
    <OnboardingPage pageIndex={0} actions={actions}>
      <SetupHero
        icon={APP_ICON}
        tone="tint"
        title="Welcome to Lulltide"
        message="Watch over your baby’s breathing and sleep, through the mat in their cot."
      />
      <ListGroup>
        <ListRow
          icon="wave-square"
          tone="breathing"
          title="See each breath"
          subtitle="Alarms for slow, fast or no breathing."
        />
        <ListRow
          icon="chart-simple"
          tone="sleep"
          title="Follow every night"
          subtitle="A sleep log, feed reminders and lullabies."
        />
        <ListRow icon="lock" tone="audio" title="Stays on this phone" subtitle="No account, and no internet needed." />
      </ListGroup>
    </OnboardingPage>
  );
}
