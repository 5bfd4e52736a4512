import { memo } from 'react';
import { ScrollView, View } from 'react-native';
import Chip from '../../components/controls/Chip';
import SearchField from '../../components/forms/SearchField';
import createThemedStyles from '../../hooks/createThemedStyles';
import AppChip from './AppChip';
import useAppChips from './useAppChips';

const InboxFilters = ({
  filters,
  groups,
  selectedGroup,
  onChange,
  onSearchFocus,
}) => {
  const styles = useStyles();
  const chips = useAppChips(groups, selectedGroup);
  return (
    <View>
      <SearchField
        testID="inbox-search"
        placeholder="Search notifications"
        value={filters.query}
        onFocus={onSearchFocus}
        onChangeText={query => onChange({ query })}
      />
      <ScrollView
        key={filters.resetKey}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={[styles.chips, styles.content]}
      >
        <Chip
          role="checkbox"
          label="Unread only"
          isSelected={filters.isUnreadOnly}
          onPress={() => onChange({ isUnreadOnly: !filters.isUnreadOnly })}
        />
        <View role="radiogroup" aria-label="App" style={styles.chips}>
          {chips.map(chip => (
            <AppChip
              key={chip.appId}
              {...chip}
              isSelected={chip.appId === filters.appId}
              onChange={onChange}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  scrollView: { marginHorizontal: -spacing.lg, marginVertical: spacing.xs },
  content: { paddingHorizontal: spacing.lg },
  chips: { flexDirection: 'row', gap: spacing.sm },
}));

export default memo(InboxFilters);
