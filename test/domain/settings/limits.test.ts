import { limitsFormSchema, shouldOfferToddlerLimit, type LimitsFields } from '@/domain/settings/limits';

function parseLimits(fields: Partial<LimitsFields>) {
  return limitsFormSchema.safeParse({ slowBpm: '20', fastBpm: '70', apneaSeconds: '20', ...fields });
}

function getErrors(fields: Partial<LimitsFields>) {
  return parseLimits(fields).error?.issues.map(({ path, message }) => [path[0], message]);
}

describe('limitsFormSchema', () => {
  it.each([
    { slowBpm: '10', fastBpm: '40', apneaSeconds: '10' },
    { slowBpm: '40', fastBpm: '100', apneaSeconds: '30' },
  ])('accepts the range boundaries %j', (fields) => {
    expect(parseLimits(fields).success).toBe(true);
  });

  it.each([
    ['slowBpm', '9', 'Slow limit must be between 10 and 40.'],
    ['slowBpm', '41', 'Slow limit must be between 10 and 40.'],
    ['fastBpm', '39', 'Fast limit must be between 40 and 100.'],
    ['fastBpm', '101', 'Fast limit must be between 40 and 100.'],
    ['apneaSeconds', '9', 'The delay must be between 10 and 30.'],
    ['apneaSeconds', '31', 'The delay must be between 10 and 30.'],
    ['slowBpm', '20.5', 'Enter a whole number.'],
    ['fastBpm', '', 'Enter a number between 40 and 100.'],
    ['slowBpm', '2e1', 'Enter a number between 10 and 40.'],
  ])('rejects %s "%s"', (field, text, expectedMessage) => {
    expect(getErrors({ [field]: text })).toEqual([[field, expectedMessage]]);
  });

  it('reports the order of the rates instead of their ranges', () => {
    expect(getErrors({ slowBpm: '50', fastBpm: '45' })).toEqual([['slowBpm', 'Slow limit must be below fast limit.']]);
  });

  it('rejects equal rates', () => {
    expect(getErrors({ slowBpm: '40', fastBpm: '40' })).toEqual([['slowBpm', 'Slow limit must be below fast limit.']]);
  });

  it.each([' 25 ', '025', '25.0', '25,0', '٢٥', '۲۵', '２５'])('reads "%s" as 25', (slowBpm) => {
    expect(parseLimits({ slowBpm }).data?.slowBpm).toBe(25);
  });
});

describe('shouldOfferToddlerLimit', () => {
  const firstBirthdayAt = new Date(2027, 0, 11).getTime();

  it('is false until the first birthday', () => {
    expect(shouldOfferToddlerLimit('2026-01-11', 20, firstBirthdayAt - 1)).toBe(false);
  });

  it('is true from the first birthday', () => {
    expect(shouldOfferToddlerLimit('2026-01-11', 20, firstBirthdayAt)).toBe(true);
  });

  it('is false once the slow limit is 15 or lower', () => {
    expect(shouldOfferToddlerLimit('2026-01-11', 15, firstBirthdayAt)).toBe(false);
  });
});
