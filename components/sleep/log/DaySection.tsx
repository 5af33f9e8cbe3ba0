import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SPACING } from '@/constants/layout';
import type { SleepDay } from '@/domain/sleep/days';
import { useSessionActions } from '@/hooks/useSessionActions';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { formatDay } from '@/utils/format';
import { formatDayTotal } from '@/utils/sleepLabels';

import { DayStrip } from './DayStrip';
import { SessionItem } from './SessionItem';

/** The selected day: its total, its strip and its sessions, newest first. */
export function DaySection({ day }: { day: SleepDay }): ReactNode {
  const { openReport, deleteSession } = useSessionActions();
  const { formatTime } = useTimeFormat();
  const [editedDayAt, setEditedDayAt] = useState<number | null>(null);
  const isEditing = editedDayAt === day.startAt;

  return (
    <>
      <SectionHeader
        title={formatDay(day.startAt)}
        accessory={
          <AppText variant="bodyStrong" aria-label={`Day total: ${formatDayTotal(day)}`}>
            {formatDayTotal(day)}
          </AppText>
        }
      />
      <DayStrip day={day} />
      {[...day.sessions].reverse().map((session) => (
        <View key={session.id} style={styles.row}>
          <View style={styles.item}>
            <SessionItem session={session} day={day} hasScore={!isEditing} onPress={() => openReport(session)} />
          </View>
          {isEditing && (
            <IconButton
              icon="trash"
              color="danger"
              label={`Delete the ${formatTime(session.startAt)} session`}
              isDisabled={session.state === 'active'}
              onPress={() => deleteSession(session)}
            />
          )}
        </View>
      ))}
      {day.sessions.some(({ state }) => state !== 'active') && (
        <Button
          variant="text"
          label={isEditing ? 'Done' : 'Edit sessions'}
          onPress={() => setEditedDayAt(isEditing ? null : day.startAt)}
        />
      )}
      {day.sessions.length === 0 && (
        <AppText color="textSecondary" isCentered style={styles.hint}>
          No sessions on this day. Tap a bar or the calendar to see another.
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  item: { flex: 1 },
  hint: { padding: SPACING.lg },
});
