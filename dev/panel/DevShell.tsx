import FontAwesome6 from '@expo/vector-icons/FontAwesome6';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { Touchable } from '@/components/ui/Touchable';
import { ICON_SIZE, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';

import { PANEL_COLORS } from './PanelControls';
import { SimulatorPanel, type SimulatorPanelProps } from './SimulatorPanel';

const SIDE_BY_SIDE_MIN_WIDTH = 860;
const PHONE_SIZE = { width: 390, height: 844 };
const BEZEL_WIDTH = 10;
const PANEL_WIDTH = 380;

const IS_BROWSER = Platform.OS === 'web';
const IS_PANEL_OFF = IS_BROWSER && new URLSearchParams(window.location.search).get('panel') === 'off';

/** Puts the simulator beside the app in a wide browser, and behind a button elsewhere. */
export function DevShell({ children, ...panelProps }: PropsWithChildren<SimulatorPanelProps>): ReactNode {
  const { width } = useWindowDimensions();
  const [isOpen, setIsOpen] = useState(false);
  const isSideBySide = IS_BROWSER && width >= SIDE_BY_SIDE_MIN_WIDTH;
  if (IS_PANEL_OFF) return children;

  // Both layouts have the same tree, so that a resize remounts neither the app nor the panel.
  return (
    <View style={isSideBySide ? styles.desktop : styles.fill}>
      <View style={isSideBySide ? styles.phoneFrame : styles.fill}>{children}</View>
      <View style={isSideBySide ? styles.sidePanel : [styles.bottomPanel, !isOpen && styles.hidden]}>
        <SimulatorPanel {...panelProps} />
      </View>
      {!isSideBySide && (
        <Touchable
          aria-label="Simulator"
          aria-expanded={isOpen}
          onPress={() => setIsOpen(!isOpen)}
          style={styles.toggle}
        >
          <View style={styles.toggleTab}>
            <FontAwesome6 name={isOpen ? 'xmark' : 'flask'} size={ICON_SIZE.sm} color={PANEL_COLORS.textStrong} />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  desktop: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxxl,
    padding: SPACING.lg,
    backgroundColor: PANEL_COLORS.border,
  },
  phoneFrame: {
    width: PHONE_SIZE.width + 2 * BEZEL_WIDTH,
    height: PHONE_SIZE.height + 2 * BEZEL_WIDTH,
    maxHeight: '100%',
    overflow: 'hidden',
    borderWidth: BEZEL_WIDTH,
    borderColor: 'black',
    borderRadius: RADIUS.xl + BEZEL_WIDTH,
  },
  sidePanel: {
    width: PANEL_WIDTH,
    maxHeight: '100%',
    borderRadius: RADIUS.xl,
    backgroundColor: PANEL_COLORS.background,
  },
  bottomPanel: {
    position: 'absolute',
    top: '40%',
    right: 0,
    bottom: 0,
    left: 0,
    paddingBottom: initialWindowMetrics?.insets.bottom,
    borderTopWidth: 1,
    borderTopColor: PANEL_COLORS.track,
    backgroundColor: PANEL_COLORS.background,
  },
  toggle: {
    position: 'absolute',
    right: 0,
    bottom: '60%',
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'flex-end',
  },
  toggleTab: {
    flex: 1,
    width: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: RADIUS.md,
    borderBottomLeftRadius: RADIUS.md,
    backgroundColor: PANEL_COLORS.track,
  },
});
