import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { IconBadge } from '@/components/ui/IconBadge';
import { applyOpacity, type ToneName } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useLayout } from '@/contexts/LayoutContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';

const PULSE_DURATION_MS = 1100;
const PULSE_SCALE = 1.12;
const HALO_OPACITY = 0.06;

interface SetupHeroProps {
  icon: string;
  tone: ToneName;
  title: string;
  message: string;
  /** Uses the smaller badge, as a short screen always does. */
  isCompact?: boolean;
  isPulsing?: boolean;
}

/** The badge, title and message at the top of each first-run screen. */
export function SetupHero({ icon, tone, title, message, isCompact, isPulsing }: SetupHeroProps): ReactNode {
  const { colors, hasDecorativeMotion } = useTheme();
  const { isShort } = useLayout();
  const isAnimated = isPulsing && hasDecorativeMotion;
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const haloColor = { backgroundColor: applyOpacity(colors.tones[tone].chart, HALO_OPACITY) };
  useAnnouncement(title);

  useEffect(() => {
    scale.set(isAnimated ? withRepeat(withTiming(PULSE_SCALE, { duration: PULSE_DURATION_MS }), -1, true) : 1);
  }, [isAnimated, scale]);

  return (
    <View style={styles.hero}>
      <View style={{ padding: isShort ? SPACING.sm : SPACING.lg }}>
        <Animated.View style={[styles.halo, haloColor, pulseStyle]} />
        <IconBadge icon={icon} tone={tone} size={isCompact || isShort ? 'circle' : 'hero'} />
      </View>
      <View style={styles.text}>
        <AppText role="heading" variant={isShort ? 'title' : 'largeTitle'} isCentered>
          {title}
        </AppText>
        <AppText color="textBody" isCentered>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  halo: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, borderRadius: RADIUS.full },
  text: { gap: SPACING.sm, maxWidth: 400, paddingHorizontal: SPACING.sm },
});
