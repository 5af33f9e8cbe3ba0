import type { ReactNode } from 'react';

import { SummaryCard } from '@/components/ui/SummaryCard';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAudioState, useCurrentTrack } from '@/hooks/useAudio';
import type { AudioState } from '@/services/audio/audioStore';
import { formatCount, formatMinutes } from '@/utils/format';

function getDetail({ queue, isPlaying, timerRemainingSec }: AudioState): string {
  if (queue.length === 0) return 'Play music or a story through the mat';
  if (!isPlaying) return `${formatCount(queue.length, 'track')} in the queue`;
  return timerRemainingSec === null
    ? 'Playing'
    : `Playing · stops in ${formatMinutes(Math.ceil(timerRemainingSec / 60))}`;
}

export function AudioCard(): ReactNode {
  const navigation = useAppNavigation();
  const track = useCurrentTrack();
  const detail = useAudioState(getDetail);
  return (
    <SummaryCard
      tone="audio"
      icon="music"
      label="Audio"
      title={track?.title ?? 'Add a lullaby'}
      detail={detail}
      onPress={() => navigation.navigate('Tabs', { screen: 'Audio' })}
    />
  );
}
