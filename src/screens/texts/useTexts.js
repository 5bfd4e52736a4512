import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import useListActions from '../../components/notifications/useListActions';
import useListState from '../../components/notifications/useListState';
import { formatNumber } from '../../domain/formatCount';
import { sumCounts } from '../../domain/inbox/listGroups';
import { getTextGroupId } from '../../domain/inbox/rowGroups';
import {
  createTextSections,
  getSegmentGroups,
} from '../../domain/inbox/textSections';

const SEGMENT_NAMES = { contacts: 'Contacts', unknown: 'Unknown' };

const createSegmentOptions = allGroups =>
  Object.entries(SEGMENT_NAMES).map(([value, name]) => {
    const groups = getSegmentGroups(allGroups, value);
    const rowCount = sumCounts(groups, group => group.rows.length);
    return {
      value,
      label: `${name} · ${formatNumber(rowCount)}`,
      hasDot: groups.some(group => group.unreadCount > 0),
      testID: `texts-${value}`,
    };
  });

export default function useTexts() {
  const permission = useSelector(state => state.device.permissions.contacts);
  const [selectedSegment, selectSegment] = useState(null);
  const isPermissionMissing =
    permission === 'denied' || permission === 'blocked';
  const segment =
    selectedSegment ?? (isPermissionMissing ? 'unknown' : 'contacts');

  const list = useListState(getTextGroupId, segment);
  const actions = useListActions(list);
  const sections = useMemo(
    () => createTextSections(getSegmentGroups(list.groups, segment)),
    [list.groups, segment],
  );

  return {
    listProps: { list, actions, sections },
    unreadCount: sumCounts(list.groups, group => group.unreadCount),
    isPermissionMissing,
    isPermissionBlocked: permission === 'blocked',
    segment,
    segmentOptions: createSegmentOptions(list.groups),
    selectSegment,
    markAllRead: () =>
      actions.markRowsRead(list.groups.flatMap(group => group.newRows)),
  };
}
