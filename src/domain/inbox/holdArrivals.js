export const countRows = groups =>
  groups.reduce((count, group) => count + group.rows.length, 0);

/**
 * Returns `heldGroups` with the deletions and read marks of `liveGroups` but
 * without its arrivals, so that no row moves or changes height, and the number
 * of rows with an arrival. A held row with a newer record has `hasHeldArrival`.
 */
export function holdArrivals(heldGroups, liveGroups) {
  const liveGroupsByPackage = new Map(
    liveGroups.map(group => [group.packageName, group]),
  );
  let updatedRowCount = 0;

  function refreshRow(heldRow, liveRow) {
    if (liveRow.record.postedAt === heldRow.record.postedAt) {
      return liveRow;
    }
    updatedRowCount += 1;
    return { ...heldRow, isUnread: liveRow.isUnread, hasHeldArrival: true };
  }

  function refreshGroup(heldGroup) {
    const liveGroup = liveGroupsByPackage.get(heldGroup.packageName);
    if (!liveGroup || liveGroup.rows === heldGroup.rows) {
      return liveGroup;
    }
    const liveRowsByKey = new Map(liveGroup.rows.map(row => [row.key, row]));
    const rows = heldGroup.rows
      .filter(row => liveRowsByKey.has(row.key))
      .map(row => refreshRow(row, liveRowsByKey.get(row.key)));
    return { ...liveGroup, rows };
  }

  const groups = heldGroups
    .map(refreshGroup)
    .filter(group => group?.rows.length > 0);
  const addedRowCount = countRows(liveGroups) - countRows(groups);
  return { groups, arrivalCount: addedRowCount + updatedRowCount };
}
