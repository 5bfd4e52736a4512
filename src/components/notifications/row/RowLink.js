import { memo } from 'react';
import { Pressable } from 'react-native-gesture-handler';
import createThemedStyles from '../../../hooks/createThemedStyles';
import Touchable from '../../controls/Touchable';
import AppText from '../../typography/AppText';
import Icon from '../../typography/Icon';

const RowLink = ({ label, icon, style, ...touchableProps }) => (
  <Touchable
    component={Pressable}
    style={[useStyles().link, style]}
    {...touchableProps}
  >
    <AppText variant="captionStrong" color="link">
      {label}
    </AppText>
    <Icon icon={icon} color="link" size={14} />
  </Touchable>
);

const useStyles = createThemedStyles(({ spacing }) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 44,
    paddingEnd: spacing.lg,
  },
}));

export default memo(RowLink);
