import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ToneName } from '@/constants/colors';
import { SPACING } from '@/constants/layout';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { Touchable } from './Touchable';

interface SummaryCardProps {
  tone: ToneName;
  icon: string;
  label: string;
  title: string;
  detail: string;
  onPress: () => void;
}

/** A pastel card that summarises one tab on Home. */
export function SummaryCard({ tone, icon, label, title, detail, onPress }: SummaryCardProps): ReactNode {
  return (
    <Touchable aria-label={`${label}: ${title}. ${detail}`} onPress={() => onPress()} style={styles.fill}>
      <Card tone={tone} style={styles.card}>
        <IconBadge icon={icon} tone={tone} size="card" />
        <View style={styles.text}>
          <AppText variant="overline" color={tone}>
            {label}
          </AppText>
          <AppText variant="headline" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="footnote" color="textBody">
            {detail}
          </AppText>
        </View>
        <Icon name="chevron-right" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.md },
  text: { flex: 1, gap: 2 },
});
