/**
 * Returns `encodeChunk(items)`, which equals `JSON.stringify(items)` but reuses
 * its previous result when `items` only extends it, as a tail does per capture.
 */
export function createChunkEncoder() {
  let previousItems = [];
  let previousJson = '[]';
  return items => {
    const sharedCount = previousItems.length;
    const isExtension =
      sharedCount > 0 &&
      sharedCount < items.length &&
      previousItems.every((item, index) => item === items[index]);
    const json = JSON.stringify(isExtension ? items.slice(sharedCount) : items);
    previousItems = items;
    previousJson = isExtension
      ? `${previousJson.slice(0, -1)},${json.slice(1)}`
      : json;
    return previousJson;
  };
}
