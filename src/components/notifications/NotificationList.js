import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { memo, useMemo, useRef } from 'react';
import { View } from 'react-native';
import { buildRowItems } from '../../domain/inbox/listItems';
import createThemedStyles from '../../hooks/createThemedStyles';
import useNow from '../../hooks/useNow';
import CardSlice from '../layout/CardSlice';
import ArrivalsButton from './ArrivalsButton';
import GestureHint from './GestureHint';
import NotificationRow from './NotificationRow';
import RowMenu from './RowMenu';
import useHeldGroups from './useHeldGroups';
import useLineWidthEm from './useLineWidthEm';
import useRowActions from './useRowActions';

// Anchoring would follow a group that an arrival moves to the top.
const NO_SCROLL_ANCHOR = { disabled: true };

const getItemKey = item => item.key;
const getItemType = item => item.type;

/**
 * Lists the rows of `groups`. `buildItems(groups, maxRowCount)` returns the list
 * items, and `renderGroupItem(item)` draws those that are not rows.
 */
const NotificationList = ({
  groups: liveGroups,
  filterKey,
  buildItems = buildRowItems,
  renderGroupItem,
  foldedQuery = '',
  isUnreadOnly = false,
  showsSender = false,
  header,
  emptyState,
  rowTestID,
}) => {
  const styles = useStyles();
  const listRef = useRef(null);
  const now = useNow();
  const lineWidthEm = useLineWidthEm();
  const { actions, expansions, menuRow } = useRowActions(isUnreadOnly);
  const {
    groups,
    arrivalCount,
    maxRowCount,
    showArrivals,
    touchProps,
    scrollProps,
  } = useHeldGroups(listRef, liveGroups, filterKey);
  const items = useMemo(
    () => buildItems(groups, maxRowCount),
    [buildItems, groups, maxRowCount],
  );
  useScrollToTop(listRef);

  const renderItem = ({ item }) => (
    <CardSlice isFirst={item.isFirst} isLast={item.isLast}>
      {item.type === 'row' ? (
        <NotificationRow
          row={item.row}
          actions={actions}
          expansion={expansions.get(item.row.key)}
          now={now}
          foldedQuery={foldedQuery}
          lineWidthEm={lineWidthEm}
          showsSender={showsSender}
          testID={rowTestID}
        />
      ) : (
        renderGroupItem(item)
      )}
    </CardSlice>
  );

  return (
    <View style={styles.container} {...touchProps}>
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        ListFooterComponent={items.length > 0 ? <GestureHint /> : null}
        onEndReachedThreshold={1}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        {...scrollProps}
      />
      {arrivalCount > 0 && (
        <ArrivalsButton arrivalCount={arrivalCount} onPress={showArrivals} />
      )}
      {menuRow && <RowMenu row={menuRow} actions={actions} />}
    </View>
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  // The scroll indicator belongs at the screen's edge, outside its padding.
  container: { flex: 1, marginHorizontal: -spacing.lg },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
}));

export default memo(NotificationList);
