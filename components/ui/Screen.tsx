import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, View, type ScrollView } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NARROW_CONTENT_MAX_WIDTH, SPACING, WIDE_CONTENT_MAX_WIDTH } from '@/constants/layout';
import { useLayout } from '@/contexts/LayoutContext';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { StorageBanner } from './StorageBanner';

interface ScreenProps extends ScreenHeaderProps {
  /** The large title. */
  title?: string;
  subtitle?: string;
  /** A control beside the large title. */
  titleAccessory?: ReactNode;
  /** Stays in view below the scrolling content, unless the screen is very short. */
  footer?: ReactNode;
  /** Keeps a single column readable on a tablet. */
  isNarrow?: boolean;
  scrollViewRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** The frame of every screen: safe areas, header, large title, scrolling content and keyboard avoidance. */
export function Screen({
  title,
  subtitle,
  titleAccessory,
  footer,
  isNarrow,
  scrollViewRef,
  children,
  ...headerProps
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isVeryShort } = useLayout();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const columnStyle = [styles.column, { maxWidth: isNarrow ? NARROW_CONTENT_MAX_WIDTH : WIDE_CONTENT_MAX_WIDTH }];
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
  };

  return (
    <KeyboardAvoidingView behavior="padding" enabled={!isAboveTabBar} style={styles.screen}>
      <View style={[styles.screen, safeAreaStyle]}>
        <ScreenHeader {...headerProps} />
        <Animated.ScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[columnStyle, styles.content]}
        >
          {title !== undefined && (
            <View style={styles.titleRow}>
              <View style={styles.titleText}>
                <AppText role="heading" variant="largeTitle">
                  {title}
                </AppText>
                {subtitle !== undefined && <AppText color="textSecondary">{subtitle}</AppText>}
              </View>
              {titleAccessory}
            </View>
          )}
          <StorageBanner />
          {children}
          {footer && isVeryShort && <View style={styles.scrollingFooter}>{footer}</View>}
        </Animated.ScrollView>
        {footer && !isVeryShort && <View style={[styles.column, styles.footer]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: SPACING.lg },
  content: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  titleText: { flexGrow: 1, flexShrink: 1, gap: 2 },
  scrollingFooter: { marginTop: 'auto', gap: SPACING.sm },
  footer: { maxWidth: NARROW_CONTENT_MAX_WIDTH, gap: SPACING.sm, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
}));
