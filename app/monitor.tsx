import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';

import { LogFeedButton } from '@/components/feeding/LogFeedButton';
import { AlarmBanners } from '@/components/monitor/AlarmBanners';
import { LiveRate } from '@/components/monitor/LiveRate';
import { RoomReadings } from '@/components/monitor/RoomReadings';
import { WarningBanners } from '@/components/monitor/WarningBanners';
import { WaveformCard } from '@/components/monitor/WaveformCard';
import { ActiveSessionCard } from '@/components/sleep/ActiveSessionCard';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { Screen } from '@/components/ui/Screen';
import { useConfirm } from '@/contexts/ConfirmContext';
import { useLayout } from '@/contexts/LayoutContext';
import { useServices } from '@/contexts/ServicesContext';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { useMonitoringState } from '@/hooks/useMonitoring';

function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

export function MonitorScreen(): ReactNode {
  const { monitoring } = useServices();
  const confirm = useConfirm();
  const isVisible = useIsScreenVisible();
  const { isShort } = useLayout();
  const status = useMonitoringState((state) => state.status);

  async function requestStop(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Stop monitoring?',
      message: 'No alarm will sound until you start again.',
      confirmLabel: 'Stop monitoring',
      cancelLabel: 'Keep monitoring',
      isDestructive: true,
    });
    if (isConfirmed) monitoring.stop();
  }

  const stopButton = <Button variant="outline" icon="stop" label="Stop" onPress={() => void requestStop()} />;

  return (
    <Screen footer={!isShort && stopButton}>
      {isVisible && <KeepAwake />}
      <AlarmBanners />
      <LiveRate />
      <WarningBanners />
      <WaveformCard isVisible={isVisible} />
      {status === 'offMat' && <LogFeedButton />}
      <Columns primary={<RoomReadings />} secondary={status !== 'apnea' && <ActiveSessionCard />} />
      {isShort && stopButton}
    </Screen>
  );
}
