import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TOUCH_TARGET_SIZE } from '@/constants/layout';

import type { TextColor } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: string;
  /** The name that screen readers speak. */
  label: string;
  onPress: () => void;
  color?: TextColor;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, color = 'tint', isDisabled }: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} size="lg" color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
});
