import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import type { ToneName } from '@/constants/colors';
import { SPACING } from '@/constants/layout';

interface SafetyTopic {
  icon: string;
  tone: ToneName;
  title: string;
  points: string[];
}

const TOPICS: SafetyTopic[] = [
  {
    icon: 'baby',
    tone: 'sleep',
    title: 'How your baby sleeps comes first',
    points: [
      'Always lay your baby on their back, on a firm, flat mattress in their own cot.',
      'Keep pillows, bumpers, loose blankets and toys out of the cot.',
      'No monitor has been shown to lower the risk of sudden infant death (SIDS).',
    ],
  },
  {
    icon: 'plug',
    tone: 'feeding',
    title: 'Keep cords out of reach',
    points: [
      'A cord can strangle a baby. Keep every cable and charger at least 1 metre (3 feet) from the cot.',
      'Never put the phone in the cot.',
    ],
  },
  {
    icon: 'eye-slash',
    tone: 'breathing',
    title: 'What a mat cannot detect',
    points: [
      'It senses movement, not air or oxygen. It can miss choking or a blocked airway while the chest still moves.',
      'A fan, a rocking cot, a pet, another person or even a heartbeat can look like breathing.',
      'If your baby looks unwell, get help, whatever the app shows.',
    ],
  },
  {
    icon: 'bell-slash',
    tone: 'audio',
    title: 'What can silence the alarm',
    points: [
      'A flat battery or a restart. Keep the phone charging, and start monitoring again after it restarts.',
      'Closing the app, which stops monitoring. Lulltide warns you, but a muted phone can stay silent unless it has iOS 26 or later with alarms allowed.',
      'On Android, Force stop and some battery savers. They end monitoring with no warning.',
      'Low volume, Do Not Disturb or headphones. Try Test alarm in Settings, set up as you would be at night.',
    ],
  },
];

function TopicCard({ icon, tone, title, points }: SafetyTopic): ReactNode {
  return (
    <Card tone={tone}>
      <View style={styles.header}>
        <IconBadge icon={icon} tone={tone} />
        <AppText role="heading" variant="headline" style={styles.fill}>
          {title}
        </AppText>
      </View>
      {points.map((point) => (
        <View key={point} style={styles.point}>
          <AppText aria-hidden variant="bodyStrong" color={tone}>
            •
          </AppText>
          <AppText color="textBody" style={styles.fill}>
            {point}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

export function SafetyNotice(): ReactNode {
  return (
    <>
      <Banner
        icon="circle-info"
        title="Lulltide is not a medical device"
        message="It adds to your supervision and never replaces it. It can miss a problem, and it can raise a false alarm."
      />
      {TOPICS.map((topic) => (
        <TopicCard key={topic.title} {...topic} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  point: { flexDirection: 'row', gap: SPACING.sm },
  fill: { flex: 1 },
});
