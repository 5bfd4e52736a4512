import { useMemo } from 'react';
import { filterGroups } from '../../domain/inbox/filterGroups';
import {
  createCatchUpSections,
  createFilteredSections,
} from '../../domain/inbox/inboxSections';
import { countUnreadRows } from '../../domain/inbox/listGroups';

/**
 * Applies the filters to a list from `useListState`. `matchingGroups` ignores
 * `appId`, because each app with a match has a chip.
 */
export default function useInboxSections(
  { groups: allGroups, deferredGroups, deletedRows, pinnedRecordsById },
  { appId, isUnreadOnly },
  search,
) {
  return useMemo(() => {
    const filters = { search, isUnreadOnly, pinnedRecordsById };
    const matchesApp = group => appId === null || group.id === appId;
    const matchingGroups = filterGroups(allGroups, filters);
    const groups = matchingGroups.filter(matchesApp);
    const isCatchUp =
      allGroups.length > 0 && appId === null && search.words.length === 0;
    return {
      matchingGroups,
      groups,
      sections: isCatchUp
        ? createCatchUpSections(groups, deletedRows)
        : createFilteredSections(groups, deletedRows),
      deferredRowCount: countUnreadRows(
        filterGroups(deferredGroups.filter(matchesApp), filters),
      ),
    };
  }, [
    allGroups,
    appId,
    deferredGroups,
    deletedRows,
    isUnreadOnly,
    pinnedRecordsById,
    search,
  ]);
}
