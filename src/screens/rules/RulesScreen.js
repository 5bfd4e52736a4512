import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import EmptyState from '../../components/feedback/EmptyState';
import SearchField from '../../components/forms/SearchField';
import Screen from '../../components/layout/Screen';
import RuleRow from './RuleRow';
import RulesHeader from './RulesHeader';
import useRules from './useRules';

const NO_APPS = {
  icon: SlidersHorizontal,
  title: 'No apps yet',
  message: 'An app appears here after it sends its first notification.',
};
const NO_MATCH = {
  icon: SearchX,
  title: 'No matching app',
  message:
    'Check the spelling. Only apps that have sent a notification are listed.',
};

export default function RulesScreen() {
  const { query, setQuery, visibleRules, hasRules } = useRules();
  return (
    <Screen hasBackButton title="Rules">
      <SearchField
        placeholder="Search apps"
        value={query}
        onChangeText={setQuery}
      />
      <FlashList
        data={visibleRules}
        keyExtractor={rule => rule.packageName}
        renderItem={({ item, index }) => (
          <RuleRow {...item} isLast={index === visibleRules.length - 1} />
        )}
        ListHeaderComponent={<RulesHeader hasRows={visibleRules.length > 0} />}
        ListEmptyComponent={<EmptyState {...(hasRules ? NO_MATCH : NO_APPS)} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
      />
    </Screen>
  );
}
