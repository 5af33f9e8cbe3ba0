import { useEffect, useRef } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { useServices } from '@/contexts/ServicesContext';
import type { MonitorStatus } from '@/domain/monitoring/types';
import { appendSamples, EMPTY_WAVEFORM, type LiveWaveform } from '@/utils/liveWaveform';

const BREATHING_STATUSES: MonitorStatus[] = ['normal', 'slow', 'fast', 'awake'];

/** Collects the latest samples without a React render. The shared value is updated only while `isVisible`. */
export function useLiveWaveform(isVisible: boolean): SharedValue<LiveWaveform> {
  const { monitoring } = useServices();
  const sharedWaveform = useSharedValue(EMPTY_WAVEFORM);
  const waveform = useRef(EMPTY_WAVEFORM);

  useEffect(() => {
    sharedWaveform.set(waveform.current);
    return monitoring.onWaveformSamples((samples) => {
      const isBreathing = BREATHING_STATUSES.includes(monitoring.store.getState().status);
      waveform.current = appendSamples(waveform.current, samples, isBreathing);
      if (isVisible) sharedWaveform.set(waveform.current);
    });
  }, [isVisible, monitoring, sharedWaveform]);

  return sharedWaveform;
}
