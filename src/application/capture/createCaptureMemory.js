const GENERATION_SIZE = 1000;

/** A map that keeps at least the `GENERATION_SIZE` most recently set keys. */
function createBoundedMap() {
  let current = new Map();
  let previous = new Map();
  return {
    get: key => current.get(key) ?? previous.get(key),
    set(key, value) {
      current.set(key, value);
      if (current.size >= GENERATION_SIZE) {
        previous = current;
        current = new Map();
      }
    },
    clear() {
      current.clear();
      previous.clear();
    },
  };
}

/** What capture remembers between posts for the life of the process. */
export const createCaptureMemory = () => ({
  // key → the result of `identifyEntries` for its previous post
  identities: createBoundedMap(),
  // groupKey → `{key, postedAt}` of the group's summary
  summaries: createBoundedMap(),
  // groupKey → when we last cancelled a child, unless one was allowed since
  childRemovalTimes: createBoundedMap(),
});
