import { memo } from 'react';
import { Pressable } from 'react-native-gesture-handler';
import createThemedStyles from '../../../hooks/createThemedStyles';
import Touchable from '../../controls/Touchable';
import getReadToggle from './getReadToggle';
import { ROW_PADDING, TEXT_INSET } from './rowMetrics';

/** The part of `row` that opens its source, with the swipes as accessibility actions. */
const RowPressable = ({ row, actions, children }) => (
  <Touchable
    component={Pressable}
    accessibilityHint={`Opens ${row.record.appLabel}`}
    accessibilityActions={[
      { name: 'toggleRead', label: getReadToggle(row).label },
      { name: 'deleteRow', label: 'Delete' },
    ]}
    onAccessibilityAction={event => actions[event.nativeEvent.actionName](row)}
    onPress={() => actions.openRow(row)}
    onLongPress={() => actions.setMenuRow(row)}
    style={useStyles().content}
  >
    {children}
  </Touchable>
);

const useStyles = createThemedStyles(({ spacing }) => ({
  content: {
    minHeight: 64,
    paddingStart: TEXT_INSET,
    paddingEnd: spacing.lg,
    paddingVertical: ROW_PADDING,
  },
}));

export default memo(RowPressable);
