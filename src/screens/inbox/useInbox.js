import { useCallback, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { buildGroupItems } from '../../domain/inbox/listItems';
import { foldQuery } from '../../domain/textSearch';
import { allRowsRead } from '../../store/notificationsSlice';
import {
  selectInboxGroups,
  selectUnreadCount,
} from '../../store/selectors/inbox';
import { filterGroups } from '../../store/selectors/inboxSearch';

const NO_FILTERS = { query: '', packageName: null, isUnreadOnly: false };
const NO_LAYOUTS = new Map();

export default function useInbox() {
  const dispatch = useDispatch();
  const allGroups = useSelector(selectInboxGroups);
  const unreadCount = useSelector(selectUnreadCount);
  const [filters, setFilters] = useState(NO_FILTERS);
  const [layoutsByPackage, setLayoutsByPackage] = useState(NO_LAYOUTS);
  const [menuPackageName, setMenuPackageName] = useState(null);

  const { packageName, isUnreadOnly } = filters;
  const foldedQuery = foldQuery(filters.query);
  const findGroup = name => allGroups.find(group => group.packageName === name);

  // An app's chip goes with its last row.
  if (filters.packageName !== null && !findGroup(filters.packageName)) {
    setFilters({ ...filters, packageName: null });
  }

  const groups = useMemo(
    () => filterGroups(allGroups, { packageName, isUnreadOnly, foldedQuery }),
    [allGroups, foldedQuery, isUnreadOnly, packageName],
  );

  const defaultLayout =
    foldedQuery === '' && packageName === null ? 'preview' : 'full';
  const buildItems = useCallback(
    (shownGroups, maxRowCount) =>
      buildGroupItems(
        shownGroups,
        maxRowCount,
        name => layoutsByPackage.get(name) ?? defaultLayout,
      ),
    [defaultLayout, layoutsByPackage],
  );

  // Layouts reset, so that no match is inside a collapsed group.
  const changeFilters = useCallback(changes => {
    setFilters(previous => ({ ...previous, ...changes }));
    setLayoutsByPackage(NO_LAYOUTS);
  }, []);

  /** A `layout` of null restores the default. */
  const setGroupLayout = useCallback(
    (name, layout) =>
      setLayoutsByPackage(previous => new Map(previous).set(name, layout)),
    [],
  );

  return {
    allGroups,
    unreadCount,
    filters,
    listProps: {
      groups,
      buildItems,
      foldedQuery,
      isUnreadOnly,
      filterKey: filters,
    },
    menuGroup: findGroup(menuPackageName),
    changeFilters,
    clearFilters: () => changeFilters(NO_FILTERS),
    setGroupLayout,
    showMenu: setMenuPackageName,
    closeMenu: () => setMenuPackageName(null),
    markAllRead: () => dispatch(allRowsRead()),
  };
}
