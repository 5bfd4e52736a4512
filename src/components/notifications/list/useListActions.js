import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import {
  deleteRecords,
  markAllRead,
  markRecords,
  openRow,
} from '../../../application/inbox';
import { addPage, createExpansion } from '../../../domain/inbox/rowExpansion';
import { getRecords, getUnreadRecords } from '../../../domain/inbox/rows';
import { DOUBLE_TAP_TIMEOUT_MS } from './useListState';

const setEntry = (map, key, value) => new Map(map).set(key, value);

/** Scrolls up to `row` if its top is above the viewport; returns whether it did. */
function revealRow(flashList, row) {
  const index = flashList.props.data.findIndex(item => item.row?.id === row.id);
  if (index === -1) {
    return false;
  }
  const offset = flashList.getFirstItemOffset() + flashList.getLayout(index).y;
  const isAbove = offset < flashList.getAbsoluteLastScrollOffset();
  if (isAbove) {
    flashList.scrollToOffset({ offset, animated: false });
  }
  return isAbove;
}

function createActions({ dispatch, listRef, updateState, isSearch }) {
  let lastOpened = null;

  function pinRow({ id, isUnread, unreadRecords }) {
    if (isUnread) {
      updateState(({ pinnedRecordsById }) => ({
        pinnedRecordsById: setEntry(pinnedRecordsById, id, unreadRecords),
      }));
    }
  }

  const updateExpansion = (row, getExpansion, isAnimated = true) =>
    updateState(({ expansionsById }) => ({
      expansionsById: setEntry(
        expansionsById,
        row.id,
        getExpansion(
          expansionsById.get(row.id) ?? createExpansion(row, isSearch),
        ),
      ),
      transition: { rowId: isAnimated ? row.id : null },
    }));

  const expandRow = row => updateExpansion(row, expansion => expansion);

  return {
    async openRow(row) {
      const time = Date.now();
      if (
        lastOpened?.id === row.id &&
        Math.abs(time - lastOpened.time) < DOUBLE_TAP_TIMEOUT_MS
      ) {
        return;
      }
      lastOpened = { id: row.id, time };
      pinRow(row);
      if ((await dispatch(openRow(row))) === 'unavailable') {
        expandRow(row);
      }
    },

    toggleRead(row) {
      pinRow(row);
      dispatch(
        row.isUnread
          ? markRecords(row.unreadRecords, true)
          : markRecords(row.pinnedRecords ?? [row.record], false),
      );
    },

    /** Marks `rows` read and unpins them. */
    markRowsRead(rows, scopeLabel) {
      const ids = new Set(rows.map(row => row.id));
      updateState(({ pinnedRecordsById }) => ({
        pinnedRecordsById: new Map(
          Array.from(pinnedRecordsById).filter(([id]) => !ids.has(id)),
        ),
        transition: { rowId: null },
      }));
      dispatch(markAllRead(getUnreadRecords(rows), scopeLabel));
    },

    deleteRow(row) {
      updateState(({ deletedRows }) => ({
        deletedRows: [...deletedRows, row],
        transition: { rowId: null },
      }));
      dispatch(deleteRecords(row.records));
    },

    deleteRows(rows) {
      updateState(() => ({ transition: { rowId: null } }));
      dispatch(deleteRecords(getRecords(rows)));
    },

    expandRow,

    collapseRow(row) {
      const hasScrolled = revealRow(listRef.current, row);
      updateExpansion(row, () => undefined, !hasScrolled);
    },

    showEarlierRecords(row) {
      revealRow(listRef.current, row);
      updateExpansion(row, expansion => addPage(expansion, 'earlierLimit'));
    },

    showNewerRecords: row =>
      updateExpansion(row, expansion => addPage(expansion, 'newLimit')),

    /** An undefined `rowLimit` restores the section's own. */
    setRowLimit: (section, rowLimit) =>
      updateState(({ rowLimitsBySection }) => ({
        rowLimitsBySection: setEntry(rowLimitsBySection, section.key, rowLimit),
        transition: { rowId: null },
      })),

    setMenuRow: menuRow => updateState(() => ({ menuRow })),
    setMenuGroup: menuGroup => updateState(() => ({ menuGroup })),
  };
}

/**
 * Returns the actions of a list from `useListState`. Each applies to the
 * records of the rows that it receives, which are the drawn ones.
 */
export default function useListActions(
  { listRef, updateState },
  isSearch = false,
) {
  const dispatch = useDispatch();
  return useMemo(
    () => createActions({ dispatch, listRef, updateState, isSearch }),
    [dispatch, isSearch, listRef, updateState],
  );
}
