/** Caches `compute(object)` for as long as `object` is reachable. */
export function memoizeByReference(compute) {
  const results = new WeakMap();
  return object => {
    let result = results.get(object);
    if (result === undefined) {
      result = compute(object);
      results.set(object, result);
    }
    return result;
  };
}
