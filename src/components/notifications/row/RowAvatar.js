import { memo } from 'react';
import { View } from 'react-native';
import { getRecordTitle } from '../../../domain/inbox/recordText';
import AppIcon from '../../apps/AppIcon';
import WorkBadge from '../../apps/WorkBadge';
import Avatar from '../Avatar';
import { AVATAR_SIZE } from './rowMetrics';

/** The app's icon or, with `showsSender`, the avatar of the conversation. */
const RowAvatar = ({ row: { record, isGroupChat }, showsSender }) =>
  showsSender ? (
    <View>
      <Avatar
        name={getRecordTitle(record)}
        isGroup={isGroupChat}
        size={AVATAR_SIZE}
      />
      {record.isWorkProfile && <WorkBadge />}
    </View>
  ) : (
    <AppIcon
      packageName={record.packageName}
      appLabel={record.appLabel}
      isWorkProfile={record.isWorkProfile}
      size={AVATAR_SIZE}
    />
  );

export default memo(RowAvatar);
