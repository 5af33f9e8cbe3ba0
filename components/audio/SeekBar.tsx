import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/layout';
import { useServices } from '@/contexts/ServicesContext';
import { useAudioState } from '@/hooks/useAudio';
import { formatStopwatch } from '@/utils/format';

import { AudioSlider } from './AudioSlider';

export function SeekBar({ durationSec }: { durationSec: number }): ReactNode {
  const { audio } = useServices();
  const positionSec = useAudioState((state) => state.positionSec);
  const [draggedFraction, setDraggedFraction] = useState<number | null>(null);
  const positionText = formatStopwatch(draggedFraction === null ? positionSec : draggedFraction * durationSec);
  const durationText = formatStopwatch(durationSec);

  function handleRelease(fraction: number): void {
    audio.seekTo(fraction * durationSec);
    setDraggedFraction(null);
  }

  return (
    <View>
      <AudioSlider
        label="Position"
        valueText={`${positionText} of ${durationText}`}
        fraction={draggedFraction ?? positionSec / durationSec}
        onSlide={setDraggedFraction}
        onRelease={handleRelease}
        onAdjust={audio.seekByStep}
      />
      <View aria-hidden style={styles.times}>
        <AppText variant="footnote" color="textBody">
          {positionText}
        </AppText>
        <AppText variant="footnote" color="textBody">
          {durationText}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', justifyContent: 'space-between', marginTop: -SPACING.sm, pointerEvents: 'none' },
});
