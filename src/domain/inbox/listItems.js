/**
 * A part of a list. One with `rows` is drawn as a card, and any other as the
 * single item of its `type`.
 *
 * @typedef {object} Section
 * @property {string} key
 * @property {string} [type] On a card, the type of its header item.
 * @property {import('./rows').Row[]} [rows]
 * @property {string} [cardKey] Joins adjacent sections into one card.
 * @property {number} [rowLimit] The rows before "Show N more"; 0 is collapsed.
 * @property {string} [title] The text of a section whose `type` is `title`.
 * @property {import('./listGroups').ListGroup} [group]
 */

/**
 * @typedef {object} ListItem
 * @property {string} key
 * @property {string} type `row`, `more` or the type of `section`.
 * @property {Section} section
 * @property {import('./rows').Row} [row]
 * @property {true} [isRemoved] It is drawn only until its animation ends.
 */

export const PREVIEW_ROW_COUNT = 6;

/**
 * Flattens `sections`, and stops at the card that reaches `maxRowCount` rows.
 *
 * @returns {{items: ListItem[], hasNextPage: boolean}}
 */
export function createListItems(sections, maxRowCount) {
  const items = [];
  let remainingCount = maxRowCount;
  for (const section of sections) {
    const { key, type, rows = [], rowLimit = Infinity } = section;
    const rowCount = Math.min(rows.length, rowLimit);
    if (rowCount > 0 && remainingCount === 0) {
      return { items, hasNextPage: true };
    }
    if (type) {
      items.push({ key, type, section });
    }
    for (const row of rows.slice(0, Math.min(rowCount, remainingCount))) {
      items.push({ key: `${key}:row:${row.id}`, type: 'row', section, row });
    }
    if (rowCount > remainingCount) {
      return { items, hasNextPage: true };
    }
    if (rowCount > 0 && rowCount < rows.length) {
      items.push({ key: `${key}:more`, type: 'more', section });
    }
    remainingCount -= rowCount;
  }
  return { items, hasNextPage: false };
}

/** Returns `items` with each missing one of `previousItems`, as `isRemoved`. */
export function insertRemovedItems(previousItems, items) {
  const keys = new Set(items.map(item => item.key));
  const leadingItems = [];
  const removedItemsByPredecessor = new Map();
  let removedItems = leadingItems;
  for (const item of previousItems) {
    if (keys.has(item.key)) {
      removedItems = [];
      removedItemsByPredecessor.set(item.key, removedItems);
    } else {
      removedItems.push({ ...item, isRemoved: true });
    }
  }
  return leadingItems.concat(
    items.flatMap(item => [
      item,
      ...(removedItemsByPredecessor.get(item.key) ?? []),
    ]),
  );
}

const getCardKey = item => item?.section.cardKey ?? item?.section.key;

/** Adds `isFirst`, `isLast` and `isCardRemoved` to each of `items`. */
export function markCardBounds(items) {
  const remainingKeys = new Set(
    items.filter(item => !item.isRemoved).map(getCardKey),
  );
  return items.map((item, index) => ({
    ...item,
    isFirst: getCardKey(items[index - 1]) !== getCardKey(item),
    isLast: getCardKey(items[index + 1]) !== getCardKey(item),
    isCardRemoved: !remainingKeys.has(getCardKey(item)),
  }));
}
