import { useEffect, type ReactNode } from 'react';
import { Image, StyleSheet, View, type ImageRequireSource } from 'react-native';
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
  /** An icon's name, or an image in its place. */
  icon: string | ImageRequireSource;
  tone: ToneName;
  title: string;
  message: string;
  /** For a page that needs the room: the badge is smaller, and a short screen has none. */
  isCompact?: boolean;
  isPulsing?: boolean;
}

/** The badge, title and message at the top of each first-run screen. */
export function SetupHero({ icon, tone, title, message, isCompact, isPulsing }: SetupHeroProps): ReactNode {
  const { colors, hasDecorativeMotion } = useTheme();
  const { isShort, isVeryShort } = useLayout();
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
      {!(isCompact && isShort) && !isVeryShort && (
        <View style={{ padding: isShort ? SPACING.sm : SPACING.lg }}>
          <Animated.View style={[styles.halo, haloColor, pulseStyle]} />
          {typeof icon === 'string' ? (
            <IconBadge icon={icon} tone={tone} size={isCompact || isShort ? 'circle' : 'hero'} />
          ) : (
            <Image aria-hidden source={icon} style={isShort ? styles.smallImage : styles.image} />
          )}
        </View>
      )}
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
  image: { width: 140, height: 140, borderRadius: 70 },
  smallImage: { width: 80, height: 80, borderRadius: 40 },
  text: { gap: SPACING.sm, maxWidth: 400, paddingHorizontal: SPACING.sm },
});
