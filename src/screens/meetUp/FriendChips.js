import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { View } from 'react-native';
import Chip from '../../components/Chip';
import createThemedStyles from '../../hooks/createThemedStyles';

const FriendChips = ({ friends, onChange }) => (
  <View style={useStyles().chips}>
    {friends.map((name, index) => (
      <Chip
        key={index}
        label={name}
        aria-label={`Remove ${name}`}
        trailingIcon={X}
        onPress={() => onChange(friends.filter((_, other) => other !== index))}
      />
    ))}
  </View>
);

const useStyles = createThemedStyles(({ spacing }) => ({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.sm,
  },
}));

export default memo(FriendChips);
