import { memo } from 'react';
import { View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import { isRecordTruncated } from '../../domain/inbox/rowText';
import createThemedStyles from '../../hooks/createThemedStyles';
import Touchable from '../controls/Touchable';
import getReadToggle from './getReadToggle';
import RowAvatar from './RowAvatar';
import RowDetails from './RowDetails';
import RowLinks from './RowLinks';
import RowSummary from './RowSummary';
import SwipeableRow from './SwipeableRow';

/** `actions` and `expansion` come from `useRowActions`. */
const NotificationRow = ({
  row,
  actions,
  expansion,
  now,
  foldedQuery,
  lineWidthEm,
  showsSender,
  testID,
}) => {
  const styles = useStyles();
  const isExpanded = Boolean(expansion);
  const hasLinks =
    isExpanded ||
    row.earlierCount > 0 ||
    isRecordTruncated(row.record, lineWidthEm);
  return (
    <SwipeableRow row={row} actions={actions}>
      <View testID={testID}>
        <Touchable
          component={Pressable}
          accessibilityHint={`Opens ${row.record.appLabel}`}
          accessibilityActions={[
            { name: 'toggleRead', label: getReadToggle(row).label },
            { name: 'deleteRow', label: 'Delete' },
          ]}
          onAccessibilityAction={event =>
            actions[event.nativeEvent.actionName](row)
          }
          onPress={() => actions.openRow(row)}
          onLongPress={() => actions.showMenu(row)}
          style={styles.row}
        >
          <RowAvatar record={row.record} showsSender={showsSender} />
          <View style={styles.body}>
            <RowSummary
              row={row}
              now={now}
              foldedQuery={foldedQuery}
              isExpanded={isExpanded}
            />
            <RowDetails
              row={row}
              expansion={expansion}
              now={now}
              foldedQuery={foldedQuery}
            />
          </View>
        </Touchable>
        {hasLinks && (
          <RowLinks row={row} expansion={expansion} actions={actions} />
        )}
      </View>
    </SwipeableRow>
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  body: { flex: 1 },
}));

export default memo(NotificationRow);
