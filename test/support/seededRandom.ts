import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export interface ISeededRandom {
  /** Both bounds are inclusive. */
  getInteger(min: number, max: number): number;
  getChance(probability: number): boolean;
  pickValue<TValue>(values: readonly TValue[]): TValue;
}

export function createSeededRandom(seed: number): ISeededRandom {
  const generator = mersenne(seed);
  const getInteger = (min: number, max: number): number => uniformInt(generator, min, max);
  return {
    getInteger,
    getChance: (probability) => getInteger(0, 9999) < probability * 10_000,
    pickValue: (values) => values[getInteger(0, values.length - 1)]
  };
}
