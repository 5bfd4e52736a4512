import Trash from 'lucide-react-native/icons/trash';
import { memo, useLayoutEffect, useRef, useState } from 'react';
import Swipeable, {
  SwipeDirection,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import createThemedStyles from '../../../hooks/createThemedStyles';
import getReadToggle from './getReadToggle';
import SwipeAction, { SWIPE_ACTION_WIDTH } from './SwipeAction';

const SPRING = { mass: 0.5, energyThreshold: 1e-4 };

/** A swipe to the left deletes `row`, and one to the right inverts its read state. */
const SwipeableRow = ({ row, actions, isRemoved, children }) => {
  const styles = useStyles();
  const swipeableRef = useRef(null);
  // A swipe applies to the row as it was when the drag started.
  const draggedRowRef = useRef(null);
  // Most rows are never dragged, so the panels' icons mount on the first drag.
  const [wasDragged, setWasDragged] = useState(false);

  // A deleted row stays open while it collapses, and the list then recycles it.
  useLayoutEffect(() => {
    if (!isRemoved) {
      swipeableRef.current.reset();
    }
  }, [isRemoved, row.id]);

  const startDrag = () => {
    draggedRowRef.current = row;
    setWasDragged(true);
  };

  const applySwipe = direction => {
    const draggedRow = draggedRowRef.current ?? row;
    draggedRowRef.current = null;
    if (direction === SwipeDirection.LEFT) {
      actions.deleteRow(draggedRow);
    } else {
      actions.toggleRead(draggedRow);
    }
    if (
      direction !== SwipeDirection.LEFT ||
      row.records.length !== draggedRow.records.length
    ) {
      swipeableRef.current.close();
    }
  };

  return (
    <Swipeable
      ref={swipeableRef}
      animationOptions={SPRING}
      overshootLeft={false}
      rightThreshold={SWIPE_ACTION_WIDTH}
      onSwipeableOpenStartDrag={startDrag}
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
