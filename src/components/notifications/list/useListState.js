import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { createListGroupsSelector } from '../../../store/selectors/listGroups';
import useIdleReturnTime from './useIdleReturnTime';

// Android's double-tap timeout. It exceeds the duration of the animation.
export const DOUBLE_TAP_TIMEOUT_MS = 300;

const INITIAL_STATE = {
  pinnedRecordsById: new Map(),
  expansionsById: new Map(),
  rowLimitsBySection: new Map(),
  deletedRows: [],
  pageCount: 1,
  menuRow: null,
  menuGroup: null,
  // `{rowId}` while removed items, and the row `rowId`, animate their heights.
  transition: null,
};

const selectListSlices = ({ notifications, deferredRecords }) => ({
  notifications,
  deferredRecords,
});

/**
 * Holds the state of a `NotificationList` whose rows are grouped by `getGroupId`.
 * It resets when `filterKey` changes, when the user leaves the screen, and
 * when the app returns to the foreground after an idle period.
 */
export default function useListState(getGroupId, filterKey) {
  const listRef = useRef(null);
  const isFocused = useIsFocused();
  const [state, setState] = useState(INITIAL_STATE);
  const returnTime = useIdleReturnTime(state);
  const resetKey = useMemo(
    () => ({ filterKey, isFocused, returnTime }),
    [filterKey, isFocused, returnTime],
  );
  if (state.resetKey !== resetKey) {
    setState({ ...INITIAL_STATE, resetKey });
  }

  const updateState = useCallback(
    getChanges =>
      setState(previous => ({ ...previous, ...getChanges(previous) })),
    [],
  );

  useEffect(() => {
    if (state.transition === null) {
      return undefined;
    }
    const timeoutId = setTimeout(
      () => updateState(() => ({ transition: null })),
      DOUBLE_TAP_TIMEOUT_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [state.transition, updateState]);

  const [selectListGroups] = useState(() =>
    createListGroupsSelector(getGroupId),
  );
  // Outside `useSelector`, a burst of captures is grouped once per render.
  const listGroups = selectListGroups(
    useSelector(selectListSlices, shallowEqual),
    state.pinnedRecordsById,
  );

  return { ...state, ...listGroups, listRef, updateState };
}
