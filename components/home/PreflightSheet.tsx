import { useEffect, type ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EqualRow } from '@/components/ui/EqualRow';
import { Sheet } from '@/components/ui/Sheet';
import { useServices } from '@/contexts/ServicesContext';
import { useAlarmTest } from '@/hooks/useAlarmTest';
import { useMat } from '@/hooks/useMat';
import { usePreflightState } from '@/hooks/useMonitoring';
import { usePreflightBanners } from '@/hooks/usePreflightBanners';
import { useSettings } from '@/hooks/useSettings';

import { PreflightChecklist } from './PreflightChecklist';

/** Plugging in the phone or turning up the volume does not leave the app, so the open sheet polls. */
const RECHECK_INTERVAL_MS = 2000;

function getTitle(problemCount: number): string {
  if (problemCount === 0) return 'Ready to start';
  return problemCount === 1 ? 'One thing before you start' : `${problemCount} things before you start`;
}

export function PreflightSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { monitoring, preflight } = useServices();
  const { alarmSound } = useSettings();
  const { problems } = usePreflightState();
  const banners = usePreflightBanners();
  const { isTesting, startTest, stopTest } = useAlarmTest();
  const isMatConnected = useMat((state) => state.connectionState === 'connected');

  useEffect(() => {
    const timer = setInterval(() => void preflight.check(), RECHECK_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      stopTest();
    };
  }, [preflight, stopTest]);

  const footer = (
    <EqualRow>
      <Button
        variant="outline"
        label={isTesting ? 'Stop test' : 'Test alarm'}
        onPress={isTesting ? stopTest : () => startTest(alarmSound)}
      />
      <Button
        label={problems.length === 0 ? 'Start' : 'Start anyway'}
        isDisabled={!isMatConnected}
        onPress={monitoring.start}
      />
    </EqualRow>
  );

  return (
    <Sheet title={isMatConnected ? getTitle(problems.length) : 'Waiting for the mat'} footer={footer} onClose={onClose}>
      {problems.map((problem) => (
        <Banner key={problem} {...banners[problem]} />
      ))}
      <PreflightChecklist isMatConnected={isMatConnected} />
    </Sheet>
  );
}
