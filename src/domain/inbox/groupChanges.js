/** Returns a map from `getKey(item)` to `{removed, added}` arrays of items. */
export function groupChanges(removedItems, addedItems, getKey) {
  const changesByKey = new Map();
  function getChanges(item) {
    const key = getKey(item);
    let changes = changesByKey.get(key);
    if (!changes) {
      changes = { removed: [], added: [] };
      changesByKey.set(key, changes);
    }
    return changes;
  }
  removedItems.forEach(item => getChanges(item).removed.push(item));
  addedItems.forEach(item => getChanges(item).added.push(item));
  return changesByKey;
}
