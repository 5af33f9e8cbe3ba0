import type { ReactNode } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/contexts/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
}

/** A label, a control, and its hint or error. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }): ReactNode {
  const message = error ?? hint;
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <AppText variant="bodyStrong" color="textBody">
        {label}
      </AppText>
      {children}
      {message !== undefined && (
        <AppText role={error ? 'alert' : undefined} variant="footnote" color={error ? 'danger' : 'textSecondary'}>
          {message}
        </AppText>
      )}
    </View>
  );
}

type InputBoxStyle = Pick<
  TextStyle,
  'minHeight' | 'padding' | 'borderWidth' | 'borderRadius' | 'borderColor' | 'backgroundColor'
>;

export function useInputBoxStyle({ hasError, isFocused }: { hasError: boolean; isFocused: boolean }): InputBoxStyle {
  const { colors } = useTheme();
  const validBorderColor = isFocused ? colors.tint : colors.track;
  return {
    minHeight: 52,
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.md,
    borderColor: hasError ? colors.tones.danger.text : validBorderColor,
    backgroundColor: colors.card,
  };
}

const styles = StyleSheet.create({ field: { gap: 6 } });
