import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo } from 'react';
import IconButton from '../../components/controls/IconButton';
import { formatAppLabel } from '../../domain/apps';
import { getGroupApp } from '../../domain/inbox/rowGroups';

const GroupMenuButton = ({ group, actions }) => (
  <IconButton
    icon={EllipsisVertical}
    size={20}
    label={`Actions for ${formatAppLabel(getGroupApp(group))}`}
    onPress={() => actions.setMenuGroup(group)}
  />
);

export default memo(GroupMenuButton);
