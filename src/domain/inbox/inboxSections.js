import { PREVIEW_ROW_COUNT } from './listItems';
import { getAppGroupId } from './rowGroups';
import { compareRows, getNewRecords } from './rows';

const CAUGHT_UP = { key: 'caughtUp', type: 'caughtUp' };
const EARLIER_TITLE = { key: 'earlierTitle', type: 'title', title: 'Earlier' };

const isNewRow = row => getNewRecords(row).length > 0;

/**
 * Returns a card for each group with rows, newest first. `deletedRows` still
 * count for the order, so that a deletion does not move its card.
 */
function createCards(groups, deletedRows, { getRows, ...fields }) {
  const findNewestRow = ({ group, rows }) =>
    deletedRows
      .filter(row => getAppGroupId(row) === group.id)
      .concat(rows[0])
      .sort(compareRows)[0];
  return groups
    .map(group => ({
      ...fields,
      key: `${fields.type}:${group.id}`,
      group,
      rows: getRows(group),
    }))
    .filter(card => card.rows.length > 0)
    .map(card => ({ card, newestRow: findNewestRow(card) }))
    .sort((a, b) => compareRows(a.newestRow, b.newestRow))
    .map(({ card }) => card);
}

/**
 * Returns the unread cards, then "All caught up" if no row is unread, then one
 * collapsed line per app under "Earlier".
 *
 * @returns {import('./listItems').Section[]}
 */
export function createCatchUpSections(groups, deletedRows) {
  const unreadCards = createCards(groups, deletedRows.filter(isNewRow), {
    type: 'app',
    getRows: group => group.newRows,
    rowLimit: PREVIEW_ROW_COUNT,
  });
  const earlierCards = createCards(
    groups,
    deletedRows.filter(row => !isNewRow(row)),
    {
      type: 'earlierApp',
      cardKey: 'earlier',
      getRows: group => group.earlierRows,
      rowLimit: 0,
    },
  );
  const isCaughtUp = groups.every(group => group.unreadCount === 0);
  return [
    ...unreadCards,
    ...(isCaughtUp ? [CAUGHT_UP] : []),
    ...(earlierCards.length > 0 ? [EARLIER_TITLE] : []),
    ...earlierCards,
  ];
}

/** Returns one card per group, with all of its rows and the unread ones first. */
export const createFilteredSections = (groups, deletedRows) =>
  createCards(groups, deletedRows, {
    type: 'app',
    getRows: group => group.newRows.concat(group.earlierRows),
  });
