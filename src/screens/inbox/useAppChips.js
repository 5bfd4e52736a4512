import { useRef } from 'react';
import { getGroupApp } from '../../domain/inbox/rowGroups';

const createChip = (group, count) => ({
  appId: group.id,
  ...getGroupApp(group),
  count,
});

/**
 * Returns a chip for each of `groups` and for `selectedGroup`, with the most
 * matches or new rows first. The order is fixed while an app is selected, so
 * that its chip stays in view when its count changes.
 */
export default function useAppChips(groups, selectedGroup) {
  const sortKeysById = useRef(new Map());
  if (!selectedGroup) {
    sortKeysById.current = new Map(
      groups.map(({ id, matchCount, newRows }, index) => [
        id,
        (matchCount ?? newRows.length) - index / groups.length,
      ]),
    );
  }
  const getSortKey = chip => sortKeysById.current.get(chip.appId) ?? -1;

  const chips = groups.map(group =>
    createChip(group, group.matchCount ?? group.unreadCount),
  );
  if (selectedGroup && !groups.some(({ id }) => id === selectedGroup.id)) {
    chips.push(createChip(selectedGroup, 0));
  }
  return chips.sort((a, b) => getSortKey(b) - getSortKey(a));
}
