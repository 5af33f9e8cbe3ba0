import { format, subMonths } from 'date-fns';

import type { Services } from '@/services/createServices';
import { matCollection } from '@/services/mat/matRepository';

import { SIMULATED_MAT } from './mat/simulatedMat';

/** Stores what onboarding, Baby Setup and Pair Mat would. The storage must be open. */
export async function savePairedState(
  { storage, settings }: Pick<Services, 'storage' | 'settings'>,
  babyName = 'Mia',
): Promise<void> {
  await settings.updateSettings({ disclaimerAcceptedAt: Date.now() });
  await settings.saveBaby({ name: babyName, birthDate: format(subMonths(Date.now(), 3), 'yyyy-MM-dd') });
  await storage.write(matCollection, SIMULATED_MAT);
}
