import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import { memo } from 'react';
import { View } from 'react-native';
import { getRecordTitle } from '../../domain/inbox/recordText';
import createThemedStyles from '../../hooks/createThemedStyles';
import AppIcon from '../apps/AppIcon';
import Icon from '../typography/Icon';
import Avatar from './Avatar';
import { AVATAR_SIZE } from './rowMetrics';

/** The app's icon or, with `showsSender`, the avatar of the conversation. */
const RowAvatar = ({ row: { record, isGroupChat }, showsSender }) => {
  const styles = useStyles();
  return (
    <View>
      {showsSender ? (
        <Avatar
          name={getRecordTitle(record)}
          isGroup={isGroupChat}
          size={AVATAR_SIZE}
        />
      ) : (
        <AppIcon
          packageName={record.packageName}
          appLabel={record.appLabel}
          size={AVATAR_SIZE}
        />
      )}
      {record.isWorkProfile && (
        <View role="img" aria-label="Work profile" style={styles.workBadge}>
          <Icon icon={BriefcaseBusiness} color="onInverse" size={10} />
        </View>
      )}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, radius }) => ({
  workBadge: {
    position: 'absolute',
    end: -9,
    bottom: -9,
    padding: 2,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radius.pill,
    backgroundColor: colors.inverse,
  },
}));

export default memo(RowAvatar);
