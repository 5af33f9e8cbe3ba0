import { format } from 'date-fns';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScoreRing } from '@/components/sleep/charts/ScoreRing';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { EqualRow } from '@/components/ui/EqualRow';
import { StatTile } from '@/components/ui/StatTile';
import { useLayout } from '@/contexts/LayoutContext';
import { ALARM_TYPES, sumEventCount } from '@/domain/sleep/events';
import { getWatchedPercent } from '@/domain/sleep/gaps';
import { getSessionNight } from '@/domain/sleep/night';
import type { SleepSession } from '@/domain/sleep/types';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { formatMinutes, UNKNOWN_VALUE } from '@/utils/format';
import { formatSessionTimes, formatSessionTitle } from '@/utils/sleepLabels';

export function SessionSummary({ session }: { session: SleepSession }): ReactNode {
  const { uses24HourClock } = useTimeFormat();
  const { hasLargeText } = useLayout();
  const { startAt } = getSessionNight(session) ?? session;
  const alarmCount = ALARM_TYPES.reduce((sum, type) => sum + sumEventCount([session], type), 0);
  return (
    <>
      <Card tone="sleep" style={!hasLargeText && styles.row}>
        <View accessible style={styles.text}>
          <AppText variant="overline" color="sleep">
            {`${formatSessionTitle(session)} · ${format(startAt, 'd MMM')}`}
          </AppText>
          <AppText variant="largeTitle" aria-label={`${formatMinutes(session.asleepMinutes)} asleep`}>
            {formatMinutes(session.asleepMinutes)}
          </AppText>
          <AppText variant="footnote" color="textBody">
            {`${formatSessionTimes(session, uses24HourClock)}\nWatched ${getWatchedPercent([session])}%`}
          </AppText>
        </View>
        <ScoreRing score={session.qualityScore} />
      </Card>
      <EqualRow>
        <StatTile
          icon="lungs"
          label="Average"
          value={session.avgBpm === null ? UNKNOWN_VALUE : `${session.avgBpm} /min`}
        />
        <StatTile icon="eye" label="Woke" value={String(session.awakenings)} />
        <StatTile icon="bell" label="Alarms" value={String(alarmCount)} />
      </EqualRow>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
