import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

interface AppSwitchProps {
  /** The name that screen readers speak. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function AppSwitch({ label, value, onChange }: AppSwitchProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Switch
      accessible
      aria-label={label}
      value={value}
      onValueChange={onChange}
      trackColor={{ true: colors.tint, false: colors.track }}
      thumbColor={colors.switchThumb}
      style={{ alignSelf: 'center' }}
    />
  );
}
