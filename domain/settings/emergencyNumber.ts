import { z } from 'zod';

import { normalizeDigits } from './typedNumber';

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
export function getEmergencyNumber(settings: { emergencyNumber: string | null }, regionCode: string | null): string {
  return settings.emergencyNumber ?? getRegionalEmergencyNumber(regionCode);
}

const SEPARATORS = /[\s().\-\u2010-\u2015\u200e\u200f\u202a-\u202e]/g;

export const phoneNumberSchema = z.string().regex(/^\+?\d{2,15}$/, 'Enter a phone number, such as 112.');

/** Removes the separators and direction marks of a typed or pasted number. An empty field gives null. */
export const emergencyNumberFormSchema = z.object({
  emergencyNumber: z
    .string()
    .transform((text) => normalizeDigits(text).replace(SEPARATORS, '') || null)
    .pipe(phoneNumberSchema.nullable()),
});
