import { format, isSameYear } from 'date-fns';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DailySleepChart } from '@/components/sleep/charts/DailySleepChart';
import { Card } from '@/components/ui/Card';
import { EqualRow } from '@/components/ui/EqualRow';
import { StatTile } from '@/components/ui/StatTile';
import { SPACING } from '@/constants/layout';
import { getDailyAverageMinutes, getLongestSpanMinutes, type SleepDay } from '@/domain/sleep/days';
import type { SleepDays } from '@/hooks/useSleepDays';
import { formatMinutes, UNKNOWN_VALUE } from '@/utils/format';

import { PeriodNavigation } from './PeriodNavigation';

interface PeriodCardProps {
  history: SleepDays;
  selectedDay: SleepDay;
  now: number;
  onSelectDay: (dayAt: number) => void;
}

function formatOptionalMinutes(minuteCount: number | null): string {
  return minuteCount === null ? UNKNOWN_VALUE : formatMinutes(minuteCount);
}

export function PeriodCard({ history: { days, sessions }, selectedDay, now, onSelectDay }: PeriodCardProps): ReactNode {
  const firstDay = days[0];
  const lastDay = days[days.length - 1];
  const lastDayFormat = isSameYear(lastDay.startAt, now) ? 'd MMM' : 'd MMM yyyy';
  return (
    <Card>
      <EqualRow>
        <StatTile
          isOutlined
          icon="moon"
          label="Daily average"
          value={formatOptionalMinutes(getDailyAverageMinutes(days, now))}
        />
        <StatTile
          isOutlined
          icon="star"
          label="Best stretch"
          value={formatOptionalMinutes(getLongestSpanMinutes(sessions))}
        />
      </EqualRow>
      {/* The chart's tooltip opens over this row and leaves the tiles readable. */}
      <View style={styles.navigation}>
        <PeriodNavigation
          title={`${format(firstDay.startAt, 'd MMM')} – ${format(lastDay.startAt, lastDayFormat)}`}
          periodName={`${days.length} days`}
          hasNext={lastDay.endAt <= now}
          onPrevious={() => onSelectDay(firstDay.startAt - 1)}
          onNext={() => onSelectDay(lastDay.endAt)}
        />
      </View>
      <DailySleepChart key={firstDay.startAt} days={days} selectedDay={selectedDay} onSelectDay={onSelectDay} />
    </Card>
  );
}

const styles = StyleSheet.create({ navigation: { marginHorizontal: -SPACING.md, marginVertical: -SPACING.sm } });
