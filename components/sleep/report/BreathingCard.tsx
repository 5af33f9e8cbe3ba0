import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardHeader } from '@/components/sleep/CardHeader';
import { TimeAxis, VALUE_AXIS_WIDTH } from '@/components/sleep/charts/Axes';
import { getTimeTicks } from '@/components/sleep/charts/geometry';
import { SessionTimeline } from '@/components/sleep/charts/SessionTimeline';
import { TrendChart } from '@/components/sleep/charts/TrendChart';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/layout';
import { useLayout } from '@/contexts/LayoutContext';
import { isBreathingAlarm } from '@/domain/sleep/events';
import { getGaps } from '@/domain/sleep/gaps';
import { getSessionRange } from '@/domain/sleep/session';
import { getTrendRuns } from '@/domain/sleep/trend';
import type { BreathEvent, SessionRecord } from '@/domain/sleep/types';
import { useTimeFormat } from '@/hooks/useTimeFormat';

import { EVENT_TONES } from './eventTones';
import { TimelineLegend } from './TimelineLegend';

/** The breathing rate with its limits and alarms, above the sleep timeline on the same time axis. */
export function BreathingCard({
  record: { session, segments, events, trendPoints },
}: {
  record: SessionRecord;
}): ReactNode {
  const { formatTime } = useTimeFormat();
  const { isTablet } = useLayout();
  const { slowBpm, fastBpm } = session.limits;
  const range = getSessionRange(session);
  const runs = getTrendRuns(trendPoints, 'bpm', getGaps(segments));

  function getExtremeBpm({ type, minBpm, maxBpm }: BreathEvent): number {
    if (type === 'apnea') return 0;
    return type === 'fast' ? (maxBpm ?? fastBpm) : (minBpm ?? slowBpm);
  }

  return (
    <Card>
      <CardHeader title="Breathing rate" detail={runs.length === 0 ? 'No readings' : 'breaths per minute'} />
      <TrendChart
        label="Breathing rate"
        height={isTablet ? 220 : 136}
        tone="breathing"
        range={range}
        runs={runs}
        formatValue={(bpm) => `${bpm} breaths per minute`}
        minSpan={10}
        limits={[slowBpm, fastBpm]}
        markers={events.filter(isBreathingAlarm).map((event) => ({
          at: event.raisedAt,
          value: getExtremeBpm(event),
          tone: EVENT_TONES[event.type],
        }))}
      />
      <View style={styles.timeline}>
        {segments.length > 0 && <SessionTimeline segments={segments} />}
        <TimeAxis ticks={getTimeTicks(range, formatTime)} />
      </View>
      <TimelineLegend segments={segments} />
    </Card>
  );
}

const styles = StyleSheet.create({ timeline: { marginLeft: VALUE_AXIS_WIDTH, gap: SPACING.xs } });
