import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import { isBreathingAlarm } from '@/domain/sleep/events';
import type { BreathEvent } from '@/domain/sleep/types';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { EVENT_ICONS } from '@/utils/eventIcons';
import { EVENT_LABELS } from '@/utils/eventLabels';
import { formatDuration, formatEventDetails } from '@/utils/sleepLabels';

import { EVENT_TONES } from './eventTones';
import { EventWaveformView } from './EventWaveformView';

interface EventItemProps {
  event: BreathEvent;
  isExpanded: boolean;
  onToggle: () => void;
  onEditNote: () => void;
}

export function EventItem({ event, isExpanded, onToggle, onEditNote }: EventItemProps): ReactNode {
  const { formatTime } = useTimeFormat();
  const { type, startAt, endAt, note } = event;
  const timing = endAt === null ? formatTime(startAt) : `${formatTime(startAt)} · ${formatDuration(endAt - startAt)}`;

  return (
    <>
      <Touchable
        aria-label={[EVENT_LABELS[type], timing, note].filter(Boolean).join(', ')}
        aria-expanded={isExpanded}
        onPress={() => onToggle()}
        style={styles.header}
      >
        <IconBadge icon={EVENT_ICONS[type]} tone={EVENT_TONES[type]} />
        <View style={styles.text}>
          <AppText variant="label">{EVENT_LABELS[type]}</AppText>
          <AppText variant="footnote" color="textSecondary" numberOfLines={isExpanded || !note ? undefined : 1}>
            {isExpanded || !note ? timing : `${timing} · ${note}`}
          </AppText>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size="sm" />
      </Touchable>
      {isExpanded && (
        <View style={styles.details}>
          {isBreathingAlarm(event) && <EventWaveformView event={event} />}
          <AppText variant="footnote" color="textSecondary">
            {formatEventDetails(event)}
          </AppText>
          {note !== '' && <AppText>{note}</AppText>}
          <Button
            variant="text"
            icon="pen"
            label={note ? 'Edit note' : 'Add a note'}
            onPress={onEditNote}
            style={styles.noteButton}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    paddingRight: SPACING.lg,
  },
  text: { flex: 1, gap: 2 },
  details: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  noteButton: { alignSelf: 'flex-start', marginTop: -SPACING.sm, paddingHorizontal: 0 },
});
