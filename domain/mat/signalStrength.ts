export type SignalStrength = 'strong' | 'fair' | 'weak';

const STRONG_MIN_RSSI = -65;
const FAIR_MIN_RSSI = -80;

/** `rssi` is in dBm. */
export function getSignalStrength(rssi: number): SignalStrength {
  if (rssi >= STRONG_MIN_RSSI) return 'strong';
  return rssi >= FAIR_MIN_RSSI ? 'fair' : 'weak';
}
