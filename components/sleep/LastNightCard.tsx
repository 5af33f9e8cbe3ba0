import type { ReactNode } from 'react';

import { SummaryCard } from '@/components/ui/SummaryCard';
import { getNightRange, getNightSessions } from '@/domain/sleep/night';
import type { SleepSession } from '@/domain/sleep/types';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useNow } from '@/hooks/useNow';
import { useSessionActions } from '@/hooks/useSessionActions';
import { useSleepDays } from '@/hooks/useSleepDays';
import { formatMinutes } from '@/utils/format';
import { formatEventSummary } from '@/utils/sleepLabels';

function describeNight(sessions: readonly SleepSession[], isComplete: boolean): { title: string; detail: string } {
  if (sessions.length === 0) {
    return isComplete
      ? { title: 'No sleep recorded', detail: 'Nights you monitor appear here' }
      : { title: 'Not available', detail: 'Part of the history could not be read' };
  }
  const asleepMinutes = sessions.reduce((sum, session) => sum + session.asleepMinutes, 0);
  const sessionCountPrefix = sessions.length > 1 ? `${sessions.length} sessions · ` : '';
  return { title: `${formatMinutes(asleepMinutes)} asleep`, detail: sessionCountPrefix + formatEventSummary(sessions) };
}

/** Adds up the sessions of the night that ends, or ended, this morning. */
export function LastNightCard(): ReactNode {
  const navigation = useAppNavigation();
  const { openReport } = useSessionActions();
  const now = useNow();
  const night = getNightRange(now);
  const history = useSleepDays(night);
  const sessions = getNightSessions(history?.sessions ?? [], night);

  function openNight(): void {
    if (sessions.length === 1) openReport(sessions[0]);
    else navigation.navigate('Tabs', { screen: 'SleepLog' });
  }

  return (
    <SummaryCard
      tone="sleep"
      icon="moon"
      label={now < night.endAt ? 'Tonight so far' : 'Last night'}
      {...(history
        ? describeNight(sessions, history.isComplete)
        : { title: 'Loading…', detail: 'Opening the sleep log' })}
      onPress={openNight}
    />
  );
}
