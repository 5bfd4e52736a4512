import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { View } from 'react-native';
import Touchable from '../../components/controls/Touchable';
import Avatar from '../../components/notifications/Avatar';
import AppText from '../../components/typography/AppText';
import Icon from '../../components/typography/Icon';
import {
  countNamedContacts,
  formatContactNames,
} from '../../domain/focus/homeText';
import createThemedStyles from '../../hooks/createThemedStyles';

const ContactsRow = ({ names, isInGroups, onPress }) => {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityHint="Opens Texts"
      testID="unread-contacts"
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.avatars}>
        {names.slice(0, countNamedContacts(names)).map(name => (
          <View key={name} style={styles.avatarOutline}>
            <Avatar name={name} size={26} />
          </View>
        ))}
      </View>
      <AppText numberOfLines={3} style={styles.text}>
        {formatContactNames(names, isInGroups)}
      </AppText>
      <Icon icon={ChevronRight} size={18} />
    </Touchable>
  );
};

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  avatars: { flexDirection: 'row', paddingStart: 5 },
  avatarOutline: {
    marginStart: -7,
    padding: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  text: { flex: 1 },
}));

export default memo(ContactsRow);
