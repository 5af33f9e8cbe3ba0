import { useCallback, type ReactNode } from 'react';

import { WaveformChart } from '@/components/sleep/charts/WaveformChart';
import { AppText } from '@/components/ui/AppText';
import { LoadingState } from '@/components/ui/LoadingState';
import type { BreathEvent } from '@/domain/sleep/types';
import { useSleepQuery } from '@/hooks/useSleepQuery';
import type { SleepService } from '@/services/sleep/types';

/** Reads the waveform only when it is shown. */
export function EventWaveformView({ event }: { event: BreathEvent }): ReactNode {
  const waveform = useSleepQuery(
    useCallback((sleep: SleepService) => sleep.readWaveform(event.id).catch(() => 'unreadable' as const), [event.id]),
  );
  if (waveform === undefined) return <LoadingState label="Opening the waveform" />;
  if (waveform === 'unreadable') return <AppText color="textSecondary">The waveform could not be read.</AppText>;
  if (!waveform?.runs.length) return <AppText color="textSecondary">No waveform was saved for this alarm.</AppText>;
  return <WaveformChart event={event} waveform={waveform} />;
}
