import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ChartBoundary } from '@/components/ui/ChartBoundary';
import { Icon } from '@/components/ui/Icon';
import { SPACING } from '@/constants/layout';
import { useLayout, type Layout } from '@/contexts/LayoutContext';
import { useLiveWaveform } from '@/hooks/useLiveWaveform';
import { useMonitoringState } from '@/hooks/useMonitoring';
import { useSettings } from '@/hooks/useSettings';
import { VISIBLE_SECONDS } from '@/utils/liveWaveform';

import { STATUS_CHIPS } from './statusChips';
import { WaveformCanvas } from './WaveformCanvas';

const UNWATCHED_MESSAGES = {
  noSignal: 'Breathing is not being watched. Trying to reach the mat…',
  offMat: 'Breathing is not being watched. It resumes by itself when your baby is back.',
};

function getTraceHeight({ height, isTablet, isPortrait }: Layout): number {
  const tabletFraction = isPortrait ? 0.42 : 0.3;
  return Math.round(height * (isTablet ? tabletFraction : 0.2));
}

function LiveTrace({ isVisible, height }: { isVisible: boolean; height: number }): ReactNode {
  const waveform = useLiveWaveform(isVisible);
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={`Breathing waveform, last ${VISIBLE_SECONDS} seconds`}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={{ height }}
    >
      {isVisible && width > 0 && <WaveformCanvas waveform={waveform} width={width} height={height} />}
    </View>
  );
}

/** Without signal or presence the trace is removed, so that a frozen one is never on screen. */
export function WaveformCard({ isVisible }: { isVisible: boolean }): ReactNode {
  const { slowBpm, fastBpm } = useSettings();
  const layout = useLayout();
  const height = getTraceHeight(layout);
  const unwatchedStatus = useMonitoringState(({ status }) =>
    status === 'noSignal' || status === 'offMat' ? status : null,
  );
  const hasTimeLabels = unwatchedStatus === null && !layout.hasLargeText;

  return (
    <Card style={styles.card}>
      {unwatchedStatus === null ? (
        <ChartBoundary height={height}>
          <LiveTrace isVisible={isVisible} height={height} />
        </ChartBoundary>
      ) : (
        <View style={[styles.message, { minHeight: height }]}>
          <Icon name={STATUS_CHIPS[unwatchedStatus].icon} size="xl" color="warning" />
          <AppText color="textBody" isCentered>
            {UNWATCHED_MESSAGES[unwatchedStatus]}
          </AppText>
        </View>
      )}
      <View style={styles.axis}>
        {hasTimeLabels && (
          <AppText aria-hidden variant="caption" color="textSecondary">
            {VISIBLE_SECONDS} s ago
          </AppText>
        )}
        <AppText variant="caption" color="textSecondary" isCentered style={styles.limits}>
          Alarms below {slowBpm}, above {fastBpm}
        </AppText>
        {hasTimeLabels && (
          <AppText aria-hidden variant="caption" color="textSecondary">
            Now
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: SPACING.md, gap: SPACING.sm },
  message: { alignItems: 'center', justifyContent: 'center', gap: SPACING.md, paddingHorizontal: SPACING.xxl },
  axis: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  limits: { flex: 1 },
});
