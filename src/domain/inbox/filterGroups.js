import { searchGroup } from '../search/searchGroup';

function filterGroup(group, filters) {
  if (filters.search.words.length > 0) {
    return searchGroup(group, filters);
  }
  return filters.isUnreadOnly
    ? { ...group, rows: group.newRows, earlierRows: [] }
    : group;
}

/**
 * Applies `{search, isUnreadOnly, pinnedRecordsById}` to `groups`, and omits
 * those with no rows left.
 *
 * @returns {import('./listGroups').ListGroup[]}
 */
export const filterGroups = (groups, filters) =>
  groups
    .map(group => filterGroup(group, filters))
    .filter(group => group.rows.length > 0);
