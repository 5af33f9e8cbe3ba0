import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ToneName } from '@/constants/colors';
import { SPACING } from '@/constants/layout';

import { AppText } from './AppText';
import { Button } from './Button';
import { IconBadge } from './IconBadge';

interface EmptyStateProps {
  icon: string;
  tone: ToneName;
  title: string;
  hint: string;
  action?: { label: string; icon?: string; onPress: () => void };
}

/** Also the error state of a screen or a list. */
export function EmptyState({ icon, tone, title, hint, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconBadge icon={icon} tone={tone} size="circle" />
      <View style={styles.text}>
        <AppText role="heading" variant="headline" isCentered>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {hint}
        </AppText>
      </View>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  text: { gap: SPACING.xs, maxWidth: 340 },
  action: { paddingHorizontal: SPACING.xxl },
});
