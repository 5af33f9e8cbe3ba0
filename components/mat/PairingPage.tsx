import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useAppNavigation } from '@/hooks/useAppNavigation';

interface PairingPageProps {
  /** The main button of this state. */
  action?: ReactNode;
  children: ReactNode;
}

/** The frame of every Pair Mat state. It offers Skip on the first run and Back otherwise. */
export function PairingPage({ action, children }: PairingPageProps): ReactNode {
  const navigation = useAppNavigation();
  const canGoBack = navigation.canGoBack();
  const footer = (
    <>
      {action}
      {!canGoBack && <Button label="Skip for now" variant="text" onPress={() => navigation.popTo('Tabs')} />}
    </>
  );
  return (
    <Screen isNarrow headerTitle="Pair your mat" onBack={canGoBack ? navigation.goBack : undefined} footer={footer}>
      {children}
    </Screen>
  );
}
