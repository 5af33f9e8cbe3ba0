import { addMonths, format, parseISO, startOfMonth } from 'date-fns';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/constants/layout';
import { useSleepDays } from '@/hooks/useSleepDays';
import { formatDayTotal } from '@/utils/sleepLabels';

import { CalendarDay, MAX_FONT_SCALE } from './CalendarDay';
import { PeriodNavigation } from './PeriodNavigation';

const MONDAY = 1;
const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

function formatDateKey(at: number): string {
  return format(at, 'yyyy-MM-dd');
}

/** Replaces the calendar's own header, which has no name for screen readers and hides its month from TalkBack. */
function WeekdayHeader(): ReactNode {
  return (
    <View aria-hidden style={styles.weekdays}>
      {WEEKDAYS.map((weekday) => (
        <AppText
          key={weekday}
          variant="caption"
          color="textSecondary"
          isCentered
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.weekday}
        >
          {weekday}
        </AppText>
      ))}
    </View>
  );
}

interface CalendarSheetProps {
  selectedDayAt: number;
  now: number;
  onSelectDay: (dayAt: number) => void;
  onClose: () => void;
}

export function CalendarSheet({ selectedDayAt, now, onSelectDay, onClose }: CalendarSheetProps): ReactNode {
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
        <PeriodNavigation
          title={format(month, 'MMMM yyyy')}
          periodName="month"
          hasNext={monthEndAt <= now}
          onPrevious={() => setMonth(addMonths(month, -1))}
          onNext={() => setMonth(addMonths(month, 1))}
        />
        <Calendar
          initialDate={formatDateKey(month.getTime())}
          maxDate={formatDateKey(now)}
          firstDay={MONDAY}
          hideExtraDays
          customHeader={WeekdayHeader}
          dayComponent={CalendarDay}
          markedDates={markedDates}
          theme={CALENDAR_THEME}
          onDayPress={({ dateString }) => selectDay(parseISO(dateString).getTime())}
        />
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: 0, paddingVertical: SPACING.sm },
  weekdays: { flexDirection: 'row', paddingVertical: SPACING.xs },
  weekday: { flex: 1 },
});
