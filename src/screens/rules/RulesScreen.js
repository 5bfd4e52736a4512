import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import EmptyState from '../../components/feedback/EmptyState';
import SearchField from '../../components/forms/SearchField';
import Screen from '../../components/layout/Screen';
import { getAppId } from '../../domain/apps';
import AllowlistLink from './AllowlistLink';
import RuleRow from './RuleRow';
import RulesFooter from './RulesFooter';
import useRules from './useRules';

const NO_APPS = {
  icon: SlidersHorizontal,
  title: 'No apps yet',
  message:
    'Apps appear here once they send a notification. Search to set a rule for any app now.',
};
const NO_MATCH = {
  icon: SearchX,
  title: 'No matching app',
  message: 'Check the spelling, or try the name under the app’s icon.',
};

export default function RulesScreen() {
  const { query, setQuery, isSearching, apps, weekCounts } = useRules();
  return (
    <Screen hasBackButton title="Rules">
      <SearchField
        placeholder="Search all apps"
        value={query}
        onChangeText={setQuery}
      />
      <FlashList
        key={isSearching}
        data={apps}
        keyExtractor={getAppId}
        renderItem={({ item: app, index }) => (
          <RuleRow
            app={app}
            weekCount={weekCounts.get(getAppId(app)) ?? 0}
            isFirst={index === 0}
            isLast={index === apps.length - 1}
          />
        )}
        ListHeaderComponent={isSearching ? null : <AllowlistLink />}
        ListFooterComponent={apps.length > 0 ? <RulesFooter /> : null}
        ListEmptyComponent={
          <EmptyState {...(isSearching ? NO_MATCH : NO_APPS)} />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
      />
    </Screen>
  );
}
