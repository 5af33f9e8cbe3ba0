import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { getOutputKind, type OutputKind } from '@/domain/audio/output';

import { useAudioState } from './useAudio';

/** The OS reports no change of route to JavaScript. */
const OUTPUT_POLL_INTERVAL_MS = 2000;

export interface AudioOutput {
  /** Null until the output has been read. */
  kind: OutputKind | null;
  deviceName: string | null;
  isBluetooth: boolean;
}

export function useAudioOutput(): AudioOutput {
  const matName = useStore(useServices().mat.store, (state) => state.mat?.name ?? null);
  return useAudioState(({ mediaOutput, knownSpeakers }) => ({
    kind: mediaOutput && getOutputKind(mediaOutput, knownSpeakers, matName),
    deviceName: mediaOutput?.name ?? null,
    isBluetooth: mediaOutput?.kind === 'bluetooth',
  }));
}

/** Checks the files when the screen gains focus, and the output while it has focus. */
export function useAudioRefresh(): void {
  const { audio } = useServices();
  useFocusEffect(
    useCallback(() => {
      audio.refreshAvailability();
      void audio.refreshOutput();
      const timer = setInterval(() => void audio.refreshOutput(), OUTPUT_POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [audio]),
  );
}

/** Returns the mat's sound level in whole decibels, or null without a signal. */
export function useMatSoundDb(): number | null {
  const { mat, monitoring } = useServices();
  const isMonitoring = useStore(monitoring.store, (state) => state.isMonitoring);
  const monitoredDb = useStore(monitoring.store, (state) => state.readings.soundDb);
  const idleDb = useStore(mat.store, (state) => state.status?.soundDb ?? null);
  const soundDb = isMonitoring ? monitoredDb : idleDb;
  return soundDb === null ? null : Math.round(soundDb);
}
