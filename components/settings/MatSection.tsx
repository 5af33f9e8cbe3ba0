import { isSameDay } from 'date-fns';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { useConfirm } from '@/contexts/ConfirmContext';
import { useServices } from '@/contexts/ServicesContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMat } from '@/hooks/useMat';
import { useMatConnection } from '@/hooks/useMatConnection';
import { useMonitoringGuard } from '@/hooks/useMonitoringGuard';
import { useNow } from '@/hooks/useNow';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { getBatteryIcon } from '@/utils/batteryIcon';
import { formatDate, formatPercent, UNKNOWN_VALUE } from '@/utils/format';

import { SettingsGroup } from './SettingsGroup';

export function MatSection(): ReactNode {
  const services = useServices();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const mat = useMat((state) => state.mat);
  const isConnected = useMat((state) => state.connectionState === 'connected');
  const connection = useMatConnection();
  const getGuardedRowProps = useMonitoringGuard();
  const { formatTime } = useTimeFormat();
  const now = useNow();

  async function forgetMat(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Forget this mat?',
      message: 'You cannot monitor until you pair a mat again. The sleep history stays.',
      confirmLabel: 'Forget',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await services.mat.forgetMat();
    navigation.navigate('PairMat');
  }

  if (mat === null) {
    return (
      <SettingsGroup title="Mat">
        <ListRow
          icon="link"
          title="Pair a mat"
          subtitle={connection.label}
          onPress={() => navigation.navigate('PairMat')}
        />
      </SettingsGroup>
    );
  }

  const lastSeenDay = isSameDay(mat.lastSeenAt, now) ? 'Today' : formatDate(mat.lastSeenAt);
  return (
    <SettingsGroup title="Mat">
      <ListRow icon={connection.icon} tone={connection.tone} title={mat.name} subtitle={connection.label} />
      <ListRow
        icon={getBatteryIcon(mat.lastBattery)}
        tone="neutral"
        title="Battery"
        subtitle={isConnected ? undefined : 'When last seen'}
        value={formatPercent(mat.lastBattery)}
      />
      <ListRow
        icon="clock"
        tone="neutral"
        title="Last seen"
        value={isConnected ? 'Now' : `${lastSeenDay}, ${formatTime(mat.lastSeenAt)}`}
      />
      <ListRow icon="microchip" tone="neutral" title="Firmware" value={mat.firmware ?? UNKNOWN_VALUE} />
      <ListRow icon="link-slash" tone="danger" title="Forget mat" {...getGuardedRowProps(forgetMat)} />
    </SettingsGroup>
  );
}
