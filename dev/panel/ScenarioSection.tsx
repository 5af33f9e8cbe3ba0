import { getDocumentAsync } from 'expo-document-picker';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { SCENARIOS, type Scenario, type ScenarioName } from '@/dev/mat/scenarios';
import type { SimulatedMat } from '@/dev/mat/simulatedMat';
import { decodeBreathPacket } from '@/domain/mat/packetDecoder';

import { PanelButton, PanelSection } from './PanelControls';

const SCENARIO_ENTRIES = Object.entries(SCENARIOS) as [ScenarioName, Scenario][];

/** Resolves with null if the picker is cancelled. */
async function pickRecording(): Promise<{ name: string; samples: number[] } | null> {
  const { assets } = await getDocumentAsync();
  if (!assets) return null;
  const [{ name, uri }] = assets;
  // An .i16 file has the format of one long breath packet.
  const samples = decodeBreathPacket(new Uint8Array(await (await fetch(uri)).arrayBuffer()));
  if (!samples) throw new Error(`"${name}" is empty or has an odd length, so it is not int16 data.`);
  return { name, samples };
}

export function ScenarioSection({ simulatedMat }: { simulatedMat: SimulatedMat }): ReactNode {
  const activeScenario = useStore(simulatedMat.scenarioStore, (state) => state.scenario);
  const isRecordingActive = SCENARIO_ENTRIES.every(([, scenario]) => scenario !== activeScenario);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function playRecording(): Promise<void> {
    setErrorMessage(undefined);
    const recording = await pickRecording();
    if (recording) simulatedMat.playRecordingScenario(recording.name, recording.samples);
  }

  return (
    <PanelSection title="Baby and mat" message={errorMessage}>
      {SCENARIO_ENTRIES.map(([name, scenario]) => (
        <PanelButton
          key={name}
          label={scenario.label}
          description={scenario.description}
          isActive={scenario === activeScenario}
          onPress={() => simulatedMat.playScenario(name)}
        />
      ))}
      <PanelButton
        label="Play a recording"
        description={isRecordingActive ? activeScenario.description : '.i16 file, 25 Hz'}
        isActive={isRecordingActive}
        onPress={() => playRecording().catch((error: unknown) => setErrorMessage(String(error)))}
      />
    </PanelSection>
  );
}
