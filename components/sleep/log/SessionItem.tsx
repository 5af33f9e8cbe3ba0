import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { TimeRailItem } from '@/components/ui/TimeRailItem';
import { SPACING } from '@/constants/layout';
import { getAsleepMinutesInRange } from '@/domain/sleep/days';
import { getWatchedPercent } from '@/domain/sleep/gaps';
import type { SleepSession, TimeRange } from '@/domain/sleep/types';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { formatMinutes } from '@/utils/format';
import { formatEventSummary, formatSessionTimes } from '@/utils/sleepLabels';

// Below this, the list mentions the gaps and does not leave them to the report.
const WELL_WATCHED_MIN_PERCENT = 90;

function getRemarks(session: SleepSession, day: TimeRange): string[] {
  const dayMinutes = getAsleepMinutesInRange(session, day);
  const watchedPercent = getWatchedPercent([session]);
  const isPoorlyWatched = watchedPercent < WELL_WATCHED_MIN_PERCENT && session.recordedUntilAt > session.startAt;
  return [
    session.state === 'active' && 'In progress',
    session.state === 'interrupted' && 'Interrupted',
    isPoorlyWatched && `Watched ${watchedPercent}%`,
    dayMinutes !== session.asleepMinutes && `${formatMinutes(dayMinutes)} on this day`,
  ].filter((remark) => remark !== false);
}

interface SessionItemProps {
  session: SleepSession;
  day: TimeRange;
  hasScore: boolean;
  onPress: () => void;
}

export function SessionItem({ session, day, hasScore, onPress }: SessionItemProps): ReactNode {
  const { uses24HourClock } = useTimeFormat();
  const duration = formatMinutes(session.asleepMinutes);
  const eventSummary = formatEventSummary([session]);
  const remarks = getRemarks(session, day);
  const spokenParts = [
    `Session ${formatSessionTimes(session, uses24HourClock)}`,
    `${duration} asleep`,
    `Score ${session.qualityScore}`,
    eventSummary,
    ...remarks,
  ];

  return (
    <TimeRailItem
      tone="sleep"
      startAt={session.startAt}
      endAt={session.endAt}
      accessibilityLabel={spokenParts.join('. ')}
      onPress={onPress}
    >
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant="bodyStrong">{duration}</AppText>
          <AppText variant="footnote" color="textSecondary">
            {eventSummary}
          </AppText>
          {remarks.length > 0 && (
            <AppText variant="footnote" color="sleep">
              {remarks.join(' · ')}
            </AppText>
          )}
        </View>
        {hasScore && <Chip tone="sleep" label={String(session.qualityScore)} />}
      </View>
    </TimeRailItem>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1, gap: 2 },
});
