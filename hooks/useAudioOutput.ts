import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { getOutputKind, type OutputKind } from '@/domain/audio/output';

import { useAudioState } from './useAudio';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useMat } from './useMat';
import { useMonitoringState } from './useMonitoring';

/** The OS reports no change of route to JavaScript. */
const OUTPUT_POLL_INTERVAL_MS = 2000;

export interface AudioOutput {
  /** Null until the output has been read. */
  kind: OutputKind | null;
  deviceName: string | null;
  isBluetooth: boolean;
}

export function useAudioOutput(): AudioOutput {
  const matName = useMat((state) => state.mat?.name ?? null);
  return useAudioState(({ mediaOutput, knownSpeakers }) => ({
    kind: mediaOutput && getOutputKind(mediaOutput, knownSpeakers, matName),
    deviceName: mediaOutput?.name ?? null,
    isBluetooth: mediaOutput?.kind === 'bluetooth',
  }));
}

/** Checks the files when the screen comes into view, and the output while it is in view. */
export function useAudioRefresh(): void {
  const { audio } = useServices();
  const isVisible = useIsScreenVisible();
  useEffect(() => {
    if (!isVisible) return;
    audio.refreshAvailability();
    void audio.refreshOutput();
    const timer = setInterval(() => void audio.refreshOutput(), OUTPUT_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [audio, isVisible]);
}

/** Returns the mat's sound level in whole decibels, or null without a signal. */
export function useMatSoundDb(): number | null {
  const isMonitoring = useMonitoringState((state) => state.isMonitoring);
  const monitoredDb = useMonitoringState((state) => state.readings.soundDb);
  const idleDb = useMat((state) => state.status?.soundDb ?? null);
  const soundDb = isMonitoring ? monitoredDb : idleDb;
  return soundDb === null ? null : Math.round(soundDb);
}
