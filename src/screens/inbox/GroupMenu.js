import CheckCheck from 'lucide-react-native/icons/check-check';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import AppRuleSection from '../../components/notifications/menu/AppRuleSection';
import RowAvatar from '../../components/notifications/row/RowAvatar';
import Menu from '../../components/overlays/Menu';
import { formatAppLabel } from '../../domain/apps';
import {
  formatGroupCount,
  formatRecordCount,
} from '../../domain/inbox/recordCounts';
import { getGroupApp } from '../../domain/inbox/rowGroups';
import { getRecords, getUnreadRecords } from '../../domain/inbox/rows';

/** Acts on the rows of `group`, which `isFiltered` if they are not all of the app's. */
const GroupMenu = ({ group, isFiltered, actions }) => {
  const app = getGroupApp(group);
  const unreadRecords = getUnreadRecords(group.newRows);
  return (
    <Menu
      title={formatAppLabel(app)}
      subtitle={formatGroupCount(group)}
      leading={<RowAvatar row={group.rows[0]} />}
      onClose={() => actions.setMenuGroup(null)}
      items={[
        unreadRecords.length > 0 && {
          icon: CheckCheck,
          title: isFiltered ? 'Mark these read' : 'Mark app read',
          subtitle: formatRecordCount(unreadRecords),
          onPress: () =>
            actions.markRowsRead(group.newRows, formatAppLabel(app)),
        },
        {
          icon: Trash,
          title: isFiltered ? 'Clear these' : 'Clear app',
          subtitle: `Deletes ${formatRecordCount(getRecords(group.rows))}`,
          color: 'error',
          onPress: () => actions.deleteRows(group.rows),
        },
      ].filter(Boolean)}
    >
      <AppRuleSection app={app} />
    </Menu>
  );
};

export default memo(GroupMenu);
