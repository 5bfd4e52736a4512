import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import useListActions from '../../components/notifications/list/useListActions';
import useListState from '../../components/notifications/list/useListState';
import { formatAppLabel } from '../../domain/apps';
import { formatNumber } from '../../domain/formatCount';
import { filterGroups } from '../../domain/inbox/filterGroups';
import {
  createCatchUpSections,
  createFilteredSections,
} from '../../domain/inbox/inboxSections';
import { sumCounts } from '../../domain/inbox/listGroups';
import { formatMatchCount } from '../../domain/inbox/recordCounts';
import { getAppGroupId, getGroupApp } from '../../domain/inbox/rowGroups';
import { selectUnreadCount } from '../../store/selectors/inbox';
import useInboxFilters from './useInboxFilters';
import useSearchQuery from './useSearchQuery';

function formatSubtitle({ groups, isSearch, appLabel, unreadCount }) {
  const count = isSearch
    ? formatMatchCount(sumCounts(groups, group => group.matchCount))
    : `${formatNumber(unreadCount)} unread`;
  return appLabel ? `${count} in ${appLabel}` : count;
}

export default function useInbox() {
  const { filters, changeFilters, clearFilters } = useInboxFilters();
  const { appId, isUnreadOnly } = filters;
  const { search, startWarmUp } = useSearchQuery(filters.query);
  const isSearch = search.words.length > 0;
  const list = useListState(getAppGroupId, filters);
  const actions = useListActions(list, isSearch);
  const totalUnreadCount = useSelector(selectUnreadCount);
  const { deletedRows, pinnedRecordsById } = list;
  const isEmpty = list.groups.length === 0;

  // Reset `filters.appId` when no group has that app.
  const selectedGroup = list.groups.find(group => group.id === appId);
  if (appId !== null && !selectedGroup) {
    changeFilters({ appId: null });
  }
  const appLabel = selectedGroup && formatAppLabel(getGroupApp(selectedGroup));
  const unreadCount = selectedGroup?.unreadCount ?? totalUnreadCount;

  const matchingGroups = useMemo(
    () =>
      filterGroups(list.groups, { search, isUnreadOnly, pinnedRecordsById }),
    [isUnreadOnly, list.groups, pinnedRecordsById, search],
  );
  const groups = useMemo(
    () => matchingGroups.filter(group => appId === null || group.id === appId),
    [appId, matchingGroups],
  );
  const sections = useMemo(
    () =>
      isSearch || isEmpty || appId !== null
        ? createFilteredSections(groups, deletedRows)
        : createCatchUpSections(groups, deletedRows),
    [appId, deletedRows, groups, isEmpty, isSearch],
  );

  return {
    isEmpty,
    isSearch,
    subtitle: formatSubtitle({ groups, isSearch, appLabel, unreadCount }),
    hasUnreadRows: groups.some(group => group.unreadCount > 0),
    hasNewRows: groups.some(group => group.newRows.length > 0),
    listProps: { list, actions, sections, words: search.words },
    filterProps: {
      filters,
      groups: matchingGroups,
      selectedGroup,
      onChange: changeFilters,
      onSearchFocus: startWarmUp,
    },
    clearFilters,
    markAllRead: () =>
      actions.markRowsRead(
        groups.flatMap(group => group.newRows),
        isSearch ? 'Matches' : appLabel,
      ),
  };
}
