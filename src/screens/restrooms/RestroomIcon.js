import Toilet from 'lucide-react-native/icons/toilet';
import { memo } from 'react';
import Icon from '../../components/typography/Icon';
import createThemedStyles from '../../hooks/createThemedStyles';

const RestroomIcon = ({ size }) => (
  <Icon icon={Toilet} color="link" size={size} style={useStyles().disc} />
);

const useStyles = createThemedStyles(({ colors, radius }) => ({
  disc: {
    padding: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.tint,
  },
}));

export default memo(RestroomIcon);
