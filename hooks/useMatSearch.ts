import { useEffect, useState } from 'react';

import type { DiscoveredMat } from '@/adapters/matLink/types';
import { useServices } from '@/contexts/ServicesContext';

interface Scan {
  phase: 'scanning' | 'finished' | 'failed';
  mats: DiscoveredMat[];
}

interface PairingAttempt {
  candidate: DiscoveredMat;
  hasFailed: boolean;
}

interface MatSearch extends Scan {
  attempt: PairingAttempt | null;
  /** Resolves with whether `candidate` is paired. */
  pairMat(candidate: DiscoveredMat): Promise<boolean>;
}

/** Scans once when the component mounts. Unmounting ends the scan and any pending pairing. */
export function useMatSearch(): MatSearch {
  const { mat } = useServices();
  const [scan, setScan] = useState<Scan>({ phase: 'scanning', mats: [] });
  const [attempt, setAttempt] = useState<PairingAttempt | null>(null);

  useEffect(() => {
    let isCurrent = true;
    function updateScan(changes: Partial<Scan>): void {
      if (isCurrent) setScan((previous) => ({ ...previous, ...changes }));
    }
    mat
      .scanForMats((mats) => updateScan({ mats }))
      .then(
        () => updateScan({ phase: 'finished' }),
        () => updateScan({ phase: 'failed' }),
      );
    return () => {
      isCurrent = false;
      mat.stopScan();
      mat.cancelPairing();
    };
  }, [mat]);

  async function pairMat(candidate: DiscoveredMat): Promise<boolean> {
    setAttempt({ candidate, hasFailed: false });
    const isPaired = await mat.pairMat(candidate);
    if (!isPaired) setAttempt({ candidate, hasFailed: true });
    return isPaired;
  }

  return { ...scan, attempt, pairMat };
}
