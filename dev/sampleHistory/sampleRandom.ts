import { createRandom } from '@/dev/mat/random';

export interface SampleRandom {
  getUniform(): number;
  getInteger(min: number, max: number): number;
  isHit(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
}

export function createSampleRandom(seed: number): SampleRandom {
  const getUniform = createRandom(seed);

  function getInteger(min: number, max: number): number {
    return min + Math.floor(getUniform() * (max - min + 1));
  }

  return {
    getUniform,
    getInteger,
    isHit: (probability) => getUniform() < probability,
    pickItem: (items) => items[getInteger(0, items.length - 1)],
  };
}
