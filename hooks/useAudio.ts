import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '@/contexts/ServicesContext';
import type { Track } from '@/domain/audio/track';
import { getCurrentTrack, type AudioState } from '@/services/audio/audioStore';

/** Renders again only when the selected value, compared shallowly, changes. */
export function useAudioState<Value>(selector: (state: AudioState) => Value): Value {
  return useStore(useServices().audio.store, useShallow(selector));
}

export function useCurrentTrack(): Track | null {
  return useAudioState(getCurrentTrack);
}

export function useIsTrackUnavailable(trackId: string): boolean {
  return useAudioState((state) => state.unavailableTrackIds.includes(trackId));
}
