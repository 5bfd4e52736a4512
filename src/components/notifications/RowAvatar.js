import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import UserRound from 'lucide-react-native/icons/user-round';
import { memo } from 'react';
import { View } from 'react-native';
import { getInitials } from '../../domain/getInitials';
import createThemedStyles from '../../hooks/createThemedStyles';
import AppIcon from '../apps/AppIcon';
import AppText from '../typography/AppText';
import Icon from '../typography/Icon';
import { AVATAR_SIZE } from './rowMetrics';

/** The app's icon or, with `showsSender`, the sender's initials. */
const RowAvatar = ({ record, showsSender }) => {
  const styles = useStyles();
  const { packageName, appLabel, senderName, isWorkProfile } = record;
  const initials = showsSender && getInitials(senderName ?? '', 2);
  return (
    <View>
      {showsSender ? (
        <View aria-hidden style={styles.sender}>
          {initials ? (
            <AppText variant="strong" color="link" allowFontScaling={false}>
              {initials}
            </AppText>
          ) : (
            <Icon icon={UserRound} color="link" />
          )}
        </View>
      ) : (
        <AppIcon
          packageName={packageName}
          appLabel={appLabel}
          size={AVATAR_SIZE}
        />
      )}
      {isWorkProfile && (
        <View role="img" aria-label="Work profile" style={styles.workBadge}>
          <Icon icon={BriefcaseBusiness} color="onInverse" size={12} />
        </View>
      )}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, radius }) => ({
  sender: {
    alignItems: 'center',
    justifyContent: 'center',
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.tint,
  },
  workBadge: {
    position: 'absolute',
    end: -8,
    bottom: -8,
    padding: 3,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radius.pill,
    backgroundColor: colors.inverse,
  },
}));

export default memo(RowAvatar);
