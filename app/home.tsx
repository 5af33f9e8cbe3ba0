import { useState, type ReactNode } from 'react';

import { AudioCard } from '@/components/audio/AudioCard';
import { NextFeedCard } from '@/components/feeding/NextFeedCard';
import { InterruptionBanner } from '@/components/home/InterruptionBanner';
import { PreflightSheet } from '@/components/home/PreflightSheet';
import { StartCard } from '@/components/home/StartCard';
import { LastNightCard } from '@/components/sleep/LastNightCard';
import { Columns } from '@/components/ui/Columns';
import { Screen } from '@/components/ui/Screen';
import { useServices } from '@/contexts/ServicesContext';
import { useNow } from '@/hooks/useNow';
import { formatDay } from '@/utils/format';

function getGreeting(at: number): string {
  const hour = new Date(at).getHours();
  if (hour >= 5 && hour < 12) return 'Good morning';
  return hour >= 12 && hour < 18 ? 'Good afternoon' : 'Good evening';
}

export function HomeScreen(): ReactNode {
  const { monitoring, preflight } = useServices();
  const now = useNow();
  const [isPreflightOpen, setIsPreflightOpen] = useState(false);

  async function requestStart(): Promise<void> {
    const problems = await preflight.check();
    if (problems.length === 0) monitoring.start();
    else setIsPreflightOpen(true);
  }

  return (
    <Screen title={getGreeting(now)} subtitle={`${formatDay(now)} · Not\u00a0monitoring`}>
      <InterruptionBanner />
      <Columns
        isStackedInPortrait
        primary={<StartCard onStart={() => void requestStart()} />}
        secondary={
          <>
            <LastNightCard />
            <NextFeedCard />
            <AudioCard />
          </>
        }
      />
      {isPreflightOpen && <PreflightSheet onClose={() => setIsPreflightOpen(false)} />}
    </Screen>
  );
}
