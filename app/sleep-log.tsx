import { startOfDay } from 'date-fns';
import { useState, type ReactNode } from 'react';

import { CalendarSheet } from '@/components/sleep/log/CalendarSheet';
import { DaySection } from '@/components/sleep/log/DaySection';
import { PeriodCard } from '@/components/sleep/log/PeriodCard';
import { Banner } from '@/components/ui/Banner';
import { Columns } from '@/components/ui/Columns';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { getPeriodRange } from '@/domain/sleep/days';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useNow } from '@/hooks/useNow';
import { useSleepDays, type SleepDays } from '@/hooks/useSleepDays';

const PERIOD_OPTIONS = [7, 30].map((dayCount) => ({ value: dayCount, label: `${dayCount} days` }));

export function SleepLogScreen(): ReactNode {
  const navigation = useAppNavigation();
  const now = useNow();
  const todayAt = startOfDay(now).getTime();
  const [dayCount, setDayCount] = useState(PERIOD_OPTIONS[0].value);
  // Null follows today across midnight.
  const [pastDayAt, setPastDayAt] = useState<number | null>(null);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const selectedDayAt = pastDayAt ?? todayAt;
  const history = useSleepDays(getPeriodRange(selectedDayAt, dayCount, now));

  function selectDay(dayAt: number): void {
    setPastDayAt(dayAt < todayAt ? startOfDay(dayAt).getTime() : null);
  }

  function renderHistory(loadedHistory: SleepDays): ReactNode {
    const { days, sessions, isComplete } = loadedHistory;
    const lastDay = days[days.length - 1];
    const selectedDay = days.find(({ startAt }) => startAt === selectedDayAt) ?? lastDay;
    const isEmpty = isComplete && sessions.length === 0 && lastDay.startAt === todayAt;
    const emptyState = (
      <EmptyState
        icon="moon"
        tone="sleep"
        title="No sleep recorded yet."
        hint={`Nothing in the last ${days.length} days. Start monitoring, or choose an earlier day in the calendar.`}
        action={{ label: 'Go to Monitor', onPress: () => navigation.navigate('Tabs', { screen: 'Monitor' }) }}
      />
    );
    return (
      <>
        {!isComplete && (
          <Banner
            icon="triangle-exclamation"
            title="Some of these days could not be read"
            message="Their totals may be too low. New sleep is still recorded."
          />
        )}
        {isEmpty ? (
          emptyState
        ) : (
          <Columns
            isStackedInPortrait
            primary={<PeriodCard history={loadedHistory} selectedDay={selectedDay} now={now} onSelectDay={selectDay} />}
            secondary={<DaySection day={selectedDay} />}
          />
        )}
      </>
    );
  }

  return (
    <Screen
      title="Sleep Log"
      titleAccessory={
        <SegmentedControl label="Period" options={PERIOD_OPTIONS} value={dayCount} onChange={setDayCount} />
      }
      headerAction={<IconButton icon="calendar-days" label="Choose a day" onPress={() => setIsCalendarOpen(true)} />}
    >
      {history ? renderHistory(history) : <LoadingState label="Opening the sleep log" />}
      {isCalendarOpen && (
        <CalendarSheet
          selectedDayAt={selectedDayAt}
          now={now}
          onSelectDay={selectDay}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </Screen>
  );
}
