import { createBoundedMap } from '../../src/domain/createBoundedMap';

it('keeps at least the minSize newest keys, and at most twice as many', () => {
  const map = createBoundedMap(3);
  [0, 1].forEach(key => map.set(key, key));
  for (let key = 2; key < 20; key += 1) {
    map.set(key, key);
    const newestKeys = [key - 2, key - 1, key];
    expect(newestKeys.map(map.get)).toEqual(newestKeys);
    expect(map.get(key - 6)).toBeUndefined();
  }
});
