import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

const FLOAT_RESOLUTION = 2 ** 30;

/** Creates a deterministic source of random values for the integer `seed`. */
export function createRandom(seed) {
  const generator = xoroshiro128plus(seed);

  /** Both bounds are inclusive. */
  const getInteger = (min, max) =>
    unsafeUniformIntDistribution(min, max, generator);

  const getFloat = () => getInteger(0, FLOAT_RESOLUTION - 1) / FLOAT_RESOLUTION;

  function pickWeightedIndex(weights) {
    let remainder = getFloat() * weights.reduce((sum, weight) => sum + weight);
    return weights.findIndex(weight => (remainder -= weight) < 0);
  }

  return {
    getInteger,
    getFloat,
    pickWeightedIndex,
    pickItem: items => items[getInteger(0, items.length - 1)],
  };
}
