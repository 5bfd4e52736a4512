import Trash from 'lucide-react-native/icons/trash';
import { memo, useLayoutEffect, useRef } from 'react';
import Swipeable, {
  SwipeDirection,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import createThemedStyles from '../../hooks/createThemedStyles';
import getReadToggle from './getReadToggle';
import SwipeAction, { SWIPE_ACTION_WIDTH } from './SwipeAction';

const SPRING = { mass: 0.5, energyThreshold: 1e-4 };

/** A swipe to the left deletes `row`, and one to the right inverts its read mark. */
const SwipeableRow = ({ row, actions, children }) => {
  const styles = useStyles();
  const swipeableRef = useRef(null);

  // The list recycles this component for other rows.
  useLayoutEffect(() => {
    swipeableRef.current.reset();
  }, [row.key]);

  const applySwipe = direction => {
    swipeableRef.current.close();
    if (direction === SwipeDirection.LEFT) {
      actions.deleteRow(row);
    } else {
      actions.toggleRead(row);
    }
  };

  return (
    <Swipeable
      ref={swipeableRef}
      animationOptions={SPRING}
      overshootLeft={false}
      rightThreshold={SWIPE_ACTION_WIDTH}
      onSwipeableOpen={applySwipe}
      renderLeftActions={progress => (
        <SwipeAction
          progress={progress}
          {...getReadToggle(row)}
          style={styles.readAction}
        />
      )}
      renderRightActions={progress => (
        <SwipeAction
          progress={progress}
          icon={Trash}
          label="Delete"
          style={styles.deleteAction}
        />
      )}
      childrenContainerStyle={styles.content}
    >
      {children}
    </Swipeable>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  content: { backgroundColor: colors.card },
  readAction: { backgroundColor: colors.primary },
  deleteAction: { flex: 1, backgroundColor: colors.danger },
}));

export default memo(SwipeableRow);
