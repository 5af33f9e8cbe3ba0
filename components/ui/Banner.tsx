import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ToneName } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

export interface BannerProps {
  icon: string;
  title: string;
  message?: string;
  tone?: ToneName;
  action?: { label: string; onPress: () => void };
}

export function Banner({ icon, title, message, tone = 'warning', action }: BannerProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.banner, { backgroundColor: colors.tones[tone].fill }]}>
      <Icon name={icon} size="lg" color={tone} style={styles.icon} />
      <View style={styles.content}>
        <View accessible role="alert">
          <AppText variant="bodyStrong" color={tone}>
            {title}
          </AppText>
          {message !== undefined && <AppText color={tone}>{message}</AppText>}
        </View>
        {action && <Button isCompact variant="soft" tone={tone} {...action} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md, borderRadius: RADIUS.lg },
  icon: { width: 28, textAlign: 'center' },
  content: { flex: 1, gap: SPACING.sm },
  action: { alignSelf: 'flex-start' },
});
