import { memo, type ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import Sortable from 'react-native-sortables';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useServices } from '@/contexts/ServicesContext';
import { createThemedStyles } from '@/contexts/ThemeContext';
import type { Track } from '@/domain/audio/track';
import { useAudioState, useIsTrackUnavailable } from '@/hooks/useAudio';
import { useTrackActions } from '@/hooks/useTrackActions';

import { getTrackAppearance } from './trackAppearance';

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

interface QueueRowProps {
  track: Track;
  onOpenOptions: (track: Track) => void;
}

export const QueueRow = memo(function QueueRow({ track, onOpenOptions }: QueueRowProps): ReactNode {
  const styles = useStyles();
  const { audio } = useServices();
  const { moveTrack } = useTrackActions();
  const isUnavailable = useIsTrackUnavailable(track.id);
  const isFirst = useAudioState((state) => state.queue[0] === track.id);
  const isCurrent = useAudioState((state) => state.currentTrackId === track.id) && !isUnavailable;
  const isPlaying = useAudioState((state) => isCurrent && state.isPlaying);
  const { icon, tone, detail } = getTrackAppearance(track, isUnavailable);
  const subtitle = isPlaying ? `Playing · ${detail}` : detail;

  function handleMoveAction({ nativeEvent }: AccessibilityActionEvent): void {
    moveTrack(track, nativeEvent.actionName === 'moveUp' ? -1 : 1);
  }

  return (
    <View style={styles.row}>
      {!isFirst && <View style={styles.separator} />}
      <Touchable
        aria-label={`${track.title}, ${subtitle}`}
        aria-selected={isCurrent}
        accessibilityActions={MOVE_ACTIONS}
        onAccessibilityAction={handleMoveAction}
        onPress={() => (isUnavailable ? onOpenOptions(track) : audio.playTrack(track.id))}
        style={styles.content}
      >
        <IconBadge icon={isPlaying ? 'volume-high' : icon} tone={tone} />
        <View style={styles.text}>
          <AppText variant="label" color={isCurrent ? 'audio' : 'textStrong'} numberOfLines={2}>
            {track.title}
          </AppText>
          <AppText variant="footnote" color="textSecondary">
            {subtitle}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon="ellipsis"
        label={`Options for ${track.title}`}
        color="textSecondary"
        onPress={() => onOpenOptions(track)}
      />
      <Sortable.Handle>
        <View testID="drag-handle" style={styles.handle}>
          <Icon name="grip-lines" />
        </View>
      </Sortable.Handle>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.lg, backgroundColor: colors.card },
  separator: { position: 'absolute', top: 0, left: 0, right: 0, height: 1, backgroundColor: colors.border },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1, gap: 2 },
  handle: { width: TOUCH_TARGET_SIZE, height: 56, alignItems: 'center', justifyContent: 'center' },
}));
