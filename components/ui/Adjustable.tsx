import type { ReactNode, Ref } from 'react';
import { View, type ViewProps } from 'react-native';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface AdjustableProps extends ViewProps {
  /** The name and the value that screen readers speak. */
  label: string;
  valueText: string;
  /** Called by a screen reader's increment and decrement actions. */
  onAdjust: (direction: 1 | -1) => void;
  ref?: Ref<View>;
}

/** One slider to screen readers. It does not use `role="slider"`, which has no iOS trait and so cannot be adjusted. */
export function Adjustable({ label, valueText, onAdjust, ...viewProps }: AdjustableProps): ReactNode {
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1)}
      {...viewProps}
    />
  );
}
