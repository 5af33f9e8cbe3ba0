import { emergencyNumberFormSchema, getEmergencyNumber } from '@/domain/settings/emergencyNumber';

describe('getEmergencyNumber', () => {
  it.each([
    ['US', '911'],
    ['GB', '999'],
    ['AU', '000'],
    ['DE', '112'],
    [null, '112'],
  ])('presets region %s to %s', (regionCode, expectedNumber) => {
    expect(getEmergencyNumber({ emergencyNumber: null }, regionCode)).toBe(expectedNumber);
  });

  it('prefers the stored number to the regional one', () => {
    expect(getEmergencyNumber({ emergencyNumber: '15' }, 'FR')).toBe('15');
  });
});

describe('emergencyNumberFormSchema', () => {
  it.each([
    ['000', '000'],
    ['9-1-1', '911'],
    ['+1 (202) 555.0100', '+12025550100'],
    ['\u202a+44\u00a020\u20117946 0000\u202c', '+442079460000'],
    ['٩٩٨', '998'],
    ['  ', null],
  ])('reads "%s" as %s', (text, expectedNumber) => {
    expect(emergencyNumberFormSchema.parse({ emergencyNumber: text }).emergencyNumber).toBe(expectedNumber);
  });

  it.each(['9', 'ambulance', '911#', '1+12', '1234567890123456'])('rejects "%s"', (text) => {
    expect(emergencyNumberFormSchema.safeParse({ emergencyNumber: text }).success).toBe(false);
  });
});
