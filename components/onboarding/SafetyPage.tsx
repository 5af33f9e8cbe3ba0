import type { ReactNode } from 'react';

import { Checkbox } from '@/components/forms/Checkbox';
import { Button } from '@/components/ui/Button';

import { OnboardingPage } from './OnboardingPage';
import { SafetyNotice } from './SafetyNotice';
import { SetupHero } from './SetupHero';

interface SafetyPageProps {
  isUnderstood: boolean;
  onUnderstoodChange: (isUnderstood: boolean) => void;
  onBack: () => void;
  onNext: () => void;
}

export function SafetyPage({ isUnderstood, onUnderstoodChange, onBack, onNext }: SafetyPageProps): ReactNode {
  const actions = (
    <>
      <Checkbox label="I understand" isChecked={isUnderstood} onChange={onUnderstoodChange} />
      <Button label="Continue" isDisabled={!isUnderstood} onPress={onNext} />
    </>
  );
  return (
    <OnboardingPage pageIndex={1} onBack={onBack} actions={actions}>
      <SetupHero
        isCompact
        icon="hand-holding-heart"
        tone="tint"
        title="Before you start"
        message="Please read this safety notice to the end."
      />
      <SafetyNotice />
    </OnboardingPage>
  );
}
