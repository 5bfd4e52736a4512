import { useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { rowsMarked } from '../../store/notificationsSlice';
import { selectTexts } from '../../store/selectors/texts';

export default function useTexts() {
  const dispatch = useDispatch();
  const { contactRows, unknownRows, unreadKeys } = useSelector(selectTexts);
  const permission = useSelector(state => state.device.permissions.contacts);
  const [selectedSegment, selectSegment] = useState(null);

  const isPermissionMissing =
    permission === 'denied' || permission === 'blocked';
  const segment =
    selectedSegment ?? (isPermissionMissing ? 'unknown' : 'contacts');
  const rows = segment === 'contacts' ? contactRows : unknownRows;

  return {
    groups: useMemo(() => [{ packageName: null, rows }], [rows]),
    contactCount: contactRows.length,
    unknownCount: unknownRows.length,
    unreadCount: unreadKeys.length,
    isPermissionMissing,
    isPermissionBlocked: permission === 'blocked',
    segment,
    selectSegment,
    markAllRead: () => dispatch(rowsMarked({ keys: unreadKeys, isRead: true })),
  };
}
