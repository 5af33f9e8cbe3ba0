import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/constants/layout';
import { useServices } from '@/contexts/ServicesContext';
import { useAudioState } from '@/hooks/useAudio';
import { formatStopwatch } from '@/utils/format';

const TIMER_OPTIONS = [
  { value: null, label: 'Off' },
  ...[15, 30, 60].map((minutes) => ({ value: minutes, label: `${minutes}`, accessibilityLabel: `${minutes} minutes` })),
];

function RemainingTime(): ReactNode {
  const remainingSec = useAudioState((state) => state.timerRemainingSec);
  return (
    <AppText variant="footnote" color={remainingSec === null ? 'textSecondary' : 'audio'}>
      {remainingSec === null ? 'In minutes' : `${formatStopwatch(remainingSec)} left`}
    </AppText>
  );
}

export function SleepTimerRow(): ReactNode {
  const { audio } = useServices();
  const timerMinutes = useAudioState((state) => state.timerMinutes);
  return (
    <View style={styles.row}>
      <View accessible style={styles.text}>
        <AppText variant="bodyStrong">Sleep timer</AppText>
        <RemainingTime />
      </View>
      <SegmentedControl
        label="Sleep timer"
        options={TIMER_OPTIONS}
        value={timerMinutes}
        onChange={audio.setSleepTimer}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  text: { flexGrow: 1 },
});
