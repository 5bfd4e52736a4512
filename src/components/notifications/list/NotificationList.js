import { FlashList } from '@shopify/flash-list';
import { memo } from 'react';
import { View } from 'react-native';
import createThemedStyles from '../../../hooks/createThemedStyles';
import useNow from '../../../hooks/useNow';
import RowMenu from '../menu/RowMenu';
import NotificationRow from '../row/NotificationRow';
import CellContainer from './CellContainer';
import DeferredRowsButton from './DeferredRowsButton';
import ListCell from './ListCell';
import SectionItem from './SectionItem';
import useListItems from './useListItems';
import useListScroll from './useListScroll';

// Anchoring would follow a card that a new record moves to the top.
const NO_SCROLL_ANCHOR = { disabled: true };
const NO_WORDS = [];

const getItemKey = item => item.key;
const getItemType = item => item.type;

/**
 * Lists `sections`. `list` and `actions` come from `useListState` and
 * `useListActions`, and `sectionComponents` is passed to `SectionItem`.
 */
const NotificationList = ({
  list,
  actions,
  sections,
  sectionComponents,
  deferredRowCount,
  words = NO_WORDS,
  showsSender = false,
  header,
  footer,
  emptyState,
  rowTestID,
}) => {
  const styles = useStyles();
  const now = useNow();
  const { items, hasNextPage, loadNextPage } = useListItems(sections, list);
  const { scrollToTop, touchProps, onScroll } = useListScroll(list, items);
  const { expansionsById, menuRow } = list;
  const rowProps = { actions, now, words, showsSender };

  const renderItem = ({ item }) => (
    <ListCell item={item} transition={list.transition}>
      {item.type === 'row' ? (
        <NotificationRow
          {...rowProps}
          row={item.row}
          isRemoved={item.isRemoved}
          expansion={expansionsById.get(item.row.id)}
          testID={rowTestID}
        />
      ) : (
        <SectionItem
          type={item.type}
          section={item.section}
          actions={actions}
          components={sectionComponents}
        />
      )}
    </ListCell>
  );

  return (
    <View style={styles.container} {...touchProps}>
      <FlashList
        ref={list.listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
        CellRendererComponent={CellContainer}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        ListFooterComponent={items.length > 0 && !hasNextPage ? footer : null}
        onScroll={onScroll}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {deferredRowCount > 0 && (
        <DeferredRowsButton rowCount={deferredRowCount} onPress={scrollToTop} />
      )}
      {menuRow && (
        <RowMenu
          {...rowProps}
          row={menuRow}
          isExpanded={Boolean(expansionsById.get(menuRow.id))}
        />
      )}
    </View>
  );
};

const useStyles = createThemedStyles(({ spacing, touchTarget }) => ({
  // The scroll indicator belongs at the screen's edge, outside its padding.
  container: { flex: 1, marginHorizontal: -spacing.lg },
  // The bottom padding lets the last item scroll above the snackbar.
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingBottom: touchTarget + spacing.md,
  },
}));

export default memo(NotificationList);
