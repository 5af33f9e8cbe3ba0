import * as fc from 'fast-check';

import { createSlidingQuantile } from '@/domain/breathing/statistics';

it('returns the median of the latest windowSize values', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(20), { minLength: 5 }), (values) => {
      const quantiles = createSlidingQuantile(5);
      values.forEach((value) => quantiles.add(value));
      expect(quantiles.getValue(0.5)).toBe(values.slice(-5).sort((left, right) => left - right)[2]);
    }),
  );
});

it('returns the minimum at quantile 0 and the maximum at quantile 1', () => {
  const quantiles = createSlidingQuantile(5);
  [4, 1, 7].forEach((value) => quantiles.add(value));
  expect([quantiles.getValue(0), quantiles.getValue(1)]).toEqual([1, 7]);
});
