import { useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';
import { deleteRow, openRow } from '../../application/inbox';
import { rowsMarked } from '../../store/notificationsSlice';
import { snackbarShown } from '../../store/snackbarSlice';

const EARLIER_PAGE_SIZE = 20;

/**
 * Returns the `actions` on a row, the row whose menu is open, and `expansions`,
 * which maps an expanded row's key to `{earlierLimit, isSourceUnavailable}`.
 * With `isUnreadOnly`, an opened row leaves the list.
 */
export default function useRowActions(isUnreadOnly) {
  const dispatch = useDispatch();
  const [expansions, setExpansions] = useState(() => new Map());
  const [menuRow, setMenuRow] = useState(null);

  const actions = useMemo(() => {
    const updateExpansion = ({ key }, getExpansion) =>
      setExpansions(previous =>
        new Map(previous).set(key, getExpansion(previous.get(key))),
      );

    function reportUnavailableSource(row) {
      updateExpansion(row, () => ({
        earlierLimit: EARLIER_PAGE_SIZE,
        isSourceUnavailable: true,
      }));
      if (isUnreadOnly) {
        dispatch(
          snackbarShown({
            message: `Marked read. ${row.record.appLabel} could not be opened.`,
            undoAction: rowsMarked({ keys: [row.key], isRead: false }),
          }),
        );
      }
    }

    return {
      async openRow(row) {
        if ((await dispatch(openRow(row))) === 'unavailable') {
          reportUnavailableSource(row);
        }
      },
      deleteRow: row => dispatch(deleteRow(row.key)),
      toggleRead: row =>
        dispatch(rowsMarked({ keys: [row.key], isRead: row.isUnread })),
      expandRow: row =>
        updateExpansion(row, expansion => ({
          ...expansion,
          earlierLimit: (expansion?.earlierLimit ?? 0) + EARLIER_PAGE_SIZE,
        })),
      collapseRow: row => updateExpansion(row, () => undefined),
      showMenu: setMenuRow,
      closeMenu: () => setMenuRow(null),
    };
  }, [dispatch, isUnreadOnly]);

  return { actions, expansions, menuRow };
}
