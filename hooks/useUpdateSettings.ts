import { useServices } from '@/contexts/ServicesContext';
import type { Settings } from '@/domain/settings/settings';

/** Returns a function that applies `changes` at once. The storage banner reports a failed write. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { settings } = useServices();
  return (changes) => void settings.updateSettings(changes);
}
