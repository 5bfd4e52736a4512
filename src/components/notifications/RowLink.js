import { memo } from 'react';
import { Pressable } from 'react-native-gesture-handler';
import createThemedStyles from '../../hooks/createThemedStyles';
import Touchable from '../controls/Touchable';
import AppText from '../typography/AppText';
import Icon from '../typography/Icon';

const RowLink = ({ label, icon, ...touchableProps }) => (
  <Touchable component={Pressable} style={useStyles().link} {...touchableProps}>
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
    gap: 2,
    paddingTop: spacing.xs,
    paddingEnd: spacing.md,
  },
}));

export default memo(RowLink);
