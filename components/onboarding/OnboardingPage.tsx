import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { RADIUS, SPACING } from '@/constants/layout';
import { useLayout } from '@/contexts/LayoutContext';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useBackButton } from '@/hooks/useBackButton';

const PAGE_COUNT = 3;

interface OnboardingPageProps {
  pageIndex: number;
  onBack?: () => void;
  actions: ReactNode;
  children: ReactNode;
}

function BackButtonHandler({ onBack }: { onBack: () => void }): ReactNode {
  useBackButton(onBack);
  return null;
}

/** Centres its content if it fits, above the page dots and the actions. */
export function OnboardingPage({ pageIndex, onBack, actions, children }: OnboardingPageProps): ReactNode {
  const styles = useStyles();
  const { isVeryShort } = useLayout();
  const footer = (
    <>
      {!isVeryShort && (
        <View accessible role="img" aria-label={`Step ${pageIndex + 1} of ${PAGE_COUNT}`} style={styles.dots}>
          {Array.from({ length: PAGE_COUNT }, (_, index) => (
            <View key={index} style={[styles.dot, index === pageIndex && styles.currentDot]} />
          ))}
        </View>
      )}
      {actions}
    </>
  );
  return (
    <Screen isNarrow headerTitle="" onBack={onBack} footer={footer}>
      {onBack && <BackButtonHandler onBack={onBack} />}
      <View style={styles.content}>{children}</View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm, paddingVertical: SPACING.xs },
  dot: { width: 8, height: 8, borderRadius: RADIUS.full, backgroundColor: colors.track },
  currentDot: { width: 24, backgroundColor: colors.tint },
}));
