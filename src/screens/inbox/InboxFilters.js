import { memo } from 'react';
import { ScrollView, View } from 'react-native';
import Chip from '../../components/controls/Chip';
import SearchField from '../../components/forms/SearchField';
import { memoizeByReference } from '../../domain/memoizeByReference';
import { foldText } from '../../domain/textSearch';
import createThemedStyles from '../../hooks/createThemedStyles';
import AppChip from './AppChip';
import useSearchWarmUp from './useSearchWarmUp';

const ALL_APPS = { packageName: null, appLabel: 'All apps' };

// Alphabetical, so that an arrival does not reorder the chips.
const getSortKey = memoizeByReference(group =>
  foldText(`${group.appLabel} ${group.packageName}`),
);
const compareLabels = (a, b) => (getSortKey(a) < getSortKey(b) ? -1 : 1);

const InboxFilters = ({ groups, filters, onChange }) => {
  const styles = useStyles();
  const warmUpSearch = useSearchWarmUp();
  const apps = [ALL_APPS, ...[...groups].sort(compareLabels)];
  return (
    <View>
      <SearchField
        testID="inbox-search"
        placeholder="Search notifications"
        value={filters.query}
        onFocus={warmUpSearch}
        onChangeText={query => onChange({ query })}
      />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={[styles.chips, styles.content]}
      >
        <Chip
          role="checkbox"
          label="Unread only"
          isSelected={filters.isUnreadOnly}
          onPress={() => onChange({ isUnreadOnly: !filters.isUnreadOnly })}
        />
        <View role="radiogroup" aria-label="App" style={styles.chips}>
          {apps.map(({ packageName, appLabel }) => (
            <AppChip
              key={packageName}
              packageName={packageName}
              appLabel={appLabel}
              isSelected={packageName === filters.packageName}
              onChange={onChange}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  scroller: {
    marginHorizontal: -spacing.lg,
    marginTop: spacing.xs,
    marginBottom: -spacing.sm,
  },
  content: { paddingHorizontal: spacing.lg },
  chips: { flexDirection: 'row', gap: spacing.sm },
}));

export default memo(InboxFilters);
