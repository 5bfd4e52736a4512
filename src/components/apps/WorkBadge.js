import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import { memo } from 'react';
import { View } from 'react-native';
import createThemedStyles from '../../hooks/createThemedStyles';
import Icon from '../typography/Icon';

/** Marks the bottom corner of its parent, an icon, as in the work profile. */
const WorkBadge = () => (
  <View role="img" aria-label="Work profile" style={useStyles().badge}>
    <Icon icon={BriefcaseBusiness} color="onInverse" size={10} />
  </View>
);

const useStyles = createThemedStyles(({ colors, radius }) => ({
  badge: {
    position: 'absolute',
    end: -7,
    bottom: -7,
    padding: 2,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radius.pill,
    backgroundColor: colors.inverse,
  },
}));

export default memo(WorkBadge);
