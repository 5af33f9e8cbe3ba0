import { addMonths, format, parseISO, startOfMonth } from 'date-fns';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar, type CalendarProps } from 'react-native-calendars';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import type { Palette } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { TYPOGRAPHY } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';
import { useSleepDays } from '@/hooks/useSleepDays';
import { formatDayTotal } from '@/utils/sleepLabels';

import { CalendarDay } from './CalendarDay';

const MONDAY = 1;

function formatDateKey(at: number): string {
  return format(at, 'yyyy-MM-dd');
}

function createCalendarTheme(colors: Palette): CalendarProps['theme'] {
  return {
    calendarBackground: 'transparent',
    monthTextColor: colors.textStrong,
    textSectionTitleColor: colors.textSecondary,
    weekVerticalMargin: 0,
    textMonthFontSize: TYPOGRAPHY.headline.fontSize,
    textMonthFontWeight: TYPOGRAPHY.headline.fontWeight,
  };
}

interface CalendarSheetProps {
  selectedDayAt: number;
  now: number;
  onSelectDay: (dayAt: number) => void;
  onClose: () => void;
}

export function CalendarSheet({ selectedDayAt, now, onSelectDay, onClose }: CalendarSheetProps): ReactNode {
  const { colors, scheme } = useTheme();
  const [month, setMonth] = useState(() => startOfMonth(selectedDayAt));
  const monthEndAt = addMonths(month, 1).getTime();
  const history = useSleepDays({ startAt: month.getTime(), endAt: monthEndAt });
  const markedDates = Object.fromEntries(
    (history?.days ?? []).map((day) => [
      formatDateKey(day.startAt),
      {
        marked: day.sessions.length > 0,
        selected: day.startAt === selectedDayAt,
        accessibilityLabel: formatDayTotal(day),
      },
    ]),
  );

  function selectDay(dayAt: number): void {
    onSelectDay(dayAt);
    onClose();
  }

  return (
    <Sheet
      title="Choose a day"
      subtitle="Dots mark recorded days."
      onClose={onClose}
      footer={<Button label="Today" variant="outline" onPress={() => selectDay(now)} />}
    >
      <Card style={styles.card}>
        <Calendar
          // The calendar reads its theme only when it mounts.
          key={scheme}
          current={formatDateKey(month.getTime())}
          maxDate={formatDateKey(now)}
          firstDay={MONDAY}
          hideExtraDays
          dayComponent={CalendarDay}
          disableArrowRight={monthEndAt > now}
          markedDates={markedDates}
          theme={createCalendarTheme(colors)}
          renderArrow={(direction) => (
            <Icon
              name={`angle-${direction}`}
              size="lg"
              color={direction === 'right' && monthEndAt > now ? 'textSecondary' : 'tint'}
            />
          )}
          onMonthChange={({ dateString }) => setMonth(startOfMonth(parseISO(dateString)))}
          onDayPress={({ dateString }) => selectDay(parseISO(dateString).getTime())}
        />
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: 0, paddingVertical: SPACING.sm } });
