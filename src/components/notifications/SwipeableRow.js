import Trash from 'lucide-react-native/icons/trash';
import { memo, useLayoutEffect, useRef, useState } from 'react';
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
  // Most rows are never swiped, so the panels' icons mount on the first drag.
  const [wasDragged, setWasDragged] = useState(false);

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
      onSwipeableOpenStartDrag={() => setWasDragged(true)}
      onSwipeableOpen={applySwipe}
      renderLeftActions={progress => (
        <SwipeAction
          progress={progress}
          hasContent={wasDragged}
          {...getReadToggle(row)}
          style={styles.readAction}
        />
      )}
      renderRightActions={progress => (
        <SwipeAction
          progress={progress}
          hasContent={wasDragged}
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
