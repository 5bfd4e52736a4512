import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { View } from 'react-native';
import createThemedStyles from '../../hooks/createThemedStyles';
import Icon from '../typography/Icon';

/** Draws a checkbox; its parent has the role and the state. */
const CheckIndicator = ({ isChecked }) => {
  const styles = useStyles();
  return (
    <View style={[styles.box, isChecked && styles.checked]}>
      {isChecked && <Icon icon={Check} color="onPrimary" size={16} />}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, radius }) => ({
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderWidth: 2,
    borderColor: colors.inactive,
    borderRadius: radius.sm,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));

export default memo(CheckIndicator);
