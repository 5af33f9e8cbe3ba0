import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RAISED_SHADOW } from '@/constants/colors';
import { NARROW_CONTENT_MAX_WIDTH, RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { ToastContextProvider, type ToastOptions } from '@/contexts/ToastContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 8000;
const TAB_BAR_CLEARANCE = 68;

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<ToastOptions | null>(null);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (toast === null) return;
    const timer = setTimeout(
      () => setToast(null),
      toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ToastContextProvider value={setToast}>
      {children}
      {toast && (
        <View style={[styles.container, { bottom: insets.bottom + TAB_BAR_CLEARANCE }]}>
          <View style={styles.toast}>
            <Icon
              name={toast.isError ? 'circle-exclamation' : 'circle-check'}
              color={toast.isError ? 'warning' : 'good'}
            />
            <AppText style={styles.message}>{toast.message}</AppText>
            {toast.action && <Button variant="text" label={toast.action.label} onPress={runAction} />}
          </View>
        </View>
      )}
    </ToastContextProvider>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: NARROW_CONTENT_MAX_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.card,
    boxShadow: RAISED_SHADOW,
  },
  message: { flex: 1, paddingVertical: SPACING.lg },
}));
