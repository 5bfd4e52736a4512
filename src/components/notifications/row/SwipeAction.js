import { memo } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import createThemedStyles from '../../../hooks/createThemedStyles';
import AppText from '../../typography/AppText';
import Icon from '../../typography/Icon';

export const SWIPE_ACTION_WIDTH = 88;

/** The panel that a swipe reveals. It is invisible while `progress` is 0. */
const SwipeAction = ({ progress, hasContent, icon, label, style }) => {
  const styles = useStyles();
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: progress.value > 0 ? 1 : 0,
  }));
  return (
    <Animated.View aria-hidden style={[style, visibilityStyle]}>
      <View style={styles.content}>
        {hasContent && (
          <>
            <Icon icon={icon} color="onPrimary" />
            <AppText variant="small" color="onPrimary">
              {label}
            </AppText>
          </>
        )}
      </View>
    </Animated.View>
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  content: {
    flex: 1,
    alignItems: 'center',
    alignSelf: 'flex-end',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: SWIPE_ACTION_WIDTH,
  },
}));

export default memo(SwipeAction);
