/** A map that keeps at least the `minSize` most recently set keys. */
export function createBoundedMap(minSize) {
  let current = new Map();
  let previous = new Map();
  return {
    get: key => current.get(key) ?? previous.get(key),
    set(key, value) {
      current.set(key, value);
      if (current.size >= minSize) {
        previous = current;
        current = new Map();
      }
    },
  };
}
