import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Adjustable } from '@/components/ui/Adjustable';
import { AppText } from '@/components/ui/AppText';
import { RAISED_SHADOW } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { clamp } from '@/domain/clamp';

import { findNearestIndex } from './geometry';

// A screen reader crosses a longer series in this many steps.
const MAX_STEP_COUNT = 40;
// A longer movement is a scroll.
const MAX_TAP_DISTANCE = 12;
const MAX_TAP_DURATION_MS = 10_000;
const TOOLTIP_TIMEOUT_MS = 4000;

interface ChartInspectorProps<Entry> {
  /** The name that screen readers speak. */
  label: string;
  /** From left (`position` 0) to right (1). */
  entries: readonly Entry[];
  describeEntry: (entry: Entry) => { title: string; value: string };
  /** Set with `onSelect` when the parent holds the selection. */
  selectedIndex?: number;
  onSelect?: (entry: Entry) => void;
  children: ReactNode;
}

/** Shows the entry nearest to a tap in a tooltip. To a screen reader it is a slider that steps through the entries. */
export function ChartInspector<Entry extends { position: number }>({
  label,
  entries,
  describeEntry,
  selectedIndex,
  onSelect,
  children,
}: ChartInspectorProps<Entry>): ReactNode {
  const styles = useStyles();
  const viewRef = useRef<View>(null);
  // A new object for each selection, so that selecting the same entry again restarts the timeout.
  const [inspection, setInspection] = useState({ index: 0, hasTooltip: false });
  const currentIndex = Math.min(selectedIndex ?? inspection.index, entries.length - 1);

  useEffect(() => {
    if (!inspection.hasTooltip) return;
    const timer = setTimeout(() => setInspection({ ...inspection, hasTooltip: false }), TOOLTIP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [inspection]);

  if (entries.length === 0) {
    return (
      <View accessible role="img" aria-label={`${label}. No readings.`}>
        {children}
      </View>
    );
  }

  const entry = entries[currentIndex];
  const { title, value } = describeEntry(entry);
  const isTooltipVisible = inspection.hasTooltip && inspection.index === currentIndex;

  function selectEntry(index: number): void {
    setInspection({ index, hasTooltip: true });
    onSelect?.(entries[index]);
  }

  function selectAdjacentEntry(direction: 1 | -1): void {
    const step = Math.ceil(entries.length / MAX_STEP_COUNT) * direction;
    selectEntry(clamp(currentIndex + step, 0, entries.length - 1));
  }

  // Measured at the tap: a width from `onLayout` reaches the gesture's callback some frames after the chart is drawn.
  function selectEntryAt({ x }: { x: number }): void {
    if (viewRef.current) selectEntry(findNearestIndex(entries, x / viewRef.current.getBoundingClientRect().width));
  }

  const tapGesture = Gesture.Tap()
    .maxDuration(MAX_TAP_DURATION_MS)
    .maxDistance(MAX_TAP_DISTANCE)
    .runOnJS(true)
    // eslint-disable-next-line react-hooks/refs -- `onStart` only stores the callback.
    .onStart(selectEntryAt);

  return (
    <GestureDetector gesture={tapGesture} touchAction="pan-y">
      <Adjustable label={label} valueText={`${title}: ${value}`} onAdjust={selectAdjacentEntry} ref={viewRef}>
        {children}
        {isTooltipVisible && (
          <>
            <View style={[styles.cursor, { left: `${entry.position * 100}%` }]} />
            <View style={styles.tooltipRow}>
              <View style={{ flexGrow: entry.position }} />
              <View style={styles.tooltip}>
                <AppText variant="caption" color="onTint">
                  {title}
                </AppText>
                <AppText variant="bodyStrong" color="onTint">
                  {value}
                </AppText>
              </View>
              <View style={{ flexGrow: 1 - entry.position }} />
            </View>
          </>
        )}
      </Adjustable>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cursor: {
    position: 'absolute',
    top: -SPACING.xs,
    bottom: 0,
    width: 1,
    backgroundColor: colors.tones.sleep.text,
    pointerEvents: 'none',
  },
  tooltipRow: { position: 'absolute', bottom: '100%', left: 0, right: 0, flexDirection: 'row', pointerEvents: 'none' },
  tooltip: {
    flexShrink: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.tones.sleep.text,
    boxShadow: RAISED_SHADOW,
  },
}));
