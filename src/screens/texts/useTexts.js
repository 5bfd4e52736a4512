import { useRoute } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import useListActions from '../../components/notifications/list/useListActions';
import useListState from '../../components/notifications/list/useListState';
import { formatNumber } from '../../domain/formatCount';
import { countUnreadRows, sumCounts } from '../../domain/inbox/listGroups';
import { getTextGroupId } from '../../domain/inbox/rowGroups';
import {
  createTextSections,
  getSegmentGroups,
} from '../../domain/inbox/textSections';
import { selectTextGroups } from '../../store/selectors/inbox';

const SEGMENT_NAMES = { contacts: 'Contacts', unknown: 'Unknown' };

// Includes deferred rows, as the tab's badge does.
const countStoredUnreadRows = rowGroups =>
  sumCounts(rowGroups, group => group.unreadRows.length);

const createSegmentOptions = rowGroups =>
  Object.entries(SEGMENT_NAMES).map(([value, name]) => {
    const unreadCount = countStoredUnreadRows(
      getSegmentGroups(rowGroups, value),
    );
    return {
      value,
      label: unreadCount > 0 ? `${name} · ${formatNumber(unreadCount)}` : name,
      testID: `texts-${value}`,
    };
  });

export default function useTexts() {
  const permission = useSelector(state => state.device.permissions.contacts);
  const isPermissionMissing =
    permission === 'denied' || permission === 'blocked';
  const defaultSegment = isPermissionMissing ? 'unknown' : 'contacts';

  // A new `resetKey` from `useOpenTab` discards the selection.
  const resetKey = useRoute().params?.resetKey ?? null;
  const [selection, setSelection] = useState(null);
  const segment =
    selection?.resetKey === resetKey ? selection.segment : defaultSegment;

  const rowGroups = useSelector(selectTextGroups);
  const list = useListState(getTextGroupId, segment);
  const actions = useListActions(list);
  const groups = useMemo(
    () => getSegmentGroups(list.groups, segment),
    [list.groups, segment],
  );
  const sections = useMemo(() => createTextSections(groups), [groups]);
  const deferredRowCount = countUnreadRows(
    getSegmentGroups(list.deferredGroups, segment),
  );

  return {
    listProps: { list, actions, sections, deferredRowCount },
    unreadCount: countStoredUnreadRows(rowGroups),
    hasUnreadRows: countUnreadRows(groups) > 0,
    isPermissionMissing,
    isPermissionBlocked: permission === 'blocked',
    segment,
    segmentOptions: createSegmentOptions(rowGroups),
    selectSegment: value => setSelection({ segment: value, resetKey }),
    markAllRead: () =>
      actions.markRowsRead(
        groups.flatMap(group => group.newRows),
        SEGMENT_NAMES[segment],
      ),
  };
}
