import * as fc from 'fast-check';

import { createSlidingQuantile } from '@/domain/breathing/statistics';

it('returns the median of the latest windowSize values', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(20), { minLength: 5 }), (values) => {
      const median = createSlidingQuantile(5, 0.5);
      values.forEach((value) => median.add(value));
      expect(median.getValue()).toBe(values.slice(-5).sort((left, right) => left - right)[2]);
    }),
  );
});

it('uses only the values added after clear', () => {
  const minimum = createSlidingQuantile(5, 0);
  minimum.add(1);
  minimum.clear();
  minimum.add(7);
  expect([minimum.getCount(), minimum.getValue()]).toEqual([1, 7]);
});
