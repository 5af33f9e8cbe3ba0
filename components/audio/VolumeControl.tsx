import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SPACING } from '@/constants/layout';
import { useServices } from '@/contexts/ServicesContext';
import { useAudioState } from '@/hooks/useAudio';
import { useMatSoundDb } from '@/hooks/useAudioOutput';
import { UNKNOWN_VALUE } from '@/utils/format';

import { AudioSlider } from './AudioSlider';

const VOLUME_STEP = 0.05;

function MatSoundReading(): ReactNode {
  const soundDb = useMatSoundDb();
  const label = `Sound at the mat: ${soundDb === null ? 'no reading' : `${soundDb} decibels`}`;
  return (
    <View accessible aria-label={label} style={styles.reading}>
      <AppText variant="bodyStrong">{soundDb ?? UNKNOWN_VALUE} dB</AppText>
      <AppText variant="caption" color="textBody">
        at the mat
      </AppText>
    </View>
  );
}

export function VolumeControl(): ReactNode {
  const { audio } = useServices();
  const volume = useAudioState((state) => state.volume);
  return (
    <View style={styles.row}>
      <Icon name="volume-off" color="textBody" />
      <View style={styles.slider}>
        <AudioSlider
          label="Volume"
          valueText={`${Math.round(volume * 100)}%`}
          fraction={volume}
          onSlide={audio.setVolume}
          onAdjust={(direction) => audio.setVolume(volume + direction * VOLUME_STEP)}
        />
      </View>
      <Icon name="volume-high" color="textBody" />
      <MatSoundReading />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  slider: { flex: 1 },
  reading: { alignItems: 'flex-end', marginLeft: SPACING.xs },
});
