import type { ReactNode } from 'react';

import { RestoreBackupButton } from '@/components/backup/RestoreBackupButton';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';

import { OnboardingPage } from './OnboardingPage';
import { SetupHero } from './SetupHero';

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
        icon="moon"
        tone="tint"
        title="Welcome to Lulltide"
        message="The screen and alarm for the mat your baby sleeps on."
      />
      <ListGroup>
        <ListRow
          icon="wave-square"
          tone="breathing"
          title="See each breath"
          subtitle="An alarm sounds if breathing is slow, fast or stops."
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
