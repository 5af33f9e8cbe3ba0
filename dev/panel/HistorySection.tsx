import { useState, type ReactNode } from 'react';

import { PanelButton, PanelSection } from './PanelControls';

const HISTORY_LENGTHS = [
  { label: 'One month', dayCount: 30 },
  { label: 'Three years', dayCount: 3 * 365 },
];

interface HistorySectionProps {
  isMonitoring: boolean;
  onLoad: (dayCount: number) => Promise<void>;
}

export function HistorySection({ isMonitoring, onLoad }: HistorySectionProps): ReactNode {
  const [{ isLoading, message }, setProgress] = useState({ isLoading: false, message: 'Replaces all stored data.' });

  async function loadHistory(dayCount: number): Promise<void> {
    setProgress({ isLoading: true, message: `Loading ${dayCount} days…` });
    const resultMessage = await onLoad(dayCount).then(() => `Loaded ${dayCount} days.`, String);
    setProgress({ isLoading: false, message: resultMessage });
  }

  return (
    <PanelSection title="Sample history" message={isMonitoring ? 'Stop monitoring first.' : message}>
      {HISTORY_LENGTHS.map(({ label, dayCount }) => (
        <PanelButton
          key={label}
          label={label}
          isDisabled={isLoading || isMonitoring}
          onPress={() => void loadHistory(dayCount)}
        />
      ))}
    </PanelSection>
  );
}
