import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import type { DiscoveredMat } from '@/adapters/matLink/types';
import { SetupHero } from '@/components/onboarding/SetupHero';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { LoadingState } from '@/components/ui/LoadingState';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMatSearch } from '@/hooks/useMatSearch';

import { DiscoveredMatRow } from './DiscoveredMatRow';
import { PairingPage } from './PairingPage';

const SCAN_FAILURE_HINT = Platform.select({
  android: 'Turn Bluetooth off and on again. On Android 11 or older, Location must be on too.',
  default: 'Turn Bluetooth off and on again, then rescan.',
});

/** One scan and its results. `onRescan` remounts it. */
export function MatSearch({ onRescan }: { onRescan: () => void }): ReactNode {
  const navigation = useAppNavigation();
  const { phase, mats, attempt, pairMat } = useMatSearch();
  const connectingMat = attempt?.hasFailed === false ? attempt.candidate : null;

  async function selectMat(candidate: DiscoveredMat): Promise<void> {
    if (await pairMat(candidate)) navigation.popTo('Tabs');
  }

  if (connectingMat) {
    return (
      <PairingPage action={<Button label="Cancel" variant="outline" onPress={onRescan} />}>
        <SetupHero isPulsing icon="link" tone="breathing" title="Connecting" message="Keep the phone near the mat." />
        <DiscoveredMatRow mat={connectingMat} />
      </PairingPage>
    );
  }

  if (mats.length > 0) {
    return (
      <PairingPage action={phase !== 'scanning' && <Button label="Rescan" variant="outline" onPress={onRescan} />}>
        <SetupHero
          isPulsing={phase === 'scanning'}
          icon="bluetooth-b"
          tone="breathing"
          title="Choose your mat"
          message="The nearest mat has the strongest signal."
        />
        {attempt && (
          <Banner
            icon="link-slash"
            title={`Could not connect to ${attempt.candidate.name}`}
            message="Move closer, check that no other phone is using it, and tap it again."
          />
        )}
        {mats.map((mat) => (
          <DiscoveredMatRow key={mat.id} mat={mat} onSelect={() => void selectMat(mat)} />
        ))}
      </PairingPage>
    );
  }

  if (phase === 'scanning') {
    return (
      <PairingPage>
        <SetupHero
          isPulsing
          icon="bluetooth-b"
          tone="breathing"
          title="Looking for your mat"
          message="Switch the mat on and hold the phone near it."
        />
        <LoadingState label="This takes up to 15 seconds." />
      </PairingPage>
    );
  }

  return (
    <PairingPage action={<Button label="Rescan" icon="rotate-right" onPress={onRescan} />}>
      {phase === 'failed' ? (
        <SetupHero icon="triangle-exclamation" tone="warning" title="The search failed" message={SCAN_FAILURE_HINT} />
      ) : (
        <>
          <SetupHero icon="magnifying-glass" tone="tint" title="No mat found." message="Check that it is powered on." />
          <ListGroup>
            <ListRow icon="battery-half" title="Charge the mat" subtitle="Its battery may be empty." />
            <ListRow icon="person-walking" title="Move closer" subtitle="Stand in the same room as the mat." />
            <ListRow icon="mobile-screen" title="One phone at a time" subtitle="Close Lulltide on any other phone." />
          </ListGroup>
        </>
      )}
    </PairingPage>
  );
}
