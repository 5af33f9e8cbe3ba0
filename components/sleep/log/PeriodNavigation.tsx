import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';

interface PeriodNavigationProps {
  title: string;
  /** Completes the names of the arrows, as in "Previous month". */
  periodName: string;
  hasNext: boolean;
  onPrevious: () => void;
  onNext: () => void;
}

export function PeriodNavigation({ title, periodName, hasNext, onPrevious, onNext }: PeriodNavigationProps): ReactNode {
  return (
    <View style={styles.row}>
      <IconButton icon="angle-left" label={`Previous ${periodName}`} onPress={onPrevious} />
      <AppText variant="bodyStrong" isCentered style={styles.title}>
        {title}
      </AppText>
      <IconButton icon="angle-right" label={`Next ${periodName}`} isDisabled={!hasNext} onPress={onNext} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' }, title: { flex: 1 } });
