import { createLinePath, findNearestIndex } from '@/components/sleep/charts/geometry';

const identity = (value: number) => value;

test('a line path moves, without drawing, to the start of each run', () => {
  const runs = [
    [
      { at: 0, value: 1 },
      { at: 1, value: 2 },
    ],
    [{ at: 5, value: 3 }],
  ];
  expect(createLinePath(runs, identity, identity)).toBe('M0.0 1.0L0.0 1.0L1.0 2.0M5.0 3.0L5.0 3.0');
});

test('a tap selects the nearest entry', () => {
  expect(findNearestIndex([{ position: 0.1 }, { position: 0.5 }, { position: 0.9 }], 0.65)).toBe(1);
});
