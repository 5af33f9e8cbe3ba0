import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { RADIUS, SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useMat } from '@/hooks/useMat';
import { useMatConnection } from '@/hooks/useMatConnection';
import { useSettings } from '@/hooks/useSettings';
import { formatPercent, formatTemperature } from '@/utils/format';
import { getBatteryIcon } from '@/utils/batteryIcon';

import { StartButton } from './StartButton';

function Reading({ icon, value, label }: { icon: string; value: string; label: string }): ReactNode {
  return (
    <View style={styles.reading}>
      <Icon name={icon} color="breathing" />
      <AppText color="textBody">
        <AppText variant="bodyStrong">{value}</AppText> {label}
      </AppText>
    </View>
  );
}

export function StartCard({ onStart }: { onStart: () => void }): ReactNode {
  const { mat, status, connectionState } = useMat((state) => state);
  const { tempUnit } = useSettings();
  const { label, tone, icon, hint, action } = useMatConnection();
  const batteryPercent = status?.batteryPercent ?? null;
  useAnnouncement(connectionState === 'connected' ? 'Mat connected' : null);

  return (
    <Card tone="breathing" style={styles.card}>
      <View style={styles.header}>
        <Chip label={label} tone={tone} icon={icon} />
        <AppText variant="footnote" color="textBody" numberOfLines={1} style={styles.matName}>
          {mat?.name}
        </AppText>
      </View>
      <StartButton isDisabled={connectionState !== 'connected'} onPress={onStart} />
      {hint === undefined ? (
        <View style={styles.readings}>
          <Reading icon={getBatteryIcon(batteryPercent)} value={formatPercent(batteryPercent)} label="mat" />
          <Reading icon="temperature-half" value={formatTemperature(status?.tempC ?? null, tempUnit)} label="room" />
        </View>
      ) : (
        <AppText color="textBody" isCentered>
          {hint}
        </AppText>
      )}
      {action && <Button {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.xl },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  matName: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
  readings: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly', gap: SPACING.sm },
  reading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
