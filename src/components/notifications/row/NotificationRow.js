import { memo } from 'react';
import { View } from 'react-native';
import CollapsedRow from './CollapsedRow';
import ExpandedRow from './ExpandedRow';
import RowMenuButton from './RowMenuButton';
import SwipeableRow from './SwipeableRow';

/** The row that the Inbox and Texts share. It is collapsed without `expansion`. */
const NotificationRow = ({
  showsSender,
  isRemoved,
  testID,
  ...contentProps
}) => {
  const { row, actions, expansion } = contentProps;
  const Content = expansion ? ExpandedRow : CollapsedRow;
  return (
    <SwipeableRow row={row} actions={actions} isRemoved={isRemoved}>
      <View testID={testID}>
        <Content {...contentProps} />
        <RowMenuButton
          row={row}
          showsSender={showsSender}
          onPress={actions.setMenuRow}
        />
      </View>
    </SwipeableRow>
  );
};

export default memo(NotificationRow);
