import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { createListGroups } from '../../domain/inbox/listGroups';
import { getInboxIndex, selectRowGroups } from './inboxIndex';

/**
 * Returns `selectListGroups(state, pinnedRecordsById)`, which gives the result
 * of `createListGroups` for the rows grouped by `getGroupId`.
 */
export const createListGroupsSelector = getGroupId =>
  createSelector(
    [
      state => selectRowGroups(state, getGroupId),
      state => getInboxIndex(state.notifications).rowsById,
      state => state.deferredRecords,
      (state, pinnedRecordsById) => pinnedRecordsById,
    ],
    (groups, rowsById, deferredRecords, pinnedRecordsById) =>
      createListGroups({
        groups,
        getGroupId,
        rowsById,
        deferredRecords: deferredRecords ?? [],
        pinnedRecordsById,
      }),
    // `rowsById` is mutable, so only the latest result is valid.
    { memoize: lruMemoize, argsMemoize: lruMemoize },
  );
