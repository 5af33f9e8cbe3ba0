import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/layout';
import { isResumable, type Track } from '@/domain/audio/track';
import { useAudioState } from '@/hooks/useAudio';
import { useAudioOutput } from '@/hooks/useAudioOutput';

import { SeekBar } from './SeekBar';
import { getTrackAppearance } from './trackAppearance';
import { TransportControls } from './TransportControls';
import { VolumeControl } from './VolumeControl';

function usePlayerStatusText(track: Track): string {
  const isMatOutput = useAudioOutput().kind === 'mat';
  return useAudioState(({ isPlaying, isDucked, queue }) => {
    if (isPlaying && isDucked) return 'Turned down for the alarm';
    if (isMatOutput) return isPlaying ? 'Playing through the mat' : 'Mat speaker connected';
    return `Track ${queue.indexOf(track.id) + 1} of ${queue.length}`;
  });
}

export function PlayerCard({ track, onOpenSpeaker }: { track: Track; onOpenSpeaker: () => void }): ReactNode {
  const statusText = usePlayerStatusText(track);
  return (
    <Card tone="audio" style={styles.card}>
      <View style={styles.header}>
        <IconBadge icon={getTrackAppearance(track).icon} tone="audio" size="artwork" />
        <View style={styles.text}>
          <AppText variant="headline" numberOfLines={2}>
            {track.title}
          </AppText>
          <AppText variant="footnote" color="textBody">
            {statusText}
          </AppText>
        </View>
        <IconButton icon="bluetooth-b" label="Speaker" color="audio" onPress={onOpenSpeaker} />
      </View>
      <SeekBar durationSec={track.durationSec} />
      <TransportControls hasSeekButtons={isResumable(track)} />
      <VolumeControl />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingBottom: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  text: { flex: 1, gap: 2, marginLeft: SPACING.md },
});
