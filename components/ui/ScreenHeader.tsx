import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useBaby } from '@/hooks/useSettings';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

// The title has one line between two buttons.
const MAX_FONT_SCALE = 1.4;

export interface ScreenHeaderProps {
  /** Centred. Defaults to the baby's name. */
  headerTitle?: string;
  /** One `IconButton`, at the end of the header. */
  headerAction?: ReactNode;
  onBack?: () => void;
}

export function ScreenHeader({ headerTitle, headerAction, onBack }: ScreenHeaderProps): ReactNode {
  const baby = useBaby();
  return (
    <View style={styles.header}>
      <View style={styles.side}>{onBack && <IconButton icon="chevron-left" label="Back" onPress={onBack} />}</View>
      <AppText
        variant="headline"
        isCentered
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.title}
      >
        {headerTitle ?? baby?.name}
      </AppText>
      <View style={styles.side}>{headerAction}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: TOUCH_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs },
  side: { minWidth: TOUCH_TARGET_SIZE },
  title: { flex: 1 },
});
