import CheckCheck from 'lucide-react-native/icons/check-check';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { useDispatch } from 'react-redux';
import { clearApp } from '../../application/inbox';
import AppIcon from '../../components/apps/AppIcon';
import Menu from '../../components/overlays/Menu';
import { formatCount, formatNumber } from '../../domain/formatCount';
import { rowsMarked } from '../../store/notificationsSlice';

/** Acts on all rows of `group`, whatever the filters show. */
const GroupMenu = ({ group, onClose }) => {
  const dispatch = useDispatch();
  const { packageName, appLabel, rows, unreadCount } = group;
  return (
    <Menu
      title={appLabel}
      subtitle={`${formatNumber(unreadCount)} unread`}
      leading={<AppIcon packageName={packageName} appLabel={appLabel} />}
      onClose={onClose}
      items={[
        {
          icon: CheckCheck,
          title: 'Mark app read',
          disabled: unreadCount === 0,
          onPress: () =>
            dispatch(
              rowsMarked({ keys: rows.map(row => row.key), isRead: true }),
            ),
        },
        {
          icon: Trash,
          title: 'Clear app',
          subtitle: `Deletes ${formatCount(rows.length, 'notification')}`,
          color: 'error',
          onPress: () => dispatch(clearApp(packageName)),
        },
      ]}
    />
  );
};

export default memo(GroupMenu);
