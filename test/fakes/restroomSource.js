import { createRestroomSource } from '../../src/application/places/createRestroomSource';

/**
 * A source over the given lists. Each `find` reads `behavior` when it starts:
 * it settles after `delayMs`, with an error if `shouldFail` is set.
 */
export function createFakeRestroomSource({
  area,
  restrooms = [],
  landmarks = [],
}) {
  const source = createRestroomSource({
    area,
    loadRestrooms: async () => restrooms,
    loadLandmarks: async () => landmarks,
  });
  const behavior = { delayMs: 0, shouldFail: false };

  async function find(lat, lon) {
    const { delayMs, shouldFail } = behavior;
    if (delayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, delayMs));
    }
    if (shouldFail) {
      throw new Error('find failed because behavior.shouldFail is true');
    }
    return source.find(lat, lon);
  }

  return { ...source, find: jest.fn(find), behavior };
}
