import type { ReactNode } from 'react';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { TempUnit } from '@/domain/settings/settings';

const UNIT_OPTIONS = [
  { value: 'C', label: '°C', accessibilityLabel: 'Celsius' },
  { value: 'F', label: '°F', accessibilityLabel: 'Fahrenheit' },
] as const;

export function TempUnitControl(props: { value: TempUnit; onChange: (value: TempUnit) => void }): ReactNode {
  return <SegmentedControl label="Temperature unit" options={UNIT_OPTIONS} {...props} />;
}
