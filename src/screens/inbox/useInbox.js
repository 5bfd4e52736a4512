import { useSelector } from 'react-redux';
import useListActions from '../../components/notifications/list/useListActions';
import useListState from '../../components/notifications/list/useListState';
import { formatAppLabel } from '../../domain/apps';
import { formatNumber } from '../../domain/formatCount';
import { sumCounts } from '../../domain/inbox/listGroups';
import { formatMatchCount } from '../../domain/inbox/recordCounts';
import { getAppGroupId, getGroupApp } from '../../domain/inbox/rowGroups';
import { selectUnreadCount } from '../../store/selectors/inbox';
import useInboxFilters from './useInboxFilters';
import useInboxSections from './useInboxSections';
import useSearchQuery from './useSearchQuery';

function formatSubtitle({ groups, isSearch, appLabel, unreadCount }) {
  const count = isSearch
    ? formatMatchCount(sumCounts(groups, group => group.matchCount))
    : `${formatNumber(unreadCount)} unread`;
  return appLabel ? `${count} in ${appLabel}` : count;
}

export default function useInbox() {
  const { filters, changeFilters, clearFilters } = useInboxFilters();
  const { appId } = filters;
  const { search, startWarmUp } = useSearchQuery(filters.query);
  const isSearch = search.words.length > 0;
  const list = useListState(getAppGroupId, filters);
  const actions = useListActions(list, isSearch);
  const totalUnreadCount = useSelector(selectUnreadCount);

  // Reset `filters.appId` when no group has that app.
  const selectedGroup = list.groups.find(group => group.id === appId);
  if (appId !== null && !selectedGroup) {
    changeFilters({ appId: null });
  }
  const appLabel = selectedGroup && formatAppLabel(getGroupApp(selectedGroup));
  const unreadCount = selectedGroup?.unreadCount ?? totalUnreadCount;

  const { matchingGroups, groups, sections, deferredRowCount } =
    useInboxSections(list, filters, search);

  return {
    isEmpty: list.groups.length === 0,
    isSearch,
    subtitle: formatSubtitle({ groups, isSearch, appLabel, unreadCount }),
    hasUnreadRows: groups.some(group => group.unreadCount > 0),
    hasNewRows: groups.some(group => group.newRows.length > 0),
    listProps: {
      list,
      actions,
      sections,
      deferredRowCount,
      words: search.words,
    },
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
