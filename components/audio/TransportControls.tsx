import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/layout';
import { useServices } from '@/contexts/ServicesContext';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useAudioState } from '@/hooks/useAudio';
import { SEEK_STEP_SEC } from '@/services/audio/playback';

const PLAY_BUTTON_SIZE = 64;

/** `hasSeekButtons` is for long tracks, whose seek bar is too coarse for a few seconds. */
export function TransportControls({ hasSeekButtons }: { hasSeekButtons: boolean }): ReactNode {
  const styles = useStyles();
  const { audio } = useServices();
  const isPlaying = useAudioState((state) => state.isPlaying);
  return (
    <View style={styles.row}>
      {hasSeekButtons && (
        <IconButton
          icon="rotate-left"
          label={`Back ${SEEK_STEP_SEC} seconds`}
          color="textBody"
          onPress={() => audio.seekByStep(-1)}
        />
      )}
      <IconButton icon="backward-step" label="Previous track" color="textStrong" onPress={audio.skipToPrevious} />
      <Touchable
        aria-label={isPlaying ? 'Pause' : 'Play'}
        onPress={() => (isPlaying ? audio.pause() : audio.play())}
        style={styles.playButton}
      >
        <Icon name={isPlaying ? 'pause' : 'play'} size="lg" color="onTint" />
      </Touchable>
      <IconButton icon="forward-step" label="Next track" color="textStrong" onPress={audio.skipToNext} />
      {hasSeekButtons && (
        <IconButton
          icon="rotate-right"
          label={`Forward ${SEEK_STEP_SEC} seconds`}
          color="textBody"
          onPress={() => audio.seekByStep(1)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  playButton: {
    width: PLAY_BUTTON_SIZE,
    height: PLAY_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.tones.audio.text,
  },
}));
