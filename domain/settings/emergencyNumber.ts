import type { Settings } from './settings';

/** Mobile networks route 112 to the emergency services in most regions. */
const GSM_EMERGENCY_NUMBER = '112';

/** Ambulance numbers by ISO 3166-1 alpha-2 code, for the regions whose usual number is not 112. */
const REGIONS_BY_NUMBER: Record<string, string[]> = {
  '000': ['AU'],
  '101': ['IL'],
  '103': ['BY', 'UA'],
  '111': ['NZ'],
  '113': ['NO'],
  '115': ['IR', 'VN'],
  '119': ['JP', 'KR', 'TW'],
  '120': ['CN'],
  '123': ['CO', 'EG'],
  '131': ['CL'],
  '144': ['AT', 'CH', 'LI'],
  '192': ['BR'],
  '911': ['AR', 'CA', 'CR', 'DO', 'EC', 'GU', 'JO', 'MX', 'PA', 'PH', 'PR', 'PY', 'US', 'UY', 'VE', 'VI'],
  '995': ['SG'],
  '997': ['SA'],
  '998': ['AE'],
  '999': ['BD', 'BH', 'GB', 'GG', 'HK', 'IM', 'JE', 'KE', 'MO', 'MY', 'QA'],
  '1669': ['TH'],
};

export function getRegionalEmergencyNumber(regionCode: string | null): string {
  const entry = Object.entries(REGIONS_BY_NUMBER).find(([, regions]) => regions.includes(regionCode ?? ''));
  return entry?.[0] ?? GSM_EMERGENCY_NUMBER;
}

/** Returns the number that the parent entered, or else that of `regionCode`. */
export function getEmergencyNumber(settings: Pick<Settings, 'emergencyNumber'>, regionCode: string | null): string {
  return settings.emergencyNumber ?? getRegionalEmergencyNumber(regionCode);
}
