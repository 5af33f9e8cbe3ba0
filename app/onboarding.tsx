import { useState, type ReactNode } from 'react';

import { PermissionsPage } from '@/components/onboarding/PermissionsPage';
import { SafetyPage } from '@/components/onboarding/SafetyPage';
import { WelcomePage } from '@/components/onboarding/WelcomePage';

export function OnboardingScreen(): ReactNode {
  const [page, setPage] = useState<'welcome' | 'safety' | 'permissions'>('welcome');
  const [isUnderstood, setIsUnderstood] = useState(false);

  switch (page) {
    case 'welcome':
      return <WelcomePage onNext={() => setPage('safety')} />;
    case 'safety':
      return (
        <SafetyPage
          isUnderstood={isUnderstood}
          onUnderstoodChange={setIsUnderstood}
          onBack={() => setPage('welcome')}
          onNext={() => setPage('permissions')}
        />
      );
    case 'permissions':
      return <PermissionsPage onBack={() => setPage('safety')} />;
  }
}
