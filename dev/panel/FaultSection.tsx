import { useState, type ReactNode } from 'react';

import type { Fault } from './faults';
import { PanelButton, PanelSection } from './PanelControls';

interface FaultSectionProps {
  faults: Fault[];
  onChange: () => void;
}

export function FaultSection({ faults, onChange }: FaultSectionProps): ReactNode {
  const [activeLabelByGroup, setActiveLabelByGroup] = useState<Record<string, string | null>>({});

  function toggleFault({ label, group, setActive }: Fault): void {
    const isActive = activeLabelByGroup[group] !== label;
    setActive(isActive);
    setActiveLabelByGroup({ ...activeLabelByGroup, [group]: isActive ? label : null });
    onChange();
  }

  return (
    <PanelSection title="Phone and link">
      {faults.map((fault) => (
        <PanelButton
          key={fault.label}
          label={fault.label}
          isActive={activeLabelByGroup[fault.group] === fault.label}
          onPress={() => toggleFault(fault)}
        />
      ))}
    </PanelSection>
  );
}
