import type { MatLink } from '@/adapters/matLink/types';
import { createPacketReceiver } from '@/domain/mat/packetReceiver';

import { createScenarioPlayer, type ScenarioPlayer } from './scenarioPlayer';
import type { MatControls } from './scenarios';
import { createSimulatedRadio, type RadioOptions } from './simulatedRadio';
import { createSimulatedSensors } from './simulatedSensors';
import { createSimulatedStreams } from './simulatedStreams';

export { SIMULATED_MAT } from './simulatedRadio';

export interface SimulatedMatOptions extends RadioOptions {
  /** Equal seeds give equal bytes. */
  seed?: number;
  /** 1 to 25. The default of 5 sends a breath packet every 200 ms. */
  samplesPerPacket?: number;
}

export interface SimulatedMat extends MatControls, ScenarioPlayer {
  link: MatLink;
}

/** A powered mat with a baby breathing normally on it. Its packets pass through the app's decoder. */
export function createSimulatedMat(options: SimulatedMatOptions = {}): SimulatedMat {
  const { seed = 1, samplesPerPacket = 5 } = options;
  const receiver = createPacketReceiver();
  const sensors = createSimulatedSensors(seed);
  const streams = createSimulatedStreams(sensors, receiver, samplesPerPacket);
  const radio = createSimulatedRadio(streams, options);
  const controls = { ...sensors.controls, ...streams.controls, ...radio.controls };
  return {
    ...controls,
    ...createScenarioPlayer(controls),
    link: { ...radio.link, onBreathSamples: receiver.onBreathSamples, onStatus: receiver.onStatus },
  };
}
