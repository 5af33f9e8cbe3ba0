import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EqualRow } from '@/components/ui/EqualRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { StatTile } from '@/components/ui/StatTile';
import type { Settings } from '@/domain/settings/settings';
import { useMonitoringState } from '@/hooks/useMonitoring';
import { useSettings } from '@/hooks/useSettings';
import { formatPercent, formatTemperature, UNKNOWN_VALUE } from '@/utils/format';
import { getBatteryIcon } from '@/utils/batteryIcon';

/** The sound bar spans a silent room to loud crying. */
const SOUND_BAR_DB = { min: 20, max: 90 };
const IN_RANGE = 'In range';

function describeRoom(tempC: number | null, { roomMinC, roomMaxC }: Settings): string {
  if (tempC === null) return 'No reading';
  if (tempC < roomMinC) return 'Cool';
  return tempC > roomMaxC ? 'Warm' : IN_RANGE;
}

export function RoomReadings(): ReactNode {
  const settings = useSettings();
  const { tempC, soundDb, matBatteryPercent } = useMonitoringState((state) => state.readings);
  const roomDetail = describeRoom(tempC, settings);
  const soundFraction = soundDb === null ? 0 : (soundDb - SOUND_BAR_DB.min) / (SOUND_BAR_DB.max - SOUND_BAR_DB.min);

  return (
    <EqualRow>
      <StatTile
        icon="temperature-half"
        label="Room"
        value={formatTemperature(tempC, settings.tempUnit)}
        detail={roomDetail}
        detailColor={tempC === null || roomDetail === IN_RANGE ? 'textSecondary' : 'warning'}
      />
      <StatTile icon="volume-low" label="Sound" value={soundDb === null ? UNKNOWN_VALUE : `${Math.round(soundDb)} dB`}>
        <View style={styles.soundBar}>
          <ProgressBar label="Sound level" tone="breathing" fraction={soundFraction} />
        </View>
      </StatTile>
      <StatTile
        icon={getBatteryIcon(matBatteryPercent)}
        label="Mat"
        value={formatPercent(matBatteryPercent)}
        detail={matBatteryPercent === null ? 'No reading' : 'Battery'}
      />
    </EqualRow>
  );
}

const styles = StyleSheet.create({ soundBar: { paddingVertical: 6 } });
