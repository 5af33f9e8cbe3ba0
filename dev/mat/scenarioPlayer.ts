import { createStore, type StoreApi } from 'zustand/vanilla';

import { SAMPLE_RATE_HZ } from '@/domain/mat/types';
import { SECOND_MS } from '@/domain/time';

import { resetScenario, SCENARIOS, type MatControls, type Scenario, type ScenarioName } from './scenarios';

export interface ScenarioPlayer {
  scenarioStore: StoreApi<{ scenario: Scenario }>;
  /** Ends the current scenario, restores the default readings and power, and starts `name`. */
  playScenario(name: ScenarioName): void;
  /** Plays `samples` as a scenario, after which normal breathing resumes. */
  playRecordingScenario(fileName: string, samples: ArrayLike<number>): void;
}

export function createScenarioPlayer(mat: MatControls): ScenarioPlayer {
  const scenarioStore = createStore<{ scenario: Scenario }>(() => ({ scenario: SCENARIOS.normal }));
  let stepTimer: ReturnType<typeof setTimeout> | undefined;

  function playStep(scenario: Scenario, stepIndex: number): void {
    const { apply, durationSec } = scenario.steps[stepIndex];
    apply(mat);
    if (durationSec === undefined) return;
    stepTimer = setTimeout(() => {
      const nextIndex = (stepIndex + 1) % scenario.steps.length;
      if (nextIndex > 0 || scenario.isRepeating) playStep(scenario, nextIndex);
      else startScenario(SCENARIOS.normal);
    }, durationSec * SECOND_MS);
  }

  function startScenario(scenario: Scenario): void {
    clearTimeout(stepTimer);
    resetScenario(mat);
    scenarioStore.setState({ scenario });
    playStep(scenario, 0);
  }

  return {
    scenarioStore,
    playScenario: (name) => startScenario(SCENARIOS[name]),
    playRecordingScenario(fileName, samples) {
      const durationSec = samples.length / SAMPLE_RATE_HZ;
      startScenario({
        label: 'Recording',
        description: fileName,
        steps: [{ apply: () => mat.playRecording(samples), durationSec }],
      });
    },
  };
}
