import ExternalLink from 'lucide-react-native/icons/external-link';
import Trash from 'lucide-react-native/icons/trash';
import UnfoldVertical from 'lucide-react-native/icons/unfold-vertical';
import { memo } from 'react';
import { getRecordTitle } from '../../domain/inbox/rowText';
import Menu from '../overlays/Menu';
import getReadToggle from './getReadToggle';
import RowAvatar from './RowAvatar';

const RowMenu = ({ row, actions }) => {
  const { record } = row;
  const readToggle = getReadToggle(row);
  return (
    <Menu
      title={getRecordTitle(record)}
      leading={<RowAvatar record={record} />}
      onClose={actions.closeMenu}
      items={[
        {
          icon: ExternalLink,
          title: `Open in ${record.appLabel}`,
          onPress: () => actions.openRow(row),
        },
        {
          icon: UnfoldVertical,
          title: 'Show full text',
          onPress: () => actions.expandRow(row),
        },
        {
          icon: readToggle.icon,
          title: readToggle.label,
          onPress: () => actions.toggleRead(row),
        },
        {
          icon: Trash,
          title: 'Delete',
          color: 'error',
          onPress: () => actions.deleteRow(row),
        },
      ]}
    />
  );
};

export default memo(RowMenu);
