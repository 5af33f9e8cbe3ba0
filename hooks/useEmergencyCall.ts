import { useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { getEmergencyNumber } from '@/domain/settings/emergencyNumber';

import { useSettings } from './useSettings';

/** The label and handler of a button that opens the dialler. On a tablet without one, the label says so. */
export function useEmergencyCall(): { label: string; onPress: () => void } {
  const { device } = useServices();
  const phoneNumber = getEmergencyNumber(useSettings(), device.getLocale().regionCode);
  const [hasCallFailed, setHasCallFailed] = useState(false);
  return {
    label: hasCallFailed ? `Call ${phoneNumber} from another phone` : `Call ${phoneNumber}`,
    onPress: () => void device.openDialler(phoneNumber).catch(() => setHasCallFailed(true)),
  };
}
