import { useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, ScrollView, StyleSheet, View, type Text } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { OVERLAY_COLORS } from '@/constants/colors';
import { NARROW_CONTENT_MAX_WIDTH, RADIUS, SPACING } from '@/constants/layout';
import { useLayout } from '@/contexts/LayoutContext';
import type { Alarm } from '@/domain/monitoring/types';
import { SECOND_MS } from '@/domain/time';
import { useBackButton } from '@/hooks/useBackButton';
import { useMonitoringState } from '@/hooks/useMonitoring';
import { useBaby } from '@/hooks/useSettings';
import { EVENT_LABELS } from '@/utils/eventLabels';
import { formatStopwatch } from '@/utils/format';

import { AlarmActions } from './AlarmActions';
import { getAlarmBpm, getAlarmContent } from './alarmContent';
import { AlarmSteps } from './AlarmSteps';

function AlarmView({ alarm, otherAlarms }: { alarm: Alarm; otherAlarms: Alarm[] }): ReactNode {
  const now = useMonitoringState((state) => state.now);
  const { isShort, isVeryShort, isPortrait } = useLayout();
  const { color, icon, title, message, steps } = getAlarmContent(alarm, useBaby()?.name);
  const bpm = getAlarmBpm(alarm);
  const isCompact = isVeryShort || (isShort && steps.length > 0);
  const isRow = isVeryShort && !isPortrait;
  const titleRef = useRef<Text>(null);

  useBackButton(() => {});
  useEffect(() => {
    Keyboard.dismiss();
    if (titleRef.current) AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
  }, []);

  return (
    <SafeAreaView
      role="alertdialog"
      aria-label={`Alarm: ${title}`}
      style={[StyleSheet.absoluteFill, { backgroundColor: color }]}
    >
      <View style={isRow ? styles.row : styles.column}>
        <ScrollView
          style={styles.scrollView}
          contentContainerStyle={[styles.content, isCompact && styles.compactContent]}
        >
          {!isCompact && (
            <View style={styles.halo}>
              <View style={styles.iconCircle}>
                <Icon name={icon} size="xl" style={{ color }} />
              </View>
            </View>
          )}
          <View>
            <AppText ref={titleRef} role="heading" variant="alarmTitle" style={styles.text}>
              {title}
            </AppText>
            <AppText role="timer" variant={isCompact ? 'alarmTitle' : 'alarmReading'} style={styles.text}>
              {formatStopwatch(((alarm.clearedAt ?? now) - alarm.startAt) / SECOND_MS)}
            </AppText>
            <AppText variant="section" style={styles.text}>
              {message}
            </AppText>
          </View>
          {bpm !== null && (
            <AppText variant="title" style={[styles.text, styles.panel]}>
              {Math.round(bpm)} breaths per minute
            </AppText>
          )}
          {steps.length > 0 && <AlarmSteps steps={steps} color={color} />}
          {otherAlarms.length > 0 && (
            <AppText variant="label" style={styles.text}>
              Also: {[...new Set(otherAlarms.map(({ type }) => EVENT_LABELS[type]))].join(', ')}
            </AppText>
          )}
        </ScrollView>
        <View style={isRow && styles.actionsInRow}>
          <AlarmActions color={color} hasCallButton={alarm.type === 'apnea'} />
        </View>
      </View>
    </SafeAreaView>
  );
}

/** Shows the sounding alarm of the highest priority, and names the others that Acknowledge silences with it. */
export function AlarmOverlay(): ReactNode {
  const [alarm, ...otherAlarms] = useMonitoringState((state) => state.alarms).filter(({ isSounding }) => isSounding);
  return alarm && <AlarmView key={alarm.id} alarm={alarm} otherAlarms={otherAlarms} />;
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: NARROW_CONTENT_MAX_WIDTH,
    alignSelf: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  row: { flex: 1, flexDirection: 'row', gap: SPACING.lg, padding: SPACING.lg },
  scrollView: { flex: 1 },
  actionsInRow: { width: '38%', justifyContent: 'center' },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
  compactContent: { gap: SPACING.sm },
  halo: { padding: SPACING.md, borderRadius: RADIUS.full, backgroundColor: OVERLAY_COLORS.halo },
  iconCircle: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: OVERLAY_COLORS.text,
  },
  text: { color: OVERLAY_COLORS.text, textAlign: 'center' },
  panel: { alignSelf: 'stretch', padding: SPACING.lg, borderRadius: RADIUS.xl, backgroundColor: OVERLAY_COLORS.panel },
});
