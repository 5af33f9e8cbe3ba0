import type { ComponentType, ReactNode } from 'react';
import { Platform } from 'react-native';

import { createDeviceAdapters } from '@/adapters/createDeviceAdapters';
import { createApp } from '@/app/createApp';
import type { Services } from '@/services/createServices';

import { createSimulatedMat, type SimulatedMat } from './mat/simulatedMat';
import { savePairedState } from './pairedState';
import { DevShell } from './panel/DevShell';
import { createSampleHistory } from './sampleHistory/sampleHistory';
import { createBrowserAdapters, type BrowserAdapters } from './standIns/browserAdapters';

/** What the browser tests and the browser's console reach as `lulltide`. */
export interface DevControls {
  services: Services;
  simulatedMat: SimulatedMat;
  adapters: BrowserAdapters;
  loadSampleHistory(dayCount: number): Promise<void>;
  savePairedState(babyName?: string): Promise<void>;
}

declare global {
  var lulltide: DevControls | undefined;
}

/** The app around a simulated mat. On a phone every other adapter is real. */
export function createDevApp(): ComponentType {
  const simulatedMat = createSimulatedMat({ latencyMs: 700 });
  const browserAdapters = Platform.OS === 'web' ? createBrowserAdapters(simulatedMat.link) : null;
  const adapters = browserAdapters ?? createDeviceAdapters(simulatedMat.link);
  const { App, services } = createApp(adapters);

  async function loadSampleHistory(dayCount: number): Promise<void> {
    services.monitoring.stop();
    await services.storage.flush();
    browserAdapters?.keyValueStorage.switchToMemory();
    await services.storage.replaceAll(createSampleHistory({ dayCount, endAt: Date.now() }));
    await services.load();
  }

  if (browserAdapters) {
    globalThis.lulltide = {
      services,
      simulatedMat,
      adapters: browserAdapters,
      loadSampleHistory,
      savePairedState: (babyName) => savePairedState(services, babyName),
    };
  }

  return function DevApp(): ReactNode {
    return (
      <DevShell
        simulatedMat={simulatedMat}
        services={services}
        adapters={adapters}
        onLoadSampleHistory={loadSampleHistory}
      >
        <App />
      </DevShell>
    );
  };
}
