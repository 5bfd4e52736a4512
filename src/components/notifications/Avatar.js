import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { getInitials } from '../../domain/getInitials';
import { hashValues } from '../../domain/hashValues';
import { AVATAR_COLORS } from '../../theme';
import AppText from '../typography/AppText';
import Icon from '../typography/Icon';

function getColor(name) {
  const hash = parseInt(hashValues([name.toUpperCase()]), 36);
  return AVATAR_COLORS[hash % AVATAR_COLORS.length];
}

/** A decorative circle with the initials of `name`, in a colour derived from it. */
const Avatar = ({ name, isGroup = false, size = 36, style }) => {
  const initials = isGroup ? '' : getInitials(name, 2);
  const circleStyle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: getColor(name),
  };
  return (
    <View aria-hidden style={[styles.avatar, circleStyle, style]}>
      {initials === '' ? (
        <Icon
          icon={isGroup ? Users : UserRound}
          color="onPrimary"
          size={size / 2}
        />
      ) : (
        <AppText
          variant="strong"
          color="onPrimary"
          allowFontScaling={false}
          style={{ fontSize: size * 0.38, lineHeight: size * 0.6 }}
        >
          {initials}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
});

export default memo(Avatar);
