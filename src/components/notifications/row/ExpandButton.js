import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo } from 'react';
import { View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import createThemedStyles from '../../../hooks/createThemedStyles';
import Touchable from '../../controls/Touchable';
import AppText from '../../typography/AppText';
import Icon from '../../typography/Icon';
import { ROW_PADDING } from './rowMetrics';

/** The pill in a collapsed row's bottom corner. `label` can be null. */
const ExpandButton = ({ label, isUnread, onPress }) => {
  const styles = useStyles();
  const color = isUnread ? 'link' : 'secondary';
  return (
    <Touchable
      component={Pressable}
      accessibilityLabel={label ?? 'Show all'}
      accessibilityState={{ expanded: false }}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, isUnread && styles.unreadPill]}>
        {label && (
          <AppText variant="badge" color={color}>
            {label}
          </AppText>
        )}
        <Icon icon={ChevronDown} color={color} size={13} />
      </View>
    </Touchable>
  );
};

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  target: {
    position: 'absolute',
    end: 0,
    bottom: 0,
    justifyContent: 'flex-end',
    paddingStart: spacing.sm,
    paddingEnd: spacing.lg,
    paddingBottom: ROW_PADDING,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: 20,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  unreadPill: { backgroundColor: colors.tint },
}));

export default memo(ExpandButton);
